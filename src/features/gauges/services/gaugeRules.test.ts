import fc from 'fast-check';
import { createChartLayout } from './chartLayout';
import { formatMeasurementTime } from './formatMeasurementTime';
import { isStale } from './gaugeCache';
import { getDifferenceFromMeanCm } from './meanLevels';

const HOUR_MS = 3_600_000;
const NOW_MS = Date.parse('2027-01-11T09:40:00+01:00');

function createSample(ageHours: number, value = 405.8) {
  return { timeMs: NOW_MS - ageHours * HOUR_MS, value };
}

describe('isStale', () => {
  it('is false at exactly 6 hours', () => {
    expect(isStale(createSample(6), NOW_MS)).toBe(false);
  });

  it('is true just after 6 hours', () => {
    expect(isStale(createSample(6), NOW_MS + 1)).toBe(true);
  });
});

describe('getDifferenceFromMeanCm', () => {
  it('uses the Swiss month of the measurement', () => {
    const level = { timeMs: Date.parse('2027-05-01T00:10:00+02:00'), value: 419.5 };

    expect(getDifferenceFromMeanCm('2118', level)).toBe(-7);
  });

  it('is null for the Linth Canal', () => {
    expect(getDifferenceFromMeanCm('2104', createSample(0))).toBeNull();
  });
});

describe('formatMeasurementTime', () => {
  it.each([
    [1, '08:40'],
    [48, 'Sat 9 Jan, 09:40'],
    [12 * 24, '30 December 2026, 09:40'],
  ])('formats an age of %d hours as "%s"', (ageHours, expectedText) => {
    expect(formatMeasurementTime(createSample(ageHours).timeMs, NOW_MS, 'en')).toBe(expectedText);
  });
});

describe('createChartLayout', () => {
  it('is null when the history is older than 7 days', () => {
    expect(createChartLayout([createSample(169)], createSample(0), 0.1)).toBeNull();
  });

  it('breaks the line where measurements are missing', () => {
    const history = [30, 29, 4, 3].map((ageHours) => createSample(ageHours));

    const layout = createChartLayout(history, createSample(0), 0.1);

    expect(layout?.segments.map((segment) => segment.length)).toEqual([2, 3]);
  });

  it('draws a steady value through the middle', () => {
    const layout = createChartLayout([createSample(3)], createSample(0), 0.1);

    expect(layout?.currentPoint.y).toBeCloseTo(0.5);
  });

  it('keeps every point inside the plot', () => {
    const values = fc.array(fc.double({ min: -5, max: 425, noNaN: true }), { minLength: 1 });
    fc.assert(
      fc.property(values, (history) => {
        const samples = history.map((value, index) => createSample(history.length - index, value));
        for (const { x, y } of createChartLayout(samples, createSample(0), 0.1)!.segments.flat()) {
          expect(Math.max(Math.abs(x - 0.5), Math.abs(y - 0.5))).toBeLessThan(0.5001);
        }
      }),
    );
  });
});
