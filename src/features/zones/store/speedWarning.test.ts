import * as fc from 'fast-check';
import { createSquare, createZone, getOffsetPosition } from '../../../../test/fakes/zoneContent';
import { startZonesStore } from '../../../../test/fakes/zonesHarness';
import { toLonLat } from '../../../shared/geo/coordinates';

const OUTSIDE = getOffsetPosition(1000);

async function startWithWarning() {
  const harness = await startZonesStore({ zones: [createZone()] });
  harness.sendFixes(6, 15);
  return harness;
}

describe('turning on', () => {
  it.each([
    [4, false],
    [5, true],
  ])('after %d s over the limit: %s', async (durationS, expected) => {
    const { getState, sendFixes } = await startZonesStore({ zones: [createZone()] });

    sendFixes(durationS + 1, 15);

    expect(getState().isSpeedWarningOn).toBe(expected);
  });

  it('never happens at exactly the limit', async () => {
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 1, max: 200 }), async (speedLimitKmh) => {
        const zones = [createZone({ speedLimitKmh })];
        const { getState, sendFixes } = await startZonesStore({ zones });

        sendFixes(10, speedLimitKmh);

        expect(getState().isSpeedWarningOn).toBe(false);
      }),
    );
  });

  it('vibrates once', async () => {
    const { services, sendFixes } = await startWithWarning();

    sendFixes(20, 15);

    expect(services.haptics.played).toEqual(['warning']);
  });

  it('starts the 5 s again after a dip under the limit', async () => {
    const { getState, sendFixes } = await startZonesStore({ zones: [createZone()] });

    sendFixes(4, 15);
    sendFixes(2, 8);
    sendFixes(4, 15);

    expect(getState().isSpeedWarningOn).toBe(false);
  });

  it('counts on from one zone into the next', async () => {
    const zones = [createZone(), createZone({ id: 'next', polygon: createSquare(200, 400) })];
    const { getState, sendFixes } = await startZonesStore({ zones });

    sendFixes(3, 15);
    sendFixes(3, 15, getOffsetPosition(400));

    expect(getState().isSpeedWarningOn).toBe(true);
  });

  it('starts the 5 s again after a gap of more than 15 s between timestamps', async () => {
    const { services, getState, sendFixes } = await startZonesStore({ zones: [createZone()] });
    sendFixes(4, 15);

    services.clock.advanceWithoutTimers(15_000);
    sendFixes(5, 15);

    expect(getState().isSpeedWarningOn).toBe(false);
  });

  it('stays silent while the setting is off', async () => {
    const options = { zones: [createZone()], settings: { speedWarning: false } };
    const { services, getState, sendFixes } = await startZonesStore(options);

    sendFixes(10, 15);

    expect([getState().isSpeedWarningOn, services.haptics.played]).toEqual([false, []]);
  });
});

describe('turning off', () => {
  // The median follows a change of speed with the second fix.
  it.each([
    [6, true],
    [7, false],
  ])('after %d fixes under the limit leaves it on: %s', async (fixCount, expected) => {
    const { getState, sendFixes } = await startWithWarning();

    sendFixes(fixCount, 8);

    expect(getState().isSpeedWarningOn).toBe(expected);
  });

  it('follows at once on leaving all speed zones', async () => {
    const { getState, sendFixes } = await startWithWarning();

    sendFixes(1, 15, OUTSIDE);

    expect(getState().isSpeedWarningOn).toBe(false);
  });

  it('follows at once on switching the setting off', async () => {
    const { settings, getState } = await startWithWarning();

    await settings.getState().update({ speedWarning: false });

    expect(getState().isSpeedWarningOn).toBe(false);
  });

  it('follows 15 s without a fix', async () => {
    const { services, getState } = await startWithWarning();

    services.clock.advance(15_000);

    expect(getState().isSpeedWarningOn).toBe(false);
  });
});

describe('accuracy', () => {
  it.each([
    [50, true],
    [51, false],
  ])('of %d m lets the warning fire: %s', async (accuracyM, expected) => {
    const { getState, sendFixes } = await startZonesStore({ zones: [createZone()] });

    sendFixes(10, 15, { accuracyM });

    expect(getState().isSpeedWarningOn).toBe(expected);
  });

  it.each([
    [4, true],
    [5, false],
  ])('worse than 50 m for %d s leaves the warning on: %s', async (durationS, expected) => {
    const { getState, sendFixes } = await startWithWarning();

    sendFixes(durationS + 1, 15, { ...OUTSIDE, accuracyM: 80 });

    expect(getState().isSpeedWarningOn).toBe(expected);
  });

  it('skips one inaccurate fix without restarting the 5 s', async () => {
    const { getState, sendFixes } = await startZonesStore({ zones: [createZone()] });

    sendFixes(3, 15);
    sendFixes(1, 15, { ...OUTSIDE, accuracyM: 80 });
    sendFixes(2, 15);

    expect(getState().isSpeedWarningOn).toBe(true);
  });

  it('does not let an inaccurate fix bridge a gap between accurate ones', async () => {
    const { services, getState, sendFixes } = await startZonesStore({ zones: [createZone()] });
    sendFixes(1, 15);
    services.clock.advance(9000);
    sendFixes(1, 15, { accuracyM: 80 });
    services.clock.advance(9000);

    sendFixes(1, 15);

    expect(getState().isSpeedWarningOn).toBe(false);
  });
});

