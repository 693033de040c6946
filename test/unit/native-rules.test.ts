import { validateAndroidPermissions } from '@/scripts/native/android-rules';
import { validateBundle } from '@/scripts/native/bundle-rules';
import { validateIosConfig } from '@/scripts/native/ios-rules';
import { validateSounds } from '@/scripts/native/sound-rules';
import { encodeWav } from '@/scripts/sounds/wav';

function expectSingleError(errors: string[], expectedText: string): void {
  expect(errors).toEqual([expect.stringContaining(expectedText)]);
}

describe('validateBundle', () => {
  const bundle = { modulePaths: ['/index.tsx'], bundleBytes: 6_500_000, assetBytes: 15_000_000 };

  test('accepts a bundle at the size limits', () => {
    expect(validateBundle('android', bundle)).toEqual([]);
  });

  test.each(['/dev/stand-ins/clock.ts', '/test/stand-ins/clock.ts'])('rejects the module %s', (modulePath) => {
    expectSingleError(validateBundle('ios', { ...bundle, modulePaths: ['/index.tsx', modulePath] }), modulePath);
  });

  test('accepts a dev directory inside a package', () => {
    expect(validateBundle('ios', { ...bundle, modulePaths: ['/index.tsx', '/node_modules/a/dev/b.js'] })).toEqual([]);
  });

  test('rejects a source map without the production entry', () => {
    expectSingleError(validateBundle('ios', { ...bundle, modulePaths: [] }), '/index.tsx');
  });

  test('rejects an Android bundle over 6.5 MB', () => {
    expectSingleError(validateBundle('android', { ...bundle, bundleBytes: 6_600_000 }), '6.60 MB');
  });

  test('rejects assets over 15 MB', () => {
    expectSingleError(validateBundle('ios', { ...bundle, assetBytes: 15_100_000 }), '15.10 MB');
  });
});

describe('validateAndroidPermissions', () => {
  const EXACT_ALARM = 'android.permission.SCHEDULE_EXACT_ALARM';
  const BOOT = 'android.permission.RECEIVE_BOOT_COMPLETED';
  const MICROPHONE = 'android.permission.RECORD_AUDIO';
  const PUSH = 'com.google.android.c2dm.permission.RECEIVE';

  function createManifest(declaredNames: string[], removedNames: string[] = []) {
    const elements = [
      ...declaredNames.map((name) => ({ $: { 'android:name': name } })),
      ...removedNames.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
    ];
    return { manifest: { $: { 'xmlns:android': '' }, queries: [], 'uses-permission': elements } };
  }

  const appManifest = createManifest([EXACT_ALARM], [PUSH]);
  const libraryManifest = createManifest([BOOT, 'android.permission.POST_NOTIFICATIONS']);

  test('accepts required permissions that a library declares', () => {
    expect(validateAndroidPermissions(appManifest, [libraryManifest])).toEqual([]);
  });

  test('requires exact alarms', () => {
    expectSingleError(validateAndroidPermissions(createManifest([], [PUSH]), [libraryManifest]), EXACT_ALARM);
  });

  test('rejects the removal of a required permission', () => {
    expectSingleError(validateAndroidPermissions(createManifest([EXACT_ALARM], [PUSH, BOOT]), [libraryManifest]), BOOT);
  });

  test('rejects a forbidden permission that a library declares', () => {
    const libraryManifests = [libraryManifest, createManifest([MICROPHONE])];
    expectSingleError(validateAndroidPermissions(appManifest, libraryManifests), MICROPHONE);
  });

  test('requires the explicit removal of the push permission', () => {
    expectSingleError(validateAndroidPermissions(createManifest([EXACT_ALARM]), [libraryManifest]), PUSH);
  });
});

describe('validateIosConfig', () => {
  const infoPlist = { NSLocationWhenInUseUsageDescription: 'Prayer times', UIBackgroundModes: ['processing'] };
  const entitlements = { 'com.apple.developer.usernotifications.time-sensitive': true };

  test('accepts foreground location and time-sensitive notifications', () => {
    expect(validateIosConfig({ infoPlist, entitlements })).toEqual([]);
  });

  test('requires the time-sensitive entitlement', () => {
    expectSingleError(validateIosConfig({ infoPlist, entitlements: {} }), 'time-sensitive');
  });

  test('rejects the push entitlement', () => {
    const config = { infoPlist, entitlements: { ...entitlements, 'aps-environment': 'development' } };
    expectSingleError(validateIosConfig(config), 'aps-environment');
  });

  test('rejects microphone access', () => {
    const config = { infoPlist: { ...infoPlist, NSMicrophoneUsageDescription: 'Recording' }, entitlements };
    expectSingleError(validateIosConfig(config), 'NSMicrophoneUsageDescription');
  });

  test('rejects background location', () => {
    const config = { infoPlist: { ...infoPlist, UIBackgroundModes: ['location'] }, entitlements };
    expectSingleError(validateIosConfig(config), 'background mode location');
  });
});

describe('validateSounds', () => {
  function createSoundFile(fileName: string, durationSeconds = 1) {
    return { fileName, content: encodeWav({ samples: new Float32Array(durationSeconds * 100), sampleRate: 100 }) };
  }

  test('accepts an iOS sound of 29 s', () => {
    expect(validateSounds('ios', [createSoundFile('beep.wav', 29)], ['beep.wav'])).toEqual([]);
  });

  test('rejects an iOS sound of 30 s', () => {
    expectSingleError(validateSounds('ios', [createSoundFile('beep.wav', 30)], ['beep.wav']), '30.0 s');
  });

  test('rejects an iOS sound that is not PCM WAV', () => {
    const soundFile = { fileName: 'adhan.ogg', content: Buffer.from('OggS') };
    expectSingleError(validateSounds('ios', [soundFile], ['adhan.ogg']), 'PCM WAV');
  });

  test.each(['Adhan.wav', 'adhan-full.wav', '1adhan.wav', 'default.wav'])('rejects the Android name %s', (fileName) => {
    expectSingleError(validateSounds('android', [createSoundFile(fileName)], [fileName]), 'invalid resource name');
  });

  test('rejects a missing sound', () => {
    expectSingleError(validateSounds('android', [], ['beep.wav']), 'Missing sound beep.wav');
  });

  test('rejects a sound of the other platform', () => {
    expectSingleError(validateSounds('android', [createSoundFile('adhan_clip.wav')], []), 'Unexpected sound');
  });
});
