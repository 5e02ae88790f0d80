import * as fc from 'fast-check';
import { createFix, OPEN_WATER } from '../../../../test/fakes/fixes';
import { getDestination } from '../../../shared/geo/measure';
import { toKmh, toMps } from '../../../shared/geo/units';
import type { Fix } from '../../../shared/services/location';
import { updateMotion, type Motion } from './motion';

/** Applies one fix per entry, a second apart unless an entry has its own `timestampMs`. */
function applyFixes(fixes: Partial<Fix>[]): Motion {
  return fixes.reduce<Motion | null>(
    (motion, fix, index) => updateMotion(motion, createFix({ timestampMs: index * 1000, ...fix })),
    null,
  )!;
}

function applySpeeds(speedsMps: number[]): Motion {
  return applyFixes(speedsMps.map((speedMps) => ({ speedMps })));
}

function getPositionToEast(distanceM: number) {
  return getDestination(OPEN_WATER, distanceM, 90);
}

describe('speed of one fix', () => {
  it('prefers the reported speed to the distance covered', () => {
    const motion = applyFixes([{}, { ...getPositionToEast(20), speedMps: 5 }]);

    expect(motion.speedMps).toBe(5);
  });

  it('is unknown for a first fix that reports none', () => {
    expect(applyFixes([{}]).speedMps).toBeNull();
  });

  it.each([null, -1, NaN])('is distance over time when the fix reports %s', (speedMps) => {
    const motion = applyFixes([{}, { ...getPositionToEast(12), speedMps, timestampMs: 2000 }]);

    expect(motion.speedMps).toBeCloseTo(6);
  });

  it('ignores a reported 0 when the fix moved further than its accuracy', () => {
    const motion = applyFixes([{}, { ...getPositionToEast(6), speedMps: 0, accuracyM: 5 }]);

    expect(motion.speedMps).toBeCloseTo(6);
  });

  it('trusts a reported 0 when the fix moved within its accuracy', () => {
    const motion = applyFixes([{}, { ...getPositionToEast(4), speedMps: 0, accuracyM: 5 }]);

    expect(motion.speedMps).toBe(0);
  });

  it('keeps a derived speed of 149 km/h', () => {
    expect(applyFixes([{}, getPositionToEast(toMps(149))]).speedMps).toBeCloseTo(toMps(149));
  });

  it('discards a derived speed of 151 km/h', () => {
    expect(applyFixes([{ speedMps: 2 }, getPositionToEast(toMps(151))]).speedMps).toBe(2);
  });
});

describe('smoothing', () => {
  it.each([
    { speedsMps: [4], expected: 4 },
    { speedsMps: [4, 6], expected: 5 },
    { speedsMps: [4, 30, 5], expected: 5 },
    { speedsMps: [9, 9, 1, 2, 3], expected: 2 },
  ])('gives $expected for $speedsMps', ({ speedsMps, expected }) => {
    expect(applySpeeds(speedsMps).speedMps).toBe(expected);
  });

  it('lets no single jump through', () => {
    const speed = fc.double({ min: 1, max: 40, noNaN: true });
    fc.assert(
      fc.property(speed, speed, fc.nat(2), (steadyMps, jumpMps, laterFixCount) => {
        const speedsMps = [steadyMps, steadyMps, jumpMps, ...Array(laterFixCount).fill(steadyMps)];

        expect(applySpeeds(speedsMps).speedMps).toBe(steadyMps);
      }),
    );
  });

  it.each([
    { speedMps: 0.257, expected: 0 },
    { speedMps: 0.258, expected: 0.258 },
  ])('shows $speedMps m/s, next to 0.5 kn, as $expected', ({ speedMps, expected }) => {
    expect(applySpeeds([speedMps]).speedMps).toBe(expected);
  });

  it('continues over a gap of exactly 15 s', () => {
    const motion = applyFixes([{ speedMps: 8 }, { speedMps: 2, timestampMs: 15_000 }]);

    expect(motion).toMatchObject({ isContinuous: true, speedMps: 5 });
  });

  it('restarts after a gap of more than 15 s', () => {
    const motion = applyFixes([{ speedMps: 8 }, { speedMps: 2, timestampMs: 15_001 }]);

    expect(motion).toMatchObject({ isContinuous: false, speedMps: 2 });
  });

  it('restarts when the timestamp steps back', () => {
    const motion = applyFixes([{ speedMps: 8, timestampMs: 60_000 }, { speedMps: 2 }]);

    expect(motion).toMatchObject({ isContinuous: false, speedMps: 2 });
  });

  it('derives no negative, infinite or implausible speed from any track', () => {
    const fix = fc.record({
      lat: fc.double({ min: 47.228, max: 47.229, noNaN: true }),
      timestampMs: fc.nat(20_000),
      speedMps: fc.constantFrom(null, -1, 0, NaN, Infinity),
    });
    fc.assert(
      fc.property(fc.array(fix, { minLength: 1 }), (fixes) => {
        const speedKmh = toKmh(applyFixes(fixes).speedMps ?? 0);

        expect(speedKmh).toBeGreaterThanOrEqual(0);
        expect(speedKmh).toBeLessThanOrEqual(150);
      }),
    );
  });
});

describe('course', () => {
  it('is the reported one', () => {
    expect(applyFixes([{ speedMps: 3, courseDeg: 0 }]).courseDeg).toBe(0);
  });

  it.each([null, -1])('is the bearing from the previous fix when %s is reported', (courseDeg) => {
    const motion = applyFixes([{}, { ...getPositionToEast(5), courseDeg }]);

    expect(motion.courseDeg).toBeCloseTo(90);
  });

  it('is kept when a fix without a course repeats the previous position', () => {
    const motion = applyFixes([{ speedMps: 3, courseDeg: 120 }, { speedMps: 3 }]);

    expect(motion.courseDeg).toBe(120);
  });

  it('is absent while the speed shows 0, which hides the heading cone', () => {
    expect(applyFixes([{ speedMps: 0.1, courseDeg: 45 }]).courseDeg).toBeNull();
  });
});
