import { projectPosition, type WorldBox, type WorldPoint } from '../camera/mercator';
import { getViewportBox, OVERSCAN, type Viewport } from '../camera/viewport';
import type { MapMarker } from '../mapTypes';

/** The least distance in points between two centres. A selected marker fits it too. */
export const MARKER_SPACING = 40;
export const MAX_MARKER_COUNT = 100;

/** Row stride of the collision grid's keys; exceeds the cell count of a row at every zoom. */
const GRID_STRIDE = 2 ** 24;

export interface ProjectedMarker extends WorldPoint {
  marker: MapMarker;
}

export function projectMarkers(markers: readonly MapMarker[]): ProjectedMarker[] {
  return markers.map((marker) => {
    const { x, y } = projectPosition(marker.position);
    return { marker, x, y };
  });
}

/**
 * Keeps each marker that is at least MARKER_SPACING from all kept before it, starting with the
 * selected one. The result does not depend on the camera's centre, so panning never swaps markers.
 */
export function removeCollisions(
  markers: readonly ProjectedMarker[],
  zoom: number,
  selectedMarkerId: string | null,
): ProjectedMarker[] {
  const spacing = MARKER_SPACING / 2 ** zoom;
  const cellSize = 2 * spacing;
  const cells = new Map<number, ProjectedMarker[]>();
  const keptMarkers: ProjectedMarker[] = [];

  function getCellKey(x: number, y: number): number {
    return Math.floor(y / cellSize) * GRID_STRIDE + Math.floor(x / cellSize);
  }

  function hasNeighbor(cellKey: number, { x, y }: WorldPoint): boolean {
    const cell = cells.get(cellKey);
    return cell?.some((other) => Math.hypot(other.x - x, other.y - y) < spacing) ?? false;
  }

  function keepIfSeparate(candidate: ProjectedMarker) {
    // A square of one cell's size around the candidate overlaps 2 x 2 cells.
    const firstKey = getCellKey(candidate.x - spacing, candidate.y - spacing);
    const isColliding =
      hasNeighbor(firstKey, candidate) ||
      hasNeighbor(firstKey + 1, candidate) ||
      hasNeighbor(firstKey + GRID_STRIDE, candidate) ||
      hasNeighbor(firstKey + GRID_STRIDE + 1, candidate);
    if (isColliding) return;
    const cellKey = getCellKey(candidate.x, candidate.y);
    cells.set(cellKey, cells.get(cellKey)?.concat(candidate) ?? [candidate]);
    keptMarkers.push(candidate);
  }

  const selectedMarker = markers.find(({ marker }) => marker.id === selectedMarkerId);
  if (selectedMarker) keepIfSeparate(selectedMarker);
  markers.forEach(keepIfSeparate);
  return keptMarkers;
}

function isInsideBox({ x, y }: WorldPoint, box: WorldBox): boolean {
  return x >= box[0] && y >= box[1] && x <= box[2] && y <= box[3];
}

/**
 * Returns at most MAX_MARKER_COUNT of `markers`: the selected one, then those in the view, then
 * those in its overscan.
 */
export function selectVisibleMarkers(
  markers: readonly ProjectedMarker[],
  viewport: Viewport,
  selectedMarkerId: string | null,
): MapMarker[] {
  const viewBox = getViewportBox(viewport, -OVERSCAN);
  const overscanBox = getViewportBox(viewport);
  const inView: MapMarker[] = [];
  const inOverscan: MapMarker[] = [];
  for (const projected of markers) {
    const { marker } = projected;
    if (marker.id === selectedMarkerId || isInsideBox(projected, viewBox)) inView.push(marker);
    else if (isInsideBox(projected, overscanBox)) inOverscan.push(marker);
  }
  return inView.concat(inOverscan).slice(0, MAX_MARKER_COUNT);
}
