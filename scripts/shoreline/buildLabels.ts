import * as turf from '@turf/turf';
import type { ShipStation } from '../../src/features/content/core';
import { toLatLon, toLonLat, type LatLon } from '../../src/shared/geo/coordinates';
import type { Shoreline } from '../../src/shared/map/shorelineSchema';
import { bufferArea, getPolygonRings, roundVertex, simplifyArea, toArea, type Area } from './areas';
import type { ChartFeatures } from './chartFeatures';
import type { Town } from './sourceFiles';

type Label = Shoreline['labels'][number];

/** Labels keep this far from the water, so that they cover no landing stage when zoomed in. */
const LABEL_SETBACK_M = 250;
/** The shore's detail below this size does not matter to a label. */
const SHORE_TOLERANCE_M = 20;
const LAKESIDE_DISTANCE_M = 1600;
const MIN_TOWN_POPULATION = 5000;
const STATION_VILLAGE_MIN_ZOOM = 12;

/** The first row that a place's population reaches gives its minZoom. */
const MIN_ZOOM_BY_POPULATION = [
  { minPopulation: 30_000, lakeside: 8, inland: 9 },
  { minPopulation: 10_000, lakeside: 9, inland: 11 },
  { minPopulation: 5000, lakeside: 10, inland: 12 },
  { minPopulation: 3000, lakeside: 11, inland: 12 },
  { minPopulation: 1300, lakeside: 11, inland: 13 },
];
const HAMLET_MIN_ZOOM = 13;

function getTownMinZoom(population: number, isLakeside: boolean): number {
  const row = MIN_ZOOM_BY_POPULATION.find(({ minPopulation }) => population >= minPopulation);
  if (!row) return HAMLET_MIN_ZOOM;
  return isLakeside ? row.lakeside : row.inland;
}

/** Returns a function that moves a position out of the LABEL_SETBACK_M strip along the water. */
function createSetbackFunction(lakes: Area) {
  const strip = bufferArea(lakes, LABEL_SETBACK_M);
  const stripEdge = turf.multiLineString(getPolygonRings(strip).flat());
  return (position: LatLon): LatLon => {
    const vertex = toLonLat(position);
    if (!turf.booleanPointInPolygon(vertex, strip)) return { lat: position.lat, lon: position.lon };
    return toLatLon(roundVertex(turf.nearestPointOnLine(stripEdge, vertex).geometry.coordinates));
  };
}

function findStation(stations: readonly ShipStation[], name: string): ShipStation {
  const station = stations.find((candidate) => candidate.name === name);
  if (!station) throw new Error(`stationVillages: no ship station is named "${name}".`);
  return station;
}

interface LabelSources {
  waters: Shoreline['waters'];
  features: ChartFeatures;
  towns: readonly Town[];
  stations: readonly ShipStation[];
}

/** Returns all labels by minZoom; within one zoom, `features.labels` first, towns by population. */
export function buildLabels({ waters, features, towns, stations }: LabelSources): Label[] {
  const lakeWaters = waters.filter(({ lake }) => lake !== 'linth');
  const lakes = simplifyArea(
    toArea(lakeWaters.map(({ polygon }) => ({ polygon, holes: [] }))),
    SHORE_TOLERANCE_M,
  );
  const moveInland = createSetbackFunction(lakes);
  const lakeside = bufferArea(lakes, LAKESIDE_DISTANCE_M);

  const placedLabels = features.labels.map(({ position, ...label }) => ({
    ...label,
    ...toLatLon(position),
  }));
  const townLabels = [...towns]
    .sort((first, second) => second.population - first.population)
    .map((town): Label => ({
      name: town.name,
      kind: town.population >= MIN_TOWN_POPULATION ? 'town' : 'village',
      minZoom: getTownMinZoom(
        town.population,
        turf.booleanPointInPolygon(toLonLat(town), lakeside),
      ),
      ...moveInland(town),
    }));
  const villageLabels = features.stationVillages.map(({ name, station }): Label => ({
    name,
    kind: 'village',
    minZoom: STATION_VILLAGE_MIN_ZOOM,
    ...moveInland(findStation(stations, station)),
  }));
  return [...placedLabels, ...villageLabels, ...townLabels].sort(
    (first, second) => first.minZoom - second.minZoom,
  );
}
