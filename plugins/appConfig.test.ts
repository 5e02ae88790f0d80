import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

/** Runs every config plugin, as `expo prebuild` would, without writing a file. */
function resolveConfig(variables: Record<string, string>) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        ...variables,
      },
    },
  );
  const config = JSON.parse(output.toString());
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  return { config, manifest, application: manifest.application[0], ...ios };
}

/** Gradle merges these into the app's manifest, and the resolved config does not show them. */
function readLibraryPermissions(): string[] {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .map((directory) => join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => path.startsWith('node_modules') && existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
    ])
    .map((match) => match[1]);
}

const { config, manifest, application, infoPlist, entitlements } = resolveConfig({
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  GOOGLE_MAPS_IOS_API_KEY: '',
  EXPO_PUBLIC_CONTENT_URL: 'https://content.example/seelotse',
});

describe('Android', () => {
  it('requests exactly the permissions that the app uses, libraries included', () => {
    const permissions = new Set(readLibraryPermissions());
    for (const { $: attributes } of manifest['uses-permission']) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }

    expect([...permissions].sort()).toEqual(EXPECTED_ANDROID_PERMISSIONS);
  });

  it('turns backup and device transfer off', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('takes the Google Maps key from the environment', () => {
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
    });
  });
});

describe('iOS', () => {
  it('runs in the background only for location and audio', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location', 'audio']);
  });

  it('asks only for location, apart from the development launcher', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      // expo-dev-launcher adds a build phase that strips it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  it.each(['de', 'en'])('explains both location permissions in %s', (language) => {
    expect(config.locales[language].ios).toEqual({
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/Position/i),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringMatching(/Position/i),
    });
  });

  it('has the time-sensitive entitlement and none for push', () => {
    expect(entitlements).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
  });

  it('supports every orientation on phones and tablets', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });
});

it('tells the app its content URL and which platforms have a key', () => {
  expect(config.extra).toMatchObject({
    contentUrl: 'https://content.example/seelotse',
    hasGoogleMapsKey: { android: true, ios: false },
  });
});
