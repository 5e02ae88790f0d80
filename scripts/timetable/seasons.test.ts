import fc from 'fast-check';
import { listDates } from '../../src/shared/time/calendarDate';
import { createSeasons, listSeasonDates } from './seasons';

it('describes any set of dates exactly', () => {
  fc.assert(
    fc.property(fc.subarray(listDates('2027-03-01', '2027-05-31')), (dates) => {
      expect(createSeasons(dates).flatMap(listSeasonDates)).toEqual(dates);
    }),
  );
});

it('describes a Sunday service with a holiday as Sundays and one added date', () => {
  expect(
    createSeasons(['2027-03-21', '2027-03-28', '2027-03-29', '2027-04-04', '2027-04-11']),
  ).toEqual([
    { from: '2027-03-21', to: '2027-04-11', serviceDays: ['sun'], addedDates: ['2027-03-29'] },
  ]);
});

it('splits a winter service at its summer break', () => {
  const dates = [
    ...listDates('2027-01-01', '2027-03-25'),
    ...listDates('2027-10-18', '2027-12-11'),
  ];

  expect(createSeasons(dates)).toMatchObject([{ to: '2027-03-25' }, { from: '2027-10-18' }]);
});
