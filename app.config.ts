import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Seelotse',
  slug: 'seelotse',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'ch.seelotse.app', supportsTablet: true },
  android: { package: 'ch.seelotse.app' },
};

export default config;
