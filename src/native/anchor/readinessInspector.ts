import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { getForegroundPermissionsAsync } from 'expo-location';
import { getPermissionsAsync } from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { ReadinessCheck, ReadinessInspector } from '../../shared/services/anchorServices';
import { batteryMonitor } from './batteryMonitor';
import { CHANNEL_IDS, getAlarmChannel } from './notificationChannels';
import { notificationScheduler } from './notificationScheduler';

/** Android 12 introduced the permission for exact alarms. */
const EXACT_ALARM_API_LEVEL = 31;

/** Values of Android's `NotificationManager.getCurrentInterruptionFilter`. */
const INTERRUPTION_FILTER_ALL = 1;
const INTERRUPTION_FILTER_NONE = 3;

function toStatus(hasPassed: boolean): ReadinessCheck['status'] {
  return hasPassed ? 'passed' : 'failed';
}

function openAppSettings() {
  return Linking.openSettings();
}

/** iOS lists an app's notifications in its settings only after the app has asked for them. */
async function enableNotifications() {
  const { status } = await getPermissionsAsync();
  return status === 'undetermined' ? notificationScheduler.requestAccess() : openAppSettings();
}

async function getDoNotDisturbStatus(): Promise<ReadinessCheck['status']> {
  const filter = (await getPermissionsAsync()).android?.interruptionFilter;
  if (filter === INTERRUPTION_FILTER_NONE) return 'failed';
  // Android ignores `bypassDnd` until the user grants it, so the channel is read back.
  if ((await getAlarmChannel())?.bypassDnd) return 'passed';
  // Do Not Disturb is off now, but a schedule can turn it on at night.
  return filter === INTERRUPTION_FILTER_ALL ? 'unknown' : 'failed';
}

async function getAndroidChecks(): Promise<ReadinessCheck[]> {
  const packageName = Constants.expoConfig?.android?.package;
  const exactAlarmCheck: ReadinessCheck = {
    id: 'exactAlarms',
    status: 'unknown',
    openSettings: () =>
      startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${packageName}`,
      }),
  };
  return [
    {
      id: 'doNotDisturb',
      status: await getDoNotDisturbStatus(),
      openSettings: () =>
        startActivityAsync(ActivityAction.CHANNEL_NOTIFICATION_SETTINGS, {
          extra: {
            'android.provider.extra.APP_PACKAGE': packageName,
            'android.provider.extra.CHANNEL_ID': CHANNEL_IDS.alarm,
          },
        }),
    },
    {
      id: 'batteryOptimization',
      status: toStatus(!(await isBatteryOptimizationEnabledAsync())),
      openSettings: () => startActivityAsync(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS),
    },
    ...(Number(Platform.Version) >= EXACT_ALARM_API_LEVEL ? [exactAlarmCheck] : []),
    {
      id: 'headphones',
      status: 'unknown',
      openSettings: () => startActivityAsync(ActivityAction.BLUETOOTH_SETTINGS),
    },
  ];
}

const IOS_CHECKS: ReadinessCheck[] = [
  { id: 'doNotDisturb', status: 'unknown', openSettings: openAppSettings },
  { id: 'muteSwitch', status: 'unknown' },
  { id: 'headphones', status: 'unknown' },
];

export const readinessInspector: ReadinessInspector = {
  async getChecks() {
    const { ios, android } = await getForegroundPermissionsAsync();
    return [
      {
        id: 'notifications',
        status: toStatus(await notificationScheduler.hasAccess()),
        openSettings: enableNotifications,
      },
      {
        id: 'preciseLocation',
        status: toStatus(ios?.accuracy === 'full' || android?.accuracy === 'fine'),
        openSettings: openAppSettings,
      },
      ...(Platform.OS === 'android' ? await getAndroidChecks() : IOS_CHECKS),
      { id: 'charger', status: toStatus((await batteryMonitor.getStatus()).isPluggedIn) },
    ];
  },
};
