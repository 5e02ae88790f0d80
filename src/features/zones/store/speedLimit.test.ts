import * as fc from 'fast-check';
import { createSquare, createZone, getOffsetPosition } from '../../../../test/fakes/zoneContent';
import { startZonesStore } from '../../../../test/fakes/zonesHarness';
import { toLonLat } from '../../../shared/geo/coordinates';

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
