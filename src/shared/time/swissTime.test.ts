import fc from 'fast-check';
import { getSwissDate, getSwissTime, parseSwissDateTime } from './swissTime';

const HOUR_MS = 3_600_000;

/** The Swedish locale writes "2027-01-11 09:41". */
const referenceFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Zurich',
  dateStyle: 'short',
  timeStyle: 'short',
});

const timesMs = fc.integer({ min: Date.UTC(1996, 0), max: Date.UTC(2100, 0) });

function formatSwissTime(timeMs: number) {
  return `${getSwissDate(timeMs)} ${getSwissTime(timeMs)}`;
}

it('agrees with the time zone database at any time from 1996 to 2099', () => {
  fc.assert(
    fc.property(timesMs, (timeMs) => {
      expect(formatSwissTime(timeMs)).toBe(referenceFormat.format(timeMs));
    }),
  );
});

it('changes the clocks in the same millisecond as the time zone database, in every year', () => {
  const candidatesMs: number[] = [];
  for (let year = 1996; year < 2100; year++) {
    for (let day = 24; day <= 31; day++) {
      candidatesMs.push(Date.UTC(year, 2, day, 1), Date.UTC(year, 9, day, 1));
    }
  }

  const mismatches = candidatesMs
    .flatMap((timeMs) => [timeMs - 1, timeMs])
    .filter((timeMs) => formatSwissTime(timeMs) !== referenceFormat.format(timeMs));

  expect(mismatches).toEqual([]);
});

it('parses what it formats', () => {
  fc.assert(
    fc.property(timesMs, (timeMs) => {
      const parsedMs = parseSwissDateTime(getSwissDate(timeMs), getSwissTime(timeMs));
      expect(formatSwissTime(parsedMs)).toBe(formatSwissTime(timeMs));
    }),
  );
});

it.each([
  ['2027-03-28', '2027-03-29', 23],
  ['2027-10-31', '2027-11-01', 25],
])('gives %s, which ends on %s, %d hours', (date, nextDate, hourCount) => {
  const durationMs = parseSwissDateTime(nextDate, '00:00') - parseSwissDateTime(date, '00:00');

  expect(durationMs).toBe(hourCount * HOUR_MS);
});

it('moves a time that March skips an hour forward', () => {
  expect(parseSwissDateTime('2027-03-28', '02:30')).toBe(Date.parse('2027-03-28T03:30+02:00'));
});

it('takes the first occurrence of a time that October repeats', () => {
  expect(parseSwissDateTime('2027-10-31', '02:30')).toBe(Date.parse('2027-10-31T02:30+02:00'));
});
