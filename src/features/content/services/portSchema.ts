import { z } from 'zod/v3';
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
  /** Null is an unknown count. */
  moorings: z.number().int().nonnegative().nullable(),
  guestBerths: z.number().int().nonnegative().nullable(),
  contactIds: z.array(z.string()),

  municipality: z.string().optional(),
  operator: z.string().optional(),
  /** Confirms guest berths even when `guestBerths` is null, and says who may use them. */
  guestAccess: z.enum(['public', 'restaurant']).optional(),
  guestRules: z.string().optional(),
  guestRulesEn: z.string().optional(),
  notes: z.string().optional(),
  notesEn: z.string().optional(),
  isApproximate: z.boolean().optional(),
  sourceYear: z.number().int().optional(),
});

export type Port = z.infer<typeof portSchema>;
export type Facility = (typeof FACILITIES)[number];
