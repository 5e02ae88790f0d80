import { useState } from 'react';
import { canReuseViewport, createViewport, type Size, type Viewport } from './camera/viewport';
import type { MapCamera, MapPadding } from './mapTypes';

/** Returns the viewport of `camera`. Its identity changes only when a new layout is needed. */
export function useViewport(camera: MapCamera, size: Size, padding: MapPadding): Viewport {
  const requestedViewport = createViewport(camera, size, padding);
  const [viewport, setViewport] = useState(requestedViewport);
  if (canReuseViewport(viewport, requestedViewport)) return viewport;
  setViewport(requestedViewport);
  return requestedViewport;
}
