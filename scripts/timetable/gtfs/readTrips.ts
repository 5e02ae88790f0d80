import { z } from 'zod/v3';
import type { Operator } from '../loadOperators';
import type { Feed } from './openFeed';
import { readServiceDates } from './readServiceDates';

/** Ferry in the base specification; water transport and ferry among the extended types. */
const SHIP_ROUTE_TYPES = ['4', '1000', '1200'];
/** The `pickup_type` or `drop_off_type` that means "not available". */
const NOT_AVAILABLE = '1';

/** Seconds after the start of the service date. The hours can exceed 23. */
const timeSchema = z
  .string()
  .regex(/^\d\d?:[0-5]\d:[0-5]\d$/, 'Expected a time as HH:MM:SS')
  .transform((text) => text.split(':').reduce((total, part) => total * 60 + Number(part), 0));

const routeRowSchema = z.object({
  route_id: z.string(),
  agency_id: z.string(),
  route_short_name: z.string(),
  route_type: z.string(),
});

const tripRowSchema = z.object({
  route_id: z.string(),
  service_id: z.string(),
  trip_id: z.string(),
});

const stopTimeRowSchema = z.object({
  trip_id: z.string(),
  arrival_time: timeSchema,
  departure_time: timeSchema,
  stop_id: z.string(),
  stop_sequence: z.coerce.number().int(),
  pickup_type: z.string().optional(),
  drop_off_type: z.string().optional(),
});

const frequencyRowSchema = z.object({
  trip_id: z.string(),
  start_time: timeSchema,
  end_time: timeSchema,
  headway_secs: z.coerce.number().int().positive(),
});

const stopRowSchema = z.object({
  stop_id: z.string(),
  stop_name: z.string(),
  didok: z.string().optional(),
});

interface FeedCall {
  didok: string;
  stopName: string;
  /** Seconds after the trip's first departure. */
  arrivalOffsetS: number;
  departureOffsetS: number;
  canBoard: boolean;
  canAlight: boolean;
}

export interface FeedTrip {
  operatorId: string;
  line: string;
  calls: FeedCall[];
  /** Seconds after the start of the service date; several for a trip of frequencies.txt. */
  startsS: number[];
  dates: ReadonlySet<string>;
}

/** Returns the trips of the ship routes of `operators`, each with its operator and line. */
async function readTripRows(feed: Feed, operators: readonly Operator[]) {
  const agencyIds = operators.map(({ agencyId }) => agencyId);
  const agencyFilter = { column: 'agency_id', values: new Set(agencyIds) };
  const routeRows = await feed.readRows('routes.txt', routeRowSchema, agencyFilter);
  const shipRouteRows = routeRows.filter((row) => SHIP_ROUTE_TYPES.includes(row.route_type));
  if (shipRouteRows.length === 0) {
    throw new Error(`routes.txt has no ship route with the agency_id ${agencyIds.join(', ')}`);
  }

  const routeIds = new Set(shipRouteRows.map((row) => row.route_id));
  const routeFilter = { column: 'route_id', values: routeIds };
  const tripRows = await feed.readRows('trips.txt', tripRowSchema, routeFilter);
  return operators.flatMap(({ id: operatorId, agencyId }) =>
    shipRouteRows
      .filter((route) => route.agency_id === agencyId)
      .flatMap((route) =>
        tripRows
          .filter((trip) => trip.route_id === route.route_id)
          .map((trip) => ({ ...trip, operatorId, line: route.route_short_name })),
      ),
  );
}

/** The Swiss feed means `end_time` inclusively, against the GTFS specification. */
function listFrequencyStartsS(row: z.infer<typeof frequencyRowSchema>): number[] {
  const startsS: number[] = [];
  for (let startS = row.start_time; startS <= row.end_time; startS += row.headway_secs) {
    startsS.push(startS);
  }
  return startsS;
}

function createCall(
  stopTime: z.infer<typeof stopTimeRowSchema>,
  stopRows: readonly z.infer<typeof stopRowSchema>[],
  firstDepartureS: number,
): FeedCall {
  const stop = stopRows.find((row) => row.stop_id === stopTime.stop_id);
  if (!stop) throw new Error(`stops.txt has no stop_id "${stopTime.stop_id}"`);
  return {
    // Older feeds have no didok column; their stop_id is that number, with a suffix for a pier.
    didok: stop.didok || stop.stop_id.replace(/^(\d+):.*/, '$1'),
    stopName: stop.stop_name,
    arrivalOffsetS: stopTime.arrival_time - firstDepartureS,
    departureOffsetS: stopTime.departure_time - firstDepartureS,
    canBoard: stopTime.pickup_type !== NOT_AVAILABLE,
    canAlight: stopTime.drop_off_type !== NOT_AVAILABLE,
  };
}

/** Joins the feed's tables into the ship trips of `operators`. A dangling reference throws. */
export async function readTrips(feed: Feed, operators: readonly Operator[]): Promise<FeedTrip[]> {
  const tripRows = await readTripRows(feed, operators);
  const datesByServiceId = await readServiceDates(
    feed,
    new Set(tripRows.map((row) => row.service_id)),
  );
  const tripFilter = { column: 'trip_id', values: new Set(tripRows.map((row) => row.trip_id)) };
  const frequencyRows = feed.hasFile('frequencies.txt')
    ? await feed.readRows('frequencies.txt', frequencyRowSchema, tripFilter)
    : [];
  const stopTimeRows = await feed.readRows('stop_times.txt', stopTimeRowSchema, tripFilter);
  const stopFilter = { column: 'stop_id', values: new Set(stopTimeRows.map((row) => row.stop_id)) };
  const stopRows = await feed.readRows('stops.txt', stopRowSchema, stopFilter);

  return tripRows.map(({ trip_id: tripId, service_id: serviceId, operatorId, line }) => {
    const dates = datesByServiceId.get(serviceId);
    if (!dates)
      throw new Error(`No calendar has the service_id "${serviceId}" of trip "${tripId}"`);

    const stopTimes = stopTimeRows
      .filter((row) => row.trip_id === tripId)
      .sort((first, second) => first.stop_sequence - second.stop_sequence);
    const firstDepartureS = stopTimes[0]?.departure_time;
    if (firstDepartureS === undefined || stopTimes.length < 2) {
      throw new Error(`stop_times.txt has fewer than 2 rows for trip "${tripId}"`);
    }

    const timesS = stopTimes.flatMap((row) => [row.arrival_time, row.departure_time]);
    if (timesS.some((timeS, timeIndex) => timeS < (timesS[timeIndex - 1] ?? 0))) {
      throw new Error(`stop_times.txt: the times of trip "${tripId}" run backwards`);
    }

    const frequencies = frequencyRows.filter((row) => row.trip_id === tripId);
    return {
      operatorId,
      line,
      calls: stopTimes.map((stopTime) => createCall(stopTime, stopRows, firstDepartureS)),
      startsS:
        frequencies.length > 0 ? frequencies.flatMap(listFrequencyStartsS) : [firstDepartureS],
      dates,
    };
  });
}
