import { polygonContains } from 'd3-polygon';
import { fontFamilies } from '../../design/tokens';
import { toLonLat, type LatLon } from '../../geo/coordinates';
import { projectPosition, unprojectPoint } from '../camera/mercator';
import type { Viewport } from '../camera/viewport';
import { toScreenOffset, toWorldPoint, type ScreenOffset } from '../camera/worldCamera';
import type { MapMarker } from '../mapTypes';
import { getMarkerSize } from '../markers/markerSizes';
import type { Shoreline } from '../shorelineSchema';

type Label = Shoreline['labels'][number];

export const LABEL_FONTS = {
  water: { fontFamily: fontFamilies.italic, fontSize: 15, letterSpacing: 2 },
  town: { fontFamily: fontFamilies.semiBold, fontSize: 14, letterSpacing: 0 },
  village: { fontFamily: fontFamilies.medium, fontSize: 12, letterSpacing: 0 },
  island: { fontFamily: fontFamilies.italic, fontSize: 12, letterSpacing: 0 },
} as const;

/** A generous mean advance of Inter's glyphs, in em. SVG text cannot be measured in advance. */
const GLYPH_WIDTH_EM = 0.6;
const LABEL_PADDING = 4;
/** The furthest that a label moves to avoid an obstacle, in points. 36 clears any marker. */
const MAX_SHIFTS = { water: 64, town: 36, village: 36, island: 36 };
/** Keeps a shifted label from touching its obstacle through rounding. */
const SHIFT_GAP = 0.5;

/** A rectangle by its centre, in the points of the viewport. */
export interface Rectangle extends ScreenOffset {
  width: number;
  height: number;
}

export interface PositionedLabel extends Rectangle {
  label: Label;
}

function toViewportPoint(position: LatLon, viewport: Viewport): ScreenOffset {
  const { x, y } = toScreenOffset(viewport, projectPosition(position));
  return { x: x + viewport.width / 2, y: y + viewport.height / 2 };
}

export function areOverlapping(first: Rectangle, second: Rectangle): boolean {
  return (
    Math.abs(first.x - second.x) * 2 < first.width + second.width &&
    Math.abs(first.y - second.y) * 2 < first.height + second.height
  );
}

function isFree(rectangle: Rectangle, occupied: Rectangle[]): boolean {
  return !occupied.some((other) => areOverlapping(rectangle, other));
}

export function getMarkerRectangle(
  marker: MapMarker,
  viewport: Viewport,
  selectedMarkerId: string | null,
): Rectangle {
  const size = getMarkerSize(marker.id === selectedMarkerId, viewport.zoom);
  return { ...toViewportPoint(marker.position, viewport), width: size, height: size };
}

function getLabelRectangle(label: Label, viewport: Viewport): Rectangle {
  const { fontSize, letterSpacing } = LABEL_FONTS[label.kind];
  const textWidth = label.name.length * (fontSize * GLYPH_WIDTH_EM + letterSpacing);
  return {
    ...toViewportPoint(label, viewport),
    width: textWidth + 2 * LABEL_PADDING,
    height: fontSize + 2 * LABEL_PADDING,
  };
}

/** Returns `rectangle` moved to each of the four sides of `obstacle`. */
function listShifts(rectangle: Rectangle, obstacle: Rectangle): Rectangle[] {
  const distanceX = (rectangle.width + obstacle.width) / 2 + SHIFT_GAP;
  const distanceY = (rectangle.height + obstacle.height) / 2 + SHIFT_GAP;
  return [
    { ...rectangle, y: obstacle.y + distanceY },
    { ...rectangle, y: obstacle.y - distanceY },
    { ...rectangle, x: obstacle.x + distanceX },
    { ...rectangle, x: obstacle.x - distanceX },
  ];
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
    const origin = getLabelRectangle(label, viewport);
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
