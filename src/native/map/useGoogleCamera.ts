import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import type NativeMapView from 'react-native-maps';
import type { Camera, Details, Region } from 'react-native-maps';
import { isInsideCoverage } from '../../shared/geo/coverage';
import { mergeCamera } from '../../shared/map/camera/mergeCamera';
import { EASED_TRANSITION, selectTransition } from '../../shared/map/camera/transition';
import { toWorldCamera } from '../../shared/map/camera/worldCamera';
import type { MapCamera, ProviderMapProps } from '../../shared/map/mapTypes';
import { useStableCallback } from '../../shared/map/useStableCallback';
import { fromLatLng, toLatLng } from './latLng';

function toGoogleCamera({ center, zoom }: MapCamera): Camera {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

/** Returns the props that connect the camera of Google's map view to MapView. */
export function useGoogleCamera(props: ProviderMapProps) {
  const { ref, camera, padding, onCameraChange, onPanStart } = props;
  const nativeMap = useRef<NativeMapView>(null);
  const isReady = useRef(false);
  /** The target of the move in progress. A later partial move must not abandon it. */
  const pendingCamera = useRef<MapCamera | null>(null);
  const [initialCamera] = useState(() => toGoogleCamera(camera));

  function animateTo(target: MapCamera) {
    nativeMap.current?.animateCamera(toGoogleCamera(target), {
      duration: EASED_TRANSITION.durationMs,
    });
  }

  const moveCamera = useStableCallback((changes: Partial<MapCamera>) => {
    const origin = pendingCamera.current ?? camera;
    const target = mergeCamera(origin, changes);
    const { durationMs } = selectTransition(toWorldCamera(origin), toWorldCamera(target));
    const isInstant = durationMs === 0 && pendingCamera.current === null;
    pendingCamera.current = target;
    if (!isReady.current) return;
    if (isInstant) nativeMap.current?.setCamera(toGoogleCamera(target));
    else animateTo(target);
  });

  useImperativeHandle(ref, () => ({ moveCamera }), [moveCamera]);

  // Android applies a new padding with a camera move of its own, which cancels ours.
  useEffect(() => {
    if (pendingCamera.current) moveCamera({});
  }, [moveCamera, padding.top, padding.right, padding.bottom, padding.left]);

  function handleMapReady() {
    isReady.current = true;
    // Android drops camera commands until now.
    if (pendingCamera.current) nativeMap.current?.setCamera(toGoogleCamera(pendingCamera.current));
  }

  function handleMoveStart(_region: Region, { isGesture }: Details) {
    if (!isGesture) return;
    pendingCamera.current = null;
    onPanStart();
  }

  async function handleMoveEnd() {
    const finishedCamera = pendingCamera.current;
    // The promise is rejected when the view is unmounted in the meantime.
    const nativeCamera = await nativeMap.current?.getCamera().catch(() => undefined);
    if (nativeCamera?.zoom === undefined || pendingCamera.current !== finishedCamera) return;
    pendingCamera.current = null;
    const restingCamera = { center: fromLatLng(nativeCamera.center), zoom: nativeCamera.zoom };
    const limitedCamera = mergeCamera(restingCamera);
    onCameraChange(limitedCamera);
    // `setMapBoundaries` does nothing on the New Architecture.
    if (!isInsideCoverage(restingCamera.center)) animateTo(limitedCamera);
  }

  return {
    ref: nativeMap,
    initialCamera,
    onMapReady: handleMapReady,
    onRegionChangeStart: handleMoveStart,
    onRegionChangeComplete: handleMoveEnd,
  };
}
