import { z } from 'zod/v3';
import { latitudeSchema, lineSchema, longitudeSchema, ringSchema } from '../geo/geometrySchema';

export const lakeSchema = z.enum(['zurich', 'linth', 'walen']);

const namedPositionSchema = z.object({
  name: z.string().min(1),
  lat: latitudeSchema,
  lon: longitudeSchema,
});

/** The base chart that ships with the app as `assets/content/shoreline.json`. */
export const shorelineSchema = z.object({
  /** How far the drawn shore may lie from the real one. */
  accuracyM: z.number().positive(),
  attribution: z.string(),
  /** The waters do not overlap. Holes are islands. */
  waters: z.array(z.object({ lake: lakeSchema, polygon: ringSchema, holes: z.array(ringSchema) })),
  cantonBorders: z.array(lineSchema),
  ferryLanes: z.array(lineSchema),
  /** Most important first: where two labels collide, the earlier one stays. */
  labels: z.array(
    namedPositionSchema.extend({
      kind: z.enum(['water', 'town', 'village', 'island']),
      /** The lowest map zoom at which the label shows. */
      minZoom: z.number(),
    }),
  ),
  /** Positions are good to about 500 m. */
  shoals: z.array(namedPositionSchema),
});

export type Lake = z.infer<typeof lakeSchema>;
export type Shoreline = z.infer<typeof shorelineSchema>;
