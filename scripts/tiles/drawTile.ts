import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import { dayChartColors as colors } from '../../src/shared/design/chartColors';
import { getLabelFont, LABEL_STYLES } from './labelStyles';
import type { ChartLayout } from './layOutChart';
import type { PlacedLabel } from './placeLabels';
import { doBoxesOverlap, isBoxInside, TILE_SIZE_PT, type ChartBox, type Tile } from './tileGrid';

/** 512 px tiles stay sharp on a phone's screen. */
const PIXEL_RATIO = 2;
const HALO_WIDTH_PT = 3;
/** Below this zoom the shoreline is thinner and the ferry lane too short to read. */
const DETAIL_MIN_ZOOM = 11;

function setStroke(
  context: SKRSContext2D,
  color: string,
  widthPt: number,
  dashesPt: number[] = [],
) {
  context.strokeStyle = color;
  context.lineWidth = widthPt;
  context.setLineDash(dashesPt);
}

function drawLabel(context: SKRSContext2D, { label, center, waterFraction }: PlacedLabel): void {
  context.font = getLabelFont(label.kind);
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  setStroke(context, waterFraction > 0.5 ? colors.water : colors.land, HALO_WIDTH_PT);
  context.strokeText(label.name, ...center);
  context.fillStyle = LABEL_STYLES[label.kind].color;
  context.fillText(label.name, ...center);
}

/** Outside the coverage box a tile stays transparent: the chart does not know what is there. */
function clipToLand(context: SKRSContext2D, { minX, minY, maxX, maxY }: ChartBox): void {
  context.rect(minX, minY, maxX - minX, maxY - minY);
  context.clip();
  context.fillStyle = colors.land;
  context.fill();
}

function listTileLabels(layout: ChartLayout, tile: Tile): PlacedLabel[] {
  return layout.labels.filter(({ box }) => doBoxesOverlap(box, tile.box));
}

/** Returns the one surface that fills `tile`, or null when it may show more than that. */
export function getUniformSurface(layout: ChartLayout, tile: Tile): 'water' | 'land' | null {
  const layers = [layout.waters, layout.cantonBorders, layout.ferryLanes];
  if (layers.some(({ touchedTilePaths }) => touchedTilePaths.has(tile.path))) return null;
  if (listTileLabels(layout, tile).length > 0) return null;
  if (!isBoxInside(tile.box, layout.coverage)) return null;
  return layout.isWater([tile.box.minX, tile.box.minY]) ? 'water' : 'land';
}

export function drawTile(layout: ChartLayout, tile: Tile): Canvas {
  const canvas = createCanvas(TILE_SIZE_PT * PIXEL_RATIO, TILE_SIZE_PT * PIXEL_RATIO);
  const context = canvas.getContext('2d');
  const isDetailed = layout.zoom >= DETAIL_MIN_ZOOM;
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.translate(-tile.box.minX, -tile.box.minY);
  context.lineJoin = 'round';
  clipToLand(context, layout.coverage);

  // The fill covers the inner half of the stroke, and all of it where the canal meets a lake.
  setStroke(context, colors.shoreline, isDetailed ? 2 : 1.2);
  context.stroke(layout.waters.path);
  context.fillStyle = colors.water;
  context.fill(layout.waters.path, 'evenodd');

  if (layout.cantonBorders.touchedTilePaths.has(tile.path)) {
    setStroke(context, colors.cantonBorder, 1, [6, 3, 1.5, 3]);
    context.stroke(layout.cantonBorders.path);
  }
  if (isDetailed) {
    setStroke(context, colors.ferryLane, 1.25, [5, 4]);
    context.stroke(layout.ferryLanes.path);
  }
  for (const label of listTileLabels(layout, tile)) drawLabel(context, label);
  return canvas;
}
