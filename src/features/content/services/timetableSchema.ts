import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../../../shared/geo/geometrySchema';
import { lakeSchema } from '../../../shared/map/shorelineSchema';

const shipStationSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  lake: lakeSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
});

const departureSchema = z.object({
  stationId: z.string(),
  time: z.iso.time({ precision: -1 }),
  line: z.string(),
  direction: z.string(),
  serviceDays: z.array(z.enum(['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'])),
  seasonFrom: z.iso.date(),
  seasonTo: z.iso.date(),
});

/** The keys of the bundle that describe the passenger ships. */
export const timetableSchema = z.object({
  shipStations: z.array(shipStationSchema),
  departures: z.array(departureSchema),
});

export type ShipStation = z.infer<typeof shipStationSchema>;
export type Departure = z.infer<typeof departureSchema>;
export type Timetable = z.infer<typeof timetableSchema>;
