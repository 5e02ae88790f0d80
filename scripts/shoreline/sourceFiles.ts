import { readFileSync } from 'node:fs';
import { z } from 'zod/v3';
import { lineSchema, ringSchema } from '../../src/shared/geo/geometrySchema';
import type { Schema } from '../../src/shared/validation/schema';
import { parseWithSchema } from '../shared/parseWithSchema';
import { readTable } from '../shared/readTable';
import { toStoredPolygons, type Area } from './areas';

export const LAKES_PATH = 'content/shoreline/lakes.geojson';
export const CANTONS_PATH = 'content/shoreline/cantons.geojson';
export const CANTON_BORDERS_PATH = 'content/shoreline/canton-borders.geojson';
export const TOWNS_PATH = 'content/shoreline/towns.tsv';

export const cantonSchema = z.enum(['ZH', 'SZ', 'SG', 'GL']);

const areaFeatureSchema = z.object({
  type: z.literal('Feature'),
  id: z.string(),
  properties: z.null(),
  geometry: z.object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(z.array(ringSchema)),
  }),
});

const lakeSourceSchema = z.object({
  accuracyM: z.number().positive(),
  credit: z.string(),
  features: z.array(areaFeatureSchema.extend({ id: z.enum(['zurich', 'walen']) })),
});

const cantonsSchema = z.object({
  features: z.array(areaFeatureSchema.extend({ id: cantonSchema })),
});

const townSchema = z.object({
  name: z.string(),
  lat: z.coerce.number(),
  lon: z.coerce.number(),
  population: z.coerce.number(),
});

export type LakeSource = z.infer<typeof lakeSourceSchema>;
export type CantonArea = z.infer<typeof cantonsSchema>['features'][number];
export type Town = z.infer<typeof townSchema>;

function readJsonFile<Output>(filePath: string, schema: Schema<Output>): Output {
  return parseWithSchema(schema, JSON.parse(readFileSync(filePath, 'utf8')), filePath);
}

export function loadLakeSource(): LakeSource {
  return readJsonFile(LAKES_PATH, lakeSourceSchema);
}

export function loadCantonAreas(): CantonArea[] {
  return readJsonFile(CANTONS_PATH, cantonsSchema).features;
}

export function loadCantonBorders() {
  return readJsonFile(CANTON_BORDERS_PATH, z.object({ coordinates: z.array(lineSchema) }))
    .coordinates;
}

export function loadTowns(): Town[] {
  return readTable(TOWNS_PATH, townSchema);
}

/** Returns a GeoJSON FeatureCollection with one feature per key, and `metadata` as foreign members. */
export function serializeAreas(
  areasById: Record<string, Area>,
  metadata?: Pick<LakeSource, 'accuracyM' | 'credit'>,
): string {
  const features = Object.entries(areasById).map(([id, area]) => ({
    type: 'Feature',
    id,
    properties: null,
    geometry: {
      type: 'MultiPolygon',
      coordinates: toStoredPolygons(area).map(({ polygon, holes }) => [polygon, ...holes]),
    },
  }));
  return `${JSON.stringify({ type: 'FeatureCollection', ...metadata, features })}\n`;
}
