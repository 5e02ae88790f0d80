import { fontFamilies } from '../../design/tokens';
import type { Viewport } from '../camera/viewport';
import type { MapMarker } from '../mapTypes';
import {
  getMarkerRectangle,
  getTextRectangle,
  isFree,
  listShifts,
  type Rectangle,
} from './rectangles';

export const MARKER_NAME_FONT = {
  fontFamily: fontFamilies.semiBold,
  fontSize: 12,
  letterSpacing: 0,
};

/** Below this zoom the names of the towns identify the markers. */
const MIN_MARKER_NAME_ZOOM = 13.5;
/** In code points. */
const MAX_NAME_LENGTH = 28;

interface MarkerName extends Rectangle {
  marker: MapMarker;
  text: string;
}

/** A name would stay behind while its marker is dragged, and a tapped spot has none. */
function hasName({ kind, isDraggable }: MapMarker): boolean {
  return kind !== 'spot' && !isDraggable;
}

function truncateName(name: string): string {
  const codePoints = [...name];
  if (codePoints.length <= MAX_NAME_LENGTH) return name;
  return `${codePoints.slice(0, MAX_NAME_LENGTH - 1).join('')}…`;
}

/** Positions each marker's name on the first side of it that overlaps no obstacle or other name. */
export function layoutMarkerNames(
  markers: readonly MapMarker[],
  selectedMarkerId: string | null,
  viewport: Viewport,
  obstacles: readonly Rectangle[],
): MarkerName[] {
  if (viewport.zoom < MIN_MARKER_NAME_ZOOM) return [];
  const occupied = [...obstacles];
  const names: MarkerName[] = [];
  for (const marker of markers.filter(hasName)) {
    const text = truncateName(marker.label);
    const rectangle = listShifts(
      getTextRectangle(text, MARKER_NAME_FONT, marker.position, viewport),
      getMarkerRectangle(marker, viewport, selectedMarkerId),
    ).find((candidate) => isFree(candidate, occupied));
    if (!rectangle) continue;
    occupied.push(rectangle);
    names.push({ ...rectangle, marker, text });
  }
  return names;
}
