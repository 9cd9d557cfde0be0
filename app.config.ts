import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { PALETTES } from './lib/constants/colors';
import { version } from './package.json';
import { MAVEN_PERMISSIONS } from './plugins/mavenPermissions';

const APPLICATION_ID = 'app.daycrest';
const BRAND_COLOR = PALETTES.light.actionBackground;

const config: ExpoConfig = {
  name: 'Daycrest',
  slug: 'daycrest',
  scheme: 'daycrest',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      ...MAVEN_PERMISSIONS,
    ],
    // Modals and the unsaved-changes guard rely on the back event reaching JavaScript.
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    // Mods run in reverse order, so this one sees the entitlement that expo-notifications adds.
    './plugins/withPrivacy.ts',
    './plugins/withAndroidThemeColors.ts',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-router', { sitemap: false }],
    'expo-font',
    // The interface is in English, and its charts do not mirror.
    ['expo-localization', { supportsRTL: false }],
    'expo-sqlite',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 128,
        backgroundColor: PALETTES.light.screenBackground,
        dark: {
          image: './assets/splash-icon.png',
          backgroundColor: PALETTES.dark.screenBackground,
        },
      },
    ],
  ],
};

export default config;
