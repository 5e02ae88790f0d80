import * as Audio from 'expo-audio';
import * as Battery from 'expo-battery';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { VolumeManager } from 'react-native-volume-manager';
import { createNativeAnchorServices } from './createNativeAnchorServices';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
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
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-task-manager');
jest.mock('react-native-volume-manager', () => ({
  VolumeManager: { getVolume: jest.fn(), setVolume: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';
const services = createNativeAnchorServices();

/** Takes the few fields of a library's result that the adapter reads. */
function mockResult(libraryFunction: unknown, result: unknown) {
  (libraryFunction as jest.Mock).mockResolvedValue(result);
}

function getLastArguments(libraryFunction: unknown) {
  return (libraryFunction as jest.Mock).mock.lastCall;
}

beforeEach(() => {
  jest.clearAllMocks();
  mockResult(Notifications.getPermissionsAsync, { granted: true, status: 'granted' });
  mockResult(Notifications.getNotificationChannelAsync, null);
  mockResult(Battery.getPowerStateAsync, { batteryLevel: -1, batteryState: 0 });
});

describe('backgroundLocation', () => {
  it('asks for fixes that keep coming while the boat lies still', async () => {
    await services.backgroundLocation.start({ title: 'Title', body: 'Body' });

    expect(getLastArguments(Location.startLocationUpdatesAsync)[1]).toMatchObject({
      accuracy: Location.Accuracy.BestForNavigation,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'Title', killServiceOnDestroy: false },
    });
  });

  it.each([
    [
      'every fix of a batch',
      { locations: [1, 2].map((timestamp) => ({ timestamp, coords: {} })) },
      2,
    ],
    ['a location error as an empty batch', null, 0],
  ])('passes on %s and awaits the handler', async (_, data, expectedFixCount) => {
    const handlerPromise = Promise.resolve();
    const handler = jest.fn((_fixes: readonly unknown[]) => handlerPromise);
    services.backgroundLocation.defineTask(handler);

    const taskPromise = getLastArguments(TaskManager.defineTask)[1]({ data });

    expect(handler.mock.lastCall![0]).toHaveLength(expectedFixCount);
    expect(taskPromise).toBe(handlerPromise);
  });

  it('does not stop a task that is not registered, which would reject', async () => {
    mockResult(Location.hasStartedLocationUpdatesAsync, false);

    await services.backgroundLocation.stop();

    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});

describe('alarmPlayer', () => {
  function mockNextPlayer() {
    const player = {
      loop: false,
      playing: false,
      play: () => (player.playing = true),
      pause: jest.fn(),
      remove: jest.fn(),
      release: jest.fn(),
      setActiveForLockScreen: jest.fn(),
    };
    (Audio.createAudioPlayer as jest.Mock).mockReturnValueOnce(player);
    return player;
  }

  it('loops in a mode that sounds when muted and in the background', async () => {
    const player = mockNextPlayer();

    await services.alarmPlayer.play('Anchor Guard');

    expect(Audio.setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: isAndroid ? 'doNotMix' : 'duckOthers',
    });
    expect(player).toMatchObject({ loop: true, playing: true });
    expect(player.setActiveForLockScreen).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });

  it('replaces a stopped player without the pause that would end the iOS session', async () => {
    const stoppedPlayer = mockNextPlayer();
    await services.alarmPlayer.play('Anchor Guard');
    stoppedPlayer.playing = false;
    mockNextPlayer();

    await services.alarmPlayer.play('Anchor Guard');

    expect(services.alarmPlayer.isPlaying()).toBe(true);
    expect(stoppedPlayer.release).toHaveBeenCalled();
    expect(stoppedPlayer.pause).not.toHaveBeenCalled();
  });

  it('plays, and rejects, when the mode cannot be set', async () => {
    const player = mockNextPlayer();
    (Audio.setAudioModeAsync as jest.Mock).mockRejectedValueOnce(new Error('session is busy'));

    await expect(services.alarmPlayer.play('Anchor Guard')).rejects.toThrow('session is busy');
    expect(player.playing).toBe(true);
  });
});

it('restores every volume step although Android truncates a 32-bit product', async () => {
  const stepCount = 150;
  for (let step = 0; step <= stepCount; step++) {
    await services.systemVolume.setLevel(Math.fround(step / stepCount));

    const [level] = getLastArguments(VolumeManager.setVolume);
    expect(Math.trunc(Math.fround(Math.fround(level) * stepCount))).toBe(step);
  }
});

it.each([
  [{ batteryLevel: -1, batteryState: Battery.BatteryState.UNKNOWN }, { levelPercent: null }],
  [
    { batteryLevel: 0.200000003, batteryState: Battery.BatteryState.NOT_CHARGING },
    { levelPercent: 20, isPluggedIn: true, isCharging: false },
  ],
])('reads the power state %j as %j', async (powerState, expectedStatus) => {
  mockResult(Battery.getPowerStateAsync, powerState);

  expect(await services.battery.getStatus()).toMatchObject(expectedStatus);
});

describe('notifications', () => {
  const labels = { alarmChannel: 'Alarm', warningChannel: 'Warning', silence: 'S', disarm: 'D' };

  it('creates an alarm-usage channel on Android only', async () => {
    await services.notifications.configure(labels);

    const [alarmChannelCall] = jest.mocked(Notifications.setNotificationChannelAsync).mock.calls;
    const expectedChannel = expect.objectContaining({
      sound: 'anchor_alarm.wav',
      audioAttributes: expect.objectContaining({ usage: Notifications.AndroidAudioUsage.ALARM }),
    });
    expect(alarmChannelCall).toEqual(isAndroid ? ['anchor-alarm', expectedChannel] : undefined);
  });

  it('schedules a repeating, time-sensitive alarm with the registered buttons', async () => {
    await services.notifications.configure(labels);
    const [categoryIdentifier] = getLastArguments(Notifications.setNotificationCategoryAsync);

    await services.notifications.schedule({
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

    services.notifications.subscribeToActions(listener);

    expect(listener.mock.calls).toEqual([[{ type: 'disarm', watchId: 'watch-1' }]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it.each([
    ['switched off on Android 13', { granted: true, status: 'denied' }],
    ['without sound on iOS', { granted: true, status: 'granted', ios: { allowsSound: false } }],
  ])('has no access when they are %s', async (_, permissions) => {
    mockResult(Notifications.getPermissionsAsync, permissions);

    expect(await services.notifications.hasAccess()).toBe(false);
  });

  it("has no access when Android's channel is silent", async () => {
    const importance = Notifications.AndroidImportance.LOW;
    mockResult(Notifications.getNotificationChannelAsync, { importance });

    expect(await services.notifications.hasAccess()).toBe(!isAndroid);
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

  const checks = await services.readiness.getChecks();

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
