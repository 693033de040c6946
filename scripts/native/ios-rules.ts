import type { IosConfig } from './native-project';

const REQUIRED_KEYS = ['com.apple.developer.usernotifications.time-sensitive', 'NSLocationWhenInUseUsageDescription'];

const FORBIDDEN_KEYS = [
  'aps-environment',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSLocationAlwaysUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];

const FORBIDDEN_BACKGROUND_MODES = ['audio', 'location', 'remote-notification'];

export function validateIosConfig({ infoPlist, entitlements }: IosConfig): string[] {
  const properties: Record<string, unknown> = { ...infoPlist, ...entitlements };
  const forbiddenModes = FORBIDDEN_BACKGROUND_MODES.filter((mode) => infoPlist.UIBackgroundModes?.includes(mode));
  return [
    ...REQUIRED_KEYS.filter((key) => !properties[key]).map((key) => `Missing key ${key}.`),
    ...FORBIDDEN_KEYS.filter((key) => key in properties).map((key) => `Forbidden key ${key}.`),
    ...forbiddenModes.map((mode) => `Forbidden background mode ${mode}.`),
  ];
}
