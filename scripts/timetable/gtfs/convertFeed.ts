import { buildDepartures } from '../buildDepartures';
import { loadOperators } from '../loadOperators';
import { loadStations } from '../loadStations';
import type { TimetableSource } from '../timetableSource';
import { createTimetableSource } from './createTimetableSource';
import { openFeed, type ProgressListener } from './openFeed';
import { readTrips } from './readTrips';

interface Conversion {
  source: TimetableSource;
  departureCount: number;
  /** What the maintainer must know although the conversion succeeded. */
  warnings: string[];
}

/** Converts the GTFS zip at `zipPath` to a timetable source that is known to build. Writes nothing. */
export async function convertFeed(
  zipPath: string,
  onProgress: ProgressListener = () => {},
): Promise<Conversion> {
  const operators = loadOperators();
  const stations = loadStations();
  const feed = await openFeed(zipPath, onProgress);
  const trips = await readTrips(feed, operators).finally(feed.close);

  const source = createTimetableSource(trips, stations);
  const departureCount = buildDepartures(source, stations).length;
  if (departureCount === 0) {
    throw new Error(`${zipPath} has no running trip between stations of content/stations.tsv`);
  }

  const operatorWarnings = operators
    .filter(({ id }) => !source.coverage.some(({ operatorId }) => operatorId === id))
    .map(({ name, agencyId }) => `The feed has no trips of ${name} (agency_id ${agencyId}).`);
  const stopWarnings = trips
    .flatMap(({ calls }) => calls)
    .filter(({ didok }) => !stations.some(({ id }) => id === didok))
    .map(({ stopName, didok }) => `Skipped "${stopName}" (${didok}): not in content/stations.tsv.`);
  return { source, departureCount, warnings: [...operatorWarnings, ...new Set(stopWarnings)] };
}
