import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import phoneConfig from '../app.config';

// Asset paths resolve against dev/, so the native icons and config plugins are left out.
const config: ExpoConfig = {
  name: phoneConfig.name,
  slug: phoneConfig.slug,
  scheme: phoneConfig.scheme,
  version: phoneConfig.version,
  orientation: phoneConfig.orientation,
  userInterfaceStyle: phoneConfig.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../assets/icon.png' },
  plugins: [['expo-router', { sitemap: false }]],
};

export default config;
