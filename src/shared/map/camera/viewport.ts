import type { MapCamera, MapPadding } from '../mapTypes';
import type { WorldBox } from './mercator';
import {
  getPaddingOffset,
  getScreenDistance,
  panCamera,
  toWorldCamera,
  type WorldCamera,
} from './worldCamera';

/** Points that are drawn beyond each edge of the view, so that small moves need no redraw. */
export const OVERSCAN = 160;
const MAX_CENTER_DRIFT = OVERSCAN / 2;
const MAX_ZOOM_DRIFT = 0.01;

export interface Size {
  width: number;
  height: number;
}

/** The rectangle for which the chart and its markers are laid out: the view plus OVERSCAN. */
export interface Viewport extends WorldCamera, Size {}

export function createViewport(camera: MapCamera, size: Size, padding: MapPadding): Viewport {
  return {
    ...panCamera(toWorldCamera(camera), getPaddingOffset(padding)),
    width: size.width + 2 * OVERSCAN,
    height: size.height + 2 * OVERSCAN,
  };
}

/** Returns true while a layout made for `current` still serves `requested`. */
export function canReuseViewport(current: Viewport, requested: Viewport): boolean {
  return (
    current.width === requested.width &&
    current.height === requested.height &&
    Math.abs(current.zoom - requested.zoom) <= MAX_ZOOM_DRIFT &&
    getScreenDistance(current, requested) <= MAX_CENTER_DRIFT
  );
}

/** Returns the world bounds of `viewport`, grown by `margin` screen points on each side. */
export function getViewportBox({ x, y, zoom, width, height }: Viewport, margin = 0): WorldBox {
  const halfWidth = (width / 2 + margin) / 2 ** zoom;
  const halfHeight = (height / 2 + margin) / 2 ** zoom;
  return [x - halfWidth, y - halfHeight, x + halfWidth, y + halfHeight];
}
