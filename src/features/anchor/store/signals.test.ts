import {
  createAlarmingHarness,
  createAnchorHarness,
  createArmedHarness,
  waitForEffects,
} from '../../../../test/fakes/anchorHarness';
import type { FakeServices } from '../../../../test/fakes/fakeServices';
import { getWatchProblems } from '../services/watchStatus';

const ALL_SIGNALS = { sound: true, vibration: true, notification: true };

function getSignals({ alarmPlayer, alarmVibration, notifications }: FakeServices) {
  return {
    sound: alarmPlayer.isSounding,
    vibration: alarmVibration.isVibrating,
    notification: notifications.presented.has('alarm'),
  };
}

function throwError(): never {
  throw new Error('Native call failed');
}

describe('the signals of an alarm', () => {
  it.each<[string, (services: FakeServices) => unknown, object]>([
    ['the player throws', (services) => (services.alarmPlayer.isFailing = true), { sound: false }],
    ['the volume throws', (services) => (services.systemVolume.setLevel = throwError), {}],
    ['the storage throws', (services) => (services.storage.isWriteFailing = true), {}],
    [
      'the vibration throws',
      (services) => (services.alarmVibration.start = throwError),
      { vibration: false },
    ],
    [
      'the notifications throw',
      (services) => (services.notifications.isFailing = true),
      { notification: false },
    ],
  ])('are independent when %s', async (_, breakService, missingSignals) => {
    const harness = await createArmedHarness();
    breakService(harness.services);

    await harness.sendFixes([40, 40, 40]);

    expect(harness.getWatch().state).toBe('alarming');
    expect(getSignals(harness.services)).toEqual({ ...ALL_SIGNALS, ...missingSignals });
  });

  it('are independent when the storage never answers', async () => {
    const harness = await createArmedHarness();
    harness.services.storage.setItem = () => new Promise(() => {});

    await harness.sendForegroundFixes([40, 41, 42]);

    expect(getSignals(harness.services)).toEqual(ALL_SIGNALS);
  });

  it('retry a player that threw at the next fix', async () => {
    const harness = await createArmedHarness();
    harness.services.alarmPlayer.isFailing = true;
    await harness.sendFixes([40, 40, 40]);
    harness.services.alarmPlayer.isFailing = false;

    await harness.sendFixes([40]);

    expect(harness.services.alarmPlayer.isSounding).toBe(true);
  });

  it('restart a player that stopped, also without fixes', async () => {
    const harness = await createAlarmingHarness();
    harness.services.alarmPlayer.isSounding = false;

    await harness.advanceTime(2);

    expect(harness.services.alarmPlayer.isSounding).toBe(true);
  });

  it('report a player that starts without an error and stays mute', async () => {
    const harness = await createArmedHarness();
    harness.services.alarmPlayer.play = async () => {};

    await harness.holdDistance(40, 6);

    expect(getWatchProblems(harness.getState())).toEqual(['sound']);
  });

  it('stop a player that threw and sounds all the same', async () => {
    const harness = await createArmedHarness();
    const { alarmPlayer, systemVolume } = harness.services;
    systemVolume.getLevel = throwError;
    alarmPlayer.isFailing = true;
    await harness.sendFixes([40, 40, 40]);
    alarmPlayer.isSounding = true;

    await harness.getState().silence();

    expect(alarmPlayer.isSounding).toBe(false);
  });

  it('raise the system volume and restore it afterwards', async () => {
    const harness = await createAlarmingHarness();
    expect(harness.services.systemVolume.level).toBe(1);

    await harness.getState().silence();
    expect(harness.services.systemVolume.level).toBe(0.4);
  });

  it('raise the volume again when it drops, as on a change of the audio output', async () => {
    const harness = await createAlarmingHarness();
    harness.services.systemVolume.level = 0;

    await harness.sendFixes([40]);

    expect(harness.services.systemVolume.level).toBe(1);
  });

  it('repeat the notification every 30 s', async () => {
    const harness = await createAlarmingHarness();

    await harness.holdDistance(40, 60);

    expect(harness.services.notifications.scheduleCounts.alarm).toBe(3);
  });
});

describe('the test alarm', () => {
  it('fires every signal without starting a watch', async () => {
    const harness = createAnchorHarness();
    await harness.openApp();

    await harness.getState().setTestingAlarm(true);

    expect(getSignals(harness.services)).toEqual(ALL_SIGNALS);
    expect(harness.getState().isWatching).toBe(false);
  });

  it('asks for notifications before the first arming has', async () => {
    const harness = createAnchorHarness();
    const { notifications } = harness.services;
    notifications.isGranted = false;
    notifications.requestAccess = async () => void (notifications.isGranted = true);

    await harness.getState().setTestingAlarm(true);

    expect(notifications.isGranted).toBe(true);
  });

  it('reports that notifications are off', async () => {
    const harness = createAnchorHarness();
    harness.services.notifications.isGranted = false;

    await harness.getState().setTestingAlarm(true);

    expect(getWatchProblems(harness.getState())).toEqual(['notificationAccess']);
  });

  it('does not cover a real alarm', async () => {
    const harness = await createAlarmingHarness();

    await harness.getState().setTestingAlarm(true);

    expect(harness.getState().isTestingAlarm).toBe(false);
  });

  it('gives way to a real alarm', async () => {
    const harness = await createArmedHarness();
    await harness.getState().setTestingAlarm(true);

    await harness.sendFixes([40, 40, 40]);

    expect(harness.getState().isTestingAlarm).toBe(false);
    expect(harness.services.notifications.presented.get('alarm')?.title).toBe('Anchor dragging');
  });
});

describe('the scheduled notification', () => {
  it('is due after 65 s without fixes and timers, and repeats', async () => {
    const { clock, notifications } = (await createArmedHarness()).services;

    clock.advanceWithoutTimers(65_000);

    expect(notifications.getDueNotifications()).toMatchObject([
      { title: 'GPS lost', trigger: { delayS: 65, isRepeating: true } },
    ]);
  });

  it('is postponed by usable fixes', async () => {
    const harness = await createArmedHarness();

    await harness.holdDistance(5, 120);

    expect(harness.services.notifications.getDueNotifications()).toEqual([]);
  });

  it('is not postponed by unusable fixes', async () => {
    const harness = await createArmedHarness();

    await harness.holdDistance(5, 65, { accuracyM: 1500 });

    expect(harness.services.notifications.getDueNotifications()).toHaveLength(1);
  });
});

describe('the buttons of a notification', () => {
  it.each([
    ['silence', 'silenced'],
    ['disarm', 'off'],
  ] as const)('%s the watch', async (type, expectedState) => {
    const harness = await createAlarmingHarness();
    const { notifications } = harness.services;

    notifications.emitAction({ type, watchId: notifications.presented.get('alarm')!.watchId! });
    await waitForEffects();

    expect(harness.getWatch().state).toBe(expectedState);
  });

  it('do not disarm a later watch', async () => {
    const harness = await createArmedHarness();

    harness.services.notifications.emitAction({ type: 'disarm', watchId: '2026-08-01T20:00:00Z' });

    expect(harness.getWatch().state).toBe('armed');
  });
});
