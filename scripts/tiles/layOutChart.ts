import { createCanvas } from '@napi-rs/canvas';
import type { Shoreline } from '../../src/shared/map/shorelineSchema';
import { createChartLayer, type ChartLayer } from './chartLayer';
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
  waters: ChartLayer;
  cantonBorders: ChartLayer;
  ferryLanes: ChartLayer;
  labels: PlacedLabel[];
  isWater: (point: ChartPoint) => boolean;
}

/** The label fonts must be registered first. */
export function layOutChart(shoreline: Shoreline, zoom: number): ChartLayout {
  const grid = createTileGrid(zoom);
  const context = createCanvas(1, 1).getContext('2d');
  const rings = shoreline.waters
    .flatMap(({ polygon, holes }) => [polygon, ...holes])
    .map((ring) => [...ring, ...ring.slice(0, 1)]);
  const waters = createChartLayer(rings, grid, LINE_MARGIN_PT);
  const isWater = ([x, y]: ChartPoint) => context.isPointInPath(waters.path, x, y, 'evenodd');

  const shoreTilePaths = createChartLayer(rings, grid, SHORE_MARGIN_PT).touchedTilePaths;
  const hasTile = ({ path, box }: Tile) =>
    zoom <= FULL_COVERAGE_MAX_ZOOM || shoreTilePaths.has(path) || isWater([box.minX, box.minY]);

  const labels = placeLabels(shoreline.labels, {
    grid,
    isWater,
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
    waters,
    cantonBorders: createChartLayer(shoreline.cantonBorders, grid, LINE_MARGIN_PT),
    ferryLanes: createChartLayer(shoreline.ferryLanes, grid, LINE_MARGIN_PT),
    labels,
    isWater,
  };
}
