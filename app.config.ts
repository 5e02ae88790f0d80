// Expo's loader transpiles only this file; this lets it import the TypeScript in plugins/.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { anchorConfig, withoutUnusedCapabilities } from './plugins/anchorConfig';
import { readBuildEnvironment } from './plugins/buildEnvironment';
import { withoutAndroidBackup } from './plugins/withoutAndroidBackup';
import { dayColors, nightColors } from './src/shared/design/colors';

const APPLICATION_ID = 'ch.seelotse.app';
const LANGUAGES = ['de', 'en'];

/** Declared by Expo's template or by a library's manifest, and never used. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const { androidMapsKey, iosMapsKey, contentUrl } = readBuildEnvironment(process.env);

const config: ExpoConfig = {
  name: 'Seelotse',
  slug: 'seelotse',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  primaryColor: dayColors.primary,
  locales: anchorConfig.locales,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: anchorConfig.iosInfoPlist,
    entitlements: anchorConfig.iosEntitlements,
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      backgroundImage: './assets/images/adaptive-background.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
    },
    permissions: anchorConfig.androidPermissions,
    blockedPermissions: [...anchorConfig.androidBlockedPermissions, ...UNUSED_ANDROID_PERMISSIONS],
  },
  plugins: [
    ...anchorConfig.plugins,
    './plugins/withStorageCapacity',
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 220,
        backgroundColor: dayColors.primary,
        dark: { image: './assets/images/splash.png', backgroundColor: nightColors.background },
      },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: androidMapsKey, iosGoogleMapsApiKey: iosMapsKey },
    ],
  ],
  extra: {
    contentUrl,
    hasGoogleMapsKey: { android: androidMapsKey !== undefined, ios: iosMapsKey !== undefined },
  },
};

export default withoutAndroidBackup(withoutUnusedCapabilities(config));
