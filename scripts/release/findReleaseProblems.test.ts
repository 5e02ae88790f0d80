import { readBuildEnvironment } from '../../plugins/buildEnvironment';
import type { TimetableCoverage } from '../../src/features/content/core';
import { findReleaseProblems } from './findReleaseProblems';

const VARIABLES = {
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
  EXPO_PUBLIC_CONTENT_URL: 'https://content.example/seelotse',
};

const OFFICIAL_PERIOD: TimetableCoverage = {
  operatorId: 'zsg',
  from: '2027-01-01',
  to: '2027-12-11',
  serviceDays: ['mon'],
  isProvisional: false,
};

interface Changes {
  variables?: Record<string, string>;
  periods?: Partial<TimetableCoverage>[];
  shorelineAccuracyM?: number;
}

function findProblems({ variables, periods = [{}], shorelineAccuracyM = 5 }: Changes = {}) {
  return findReleaseProblems({
    environment: readBuildEnvironment({ ...VARIABLES, ...variables }),
    timetable: {
      shipOperators: [{ id: 'zsg', name: 'ZSG', url: 'https://ships.example' }],
      timetableCoverage: periods.map((period) => ({ ...OFFICIAL_PERIOD, ...period })),
    },
    shorelineAccuracyM,
    today: '2027-01-11',
  });
}

it('finds nothing in a complete release', () => {
  expect(findProblems()).toEqual([]);
});

it.each(Object.keys(VARIABLES))('names the blank variable %s', (name) => {
  expect(findProblems({ variables: { [name]: ' ' } })).toEqual([expect.stringContaining(name)]);
});

it.each(['http://content.example', 'https://localhost:8082', 'content.example'])(
  'refuses the content URL %s',
  (url) => {
    expect(findProblems({ variables: { EXPO_PUBLIC_CONTENT_URL: url } })).toEqual([
      expect.stringContaining('not a public HTTPS address'),
    ]);
  },
);

it('refuses a provisional timetable', () => {
  expect(findProblems({ periods: [{ isProvisional: true }] })).toEqual([
    expect.stringContaining('ZSG is provisional'),
  ]);
});

it('ignores a provisional period that is over', () => {
  expect(findProblems({ periods: [{ isProvisional: true, to: '2027-01-10' }, {}] })).toEqual([]);
});

it('refuses a timetable that ends in 29 days', () => {
  expect(findProblems({ periods: [{ to: '2027-02-09' }] })).toEqual([
    expect.stringContaining('ends on 2027-02-09'),
  ]);
});

it('accepts a timetable that ends in 30 days', () => {
  expect(findProblems({ periods: [{ to: '2027-02-10' }] })).toEqual([]);
});

it('refuses an operator without a timetable', () => {
  expect(findProblems({ periods: [] })).toEqual([
    expect.stringContaining('no current timetable for ZSG'),
  ]);
});

it('refuses the coarse shoreline', () => {
  expect(findProblems({ shorelineAccuracyM: 50 })).toEqual([
    expect.stringContaining('only accurate to 50 m'),
  ]);
});
