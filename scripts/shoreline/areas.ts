import * as turf from '@turf/turf';
import type { Feature, LineString, MultiPolygon, Point, Polygon, Position } from 'geojson';
import type { LonLat } from '../../src/shared/geo/coordinates';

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

const EMPTY_AREA: Area = turf.multiPolygon([]);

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

export function subtractArea(area: Area, subtrahend: Area): Area {
  return turf.difference(turf.featureCollection([area, subtrahend])) ?? EMPTY_AREA;
}

/** Drops vertices; no edge moves by more than `toleranceM`. */
export function simplifyArea(area: Area, toleranceM = SIMPLIFICATION_TOLERANCE_M): Area {
  if (isEmpty(area)) return area;
  const tolerance = turf.lengthToDegrees(toleranceM, 'meters');
  return turf.simplify(area, { tolerance, highQuality: true });
}

/** Returns all within `distanceM` of `feature`, simplified. A negative distance shrinks an area. */
export function bufferFeature(
  feature: Area | Feature<Point | LineString>,
  distanceM: number,
): Area {
  return simplifyArea(turf.buffer(feature, distanceM, { units: 'meters' }) ?? EMPTY_AREA);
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
