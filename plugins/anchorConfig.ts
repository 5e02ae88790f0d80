/**
 * The native configuration of location, alarm sound and notifications.
 *
 * `app.config.ts` imports `tsx/cjs` first, because Expo's loader transpiles only that one file. It
 * spreads each field of `anchorConfig` into the field named in its comment, and exports the result
 * of `withoutUnusedCapabilities(config)`.
 */
import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

const BACKGROUND_MODES = ['location', 'audio'];

const PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Seelotse shows your position and speed on the chart and warns you in speed zones. Your position never leaves this device.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'The Anchor Guard follows your position while the screen is off and wakes you if the anchor drags. Your position never leaves this device.',
  },
  de: {
    NSLocationWhenInUseUsageDescription:
      'Seelotse zeigt deine Position und Geschwindigkeit auf der Karte und warnt dich in Uferzonen. Deine Position verlässt dieses Gerät nie.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Die Ankerwache verfolgt deine Position auch bei ausgeschaltetem Bildschirm und weckt dich, wenn der Anker nicht hält. Deine Position verlässt dieses Gerät nie.',
  },
};

const plugins: NonNullable<ExpoConfig['plugins']> = [
  [
    'expo-location',
    {
      locationWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
      locationAlwaysAndWhenInUsePermission:
        PERMISSION_TEXTS.en.NSLocationAlwaysAndWhenInUseUsageDescription,
      // Only iOS 10 and older read this text.
      locationAlwaysPermission: false,
      motionUsagePermission: false,
      isIosBackgroundLocationEnabled: true,
      isAndroidBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
    },
  ],
  [
    'expo-audio',
    { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
  ],
  [
    'expo-notifications',
    {
      sounds: ['./assets/sounds/anchor_alarm.wav'],
      icon: './assets/images/notification-icon.png',
      color: '#0B5C8E',
    },
  ],
];

export const anchorConfig = {
  /** `plugins` */
  plugins,
  /** `android.permissions` */
  androidPermissions: [
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_BACKGROUND_LOCATION',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_LOCATION',
    'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.POST_NOTIFICATIONS',
    // expo-task-manager schedules persisted jobs, which Android refuses without it.
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
  ],
  /** `android.blockedPermissions`: the microphone of expo-audio and the push of expo-notifications. */
  androidBlockedPermissions: [
    'android.permission.RECORD_AUDIO',
    'com.google.android.c2dm.permission.RECEIVE',
  ],
  /** `ios.infoPlist` */
  iosInfoPlist: { UIBackgroundModes: BACKGROUND_MODES, CFBundleAllowMixedLocalizations: true },
  /** `ios.entitlements` */
  iosEntitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  /** `locales` */
  locales: { en: { ios: PERMISSION_TEXTS.en }, de: { ios: PERMISSION_TEXTS.de } },
};

/**
 * Removes the push entitlement that expo-notifications adds and the `fetch` background mode that
 * expo-task-manager adds. Mods run in reverse order of registration, so these two run last.
 */
export const withoutUnusedCapabilities: ConfigPlugin = (config) => {
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  return withInfoPlist(configWithoutPush, (modConfig) => {
    modConfig.modResults.UIBackgroundModes = [...BACKGROUND_MODES];
    return modConfig;
  });
};
