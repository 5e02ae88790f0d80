import type { LonLat } from '../../geo/coordinates';
import { COVERAGE_BOX } from '../../geo/coverage';
import type { Viewport } from '../camera/viewport';
import type { MapPolygon, MapPolyline } from '../mapTypes';
import type { Shoreline } from '../shorelineSchema';
import { createGraticule } from './graticule';
import { createLinePath, createRingPath } from './svgPath';

/** Below this zoom the canal at its true width would look like a road. */
const CANAL_TRUE_WIDTH_ZOOM = 14.5;

const COVERAGE_RING: LonLat[] = [
  [COVERAGE_BOX.minLon, COVERAGE_BOX.minLat],
  [COVERAGE_BOX.maxLon, COVERAGE_BOX.minLat],
  [COVERAGE_BOX.maxLon, COVERAGE_BOX.maxLat],
  [COVERAGE_BOX.minLon, COVERAGE_BOX.maxLat],
];

/** Returns all of `viewport` but `path`, for the even-odd rule. */
function invertPath(path: string, { width, height }: Viewport): string {
  return `M0 0H${width}V${height}H0Z${path}`;
}

export function createWaterPath(waters: Shoreline['waters'], viewport: Viewport): string {
  return createRingPath(
    waters.flatMap(({ polygon, holes }) => [polygon, ...holes]),
    viewport,
  );
}

export function createBasePaths(shoreline: Shoreline, viewport: Viewport) {
  const isCanal = ({ lake }: Shoreline['waters'][number]) => lake === 'linth';
  const canal = createWaterPath(shoreline.waters.filter(isCanal), viewport);
  const lakes = createWaterPath(
    shoreline.waters.filter((water) => !isCanal(water)),
    viewport,
  );
  const water = lakes + canal;
  const coverage = createRingPath([COVERAGE_RING], viewport);
  return {
    water,
    lakes,
    land: invertPath(water, viewport),
    coverage,
    outsideCoverage: invertPath(coverage, viewport),
    widenedCanal: viewport.zoom < CANAL_TRUE_WIDTH_ZOOM ? canal : '',
    graticule: createLinePath(createGraticule(viewport), viewport),
    cantonBorders: createLinePath(shoreline.cantonBorders, viewport),
    ferryLanes: createLinePath(shoreline.ferryLanes, viewport),
  };
}

/** Returns the polygons that reach into `viewport`, each with its SVG path data. */
export function createPolygonPaths(polygons: readonly MapPolygon[], viewport: Viewport) {
  return polygons
    .map((polygon) => ({
      polygon,
      path: createRingPath([polygon.ring, ...polygon.holes], viewport),
    }))
    .filter(({ path }) => path !== '');
}

/** Returns the polylines that reach into `viewport`, each with its SVG path data. */
export function createPolylinePaths(polylines: readonly MapPolyline[], viewport: Viewport) {
  return polylines
    .map((polyline) => ({ polyline, path: createLinePath(polyline.lines, viewport) }))
    .filter(({ path }) => path !== '');
}
