import {
  createAlarmingHarness,
  createAnchorHarness,
  createArmedHarness,
  waitForEffects,
} from '../../../../test/fakes/anchorHarness';
import type { FakeServices } from '../../../../test/fakes/fakeServices';
import { getWatchProblems, getWatchStatus } from '../services/watchStatus';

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

    for (const distanceM of [40, 41, 42]) {
      harness.services.clock.advance(1000);
      await harness.sendForegroundFix(harness.createFixAt(distanceM));
    }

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

describe('a failing service', () => {
  it.each<[string, (services: FakeServices) => unknown]>([
    ['storage', (services) => (services.storage.isWriteFailing = true)],
    ['scheduling', (services) => (services.notifications.isFailing = true)],
    ['notificationAccess', (services) => (services.notifications.isGranted = false)],
    ['tracking', (services) => (services.backgroundLocation.isGranted = false)],
  ])('is reported as the problem "%s", not as a healthy watch', async (problem, breakService) => {
    const harness = await createArmedHarness();
    const { appState, clock } = harness.services;
    breakService(harness.services);

    appState.setForeground(true);
    await harness.holdDistance(5, 10);

    expect(getWatchProblems(harness.getState())).toEqual([problem]);
    expect(getWatchStatus(harness.getState(), clock.getTimeMs())).toBe('limited');
  });

  it('is retried until it works', async () => {
    const harness = createAnchorHarness();
    const { notifications } = harness.services;
    notifications.isFailing = true;
    await harness.openAndArm();
    notifications.isFailing = false;

    await harness.advanceTime(2);

    expect(notifications.scheduled.has('watchdog')).toBe(true);
    expect(harness.getState().failedEffects).toEqual([]);
  });
});
