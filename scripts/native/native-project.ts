import type { AndroidConfig } from 'expo/config-plugins';
import { cpSync, mkdirSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from '../paths';
import { runExpo } from './expo-cli';
import type { Platform } from './platform';

const PREBUILD_INPUTS = [
  'package.json',
  'app.config.ts',
  'plugins',
  'lib/theme',
  'assets/images',
  'assets/generated/sounds',
];
const SOUND_DIRECTORIES = { android: 'android/app/src/main/res/raw', ios: 'ios/Prohor' };
const AUDIO_FILE_PATTERN = /\.(wav|ogg|mp3|m4a|aiff|caf)$/i;

export interface IosConfig {
  infoPlist: { UIBackgroundModes?: string[]; [key: string]: unknown };
  entitlements: Record<string, unknown>;
}

interface NativeConfig {
  android: { manifest: AndroidConfig.Manifest.AndroidManifest };
  ios: IosConfig;
}

export interface SoundFile {
  fileName: string;
  content: Buffer;
}

/** Runs `expo prebuild` on a copy of the project, which needs no native SDK. Returns the generated config. */
export function generateNativeProjects(outputDirectory: string): NativeConfig {
  mkdirSync(outputDirectory);
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(outputDirectory, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], outputDirectory);
  return JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], outputDirectory))._internal.modResults;
}

export function readSoundFiles(platform: Platform, projectDirectory: string): SoundFile[] {
  const soundDirectory = path.join(projectDirectory, SOUND_DIRECTORIES[platform]);
  return readdirSync(soundDirectory)
    .filter((fileName) => AUDIO_FILE_PATTERN.test(fileName))
    .map((fileName) => ({ fileName, content: readFileSync(path.join(soundDirectory, fileName)) }));
}
