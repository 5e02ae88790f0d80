import { useMemo } from 'react';
import type { Viewport } from '../camera/viewport';
import type { MapMarker } from '../mapTypes';
import { projectMarkers, removeCollisions, selectVisibleMarkers } from './thinMarkers';

/** Thins `markers` in three stages, so that a zoom skips the first and a pan the first two. */
export function useVisibleMarkers(
  markers: readonly MapMarker[],
  viewport: Viewport,
  selectedMarkerId: string | null,
): MapMarker[] {
  const projectedMarkers = useMemo(() => projectMarkers(markers), [markers]);
  const separateMarkers = useMemo(
    () => removeCollisions(projectedMarkers, viewport.zoom, selectedMarkerId),
    [projectedMarkers, viewport.zoom, selectedMarkerId],
  );
  return useMemo(
    () => selectVisibleMarkers(separateMarkers, viewport, selectedMarkerId),
    [separateMarkers, viewport, selectedMarkerId],
  );
}
