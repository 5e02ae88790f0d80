import { COVERAGE_BOX } from '../../geo/coverage';
import type { MapCamera, MapPadding } from '../mapTypes';
import { projectPosition, unprojectPoint, type WorldPoint } from './mercator';

// A worklet captures its dependencies when it is defined, so each stands above its callers.

export const MIN_ZOOM = 8.5;
export const MAX_ZOOM = 18;

export const NORTH_WEST = projectPosition({ lat: COVERAGE_BOX.maxLat, lon: COVERAGE_BOX.minLon });
export const SOUTH_EAST = projectPosition({ lat: COVERAGE_BOX.minLat, lon: COVERAGE_BOX.maxLon });

/** A camera in world coordinates, in which panning and zooming are linear. */
export interface WorldCamera extends WorldPoint {
  zoom: number;
}

/** A displacement on the screen, in points. */
export interface ScreenOffset {
  x: number;
  y: number;
}

export function toWorldCamera({ center, zoom }: MapCamera): WorldCamera {
  return { ...projectPosition(center), zoom };
}

export function toMapCamera(camera: WorldCamera): MapCamera {
  return { center: unprojectPoint(camera), zoom: camera.zoom };
}

/** Returns the offset from the centre of the view to the centre of its uncovered part. */
export function getPaddingOffset({ top, right, bottom, left }: MapPadding): ScreenOffset {
  return { x: (left - right) / 2, y: (top - bottom) / 2 };
}

export function clampZoom(zoom: number): number {
  'worklet';
  return Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);
}

export function clampToCoverage({ x, y }: WorldPoint): WorldPoint {
  'worklet';
  return {
    x: Math.min(Math.max(x, NORTH_WEST.x), SOUTH_EAST.x),
    y: Math.min(Math.max(y, NORTH_WEST.y), SOUTH_EAST.y),
  };
}

export function clampCamera(camera: WorldCamera): WorldCamera {
  'worklet';
  return { ...clampToCoverage(camera), zoom: clampZoom(camera.zoom) };
}

/** Returns where `point` appears, relative to the centre of `camera`. */
export function toScreenOffset(camera: WorldCamera, point: WorldPoint): ScreenOffset {
  'worklet';
  const scale = 2 ** camera.zoom;
  return { x: (point.x - camera.x) * scale, y: (point.y - camera.y) * scale };
}

/** Returns the point that appears at `offset` from the centre of `camera`. */
export function toWorldPoint(camera: WorldCamera, offset: ScreenOffset): WorldPoint {
  'worklet';
  const scale = 2 ** camera.zoom;
  return { x: camera.x + offset.x / scale, y: camera.y + offset.y / scale };
}

/** Returns the distance in screen points from the centre of `camera` to `point`. */
export function getScreenDistance(camera: WorldCamera, point: WorldPoint): number {
  'worklet';
  const { x, y } = toScreenOffset(camera, point);
  return Math.hypot(x, y);
}

/** Returns the camera in which the map has moved by `offset` on the screen. */
export function panCamera(camera: WorldCamera, offset: ScreenOffset): WorldCamera {
  'worklet';
  return { ...toWorldPoint(camera, { x: -offset.x, y: -offset.y }), zoom: camera.zoom };
}

/** Returns `camera` zoomed by `zoomDelta` levels, with the point at `focus` fixed on the screen. */
export function zoomCamera(
  camera: WorldCamera,
  zoomDelta: number,
  focus: ScreenOffset,
): WorldCamera {
  'worklet';
  const zoom = clampZoom(camera.zoom + zoomDelta);
  return panCamera({ ...toWorldPoint(camera, focus), zoom }, focus);
}

/**
 * Returns the camera at `progress` (0 to 1) between `from` and `to`. The centre moves in
 * proportion to the scale, which keeps the focus of a zoom fixed throughout.
 */
export function interpolateCamera(
  from: WorldCamera,
  to: WorldCamera,
  progress: number,
): WorldCamera {
  'worklet';
  const zoomDelta = to.zoom - from.zoom;
  const isZooming = Math.abs(zoomDelta) > 1e-6;
  const weight = isZooming ? (1 - 2 ** (-zoomDelta * progress)) / (1 - 2 ** -zoomDelta) : progress;
  return {
    x: from.x + (to.x - from.x) * weight,
    y: from.y + (to.y - from.y) * weight,
    zoom: from.zoom + zoomDelta * progress,
  };
}
