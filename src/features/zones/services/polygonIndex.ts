import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';
import { toLonLat, type LatLon, type LonLat } from '../../../shared/geo/coordinates';

/** One box per run of edges builds several times faster than one per edge, and queries as fast. */
const RUN_EDGE_COUNT = 8;
const NODE_SIZE = 8;

/** The index stores `lon * LON_SCALE`, which makes both axes equally long to within 1 %. */
const LON_SCALE = Math.cos((47.2 * Math.PI) / 180);
/** A lower bound for one index unit, so that a search radius is never too short. */
const MIN_METERS_PER_UNIT = 110_000;

export interface Area {
  polygon: LonLat[];
  holes?: LonLat[][];
}

/** Consecutive edges of one ring. */
interface EdgeRun<Item> {
  item: Item;
  vertices: LonLat[];
}

export interface PolygonIndex<Item> {
  /** Returns the items whose polygon contains `position` outside its holes. */
  findContaining: (position: LatLon) => Item[];
  /** Returns the distance to the nearest edge of any ring, or Infinity for an empty index. */
  getEdgeDistanceM: (position: LatLon) => number;
}

/** Returns the outer ring and the holes of `area`, each ending on its first vertex. */
export function getClosedRings({ polygon, holes = [] }: Area): LonLat[][] {
  return [polygon, ...holes].map((ring) => {
    const first = ring.at(0);
    const last = ring.at(-1);
    const isClosed = first?.[0] === last?.[0] && first?.[1] === last?.[1];
    return isClosed ? ring : [...ring, ...ring.slice(0, 1)];
  });
}

function splitIntoRuns<Item extends Area>(item: Item): EdgeRun<Item>[] {
  const runs: EdgeRun<Item>[] = [];
  for (const ring of getClosedRings(item)) {
    for (let start = 0; start < ring.length - 1; start += RUN_EDGE_COUNT) {
      runs.push({ item, vertices: ring.slice(start, start + RUN_EDGE_COUNT + 1) });
    }
  }
  return runs;
}

function createRunTree(runs: readonly EdgeRun<unknown>[]): Flatbush {
  const tree = new Flatbush(runs.length, NODE_SIZE);
  for (const { vertices } of runs) {
    const xs = vertices.map((vertex) => vertex[0] * LON_SCALE);
    const ys = vertices.map((vertex) => vertex[1]);
    tree.add(Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys));
  }
  tree.finish();
  return tree;
}

/** Returns whether a ray from (`lon`, `lat`) due north crosses the line an odd number of times. */
function hasOddCrossingCount(vertices: LonLat[], lon: number, lat: number): boolean {
  let isOdd = false;
  for (let index = 1; index < vertices.length; index++) {
    const from = vertices[index - 1];
    const to = vertices[index];
    if (!from || !to || from[0] > lon === to[0] > lon) continue;
    const crossingLat = from[1] + ((lon - from[0]) / (to[0] - from[0])) * (to[1] - from[1]);
    if (crossingLat > lat) isOdd = !isOdd;
  }
  return isOdd;
}

function getLineDistanceM(ruler: CheapRuler, point: LonLat, vertices: LonLat[]): number {
  let minDistanceM = Infinity;
  for (let index = 1; index < vertices.length; index++) {
    const from = vertices[index - 1];
    const to = vertices[index];
    if (!from || !to) continue;
    minDistanceM = Math.min(minDistanceM, ruler.pointToSegmentDistance(point, from, to));
  }
  return minDistanceM;
}

/** Indexes the edges of `items`, which must lie inside the coverage box. */
export function createPolygonIndex<Item extends Area>(items: readonly Item[]): PolygonIndex<Item> {
  const runs = items.flatMap(splitIntoRuns);
  if (runs.length === 0) return { findContaining: () => [], getEdgeDistanceM: () => Infinity };
  const tree = createRunTree(runs);

  return {
    findContaining({ lat, lon }) {
      // Even-odd rule. The lakes stretch from west to east, so a ray to the north meets few edges.
      const x = lon * LON_SCALE;
      const containingItems: Item[] = [];
      for (const runIndex of tree.search(x, lat, x, Infinity)) {
        const run = runs[runIndex];
        if (!run || !hasOddCrossingCount(run.vertices, lon, lat)) continue;
        const itemIndex = containingItems.indexOf(run.item);
        if (itemIndex === -1) containingItems.push(run.item);
        else containingItems.splice(itemIndex, 1);
      }
      return containingItems;
    },

    getEdgeDistanceM(position) {
      const ruler = new CheapRuler(position.lat, 'meters');
      const point = toLonLat(position);
      const x = position.lon * LON_SCALE;
      const getRunDistanceM = (runIndex: number) =>
        getLineDistanceM(ruler, point, runs[runIndex]?.vertices ?? []);

      // The nearest box need not hold the nearest edge, but its edges bound the search radius.
      const maxDistanceM = Math.min(...tree.neighbors(x, position.lat, 1).map(getRunDistanceM));
      const radius = maxDistanceM / MIN_METERS_PER_UNIT;
      const candidateIndexes = tree.neighbors(x, position.lat, Infinity, radius);
      return Math.min(maxDistanceM, ...candidateIndexes.map(getRunDistanceM));
    },
  };
}
