import { createAnchorHarness, createArmedHarness } from '../../../../test/fakes/anchorHarness';
import { OPEN_WATER } from '../../../../test/fakes/fixes';
import { getSufficientRadiusM, isRadiusTooSmall } from '../services/armingRules';

async function createOpenHarness() {
  const harness = createAnchorHarness();
  await harness.openApp();
  return harness;
}

it('has the channels at launch, whose settings the readiness list opens before arming', async () => {
  const { notifications } = (await createOpenHarness()).services;

  expect(notifications.labels?.alarmChannel).toBe('Anchor alarm');
});

it('stores the current fix as the drop point', async () => {
  const watch = (await createArmedHarness()).getWatch();

  expect(watch).toMatchObject({ state: 'armed', radiusM: 30, armedAt: '2027-01-11T08:41:00.000Z' });
  expect([watch.dropLat, watch.dropLon]).toEqual([
    expect.closeTo(OPEN_WATER.lat, 8),
    expect.closeTo(OPEN_WATER.lon, 8),
  ]);
});

it('runs the background task and holds the screen', async () => {
  const { backgroundLocation, keepAwake } = (await createArmedHarness()).services;

  expect(backgroundLocation.isStarted).toBe(true);
  expect(keepAwake.enabledTags.size).toBe(1);
});

it.each([
  { ageS: 10, accuracyM: 50, expectedResult: 'armed' },
  { ageS: 11, accuracyM: 5, expectedResult: 'noFix' },
  { ageS: 0, accuracyM: 51, expectedResult: 'noFix' },
])(
  'answers $expectedResult for a fix $ageS s old and accurate to $accuracyM m',
  async ({ ageS, accuracyM, expectedResult }) => {
    const harness = await createOpenHarness();
    await harness.sendForegroundFix(harness.createFixAt(0, { accuracyM }));
    await harness.advanceTime(ageS);

    expect(await harness.getState().arm(30)).toBe(expectedResult);
  },
);

it('refuses an old fix that the system has just delivered from its cache', async () => {
  const harness = await createOpenHarness();
  const timestampMs = harness.services.clock.getTimeMs() - 600_000;
  await harness.sendForegroundFix(harness.createFixAt(0, { timestampMs }));

  expect(await harness.getState().arm(30)).toBe('noFix');
});

it('arms on a series of fixes although the clock runs ahead of GPS time', async () => {
  const harness = await createOpenHarness();
  const timestampMs = harness.services.clock.getTimeMs() - 600_000;
  await harness.sendForegroundFix(harness.createFixAt(0, { timestampMs }));
  await harness.sendForegroundFix(harness.createFixAt(0, { timestampMs: timestampMs + 1000 }));

  expect(await harness.getState().arm(30)).toBe('armed');
});

it('arms outside the coverage box', async () => {
  const harness = await createOpenHarness();
  await harness.sendForegroundFix(harness.createFixAt(0, { lat: 43.5, lon: 16.4 }));

  expect(await harness.getState().arm(30)).toBe('armed');
});

it('refuses without background location', async () => {
  const harness = createAnchorHarness();
  harness.services.backgroundLocation.isGranted = false;

  expect(await harness.openAndArm()).toBe('noBackgroundAccess');
  expect(harness.getState().isWatching).toBe(false);
});

it('refuses, and leaves nothing behind, when the background task does not start', async () => {
  const harness = createAnchorHarness();
  const { backgroundLocation, notifications, storage, keepAwake } = harness.services;
  backgroundLocation.isStartFailing = true;

  expect(await harness.openAndArm()).toBe('trackingFailed');
  expect(harness.getState()).toMatchObject({ isWatching: false, failedEffects: [] });
  expect([notifications.scheduled.size, storage.rows.size, keepAwake.enabledTags.size]).toEqual([
    0, 0, 0,
  ]);
});

it('calls a radius too small under twice the accuracy', () => {
  expect([isRadiusTooSmall(30, 15), isRadiusTooSmall(30, 15.1)]).toEqual([false, true]);
});

it.each([
  { distanceM: 10, expectedRadiusM: 30 },
  { distanceM: 40, expectedRadiusM: 50 },
  { distanceM: 198, expectedRadiusM: 200 },
])('needs $expectedRadiusM m for an anchor $distanceM m away', ({ distanceM, expectedRadiusM }) => {
  expect(getSufficientRadiusM(30, distanceM, 4)).toBe(expectedRadiusM);
});
