import { z } from 'zod/v3';
import { latitudeSchema, longitudeSchema } from '../../../shared/geo/geometrySchema';
import { lakeSchema } from '../../../shared/map/shorelineSchema';
import { WEEKDAYS } from '../../../shared/time/calendarDate';
import { webUrlSchema } from './contactSchema';

const idSchema = z.string().min(1);

const dateSchema = z.string().date();
const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected a time as HH:mm');

/** Within its date range a service runs on `serviceDays` and `addedDates`, except `removedDates`. */
export const serviceDatesSchema = z.object({
  serviceDays: z.array(z.enum(WEEKDAYS)),
  addedDates: z.array(dateSchema).optional(),
  removedDates: z.array(dateSchema).optional(),
});

const shipStationSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  lake: lakeSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  operatorId: idSchema.optional(),
});

const shipOperatorSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  url: webUrlSchema,
  /** What is known about the service, shown on the days that the timetable does not cover. */
  note: z.string().optional(),
  noteEn: z.string().optional(),
});

const departureSchema = z
  .object({
    stationId: idSchema,
    time: timeSchema,
    line: z.string(),
    direction: z.string(),
    seasonFrom: dateSchema,
    seasonTo: dateSchema,
    ...serviceDatesSchema.shape,
    /** The rest of the trip, in order. `stationName` is display text, like `direction`. */
    onwardCalls: z.array(z.object({ stationName: z.string(), time: timeSchema })).optional(),
  })
  .refine(({ seasonFrom, seasonTo }) => seasonFrom <= seasonTo, 'seasonFrom is after seasonTo');

/** The days on which the bundle holds all departures of one operator. */
export const coverageSchema = z
  .object({
    operatorId: idSchema,
    from: dateSchema,
    to: dateSchema,
    ...serviceDatesSchema.shape,
    isProvisional: z.boolean(),
  })
  .refine(({ from, to }) => from <= to, '"from" is after "to"');

/** The keys of the bundle that describe the passenger ships. */
export const timetableSchema = z.object({
  shipStations: z.array(shipStationSchema),
  departures: z.array(departureSchema),
  shipOperators: z.array(shipOperatorSchema).optional(),
  /** Absent means that `departures` is complete for every day. */
  timetableCoverage: z.array(coverageSchema).optional(),
});

export type ServiceDates = z.infer<typeof serviceDatesSchema>;
export type ShipStation = z.infer<typeof shipStationSchema>;
export type ShipOperator = z.infer<typeof shipOperatorSchema>;
export type Departure = z.infer<typeof departureSchema>;
export type TimetableCoverage = z.infer<typeof coverageSchema>;
export type Timetable = z.infer<typeof timetableSchema>;
