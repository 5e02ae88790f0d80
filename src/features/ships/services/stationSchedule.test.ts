import { createDeparture, createTimetable, STATION } from '../../../../test/fakes/timetable';
import { timetableSchema, type Timetable } from '../../content/core';
import { createServiceDay } from './serviceCalendar';
import {
  createStationSchedules,
  createSwissNow,
  findNextDeparture,
  findNextServiceDate,
  getEmptyReason,
  getMinutesUntil,
  listDepartures,
} from './stationSchedule';

const MONDAY = '2027-01-11';
const SUNDAY = '2027-01-17';

function getSchedule(timetable: Timetable) {
  return createStationSchedules(timetable).get(STATION.id)!;
}

function listTimes(timetable: Timetable, date: string) {
  return listDepartures(getSchedule(timetable), createServiceDay(date)).map(({ time }) => time);
}

function findNext(timetable: Timetable, isoTime: string) {
  const nowMs = Date.parse(isoTime);
  const next = findNextDeparture(getSchedule(timetable), createSwissNow(nowMs));
  return (
    next && {
      date: next.day.date,
      time: next.departure.time,
      minutes: getMinutesUntil(next, nowMs),
    }
  );
}

describe('the departures of a day', () => {
  it('are sorted by time', () => {
    const timetable = createTimetable(['14:00', '09:05'].map((time) => createDeparture({ time })));

    expect(listTimes(timetable, MONDAY)).toEqual(['09:05', '14:00']);
  });

  it.each([
    ['2027-03-31', []],
    ['2027-04-01', ['10:31']],
    ['2027-10-17', ['10:31']],
    ['2027-10-18', []],
  ])('include both ends of a season: %s', (date, expectedTimes) => {
    const departure = createDeparture({ seasonFrom: '2027-04-01', seasonTo: '2027-10-17' });

    expect(listTimes(createTimetable([departure]), date)).toEqual(expectedTimes);
  });

  it('follow the service days', () => {
    const timetable = createTimetable([
      createDeparture({ time: '07:00', serviceDays: ['mon'] }),
      createDeparture({ time: '11:00', serviceDays: ['sun'] }),
    ]);

    expect(listTimes(timetable, SUNDAY)).toEqual(['11:00']);
  });

  it('are the Sunday service on a holiday', () => {
    const timetable = createTimetable([
      createDeparture({ time: '07:00', serviceDays: ['mon'], removedDates: ['2027-03-29'] }),
      createDeparture({ time: '11:00', serviceDays: ['sun'], addedDates: ['2027-03-29'] }),
    ]);

    expect(listTimes(timetable, '2027-03-29')).toEqual(['11:00']);
  });

  it('come from a bundle that has only the required fields', () => {
    const { operatorId, ...station } = STATION;
    const timetable = timetableSchema.parse({
      shipStations: [station],
      departures: [createDeparture()],
    });

    expect(listTimes(timetable, MONDAY)).toEqual(['10:31']);
  });
});

describe('a day without departures', () => {
  it('has no service when the timetable covers it', () => {
    const schedule = getSchedule(createTimetable([]));

    expect(getEmptyReason(schedule, createServiceDay(SUNDAY))).toBe('noService');
  });

  it.each([
    ['after the covered dates', { to: '2027-01-16' }],
    ['on a weekday that is not covered', { serviceDays: ['mon' as const] }],
    ['on a removed date', { removedDates: [SUNDAY] }],
    ['when only another operator is covered', { operatorId: 'ferry' }],
  ])('is unknown %s', (_name, coverage) => {
    const schedule = getSchedule(createTimetable([], coverage));

    expect(getEmptyReason(schedule, createServiceDay(SUNDAY))).toBe('notCovered');
  });

  it('leads to the first day of the next season', () => {
    const schedule = getSchedule(createTimetable([createDeparture({ seasonFrom: '2027-04-01' })]));

    expect(findNextServiceDate(schedule, MONDAY)).toBe('2027-04-01');
  });
});

describe('the next departure', () => {
  const timetable = createTimetable([createDeparture()]);

  it('stays the next one during its own minute', () => {
    expect(findNext(timetable, '2027-01-11T10:31:59+01:00')).toMatchObject({
      date: MONDAY,
      minutes: 0,
    });
  });

  it("is tomorrow's first after today's last", () => {
    expect(findNext(timetable, '2027-01-11T10:32:00+01:00')).toMatchObject({ date: '2027-01-12' });
  });

  it('is unknown when a day before it is not covered', () => {
    const mondaysOnly = createTimetable([createDeparture({ serviceDays: ['mon'] })], {
      serviceDays: ['mon'],
    });

    expect(findNext(mondaysOnly, '2027-01-11T23:00:00+01:00')).toBeNull();
  });

  it('is an hour nearer in the night when summer time starts', () => {
    expect(findNext(timetable, '2027-03-28T01:31:00+01:00')).toMatchObject({ minutes: 8 * 60 });
  });

  it('is an hour further in the night when summer time ends', () => {
    expect(findNext(timetable, '2027-10-31T01:31:00+02:00')).toMatchObject({ minutes: 10 * 60 });
  });
});
