import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../../../shared/geo/geometrySchema';
import { lakeSchema } from '../../../shared/map/shorelineSchema';

export const FACILITIES = [
  'fuel',
  'slipRamp',
  'crane',
  'toilets',
  'shower',
  'electricity',
  'water',
  'pumpOut',
  'restaurant',
] as const;

export const portSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  lake: lakeSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  /** Confirmed facilities. One that is not listed is unconfirmed, not absent. */
  infrastructure: z.array(z.enum(FACILITIES)),
  moorings: z.int().nonnegative().nullable(),
  guestBerths: z.int().nonnegative().nullable(),
  contactIds: z.array(z.string()),

  municipality: z.string().optional(),
});

export type Port = z.infer<typeof portSchema>;
