import * as Battery from 'expo-battery';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { getLastArguments, mockResult } from '../../../test/fakes/libraryMocks';
import { notificationScheduler } from './notificationScheduler';
import { readinessInspector } from './readinessInspector';

jest.mock('expo-battery');
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-location');
// The Android preset lacks the native modules that expo-notifications loads on import.
jest.mock('expo-notifications', () => ({
  AndroidAudioContentType: { SONIFICATION: 4 },
  AndroidAudioUsage: { ALARM: 4 },
  AndroidImportance: { LOW: 4, DEFAULT: 5, MAX: 7 },
  AndroidNotificationPriority: { MAX: 'max' },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';

beforeEach(() => {
  jest.clearAllMocks();
  mockResult(Notifications.getPermissionsAsync, { granted: true, status: 'granted' });
  mockResult(Notifications.getNotificationChannelAsync, null);
  mockResult(Battery.getPowerStateAsync, { batteryLevel: -1, batteryState: 0 });
});

describe('notifications', () => {
  const labels = { alarmChannel: 'Alarm', warningChannel: 'Warning', silence: 'S', disarm: 'D' };

  it('creates an alarm-usage channel on Android only', async () => {
    await notificationScheduler.configure(labels);

    const [alarmChannelCall] = jest.mocked(Notifications.setNotificationChannelAsync).mock.calls;
    const expectedChannel = expect.objectContaining({
      sound: 'anchor_alarm.wav',
      audioAttributes: expect.objectContaining({ usage: Notifications.AndroidAudioUsage.ALARM }),
    });
    expect(alarmChannelCall).toEqual(isAndroid ? ['anchor-alarm', expectedChannel] : undefined);
  });

  it('schedules a repeating, time-sensitive alarm with the registered buttons', async () => {
    await notificationScheduler.configure(labels);
    const [categoryIdentifier] = getLastArguments(Notifications.setNotificationCategoryAsync);

    await notificationScheduler.schedule({
      id: 'watchdog',
      title: 'Title',
      body: 'Body',
      channel: 'alarm',
      watchId: 'watch-1',
      trigger: { delayS: 65, isRepeating: true },
    });

    expect(getLastArguments(Notifications.scheduleNotificationAsync)[0]).toMatchObject({
      identifier: 'watchdog',
      content: {
        sound: 'anchor_alarm.wav',
        interruptionLevel: 'timeSensitive',
        categoryIdentifier,
      },
      trigger: { type: 'timeInterval', seconds: 65, repeats: true, channelId: 'anchor-alarm' },
    });
  });

  it('delivers the button that launched the app, and clears it', () => {
    (Notifications.getLastNotificationResponse as jest.Mock).mockReturnValueOnce({
      actionIdentifier: 'disarm',
      notification: { request: { content: { data: { watchId: 'watch-1' } } } },
    });
    const listener = jest.fn();

    notificationScheduler.subscribeToActions(listener);

    expect(listener.mock.calls).toEqual([[{ type: 'disarm', watchId: 'watch-1' }]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it.each([
    ['switched off on Android 13', { granted: true, status: 'denied' }],
    ['without sound on iOS', { granted: true, status: 'granted', ios: { allowsSound: false } }],
  ])('has no access when they are %s', async (_, permissions) => {
    mockResult(Notifications.getPermissionsAsync, permissions);

    expect(await notificationScheduler.hasAccess()).toBe(false);
  });

  it("has no access when Android's channel is silent", async () => {
    const importance = Notifications.AndroidImportance.LOW;
    mockResult(Notifications.getNotificationChannelAsync, { importance });

    expect(await notificationScheduler.hasAccess()).toBe(!isAndroid);
  });
});

it('reports the readiness checks of its platform', async () => {
  const accuracy = isAndroid
    ? { android: { accuracy: 'coarse' } }
    : { ios: { accuracy: 'reduced' } };
  mockResult(Location.getForegroundPermissionsAsync, accuracy);
  mockResult(Battery.isBatteryOptimizationEnabledAsync, true);
  mockResult(Notifications.getNotificationChannelAsync, {
    importance: Notifications.AndroidImportance.MAX,
    bypassDnd: true,
  });
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);

  const checks = await readinessInspector.getChecks();

  expect(Object.fromEntries(checks.map(({ id, status }) => [id, status]))).toEqual({
    notifications: 'passed',
    preciseLocation: 'failed',
    headphones: 'unknown',
    charger: 'failed',
    ...(isAndroid
      ? { doNotDisturb: 'passed', batteryOptimization: 'failed', exactAlarms: 'unknown' }
      : { doNotDisturb: 'unknown', muteSwitch: 'unknown' }),
  });
});

it('shows the prompt for notifications that were never asked for', async () => {
  mockResult(Location.getForegroundPermissionsAsync, {});
  mockResult(Notifications.getPermissionsAsync, { granted: false, status: 'undetermined' });
  const checks = await readinessInspector.getChecks();

  await checks.find(({ id }) => id === 'notifications')?.openSettings?.();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalled();
});
