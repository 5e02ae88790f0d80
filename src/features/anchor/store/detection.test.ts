import {
  createAlarmingHarness,
  createArmedHarness,
  getPositionAt,
} from '../../../../test/fakes/anchorHarness';
import { OPEN_WATER } from '../../../../test/fakes/fixes';

const HOUR_MS = 3_600_000;
const DRAG_ALARM = { state: 'alarming', alarmCause: 'drag' };
const GPS_ALARM = { state: 'alarming', alarmCause: 'gpsLost' };

describe('dragging', () => {
  it('restarts the count of three at an inside fix', async () => {
    const harness = await createArmedHarness();

    await harness.sendFixes([40, 40, 5, 40, 40]);
    expect(harness.getWatch().state).toBe('armed');

    await harness.sendFixes([40]);
    expect(harness.getWatch()).toMatchObject(DRAG_ALARM);
  });

  it.each([
    ['in order', [0, 1, 2, 3, 4]],
    ['out of order', [4, 2, 0, 3, 1]],
  ])('alarms for three outside fixes within one batch that arrives %s', async (_, order) => {
    const harness = await createArmedHarness();
    const { clock, backgroundLocation } = harness.services;
    const fixes = [5, 40, 41, 42, 5].map((distanceM) => {
      clock.advance(1000);
      return harness.createFixAt(distanceM);
    });

    await backgroundLocation.runTask(order.map((fixIndex) => fixes[fixIndex]));

    expect(harness.getWatch()).toMatchObject(DRAG_ALARM);
  });

  it('counts a fix once that both the foreground watcher and the task deliver', async () => {
    const harness = await createArmedHarness();
    harness.services.clock.advance(1000);
    const fix = harness.createFixAt(40);

    await harness.sendForegroundFix(fix);
    expect(harness.getWatch().outsideCount).toBe(1);

    await harness.services.backgroundLocation.runTask([fix]);
    expect(harness.getWatch().outsideCount).toBe(1);
  });

  it('counts an inaccurate fix whose whole error circle lies outside', async () => {
    const harness = await createArmedHarness();

    await harness.sendFixes([115, 115, 115], { accuracyM: 80 });

    expect(harness.getWatch()).toMatchObject(DRAG_ALARM);
  });

  it('keeps the count at an inaccurate fix inside the circle', async () => {
    const harness = await createArmedHarness();

    await harness.sendFixes([40, 40]);
    await harness.sendFixes([5], { accuracyM: 80 });
    await harness.sendFixes([40]);

    expect(harness.getWatch()).toMatchObject(DRAG_ALARM);
  });

  it('keeps sounding when the boat swings back', async () => {
    const harness = await createAlarmingHarness();

    await harness.holdDistance(5, 90);

    expect(harness.getWatch()).toMatchObject(DRAG_ALARM);
    expect(harness.services.alarmPlayer.isSounding).toBe(true);
  });
});

describe.each([
  ['at (0, 0)', { lat: 0, lon: 0 }],
  ['400 m away with an accuracy of 1,500 m', { accuracyM: 1500 }],
])('fixes %s', (_, overrides) => {
  it('raise no drag alarm', async () => {
    const harness = await createArmedHarness();

    await harness.holdDistance(400, 59, overrides);

    expect(harness.getWatch().state).toBe('armed');
  });

  it('end in "GPS lost" after 60 s', async () => {
    const harness = await createArmedHarness();

    await harness.holdDistance(400, 60, overrides);

    expect(harness.getWatch()).toMatchObject(GPS_ALARM);
  });
});

describe('GPS lost', () => {
  it('alarms after 60 s without a fix, and no sooner', async () => {
    const harness = await createArmedHarness();

    await harness.advanceTime(59);
    expect(harness.getWatch().state).toBe('armed');

    await harness.advanceTime(1);
    expect(harness.getWatch()).toMatchObject(GPS_ALARM);
  });

  it('counts the 60 s from the receipt of a fix, not from its timestamp', async () => {
    const harness = await createArmedHarness();
    const timestampMs = harness.services.clock.getTimeMs() + 1000;
    await harness.advanceTime(50);
    await harness.sendFixes([5], { timestampMs });

    await harness.advanceTime(59);

    expect(harness.getWatch().state).toBe('armed');
  });

  it('evaluates the expired deadline before the fix that ends the gap', async () => {
    const harness = await createArmedHarness();
    harness.services.clock.advanceWithoutTimers(61_000);

    await harness.services.backgroundLocation.runTask([harness.createFixAt(5)]);

    expect(harness.getWatch()).toMatchObject(GPS_ALARM);
  });

  it('keeps sounding when GPS returns', async () => {
    const harness = await createArmedHarness();
    await harness.advanceTime(60);

    await harness.holdDistance(5, 10);

    expect(harness.services.alarmPlayer.isSounding).toBe(true);
  });

  it('becomes a drag alarm when the returning fixes are outside', async () => {
    const harness = await createArmedHarness();
    await harness.advanceTime(60);

    await harness.sendFixes([80, 80, 80]);

    expect(harness.getWatch()).toMatchObject(DRAG_ALARM);
  });
});

describe('wrong times', () => {
  it('alarms for a drift after one fix that is stamped an hour ahead', async () => {
    const harness = await createArmedHarness();
    await harness.sendFixes([5], { timestampMs: harness.services.clock.getTimeMs() + HOUR_MS });

    await harness.sendFixes([40, 41, 42]);

    expect(harness.getWatch()).toMatchObject(DRAG_ALARM);
  });

  it('alarms for a drift after the clock was set back an hour', async () => {
    const harness = await createArmedHarness();
    const { clock } = harness.services;
    clock.setTimeMs(clock.getTimeMs() - HOUR_MS);

    await harness.sendFixes([40, 41, 42]);

    expect(harness.getWatch()).toMatchObject(DRAG_ALARM);
  });

  it('does not put off "GPS lost" by an hour when the clock is set back', async () => {
    const harness = await createArmedHarness();
    const { clock } = harness.services;
    clock.setTimeMs(clock.getTimeMs() - HOUR_MS);

    await harness.advanceTime(62);

    expect(harness.getWatch()).toMatchObject(GPS_ALARM);
  });
});

describe('changing the circle', () => {
  it('measures against a new radius', async () => {
    const harness = await createArmedHarness();
    await harness.getState().changeCircle(OPEN_WATER, 50);

    await harness.sendFixes([40, 40, 40]);

    expect(harness.getWatch()).toMatchObject({ state: 'armed', radiusM: 50 });
  });

  it('measures from a new drop point', async () => {
    const harness = await createArmedHarness();
    await harness.getState().changeCircle(getPositionAt(25), 30);

    await harness.sendFixes([-10, -10, -10]);

    expect(harness.getWatch()).toMatchObject(DRAG_ALARM);
  });

  it.each([
    [3, 10],
    [500, 200],
  ])('limits a radius of %d m to %d m', async (radiusM, expectedRadiusM) => {
    const harness = await createArmedHarness();

    await harness.getState().changeCircle(OPEN_WATER, radiusM);

    expect(harness.getWatch().radiusM).toBe(expectedRadiusM);
  });
});