describe('limit', () => {
  it('is the lowest among overlapping zones', async () => {
    const limits = fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 1, maxLength: 5 });
    await fc.assert(
      fc.asyncProperty(limits, async (limitsKmh) => {
        const zones = limitsKmh.map((speedLimitKmh, index) =>
          createZone({ id: `zone${index}`, speedLimitKmh }),
        );
        const { getState, sendFixes } = await startZonesStore({ zones });

        sendFixes(1, 5);

        expect(getState().speedLimitKmh).toBe(Math.min(...limitsKmh));
      }),
    );
  });

  it('belongs to the inner shore zone where an equal limit overlaps it', async () => {
    const zones = [createZone({ id: 'basin' }), createZone({ id: 'inner', shoreBand: 'inner' })];
    const { getState, sendFixes } = await startZonesStore({ zones });

    sendFixes(1, 5);

    expect(getState().speedZone?.id).toBe('inner');
  });

  // The canal flows east for 1 km to the boat, then turns north.
  const centerline = [getOffsetPosition(-1000), getOffsetPosition(0), getOffsetPosition(0, 1000)];
  const canal = createZone({
    speedLimitKmh: 15,
    downstream: { speedLimitKmh: 22, centerline: centerline.map(toLonLat) },
  });

  it.each([
    { eastM: -100, northM: 0, courseDeg: 90, expected: 22 },
    { eastM: -100, northM: 0, courseDeg: 179, expected: 22 },
    { eastM: -100, northM: 0, courseDeg: 181, expected: 15 },
    { eastM: -100, northM: 0, courseDeg: 350, expected: 15 },
    { eastM: -100, northM: 0, courseDeg: null, expected: 15 },
    { eastM: 0, northM: 100, courseDeg: 350, expected: 22 },
  ])(
    'in a canal at ($eastM, $northM) on course $courseDeg is $expected km/h',
    async ({ eastM, northM, courseDeg, expected }) => {
      const { getState, sendFixes } = await startZonesStore({ zones: [canal] });

      sendFixes(1, 18, { ...getOffsetPosition(eastM, northM), courseDeg });

      expect(getState().speedLimitKmh).toBe(expected);
    },
  );
});

describe('limit ahead', () => {
  // The zone's edge lies at 200 m, and 36 km/h cover 200 m in 20 s.
  it.each([
    { eastM: 395, courseDeg: 270, speedKmh: 36, expected: 10 },
    { eastM: 405, courseDeg: 270, speedKmh: 36, expected: null },
    { eastM: 250, courseDeg: 90, speedKmh: 36, expected: null },
    { eastM: 210, courseDeg: 270, speedKmh: 10, expected: null },
    { eastM: 190, courseDeg: 270, speedKmh: 36, expected: null },
  ])(
    'at $eastM m on course $courseDeg and $speedKmh km/h is $expected',
    async ({ eastM, courseDeg, speedKmh, expected }) => {
      const { getState, sendFixes } = await startZonesStore({ zones: [createZone()] });

      sendFixes(1, speedKmh, { ...getOffsetPosition(eastM), courseDeg });

      expect(getState().limitAheadKmh).toBe(expected);
    },
  );

  it('is a lower limit next to the present one', async () => {
    const canal = createZone({ id: 'canal', speedLimitKmh: 22, polygon: createSquare(200, 400) });
    const { getState, sendFixes } = await startZonesStore({ zones: [createZone(), canal] });

    sendFixes(1, 20, { ...getOffsetPosition(250), courseDeg: 270 });

    expect(getState().limitAheadKmh).toBe(10);
  });

  it('does not vibrate', async () => {
    const { services, sendFixes } = await startZonesStore({ zones: [createZone()] });

    sendFixes(10, 36, { ...getOffsetPosition(300), courseDeg: 270 });

    expect(services.haptics.played).toEqual([]);
  });

  it('is not shown while the speed warning is switched off', async () => {
    const options = { zones: [createZone()], settings: { speedWarning: false } };
    const { getState, sendFixes } = await startZonesStore(options);

    sendFixes(1, 36, { ...getOffsetPosition(300), courseDeg: 270 });

    expect(getState().limitAheadKmh).toBeNull();
  });
});
