import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useTheme } from '../design/theme';
import { useServices } from '../services/ServicesContext';
import { useIsOnline } from '../services/useIsOnline';
import { useBaseMap } from './BaseMapContext';
import { mergeCamera } from './camera/mergeCamera';
import type { Size } from './camera/viewport';
import { MapFooter } from './MapFooter';
import type { MapCamera, MapHandle, MapPadding, MapViewProps, RendererProps } from './mapTypes';
import { useVisibleMarkers } from './markers/useVisibleMarkers';
import { OutlineMap } from './outline/OutlineMap';
import { selectRenderer } from './selectRenderer';
import { useStableCallback } from './useStableCallback';
import { useViewport } from './useViewport';

const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };
const NO_ITEMS = [] as const;

/** A map that fills its parent, drawn by the provider where possible and else by OutlineMap. */
export function MapView({ ref, initialCamera, onCameraChange, ...props }: MapViewProps) {
  const { padding = NO_PADDING, selectedMarkerId = null } = props;
  const { ProviderMap } = useServices();
  const { shoreline, tileOverlay, isOutlinePreferred } = useBaseMap();
  const { isNight } = useTheme();
  const isOnline = useIsOnline();
  const windowSize = useWindowDimensions();
  const outlineRef = useRef<MapHandle>(null);
  const providerRef = useRef<MapHandle>(null);
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null);
  const [isProviderLoaded, setIsProviderLoaded] = useState(false);
  // Where the camera rests or is heading, and where the outline last reported it to be.
  const [camera, setCamera] = useState(() => mergeCamera(initialCamera));
  const [outlineCamera, setOutlineCamera] = useState(camera);

  if (isOutlinePreferred && isProviderLoaded) setIsProviderLoaded(false);
  const { zoom } = camera;
  const renderer = selectRenderer({ isProviderLoaded, isOnline, isNight, tileOverlay, zoom });
  const isOutlineShown = renderer === 'outline';
  if (!isOutlineShown && outlineCamera !== camera) setOutlineCamera(camera);

  const size = measuredSize ?? windowSize;
  const viewport = useViewport(isOutlineShown ? outlineCamera : camera, size, padding);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera(changes) {
        setCamera((currentCamera) => mergeCamera(currentCamera, changes));
        outlineRef.current?.moveCamera(changes);
        providerRef.current?.moveCamera(changes);
      },
    }),
    [],
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden screen measures 0 x 0.
    if (layout.width > 0 && layout.height > 0) setMeasuredSize(layout);
  }

  function handleOutlineRest(restingCamera: MapCamera) {
    setCamera(restingCamera);
    setOutlineCamera(restingCamera);
    providerRef.current?.moveCamera(restingCamera);
    onCameraChange?.(restingCamera);
  }

  function handleProviderRest(restingCamera: MapCamera) {
    // A hidden provider may lag behind. Its rest can also end a zoom that made the outline appear.
    const currentCamera = isOutlineShown ? camera : restingCamera;
    setCamera(currentCamera);
    onCameraChange?.(currentCamera);
  }

  const rendererProps: Omit<RendererProps, 'onCameraChange'> = {
    camera,
    padding,
    polygons: props.polygons ?? NO_ITEMS,
    polylines: props.polylines ?? NO_ITEMS,
    markers: useVisibleMarkers(props.markers ?? NO_ITEMS, viewport, selectedMarkerId),
    selectedMarkerId,
    circle: props.circle ?? null,
    vessel: props.vessel ?? null,
    shoreline,
    onPress: useStableCallback(props.onPress),
    onLongPress: useStableCallback(props.onLongPress),
    onMarkerPress: useStableCallback(props.onMarkerPress),
    onMarkerDragEnd: useStableCallback(props.onMarkerDragEnd),
    onPanStart: useStableCallback(props.onPanStart),
  };

  return (
    <View style={styles.container} onLayout={handleLayout}>
      {/* The provider stays mounted beneath the outline, where it loads and tracks the camera. */}
      {ProviderMap && !isOutlinePreferred && (
        <View style={StyleSheet.absoluteFill} aria-hidden={isOutlineShown}>
          <ProviderMap
            {...rendererProps}
            ref={providerRef}
            // Also while hidden: after an offline launch the tiles are all that it can load.
            tileOverlay={isOnline ? null : tileOverlay}
            onCameraChange={handleProviderRest}
            onLoaded={() => setIsProviderLoaded(true)}
          />
        </View>
      )}
      {isOutlineShown && (
        <OutlineMap
          {...rendererProps}
          ref={outlineRef}
          size={size}
          viewport={viewport}
          onCameraDrift={setOutlineCamera}
          onCameraChange={handleOutlineRest}
        />
      )}
      <MapFooter
        camera={isOutlineShown ? outlineCamera : camera}
        padding={padding}
        attribution={renderer === 'provider' ? null : shoreline.attribution}
        hasProviderLogo={!isOutlineShown}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
