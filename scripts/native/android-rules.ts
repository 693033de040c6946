import type { AndroidConfig } from 'expo/config-plugins';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

/** Declared by Firebase Messaging, a Maven dependency of expo-notifications whose manifest is not in node_modules. */
const PUSH_PERMISSION = 'com.google.android.c2dm.permission.RECEIVE';

const REQUIRED_PERMISSIONS = [
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.POST_NOTIFICATIONS',
];

const FORBIDDEN_PERMISSIONS = [
  'android.permission.RECORD_AUDIO',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.MANAGE_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_AUDIO',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.READ_MEDIA_VIDEO',
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.FOREGROUND_SERVICE_LOCATION',
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.SYSTEM_ALERT_WINDOW',
  PUSH_PERMISSION,
];

/** Merges as Gradle does: the union of all manifests, without what the app marks with `tools:node="remove"`. */
function mergePermissions(appManifest: AndroidManifest, libraryManifests: AndroidManifest[]): Set<string> {
  const elements = [appManifest, ...libraryManifests].flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const permissions = new Set([PUSH_PERMISSION, ...elements.map((element) => element.$['android:name'])]);
  for (const element of appManifest.manifest['uses-permission'] ?? []) {
    if (element.$['tools:node'] === 'remove') permissions.delete(element.$['android:name']);
  }
  return permissions;
}

export function validateAndroidPermissions(
  appManifest: AndroidManifest,
  libraryManifests: AndroidManifest[],
): string[] {
  const permissions = mergePermissions(appManifest, libraryManifests);
  return [
    ...REQUIRED_PERMISSIONS.filter((name) => !permissions.has(name)).map((name) => `Missing permission ${name}.`),
    ...FORBIDDEN_PERMISSIONS.filter((name) => permissions.has(name)).map((name) => `Forbidden permission ${name}.`),
  ];
}
