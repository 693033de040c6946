import type { ExportedBundle } from './export-bundle';
import type { Platform } from './platform';

const MAX_ANDROID_BUNDLE_BYTES = 6_500_000;
const MAX_ASSET_BYTES = 15_000_000;
const PRODUCTION_ENTRY = '/index.tsx';
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test)\//;

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

export function validateBundle(platform: Platform, { modulePaths, bundleBytes, assetBytes }: ExportedBundle): string[] {
  const errors = modulePaths
    .filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
    .map((modulePath) => `The bundle contains the development module ${modulePath}.`);
  // If the path format of source maps changed, the pattern above would silently match nothing.
  if (!modulePaths.includes(PRODUCTION_ENTRY)) errors.push(`The source map does not list ${PRODUCTION_ENTRY}.`);

  if (platform === 'android' && bundleBytes > MAX_ANDROID_BUNDLE_BYTES) {
    errors.push(
      `The bundle is ${formatMegabytes(bundleBytes)}; the limit is ${formatMegabytes(MAX_ANDROID_BUNDLE_BYTES)}.`,
    );
  }
  if (assetBytes > MAX_ASSET_BYTES) {
    errors.push(`The assets are ${formatMegabytes(assetBytes)}; the limit is ${formatMegabytes(MAX_ASSET_BYTES)}.`);
  }
  return errors;
}
