import type { ExpoConfig } from 'expo/config';

import { expo as releaseConfig } from '../mobile/app.json';

const config: ExpoConfig = {
  name: releaseConfig.name,
  slug: `${releaseConfig.slug}-dev`,
  version: releaseConfig.version,
  scheme: releaseConfig.scheme,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  plugins: [['expo-router', { sitemap: false }]],
};

export default config;
