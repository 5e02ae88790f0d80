import { toLonLat } from '../../src/shared/geo/coordinates';
import { LABEL_STYLES, type Label } from './labelStyles';
import { doBoxesOverlap, type ChartBox, type ChartPoint, type TileGrid } from './tileGrid';

/** Kept free around the text. It includes the halo. */
const PADDING_PT = 3;

/** Candidate positions, as multiples of half the label's size. Each still touches the anchor. */
const OFFSETS: ChartPoint[] = [
  [0, 0],
  [0, 1],
  [0, -1],
  [1, 0],
  [-1, 0],
  [1, -1],
  [-1, 1],
  [-1, -1],
  [1, 1],
];

/** An island's name is centred on it, or keeps clear of it so that the halo spares its shore. */
const ISLAND_OFFSETS: ChartPoint[] = [
  [0, 0],
  [0, 2.5],
  [0, -2.5],
];

/** Where a candidate is tested for water, in the same units. */
const SAMPLE_OFFSETS = [-0.9, -0.45, 0, 0.45, 0.9].flatMap((x) =>
  [-0.7, 0, 0.7].map((y): ChartPoint => [x, y]),
);

export interface PlacedLabel {
  label: Label;
  center: ChartPoint;
  box: ChartBox;
  /** The part of the box that lies on water, from 0 to 1. */
  waterFraction: number;
}

export interface LabelSurface {
  grid: TileGrid;
  measureWidthPt: (label: Label) => number;
  isWater: (point: ChartPoint) => boolean;
  /** False only where all of `box` is on one side of the shore. */
  isNearShore: (box: ChartBox) => boolean;
  /** False where a part of `box` would be cut off. */
  isDrawable: (box: ChartBox) => boolean;
}

function listCandidates(label: Label, surface: LabelSurface): PlacedLabel[] {
  const halfWidth = surface.measureWidthPt(label) / 2 + PADDING_PT;
  const halfHeight = LABEL_STYLES[label.kind].sizePt / 2 + PADDING_PT;
  const translate = ([x, y]: ChartPoint, [offsetX, offsetY]: ChartPoint): ChartPoint => [
    x + offsetX * halfWidth,
    y + offsetY * halfHeight,
  ];
  const anchor = surface.grid.project(toLonLat(label));
  const offsets = label.kind === 'island' ? ISLAND_OFFSETS : OFFSETS;
  return offsets.map((offset) => {
    const center = translate(anchor, offset);
    const [minX, minY] = translate(center, [-1, -1]);
    const [maxX, maxY] = translate(center, [1, 1]);
    const box = { minX, minY, maxX, maxY };
    const samples = surface.isNearShore(box)
      ? SAMPLE_OFFSETS.map((sample) => translate(center, sample))
      : [center];
    const waterFraction = samples.filter(surface.isWater).length / samples.length;
    return { label, center, box, waterFraction };
  });
}

/** The name of a water or an island goes on it where it fits, and otherwise beside it. */
function chooseCandidate(label: Label, candidates: PlacedLabel[]): PlacedLabel | undefined {
  const waterFractions = candidates.map(({ waterFraction }) => waterFraction);
  const minFraction = Math.min(...waterFractions);
  const maxFraction = Math.max(...waterFractions);
  const belongsOnWater =
    (label.kind === 'water' && maxFraction > 0.5) || (label.kind === 'island' && minFraction > 0.2);
  const bestFraction = belongsOnWater ? maxFraction : minFraction;
  return candidates.find(({ waterFraction }) => waterFraction === bestFraction);
}

/**
 * Lays out the labels of a whole zoom level at once, so that one which spans two tiles continues
 * across their edge. Of two labels that cannot avoid each other, the earlier one stays.
 */
export function placeLabels(labels: readonly Label[], surface: LabelSurface): PlacedLabel[] {
  const placedLabels: PlacedLabel[] = [];
  for (const label of labels.filter(({ minZoom }) => minZoom <= surface.grid.zoom)) {
    const freeCandidates = listCandidates(label, surface).filter(
      ({ box }) =>
        surface.isDrawable(box) && !placedLabels.some((placed) => doBoxesOverlap(placed.box, box)),
    );
    const candidate = chooseCandidate(label, freeCandidates);
    if (candidate) placedLabels.push(candidate);
  }
  return placedLabels;
}
