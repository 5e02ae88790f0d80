import * as fc from 'fast-check';
import { createFix } from '../../../../test/fakes/fixes';
import { isAcceptableFix, sortFixes } from './fixValidation';

const NOW_MS = 1_000_000;

describe('isAcceptableFix', () => {
  it('accepts a first fix', () => {
    expect(isAcceptableFix(createFix(), null, NOW_MS)).toBe(true);
  });

  it('drops a fix with any non-finite value', () => {
    const field = fc.constantFrom('lat', 'lon', 'accuracyM', 'timestampMs');
    fc.assert(
      fc.property(field, fc.constantFrom(NaN, Infinity, -Infinity), (name, value) => {
        expect(isAcceptableFix(createFix({ [name]: value }), null, NOW_MS)).toBe(false);
      }),
    );
  });

  it('drops a fix at (0, 0)', () => {
    expect(isAcceptableFix(createFix({ lat: 0, lon: 0 }), null, NOW_MS)).toBe(false);
  });

  it('accepts a fix on the prime meridian', () => {
    expect(isAcceptableFix(createFix({ lat: 51.5, lon: 0 }), null, NOW_MS)).toBe(true);
  });

  it.each([0, -1])('drops a fix with an accuracy of %d', (accuracyM) => {
    expect(isAcceptableFix(createFix({ accuracyM }), null, NOW_MS)).toBe(false);
  });

  it('accepts only a newer fix while the last timestamp is plausible', () => {
    const leadMs = fc.integer({ min: -60_000, max: 10_000 });
    fc.assert(
      fc.property(leadMs, fc.integer({ min: -5, max: 5 }), (lastLeadMs, stepMs) => {
        const lastTimestampMs = NOW_MS + lastLeadMs;
        const fix = createFix({ timestampMs: lastTimestampMs + stepMs });

        expect(isAcceptableFix(fix, lastTimestampMs, NOW_MS)).toBe(stepMs > 0);
      }),
    );
  });

  it.each([
    [10_000, false],
    [10_001, true],
  ])('with the last fix %d ms ahead of the clock, accepts an older one: %s', (leadMs, expected) => {
    const fix = createFix({ timestampMs: NOW_MS });

    expect(isAcceptableFix(fix, NOW_MS + leadMs, NOW_MS)).toBe(expected);
  });

  it('drops a duplicate of a fix that is ahead of the clock', () => {
    const timestampMs = NOW_MS + 60_000;

    expect(isAcceptableFix(createFix({ timestampMs }), timestampMs, NOW_MS)).toBe(false);
  });
});

describe('sortFixes', () => {
  it('orders any batch by timestamp, even around invalid timestamps', () => {
    fc.assert(
      fc.property(fc.array(fc.oneof(fc.nat(), fc.constant(NaN))), (timestamps) => {
        const fixes = timestamps.map((timestampMs) => createFix({ timestampMs }));
        const expected = timestamps.filter(Number.isFinite).sort((first, second) => first - second);

        expect(sortFixes(fixes).map((fix) => fix.timestampMs)).toEqual(expected);
      }),
    );
  });
});
