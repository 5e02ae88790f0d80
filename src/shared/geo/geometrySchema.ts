import { z } from 'zod/v3';
import type { LonLat } from './coordinates';
import { COVERAGE_BOX, isInsideCoverage } from './coverage';

export const latitudeSchema = z.number().min(COVERAGE_BOX.minLat).max(COVERAGE_BOX.maxLat);
export const longitudeSchema = z.number().min(COVERAGE_BOX.minLon).max(COVERAGE_BOX.maxLon);

function isVertexInsideCoverage(vertex: unknown): boolean {
  if (!Array.isArray(vertex)) return false;
  const lon: unknown = vertex[0];
  const lat: unknown = vertex[1];
  return typeof lon === 'number' && typeof lat === 'number' && isInsideCoverage({ lat, lon });
}

/** One loop checks all vertices: nested tuple schemas are over ten times slower without a JIT. */
function createVertexListSchema(minVertexCount: number) {
  return z.custom<LonLat[]>(
    (value) =>
      Array.isArray(value) && value.length >= minVertexCount && value.every(isVertexInsideCoverage),
    `Expected at least ${minVertexCount} [lon, lat] vertices inside the coverage box`,
  );
}

export const lineSchema = createVertexListSchema(2);

/** A polygon ring. Its last vertex may or may not repeat the first. */
export const ringSchema = createVertexListSchema(3);
