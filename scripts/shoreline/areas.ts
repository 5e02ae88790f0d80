import * as turf from '@turf/turf';
import type { Feature, LineString, MultiPolygon, Polygon, Position } from 'geojson';
import type { LonLat } from '../../src/shared/geo/coordinates';
import { COVERAGE_BOX } from '../../src/shared/geo/coverage';

/** A set of WGS84 polygons. An empty area is a MultiPolygon without coordinates. */
export type Area = Feature<Polygon | MultiPolygon>;

/** A polygon as the generated files store it. */
export interface StoredPolygon {
  polygon: LonLat[];
  holes: LonLat[][];
}

/** Five decimals resolve about 1 m. */
const COORDINATE_DECIMALS = 5;
const SIMPLIFICATION_TOLERANCE_M = 2;
/** Smaller polygons and holes are by-products of clipping and rounding. */
const MIN_RING_AREA_M2 = 25;

/** The longest distance by which an area is buffered in one step. */
const MAX_SINGLE_STEP_M = 20;
const STEP_TOLERANCE_M = 1;
const CIRCLE_VERTEX_COUNT = 32;
/** About 100 m. */
const CROP_MARGIN_DEG = 0.001;

const EMPTY_AREA: Area = turf.multiPolygon([]);

const { minLon, minLat, maxLon, maxLat } = COVERAGE_BOX;
export const COVERAGE_AREA: Area = turf.bboxPolygon([minLon, minLat, maxLon, maxLat]);

function isEmpty(area: Area): boolean {
  return area.geometry.coordinates.length === 0;
}

export function uniteAreas(areas: readonly Area[]): Area {
  if (areas.length < 2) return areas[0] ?? EMPTY_AREA;
  return turf.union(turf.featureCollection([...areas])) ?? EMPTY_AREA;
}

export function intersectAreas(first: Area, second: Area): Area {
  return turf.intersect(turf.featureCollection([first, second])) ?? EMPTY_AREA;
}

/** Equals `intersectAreas`, but is much faster when `window` covers a small part of `largeArea`. */
export function cropArea(largeArea: Area, window: Area): Area {
  if (isEmpty(window)) return window;
  const [west, south, east, north] = turf.bbox(window);
  // bboxClip leaves zero-width spurs along its box; the margin keeps them outside `window`.
  const { geometry } = turf.bboxClip(turf.multiPolygon(getPolygonRings(largeArea)), [
    west - CROP_MARGIN_DEG,
    south - CROP_MARGIN_DEG,
    east + CROP_MARGIN_DEG,
    north + CROP_MARGIN_DEG,
  ]);
  if (geometry.type !== 'MultiPolygon') throw new Error(`bboxClip returned a ${geometry.type}.`);
  const nearbyPolygons = geometry.coordinates.filter((rings) => rings.length > 0);
  return intersectAreas(turf.multiPolygon(nearbyPolygons), window);
}

export function subtractArea(area: Area, subtrahend: Area): Area {
  return turf.difference(turf.featureCollection([area, subtrahend])) ?? EMPTY_AREA;
}

/** Drops vertices; no edge moves by more than `toleranceM`. */
export function simplifyArea(area: Area, toleranceM = SIMPLIFICATION_TOLERANCE_M): Area {
  if (isEmpty(area)) return area;
  const tolerance = turf.lengthToDegrees(toleranceM, 'meters');
  return turf.simplify(area, { tolerance, highQuality: true });
}

function bufferOnce(feature: Area | Feature<LineString>, distanceM: number): Area {
  return turf.buffer(feature, distanceM, { units: 'meters' }) ?? EMPTY_AREA;
}

/**
 * Turf needs minutes to buffer a jagged shore by hundreds of metres at once. A short step first
 * removes the detail, and the steps add up to the same area.
 */
function bufferInSteps(area: Area, distanceM: number): Area {
  if (isEmpty(area)) return area;
  if (Math.abs(distanceM) <= MAX_SINGLE_STEP_M) return bufferOnce(area, distanceM);
  const firstDistanceM = distanceM / 3;
  const smootherArea = simplifyArea(bufferInSteps(area, firstDistanceM), STEP_TOLERANCE_M);
  return isEmpty(smootherArea)
    ? smootherArea
    : bufferOnce(smootherArea, distanceM - firstDistanceM);
}

/** Grows `area` by `distanceM`, or shrinks it when `distanceM` is negative. */
export function bufferArea(area: Area, distanceM: number): Area {
  return simplifyArea(bufferInSteps(area, distanceM));
}

export function createCircle(center: LonLat, radiusM: number): Area {
  return turf.circle(center, radiusM, { units: 'meters', steps: CIRCLE_VERTEX_COUNT });
}

/** Returns all within `halfWidthM` of `line`. */
export function createCorridor(line: LonLat[], halfWidthM: number): Area {
  return simplifyArea(bufferOnce(turf.lineString(line), halfWidthM));
}

export function roundVertex([lon = NaN, lat = NaN]: Position): LonLat {
  return [turf.round(lon, COORDINATE_DECIMALS), turf.round(lat, COORDINATE_DECIMALS)];
}

/** Returns the rings of each polygon of `area`, the outer ring first. */
export function getPolygonRings({ geometry }: Area): Position[][][] {
  return geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
}

function isSignificantRing(ring: Position[]): boolean {
  return turf.area(turf.polygon([ring])) >= MIN_RING_AREA_M2;
}

function roundRing(ring: Position[]): LonLat[] {
  return ring
    .map(roundVertex)
    .filter((vertex, index, vertices) => String(vertex) !== String(vertices[index - 1]));
}

/** Splits `area` into polygons with rounded vertices. Rings are closed. */
export function toStoredPolygons(area: Area): StoredPolygon[] {
  return getPolygonRings(area).flatMap(([outerRing, ...holes]) => {
    if (!outerRing || !isSignificantRing(outerRing)) return [];
    return { polygon: roundRing(outerRing), holes: holes.filter(isSignificantRing).map(roundRing) };
  });
}

export function toArea(polygons: readonly StoredPolygon[]): Area {
  return turf.multiPolygon(polygons.map(({ polygon, holes }) => [polygon, ...holes]));
}
