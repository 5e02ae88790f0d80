import { useCallback, useEffect, useRef, useState } from 'react';
import type { LatLon } from '../../../shared/geo/coordinates';
import type { MapCamera, MapHandle } from '../../../shared/map/mapTypes';
import type { MapFocus } from '../../../shared/navigation/routes';
import { useContentStore } from '../../content';
import { getShoreProximity } from '../../zones/core';
import { useFollowMode } from './useFollowMode';

/** Lake Zurich from the city to the Obersee. */
export const OVERVIEW_CAMERA: MapCamera = { center: { lat: 47.275, lon: 8.7 }, zoom: 10.3 };

/** Close enough to tell the inner shore zone from the outer one. */
const DETAIL_ZOOM = 14;

/** Up to this far inland, a phone's screen still shows the shore at DETAIL_ZOOM. */
const NEAR_WATER_M = 800;

/**
 * Steers the camera. It follows the boat until the user pans or another screen sends a `focus`.
 * A `target` takes the centre for as long as its sheet is open.
 */
export function useMapCamera(target: LatLon | null, focus: MapFocus | undefined) {
  const mapRef = useRef<MapHandle>(null);
  const zoomRef = useRef(OVERVIEW_CAMERA.zoom);
  /** When to zoom in next. A launch waits for the water: inland, a close view would be empty. */
  const zoomInTriggerRef = useRef<'nextMove' | 'water' | null>('water');
  const shoreline = useContentStore((state) => state.shoreline);
  const [isFollowing, setFollowing] = useState(true);

  const [handledFocus, setHandledFocus] = useState<MapFocus>();
  if (focus && focus !== handledFocus) {
    setHandledFocus(focus);
    setFollowing(false);
  }

  const centerOn = useCallback(
    ({ lat, lon }: LatLon) => {
      const center = { lat, lon };
      const trigger = zoomInTriggerRef.current;
      const isZoomInDue =
        trigger === 'nextMove' ||
        (trigger === 'water' && getShoreProximity(shoreline, center, NEAR_WATER_M) !== null);
      if (!isZoomInDue) return mapRef.current?.moveCamera({ center });
      zoomInTriggerRef.current = null;
      zoomRef.current = Math.max(zoomRef.current, DETAIL_ZOOM);
      mapRef.current?.moveCamera({ center, zoom: zoomRef.current });
    },
    [shoreline],
  );

  useEffect(() => {
    if (focus) zoomInTriggerRef.current = 'nextMove';
  }, [focus]);

  useEffect(() => {
    if (target) centerOn(target);
  }, [centerOn, focus, target]);

  useFollowMode(isFollowing && !target, centerOn);

  const startFollowing = useCallback(() => {
    zoomInTriggerRef.current = 'nextMove';
    setFollowing(true);
  }, []);

  const stopFollowing = useCallback(() => {
    zoomInTriggerRef.current = null;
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
