import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { z } from 'zod/v3';
import type { LonLat } from '../../src/shared/geo/coordinates';
import { latitudeSchema, longitudeSchema } from '../../src/shared/geo/geometrySchema';
import { shorelineSchema } from '../../src/shared/map/shorelineSchema';
import { parseWithSchema } from '../shared/parseWithSchema';

const FEATURES_PATH = 'content/shoreline/features.yaml';

/** Editors write [lat, lon]; the parsed value is in GeoJSON order. */
export const positionSchema = z
  .tuple([latitudeSchema, longitudeSchema])
  .transform(([lat, lon]): LonLat => [lon, lat]);

const lengthSchema = z.number().positive();
const pathSchema = z.array(positionSchema).min(2);
const waterwaySchema = z.strictObject({ widthM: lengthSchema, centerline: pathSchema });

const chartFeaturesSchema = z.strictObject({
  islands: z.array(
    z.strictObject({
      name: z.string(),
      center: positionSchema,
      lengthM: lengthSchema,
      widthM: lengthSchema,
      bearingDeg: z.number(),
    }),
  ),
  hurdenChannel: waterwaySchema,
  linthCanal: waterwaySchema.extend({ accuracyM: lengthSchema }),
  ferryLanes: z.array(pathSchema),
  shoals: z.array(z.strictObject({ name: z.string(), position: positionSchema })),
  labels: z.array(
    shorelineSchema.shape.labels.element
      .pick({ name: true, kind: true, minZoom: true })
      .extend({ position: positionSchema }),
  ),
  stationVillages: z.array(z.strictObject({ name: z.string(), station: z.string() })),
});

export type ChartFeatures = z.infer<typeof chartFeaturesSchema>;

export function loadChartFeatures(): ChartFeatures {
  const features: unknown = parse(readFileSync(FEATURES_PATH, 'utf8'));
  return parseWithSchema(chartFeaturesSchema, features, FEATURES_PATH);
}
