import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import soundManifest from '@/assets/generated/sounds/manifest.json';

import { validateAndroidPermissions } from './native/android-rules';
import { formatMegabytes, validateBundle } from './native/bundle-rules';
import { exportBundle } from './native/export-bundle';
import { validateIosConfig } from './native/ios-rules';
import { readLibraryManifests } from './native/library-manifests';
import { generateNativeProjects, readSoundFiles } from './native/native-project';
import { PLATFORMS } from './native/platform';
import { validateSounds } from './native/sound-rules';
import { runScript } from './run-script';

function reportResult(checkName: string, errors: string[]): void {
  console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`);
  for (const error of errors) console.error(`     ${error}`);
  if (errors.length > 0) process.exitCode = 1;
}

async function runChecks(temporaryDirectory: string): Promise<void> {
  const projectDirectory = path.join(temporaryDirectory, 'project');
  const { android, ios } = generateNativeProjects(projectDirectory);
  reportResult('android permissions', validateAndroidPermissions(android.manifest, await readLibraryManifests()));
  reportResult('ios Info.plist and entitlements', validateIosConfig(ios));

  for (const platform of PLATFORMS) {
    const soundFiles = readSoundFiles(platform, projectDirectory);
    const expectedFileNames = Object.values(soundManifest[platform]);
    reportResult(
      `${platform} sounds: ${expectedFileNames.join(', ')}`,
      validateSounds(platform, soundFiles, expectedFileNames),
    );

    const bundle = exportBundle(platform, path.join(temporaryDirectory, platform));
    const assetBytes = soundFiles.reduce((sum, soundFile) => sum + soundFile.content.length, bundle.assetBytes);
    reportResult(
      `${platform} bundle: ${formatMegabytes(bundle.bundleBytes)}, assets: ${formatMegabytes(assetBytes)}`,
      validateBundle(platform, { ...bundle, assetBytes }),
    );
  }
}

runScript(async () => {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'prohor-native-'));
  try {
    await runChecks(temporaryDirectory);
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
});
