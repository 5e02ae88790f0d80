import { polygonContains } from 'd3-polygon';
import { fontFamilies } from '../../design/tokens';
import { toLonLat } from '../../geo/coordinates';
import { unprojectPoint } from '../camera/mercator';
import type { Viewport } from '../camera/viewport';
import { toWorldPoint, type ScreenOffset } from '../camera/worldCamera';
import type { Shoreline } from '../shorelineSchema';
import { areOverlapping, getTextRectangle, isFree, listShifts, type Rectangle } from './rectangles';

type Label = Shoreline['labels'][number];

export const LABEL_FONTS = {
  water: { fontFamily: fontFamilies.italic, fontSize: 15, letterSpacing: 2 },
  town: { fontFamily: fontFamilies.semiBold, fontSize: 14, letterSpacing: 0 },
  village: { fontFamily: fontFamilies.medium, fontSize: 12, letterSpacing: 0 },
  island: { fontFamily: fontFamilies.italic, fontSize: 12, letterSpacing: 0 },
} as const;

/** The furthest that a label moves to avoid an obstacle, in points. 36 clears any marker. */
const MAX_SHIFTS = { water: 64, town: 36, village: 36, island: 36 };

interface PositionedLabel extends Rectangle {
  label: Label;
}

/** Returns the shifts of `rectangle` that overlap nothing in `occupied`, nearest first. */
function listFreeShifts(rectangle: Rectangle, occupied: Rectangle[], maxShift: number) {
  const getShift = ({ x, y }: Rectangle) => Math.hypot(x - rectangle.x, y - rectangle.y);
  return occupied
    .filter((other) => areOverlapping(rectangle, other))
    .flatMap((obstacle) => listShifts(rectangle, obstacle))
    .filter((candidate) => getShift(candidate) <= maxShift && isFree(candidate, occupied))
    .sort((first, second) => getShift(first) - getShift(second));
}

function isOnWater({ x, y }: ScreenOffset, viewport: Viewport, waters: Shoreline['waters']) {
  const offset = { x: x - viewport.width / 2, y: y - viewport.height / 2 };
  const vertex = toLonLat(unprojectPoint(toWorldPoint(viewport, offset)));
  return waters.some(({ polygon }) => polygonContains(polygon, vertex));
}

/** Returns the shift that suits the kind of `label`, or undefined when there is no room. */
function selectShift(
  label: Label,
  origin: Rectangle,
  shifts: Rectangle[],
  isWater: (point: ScreenOffset) => boolean,
): Rectangle | undefined {
  switch (label.kind) {
    case 'island':
      return shifts[0];
    case 'water':
      return shifts.find(isWater) ?? shifts[0];
    case 'town':
    case 'village':
      // Testing the midpoint keeps a name from jumping to the opposite shore.
      return shifts.find(
        ({ x, y }) =>
          !isWater({ x, y }) && !isWater({ x: (x + origin.x) / 2, y: (y + origin.y) / 2 }),
      );
  }
}

/** Positions `labels` in their order, leaving out each that would overlap another or an obstacle. */
export function layoutLabels(
  { labels, waters }: Pick<Shoreline, 'labels' | 'waters'>,
  viewport: Viewport,
  obstacles: readonly Rectangle[],
): PositionedLabel[] {
  const { width, height } = viewport;
  const bounds = { x: width / 2, y: height / 2, width, height };
  const isWater = (point: ScreenOffset) => isOnWater(point, viewport, waters);
  const occupied = [...obstacles];
  const positionedLabels: PositionedLabel[] = [];
  for (const label of labels.filter(({ minZoom }) => minZoom <= viewport.zoom)) {
    const origin = getTextRectangle(label.name, LABEL_FONTS[label.kind], label, viewport);
    if (!areOverlapping(origin, bounds)) continue;
    const rectangle = isFree(origin, occupied)
      ? origin
      : selectShift(
          label,
          origin,
          listFreeShifts(origin, occupied, MAX_SHIFTS[label.kind]),
          isWater,
        );
    if (!rectangle) continue;
    occupied.push(rectangle);
    positionedLabels.push({ ...rectangle, label });
  }
  return positionedLabels;
}
