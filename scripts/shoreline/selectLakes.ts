import * as turf from '@turf/turf';
import type { Feature, Polygon } from 'geojson';
import type { LonLat } from '../../src/shared/geo/coordinates';
import { isInsideCoverage } from '../../src/shared/geo/coverage';
import { uniteAreas, type Area } from './areas';

interface LakeSignature {
  name: string;
  areaKm2: number;
  /** Positions in open water, by the name of that part of the lake. */
  probes: Record<string, LonLat>;
}

const LAKE_ZURICH: LakeSignature = {
  name: 'Lake Zurich',
  areaKm2: 88,
  probes: {
    'the lower basin': [8.545, 47.35],
    'the middle': [8.69, 47.236],
    'the Obersee': [8.9, 47.214],
  },
};

const LAKE_WALEN: LakeSignature = {
  name: 'Lake Walen',
  areaKm2: 24.1,
  probes: { 'the west end': [9.125, 47.133], 'the east end': [9.27, 47.123] },
};

const AREA_TOLERANCE_PERCENT = 5;

/** Ranges of the easting in Switzerland. */
const PROJECTED_SYSTEMS = [
  { name: 'LV95 (EPSG:2056)', minX: 2_400_000, maxX: 2_900_000 },
  { name: 'LV03 (EPSG:21781)', minX: 480_000, maxX: 840_000 },
];

function assertWgs84(polygons: Feature<Polygon>[]): void {
  const vertices = polygons.flatMap(({ geometry }) => geometry.coordinates[0]?.slice(0, 1) ?? []);
  for (const [x = NaN, y = NaN] of vertices) {
    if (Math.abs(x) > 180 || Math.abs(y) > 90) {
      const system = PROJECTED_SYSTEMS.find(({ minX, maxX }) => x > minX && x < maxX && y < maxX);
      throw new Error(
        `The coordinates are in ${system?.name ?? 'a projected system'}, such as [${x}, ${y}]. ` +
          'Export the file in WGS84 (EPSG:4326).',
      );
    }
    if (isInsideCoverage({ lat: x, lon: y })) {
      throw new Error(
        `The coordinates are [latitude, longitude], such as [${x}, ${y}]. GeoJSON has the longitude first.`,
      );
    }
  }
}

function selectLake(polygons: Feature<Polygon>[], { name, areaKm2, probes }: LakeSignature): Area {
  const lakePolygons = new Set<Feature<Polygon>>();
  const missingParts: string[] = [];
  for (const [partName, probe] of Object.entries(probes)) {
    const polygon = polygons.find((candidate) => turf.booleanPointInPolygon(probe, candidate));
    if (polygon) lakePolygons.add(polygon);
    else missingParts.push(partName);
  }
  if (lakePolygons.size === 0) {
    throw new Error(`The file does not contain ${name}. It needs both Lake Zurich and Lake Walen.`);
  }
  if (missingParts.length > 0) {
    throw new Error(`${name} is incomplete in the file: it lacks ${missingParts.join(' and ')}.`);
  }

  const lake = uniteAreas([...lakePolygons]);
  const actualAreaKm2 = turf.convertArea(turf.area(lake), 'meters', 'kilometers');
  if (Math.abs(actualAreaKm2 / areaKm2 - 1) * 100 > AREA_TOLERANCE_PERCENT) {
    throw new Error(
      `The polygon at the position of ${name} is not that lake: it has ` +
        `${actualAreaKm2.toFixed(1)} km², expected ${areaKm2} km² ±${AREA_TOLERANCE_PERCENT} %.`,
    );
  }
  return lake;
}

/** Finds our two lakes among `polygons` by position and size, whatever the file calls them. */
export function selectLakes(polygons: Feature<Polygon>[]): { zurich: Area; walen: Area } {
  assertWgs84(polygons);
  return { zurich: selectLake(polygons, LAKE_ZURICH), walen: selectLake(polygons, LAKE_WALEN) };
}
