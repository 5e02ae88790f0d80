import {
  createAnchorHarness,
  createArmedHarness,
  waitForEffects,
} from '../../../../test/fakes/anchorHarness';
import type { FakeServices } from '../../../../test/fakes/fakeServices';
import { getWatchProblems, getWatchStatus } from '../services/watchStatus';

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

describe('a call that does not settle', () => {
  const createPendingPromise = () => new Promise<never>(() => {});

  it('is reported after 5 s', async () => {
    const harness = await createArmedHarness();
    harness.services.storage.setItem = createPendingPromise;
    void harness.getState().changeCircle(harness.createFixAt(0), 50);
    await waitForEffects();

    await harness.advanceTime(5);

    expect(getWatchProblems(harness.getState())).toEqual(['storage']);
  });

  it('is repeated after 5 s', async () => {
    const harness = await createArmedHarness();
    const { alarmPlayer } = harness.services;
    jest.spyOn(alarmPlayer, 'play').mockImplementationOnce(createPendingPromise);
    await harness.sendForegroundFixes([40, 40, 40]);

    await harness.advanceTime(5);

    expect(alarmPlayer.isSounding).toBe(true);
  });

  it('does not delay the sound when it reads the volume', async () => {
    const harness = await createArmedHarness();
    harness.services.systemVolume.getLevel = createPendingPromise;

    await harness.sendForegroundFixes([40, 40, 40]);

    expect(harness.services.alarmPlayer.isSounding).toBe(true);
  });

  it('is undone when it takes effect after Disarm', async () => {
    const harness = await createArmedHarness();
    const { alarmPlayer, clock } = harness.services;
    const { play } = alarmPlayer;
    alarmPlayer.play = () =>
      new Promise<void>((resolve) => clock.startTimer(20_000, resolve)).then(play);
    await harness.sendForegroundFixes([40, 40, 40]);

    void harness.getState().disarm();
    await harness.advanceTime(20);

    expect(alarmPlayer.isSounding).toBe(false);
  });
});

it('restarts the task when location services return while the app stays open', async () => {
  const harness = await createArmedHarness();
  const { backgroundLocation, location } = harness.services;
  location.access = 'servicesOff';
  await harness.advanceTime(15);
  backgroundLocation.startCount = 0;

  location.access = 'granted';
  await harness.advanceTime(5);

  expect(backgroundLocation.startCount).toBe(1);
});
