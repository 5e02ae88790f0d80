import { useCallback, useEffect, useRef, useState } from 'react';
import type { LatLon } from '../../../shared/geo/coordinates';
import type { MapCamera, MapHandle } from '../../../shared/map/mapTypes';
import type { MapFocus } from '../../../shared/navigation/routes';
import { useFollowMode } from './useFollowMode';

/** Lake Zurich from the city to the Obersee. */
export const OVERVIEW_CAMERA: MapCamera = { center: { lat: 47.275, lon: 8.7 }, zoom: 10.3 };

/** Close enough to tell the inner shore zone from the outer one. */
const DETAIL_ZOOM = 14;

/**
 * Steers the camera. It follows the boat until the user pans or another screen sends a `focus`.
 * A `target` takes the centre for as long as its sheet is open.
 */
export function useMapCamera(target: LatLon | null, focus: MapFocus | undefined) {
  const mapRef = useRef<MapHandle>(null);
  const zoomRef = useRef(OVERVIEW_CAMERA.zoom);
  /** Set by the first launch, "Centre" and a `focus`. Any other move keeps the user's zoom. */
  const isZoomInPendingRef = useRef(true);
  const [isFollowing, setFollowing] = useState(true);

  const [handledFocus, setHandledFocus] = useState<MapFocus>();
  if (focus && focus !== handledFocus) {
    setHandledFocus(focus);
    setFollowing(false);
  }

  const centerOn = useCallback(({ lat, lon }: LatLon) => {
    const center = { lat, lon };
    if (!isZoomInPendingRef.current) return mapRef.current?.moveCamera({ center });
    isZoomInPendingRef.current = false;
    zoomRef.current = Math.max(zoomRef.current, DETAIL_ZOOM);
    mapRef.current?.moveCamera({ center, zoom: zoomRef.current });
  }, []);

  useEffect(() => {
    if (focus) isZoomInPendingRef.current = true;
  }, [focus]);

  useEffect(() => {
    if (target) centerOn(target);
  }, [centerOn, focus, target]);

  useFollowMode(isFollowing && !target, centerOn);

  const startFollowing = useCallback(() => {
    isZoomInPendingRef.current = true;
    setFollowing(true);
  }, []);

  const stopFollowing = useCallback(() => {
    isZoomInPendingRef.current = false;
    setFollowing(false);
  }, []);

  const zoomBy = useCallback((zoomStep: number) => {
    zoomRef.current += zoomStep;
    mapRef.current?.moveCamera({ zoom: zoomRef.current });
  }, []);

  const trackCamera = useCallback(({ zoom }: MapCamera) => {
    zoomRef.current = zoom;
  }, []);

  return { mapRef, isFollowing, startFollowing, stopFollowing, zoomBy, trackCamera };
}
