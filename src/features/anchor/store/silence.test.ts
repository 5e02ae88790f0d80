import { createAlarmingHarness, createArmedHarness } from '../../../../test/fakes/anchorHarness';

async function createSilencedHarness() {
  const harness = await createAlarmingHarness();
  await harness.getState().silence();
  return harness;
}

it('stops sound, vibration and notification', async () => {
  const { alarmPlayer, alarmVibration, notifications } = (await createSilencedHarness()).services;

  expect(alarmPlayer.isSounding).toBe(false);
  expect(alarmVibration.isVibrating).toBe(false);
  expect(notifications.presented.size).toBe(0);
});

it('sounds again after 60 s while the boat is outside', async () => {
  const harness = await createSilencedHarness();

  await harness.holdDistance(40, 59);
  expect(harness.services.alarmPlayer.isSounding).toBe(false);

  await harness.holdDistance(40, 1);
  expect(harness.services.alarmPlayer.isSounding).toBe(true);
});

it('sounds again after 60 s while GPS is still lost', async () => {
  const harness = await createArmedHarness();
  await harness.advanceTime(60);
  await harness.getState().silence();

  await harness.advanceTime(60);

  expect(harness.getWatch()).toMatchObject({ state: 'alarming', alarmCause: 'gpsLost' });
});

it('sounds at the end of a pause in which GPS returned far outside', async () => {
  const harness = await createArmedHarness();
  await harness.advanceTime(60);
  await harness.getState().silence();

  await harness.holdDistance(80, 59);
  expect(harness.services.alarmPlayer.isSounding).toBe(false);

  await harness.holdDistance(80, 1);
  expect(harness.services.alarmPlayer.isSounding).toBe(true);
  expect(harness.getWatch().alarmCause).toBe('drag');
});

it('re-arms at an inside fix and stays quiet past the pause', async () => {
  const harness = await createSilencedHarness();

  await harness.sendFixes([5]);
  expect(harness.getWatch().state).toBe('armed');

  await harness.holdDistance(5, 90);
  expect(harness.services.alarmPlayer.isSounding).toBe(false);
  expect(harness.services.notifications.getDueNotifications()).toEqual([]);
});

it('holds back a new alarm of a re-armed watch until the pause ends', async () => {
  const harness = await createSilencedHarness();
  await harness.sendFixes([5]);

  await harness.holdDistance(40, 58);
  expect(harness.services.alarmPlayer.isSounding).toBe(false);

  await harness.holdDistance(40, 1);
  expect(harness.services.alarmPlayer.isSounding).toBe(true);
});

it('does not pause an alarm that has not begun', async () => {
  const harness = await createArmedHarness();
  await harness.getState().silence();

  await harness.sendFixes([40, 40, 40]);

  expect(harness.services.alarmPlayer.isSounding).toBe(true);
});

it('does not lengthen the pause by an hour when the clock is set back', async () => {
  const harness = await createSilencedHarness();
  const { clock, alarmPlayer } = harness.services;
  clock.setTimeMs(clock.getTimeMs() - 3_600_000);

  await harness.holdDistance(40, 61);

  expect(alarmPlayer.isSounding).toBe(true);
});

describe('with frozen timers', () => {
  it('alarms at an outside fix at 61 s', async () => {
    const harness = await createSilencedHarness();
    const { clock, backgroundLocation, alarmPlayer } = harness.services;
    clock.advanceWithoutTimers(61_000);

    await backgroundLocation.runTask([harness.createFixAt(40)]);

    expect(harness.getWatch()).toMatchObject({ state: 'alarming', alarmCause: 'drag' });
    expect(alarmPlayer.isSounding).toBe(true);
  });

  it('has a notification due at the end of the pause, and none before', async () => {
    const { clock, notifications } = (await createSilencedHarness()).services;

    clock.advanceWithoutTimers(59_999);
    expect(notifications.getDueNotifications()).toEqual([]);

    clock.advanceWithoutTimers(1);
    expect(notifications.getDueNotifications()).toMatchObject([{ id: 'pauseEnd' }]);
  });

  it('keeps the repeating notification out of a pause that follows "GPS lost"', async () => {
    const harness = await createArmedHarness();
    await harness.advanceTime(61);
    await harness.getState().silence();

    harness.services.clock.advanceWithoutTimers(59_000);

    expect(harness.services.notifications.getDueNotifications()).toEqual([]);
  });
});
