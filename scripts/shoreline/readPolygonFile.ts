import * as turf from '@turf/turf';
import type { Feature, Polygon, Position } from 'geojson';
import { readFileSync, statSync } from 'node:fs';
import { z } from 'zod/v3';
import { parseWithSchema } from '../shared/parseWithSchema';

const BYTES_PER_MB = 1_000_000;
export const MAX_FILE_SIZE_BYTES = 100 * BYTES_PER_MB;

/** swissTLM3D has a height as the third coordinate. */
const vertexSchema = z.tuple([z.number(), z.number()]).rest(z.number().nullable());
const polygonSchema = z.array(z.array(vertexSchema).min(4));

/** Describes every GeoJSON object loosely: the members that hold others, and the coordinates. */
const geoJsonObjectSchema = z.object({
  type: z.enum([
    'FeatureCollection',
    'Feature',
    'GeometryCollection',
    'Polygon',
    'MultiPolygon',
    'LineString',
    'MultiLineString',
    'Point',
    'MultiPoint',
  ]),
  features: z.array(z.unknown()).optional(),
  geometries: z.array(z.unknown()).optional(),
  geometry: z.unknown().optional(),
  coordinates: z.unknown().optional(),
});

function readJson(filePath: string): unknown {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Error(`There is no file at ${filePath}.`);
  if (stats.size > MAX_FILE_SIZE_BYTES) {
    throw new Error(
      `${filePath} has ${Math.ceil(stats.size / BYTES_PER_MB)} MB; the limit is ` +
        `${MAX_FILE_SIZE_BYTES / BYTES_PER_MB} MB. Export only Lake Zurich and Lake Walen.`,
    );
  }
  const text = new TextDecoder().decode(readFileSync(filePath));
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(
      `${filePath} is not valid JSON in UTF-8. It may be cut off, in another encoding such as ` +
        `UTF-16, or in another format. Export it again as GeoJSON. (${String(error)})`,
      { cause: error },
    );
  }
}

/** Returns the rings of every polygon in a GeoJSON object of any type. */
function collectPolygons(json: unknown, sourceName: string): z.infer<typeof polygonSchema>[] {
  const object = parseWithSchema(geoJsonObjectSchema, json, `The GeoJSON of ${sourceName}`);
  const coordinatesName = `The coordinate list of the ${object.type} in ${sourceName}`;
  switch (object.type) {
    case 'FeatureCollection':
    case 'GeometryCollection':
      return (object.features ?? object.geometries ?? []).flatMap((member, index) =>
        collectPolygons(member, `${sourceName}, member ${index + 1},`),
      );
    case 'Feature':
      return object.geometry ? collectPolygons(object.geometry, sourceName) : [];
    case 'Polygon':
      return [parseWithSchema(polygonSchema, object.coordinates, coordinatesName)];
    case 'MultiPolygon':
      return parseWithSchema(z.array(polygonSchema), object.coordinates, coordinatesName);
    default:
      return [];
  }
}

/** Drops heights, and closes the ring where the file leaves it open. */
function normalizeRing(ring: z.infer<typeof vertexSchema>[]): Position[] {
  const vertices = ring.map(([x, y]) => [x, y]);
  const isClosed = String(vertices[0]) === String(vertices.at(-1));
  return isClosed ? vertices : [...vertices, ...vertices.slice(0, 1)];
}

/** Returns the polygons of a GeoJSON file, in the file's own coordinates. Ignores other geometry. */
export function readPolygonFile(filePath: string): [Feature<Polygon>, ...Feature<Polygon>[]] {
  const [firstPolygon, ...otherPolygons] = collectPolygons(readJson(filePath), filePath)
    .filter((rings) => rings.length > 0)
    .map((rings) => turf.polygon(rings.map(normalizeRing)));
  if (!firstPolygon) {
    throw new Error(
      `${filePath} has no GeoJSON Polygon or MultiPolygon. Export the lakes as areas, not as lines.`,
    );
  }
  return [firstPolygon, ...otherPolygons];
}
