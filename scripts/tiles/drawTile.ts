import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import { dayChartColors as colors } from '../../src/shared/design/chartColors';
import { TILE_SIZE_PX } from '../../src/shared/map/tileSize';
import type { Edge } from './edgeIndex';
import { getLabelFont, LABEL_STYLES } from './labelStyles';
import type { ChartLayout } from './layOutChart';
import type { PlacedLabel } from './placeLabels';
import { doBoxesOverlap, isBoxInside, TILE_SIZE_PT, type ChartBox, type Tile } from './tileGrid';

const PIXEL_RATIO = TILE_SIZE_PX / TILE_SIZE_PT;
const HALO_WIDTH_PT = 3;
/** Below this zoom the shoreline is thinner and the ferry lane too short to read. */
const DETAIL_MIN_ZOOM = 11;

interface DashStyle {
  color: string;
  widthPt: number;
  dashesPt: number[];
}

const BORDER_STYLE: DashStyle = {
  color: colors.cantonBorder,
  widthPt: 1,
  dashesPt: [5, 4, 0.5, 4],
};
const FERRY_STYLE: DashStyle = { color: colors.ferryLane, widthPt: 1.25, dashesPt: [4, 5] };

function drawDashedEdges(context: SKRSContext2D, edges: readonly Edge[], style: DashStyle): void {
  context.strokeStyle = style.color;
  context.lineWidth = style.widthPt;
  context.setLineDash(style.dashesPt);
  for (const { start, end, offsetPt } of edges) {
    context.lineDashOffset = offsetPt;
    context.beginPath();
    context.moveTo(...start);
    context.lineTo(...end);
    context.stroke();
  }
  context.setLineDash([]);
}

/** The fill covers the inner half of the stroke, and all of it where the canal meets a lake. */
function drawWaters(context: SKRSContext2D, layout: ChartLayout, tile: Tile): void {
  context.beginPath();
  for (const { start, end } of layout.shoreEdges.get(tile.path) ?? []) {
    context.moveTo(...start);
    context.lineTo(...end);
  }
  context.strokeStyle = colors.shoreline;
  context.lineWidth = layout.zoom >= DETAIL_MIN_ZOOM ? 2 : 1.2;
  context.stroke();
  context.fillStyle = colors.water;
  context.fill(layout.waterPath, 'evenodd');
}

function drawLabel(context: SKRSContext2D, { label, center, waterFraction }: PlacedLabel): void {
  context.font = getLabelFont(label.kind);
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.strokeStyle = waterFraction > 0.5 ? colors.water : colors.land;
  context.lineWidth = HALO_WIDTH_PT;
  context.strokeText(label.name, ...center);
  context.fillStyle = LABEL_STYLES[label.kind].color;
  context.fillText(label.name, ...center);
}

/** Outside the coverage box a tile stays transparent: the chart does not know what is there. */
function drawLand(context: SKRSContext2D, { minX, minY, maxX, maxY }: ChartBox): void {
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
  const edgeIndexes = [layout.shoreEdges, layout.borderEdges, layout.ferryEdges];
  if (edgeIndexes.some((edgeIndex) => edgeIndex.has(tile.path))) return null;
  if (listTileLabels(layout, tile).length > 0) return null;
  if (!isBoxInside(tile.box, layout.coverage)) return null;
  return layout.isWater([tile.box.minX, tile.box.minY]) ? 'water' : 'land';
}

export function drawTile(layout: ChartLayout, tile: Tile): Canvas {
  const canvas = createCanvas(TILE_SIZE_PX, TILE_SIZE_PX);
  const context = canvas.getContext('2d');
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.translate(-tile.box.minX, -tile.box.minY);
  context.lineJoin = 'round';
  context.lineCap = 'round';

  drawLand(context, layout.coverage);
  drawWaters(context, layout, tile);
  drawDashedEdges(context, layout.borderEdges.get(tile.path) ?? [], BORDER_STYLE);
  if (layout.zoom >= DETAIL_MIN_ZOOM) {
    drawDashedEdges(context, layout.ferryEdges.get(tile.path) ?? [], FERRY_STYLE);
  }
  for (const label of listTileLabels(layout, tile)) drawLabel(context, label);
  return canvas;
}
