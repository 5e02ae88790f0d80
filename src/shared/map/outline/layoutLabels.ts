import { fontFamilies } from '../../design/tokens';
import type { LatLon } from '../../geo/coordinates';
import { projectPosition } from '../camera/mercator';
import type { Viewport } from '../camera/viewport';
import { toScreenOffset, type ScreenOffset } from '../camera/worldCamera';
import type { MapMarker } from '../mapTypes';
import { MARKER_SIZES } from '../markers/markerSizes';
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
/** Distance from a position to the edge of a label that gives way to a marker on it. */
const LABEL_CLEARANCE = MARKER_SIZES.selected / 2;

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

export function getMarkerRectangle(
  marker: MapMarker,
  viewport: Viewport,
  selectedMarkerId: string | null,
): Rectangle {
  const size = marker.id === selectedMarkerId ? MARKER_SIZES.selected : MARKER_SIZES.normal;
  return { ...toViewportPoint(marker.position, viewport), width: size, height: size };
}

/** Returns the rectangles that `label` may take, best first: centred, below, above, right, left. */
function listCandidates(label: Label, viewport: Viewport): Rectangle[] {
  const { fontSize, letterSpacing } = LABEL_FONTS[label.kind];
  const { x, y } = toViewportPoint(label, viewport);
  if (x < 0 || y < 0 || x > viewport.width || y > viewport.height) return [];

  const width = label.name.length * (fontSize * GLYPH_WIDTH_EM + letterSpacing) + 2 * LABEL_PADDING;
  const height = fontSize + 2 * LABEL_PADDING;
  const shiftX = width / 2 + LABEL_CLEARANCE;
  const shiftY = height / 2 + LABEL_CLEARANCE;
  const centered = { x, y, width, height };
  // A shifted water name would lie on land.
  if (label.kind === 'water') return [centered];
  return [
    centered,
    { x, y: y + shiftY, width, height },
    { x, y: y - shiftY, width, height },
    { x: x + shiftX, y, width, height },
    { x: x - shiftX, y, width, height },
  ];
}

/** Positions `labels` in their order, leaving out each that would overlap another or an obstacle. */
export function layoutLabels(
  labels: readonly Label[],
  viewport: Viewport,
  obstacles: readonly Rectangle[],
): PositionedLabel[] {
  const occupied = [...obstacles];
  const positionedLabels: PositionedLabel[] = [];
  for (const label of labels) {
    if (viewport.zoom < label.minZoom) continue;
    const rectangle = listCandidates(label, viewport).find(
      (candidate) => !occupied.some((other) => areOverlapping(candidate, other)),
    );
    if (!rectangle) continue;
    occupied.push(rectangle);
    positionedLabels.push({ ...rectangle, label });
  }
  return positionedLabels;
}
