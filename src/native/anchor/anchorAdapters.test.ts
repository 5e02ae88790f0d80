import * as Audio from 'expo-audio';
import * as Battery from 'expo-battery';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { VolumeManager } from 'react-native-volume-manager';
import { getLastArguments, mockResult } from '../../../test/fakes/libraryMocks';
import { backgroundLocation } from './backgroundLocation';
import { batteryMonitor } from './batteryMonitor';
import { createAlarmPlayer } from './createAlarmPlayer';
import { systemVolume } from './systemVolume';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-battery');
jest.mock('expo-location');
jest.mock('expo-task-manager');
jest.mock('react-native-volume-manager', () => ({
  VolumeManager: { getVolume: jest.fn(), setVolume: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';
const alarmPlayer = createAlarmPlayer();

beforeEach(() => jest.clearAllMocks());

describe('backgroundLocation', () => {
  it('asks for fixes that keep coming while the boat lies still', async () => {
    await backgroundLocation.start({ title: 'Title', body: 'Body' });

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
    backgroundLocation.defineTask(handler);

    const taskPromise = getLastArguments(TaskManager.defineTask)[1]({ data });

    expect(handler.mock.lastCall![0]).toHaveLength(expectedFixCount);
    expect(taskPromise).toBe(handlerPromise);
  });

  it('does not stop a task that is not registered, which would reject', async () => {
    mockResult(Location.hasStartedLocationUpdatesAsync, false);

    await backgroundLocation.stop();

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

    await alarmPlayer.play('Anchor Guard');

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
    await alarmPlayer.play('Anchor Guard');
    stoppedPlayer.playing = false;
    mockNextPlayer();

    await alarmPlayer.play('Anchor Guard');

    expect(alarmPlayer.isPlaying()).toBe(true);
    expect(stoppedPlayer.release).toHaveBeenCalled();
    expect(stoppedPlayer.pause).not.toHaveBeenCalled();
  });

  it('plays, and rejects, when the mode cannot be set', async () => {
    const player = mockNextPlayer();
    (Audio.setAudioModeAsync as jest.Mock).mockRejectedValueOnce(new Error('session is busy'));

    await expect(alarmPlayer.play('Anchor Guard')).rejects.toThrow('session is busy');
    expect(player.playing).toBe(true);
  });
});

it('restores every volume step although Android truncates a 32-bit product', async () => {
  const stepCount = 150;
  for (let step = 0; step <= stepCount; step++) {
    await systemVolume.setLevel(Math.fround(step / stepCount));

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

  expect(await batteryMonitor.getStatus()).toMatchObject(expectedStatus);
});
