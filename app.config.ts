// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { LOGO_COLORS } from './lib/theme/palette';
import { version } from './package.json';
import { withAlarmSounds } from './plugins/with-alarm-sounds';

const APP_ID = 'app.prohor';
const APP_NAMES = { en: 'Prohor', bn: 'প্রহর' };
const LOCATION_USAGE_TEXTS = {
  en: 'Prohor uses your location to work out prayer times and the qibla direction on this phone.',
  bn: 'এই ফোনেই নামাজের সময় ও কিবলার দিক হিসাব করতে প্রহর আপনার অবস্থান ব্যবহার করে।',
};

function createLocale(language: keyof typeof APP_NAMES) {
  return {
    android: { app_name: APP_NAMES[language] },
    ios: {
      CFBundleDisplayName: APP_NAMES[language],
      NSLocationWhenInUseUsageDescription: LOCATION_USAGE_TEXTS[language],
    },
  };
}

const config: ExpoConfig = {
  name: APP_NAMES.en,
  slug: 'prohor',
  scheme: 'prohor',
  version,
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { en: createLocale('en'), bn: createLocale('bn') },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: LOGO_COLORS.background,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // INTERNET stays: the app makes no request, but expo-background-task runs only with a network connection.
    blockedPermissions: [
      'com.google.android.c2dm.permission.RECEIVE',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  plugins: [
    'expo-router',
    'expo-background-task',
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 192, backgroundColor: LOGO_COLORS.background },
    ],
    [
      'expo-notifications',
      { icon: './assets/images/notification-icon.png', color: LOGO_COLORS.highlight, enableRemoteNotifications: false },
    ],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USAGE_TEXTS.en,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-sensors', { motionPermission: false }],
  ],
};

export default withAlarmSounds(config);
