import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from '../paths';
import { runExpo } from './expo-cli';
import type { Platform } from './platform';

export interface ExportedBundle {
  /** From the source map: relative to the project root, with a leading slash. */
  modulePaths: string[];
  bundleBytes: number;
  assetBytes: number;
}

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

/** The Hermes compiler has no build for Linux on Arm. */
const BYTECODE_ARGS = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

export function exportBundle(platform: Platform, outputDirectory: string): ExportedBundle {
  runExpo(
    ['export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory, ...BYTECODE_ARGS],
    PROJECT_ROOT,
  );

  const readJson = (filePath: string) => JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8'));
  const getFileSize = (filePath: string) => statSync(path.join(outputDirectory, filePath)).size;
  const metadata: ExportMetadata = readJson('metadata.json');
  const { bundle, assets } = metadata.fileMetadata[platform];
  return {
    modulePaths: readJson(`${bundle}.map`).sources,
    bundleBytes: getFileSize(bundle),
    assetBytes: assets.reduce((sum, asset) => sum + getFileSize(asset.path), 0),
  };
}
