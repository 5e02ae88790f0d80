import type { LatLon } from '../../geo/coordinates';
import { projectPosition } from '../camera/mercator';
import type { Viewport } from '../camera/viewport';
import { toScreenOffset, type ScreenOffset } from '../camera/worldCamera';
import type { MapMarker } from '../mapTypes';
import { getMarkerSize } from '../markers/markerSizes';

/** A generous mean advance of Inter's glyphs, in em. SVG text cannot be measured in advance. */
const GLYPH_WIDTH_EM = 0.6;
const LABEL_PADDING = 4;
/** Keeps a shifted label from touching its obstacle through rounding. */
const SHIFT_GAP = 0.5;

export interface LabelFont {
  fontFamily: string;
  fontSize: number;
  letterSpacing: number;
}

/** A rectangle by its centre, in the points of the viewport. */
export interface Rectangle extends ScreenOffset {
  width: number;
  height: number;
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

export function isFree(rectangle: Rectangle, occupied: Rectangle[]): boolean {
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

/** Returns the space that `text` needs when it is centred on `position`. */
export function getTextRectangle(
  text: string,
  { fontSize, letterSpacing }: LabelFont,
  position: LatLon,
  viewport: Viewport,
): Rectangle {
  const textWidth = text.length * (fontSize * GLYPH_WIDTH_EM + letterSpacing);
  return {
    ...toViewportPoint(position, viewport),
    width: textWidth + 2 * LABEL_PADDING,
    height: fontSize + 2 * LABEL_PADDING,
  };
}

/** Returns `rectangle` moved below, above, right of and left of `obstacle`. */
export function listShifts(rectangle: Rectangle, obstacle: Rectangle): Rectangle[] {
  const distanceX = (rectangle.width + obstacle.width) / 2 + SHIFT_GAP;
  const distanceY = (rectangle.height + obstacle.height) / 2 + SHIFT_GAP;
  return [
    { ...rectangle, y: obstacle.y + distanceY },
    { ...rectangle, y: obstacle.y - distanceY },
    { ...rectangle, x: obstacle.x + distanceX },
    { ...rectangle, x: obstacle.x - distanceX },
  ];
}
