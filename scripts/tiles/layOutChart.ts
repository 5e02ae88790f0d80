import { createCanvas, Path2D } from '@napi-rs/canvas';
import type { LonLat } from '../../src/shared/geo/coordinates';
import type { Shoreline } from '../../src/shared/map/shorelineSchema';
import { createEdgeIndex, type EdgeIndex } from './edgeIndex';
import { getLabelFont } from './labelStyles';
import { placeLabels, type PlacedLabel } from './placeLabels';
import { createTileGrid, isBoxInside, type ChartBox, type ChartPoint, type Tile } from './tileGrid';

/** Above this zoom only the waters and their shores have tiles. */
const FULL_COVERAGE_MAX_ZOOM = 13;
/** About 500 m at zoom 15 and 1 km at zoom 14. */
const SHORE_MARGIN_PT = 150;
/** More than half the width of any line. */
const LINE_MARGIN_PT = 2;

/** All that one zoom level shows, in the coordinates of its TileGrid. */
export interface ChartLayout {
  zoom: number;
  coverage: ChartBox;
  tiles: Tile[];
  waterPath: Path2D;
  shoreEdges: EdgeIndex;
  borderEdges: EdgeIndex;
  ferryEdges: EdgeIndex;
  labels: PlacedLabel[];
  isWater: (point: ChartPoint) => boolean;
}

function createRingPath(rings: readonly ChartPoint[][]): Path2D {
  const path = new Path2D();
  for (const ring of rings) {
    ring.forEach((point, index) => (index === 0 ? path.moveTo(...point) : path.lineTo(...point)));
  }
  return path;
}

/** The label fonts must be registered first. */
export function layOutChart(shoreline: Shoreline, zoom: number): ChartLayout {
  const grid = createTileGrid(zoom);
  const context = createCanvas(1, 1).getContext('2d');
  const projectLines = (lines: LonLat[][]) => lines.map((line) => line.map(grid.project));
  const rings = projectLines(
    shoreline.waters
      .flatMap(({ polygon, holes }) => [polygon, ...holes])
      .map((ring) => [...ring, ...ring.slice(0, 1)]),
  );
  const waterPath = createRingPath(rings);
  const isWater = ([x, y]: ChartPoint) => context.isPointInPath(waterPath, x, y, 'evenodd');

  const shoreEdges = createEdgeIndex(rings, grid, LINE_MARGIN_PT);
  const nearbyShoreEdges = createEdgeIndex(rings, grid, SHORE_MARGIN_PT);
  const hasTile = ({ path, box }: Tile) =>
    zoom <= FULL_COVERAGE_MAX_ZOOM || nearbyShoreEdges.has(path) || isWater([box.minX, box.minY]);

  const labels = placeLabels(shoreline.labels, {
    grid,
    isWater,
    isNearShore: (box) => grid.listTiles(box).some(({ path }) => shoreEdges.has(path)),
    isDrawable: (box) => isBoxInside(box, grid.coverage) && grid.listTiles(box).every(hasTile),
    measureWidthPt({ kind, name }) {
      context.font = getLabelFont(kind);
      return context.measureText(name).width;
    },
  });
  return {
    zoom,
    coverage: grid.coverage,
    tiles: grid.listTiles(grid.coverage).filter(hasTile),
    waterPath,
    shoreEdges,
    borderEdges: createEdgeIndex(projectLines(shoreline.cantonBorders), grid, LINE_MARGIN_PT),
    ferryEdges: createEdgeIndex(projectLines(shoreline.ferryLanes), grid, LINE_MARGIN_PT),
    labels,
    isWater,
  };
}
