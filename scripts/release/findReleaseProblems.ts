import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { BuildEnvironment } from '../../plugins/buildEnvironment';
import type { Timetable } from '../../src/features/content/core';

/** Leaves time for store review and for a content update before the timetable runs out. */
const MIN_TIMETABLE_DAYS = 30;
const MAX_SHORELINE_ACCURACY_M = 20;

const IMPORT_TIMETABLE_HINT =
  'Import the official timetable with "npm run content:import-timetable -- FILE.zip".';

/** HTTPS and a domain name, which rules out "localhost" and IP addresses. */
const PUBLIC_URL_PATTERN = /^https:\/\/([a-z\d-]+\.)+[a-z]{2,}(:\d+)?(\/\S*)?$/i;

export interface ReleaseCandidate {
  environment: BuildEnvironment;
  timetable: Pick<Timetable, 'shipOperators' | 'timetableCoverage'>;
  shorelineAccuracyM: number;
  /** The Swiss calendar date, "yyyy-MM-dd". */
  today: string;
}

/** Returns what stands in the way of a release, each problem with its fix. */
export function findReleaseProblems(candidate: ReleaseCandidate): string[] {
  return [
    ...findEnvironmentProblems(candidate),
    ...findTimetableProblems(candidate),
    ...findShorelineProblems(candidate),
  ];
}

function findEnvironmentProblems({ environment }: ReleaseCandidate): string[] {
  const { androidMapsKey, iosMapsKey, contentUrl } = environment;
  const problems: string[] = [];
  if (!androidMapsKey) {
    problems.push('The Android app has no Google Maps key. Set GOOGLE_MAPS_ANDROID_API_KEY.');
  }
  if (!iosMapsKey) {
    problems.push('The iOS app has no Google Maps key. Set GOOGLE_MAPS_IOS_API_KEY.');
  }
  if (!contentUrl) {
    problems.push('The app has no host for updates and the pack. Set EXPO_PUBLIC_CONTENT_URL.');
  } else if (!PUBLIC_URL_PATTERN.test(contentUrl)) {
    problems.push(`"${contentUrl}" is not a public HTTPS address. Change EXPO_PUBLIC_CONTENT_URL.`);
  }
  return problems;
}

function findTimetableProblems({ timetable, today }: ReleaseCandidate): string[] {
  const { shipOperators = [], timetableCoverage = [] } = timetable;
  const problems: string[] = [];
  for (const { id, name } of shipOperators) {
    const periods = timetableCoverage.filter(
      ({ operatorId, to }) => operatorId === id && to >= today,
    );
    const lastDate = periods
      .map(({ to }) => to)
      .sort()
      .at(-1);
    if (lastDate === undefined) {
      problems.push(`There is no current timetable for ${name}.`);
      continue;
    }
    if (periods.some(({ isProvisional }) => isProvisional)) {
      problems.push(`The timetable for ${name} is provisional.`);
    }
    if (differenceInCalendarDays(parseISO(lastDate), parseISO(today)) < MIN_TIMETABLE_DAYS) {
      problems.push(
        `The timetable for ${name} ends on ${lastDate}, in fewer than ${MIN_TIMETABLE_DAYS} days.`,
      );
    }
  }
  return problems.length === 0 ? [] : [[...problems, IMPORT_TIMETABLE_HINT].join('\n  ')];
}

function findShorelineProblems({ shorelineAccuracyM }: ReleaseCandidate): string[] {
  if (shorelineAccuracyM <= MAX_SHORELINE_ACCURACY_M) return [];
  return [
    `The shoreline is only accurate to ${shorelineAccuracyM} m; a release needs ${MAX_SHORELINE_ACCURACY_M} m or better.\n` +
      '  Import swissTLM3D with "npm run content:import-shoreline -- FILE.geojson --accuracy-m N".',
  ];
}
