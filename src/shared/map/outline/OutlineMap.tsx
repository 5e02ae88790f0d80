import { useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';
import { useTheme } from '../../design/theme';
import { projectPosition } from '../camera/mercator';
import type { Size, Viewport } from '../camera/viewport';
import type { MapCamera, RendererProps } from '../mapTypes';
import { getMarkerSize } from '../markers/markerSizes';
import { ChartCanvas } from './ChartCanvas';
import { OutlineAnchor } from './OutlineAnchor';
import { OutlineMarker } from './OutlineMarker';
import { OutlineVessel } from './OutlineVessel';
import { useAnimatedCamera } from './useAnimatedCamera';
import { useMapGestures } from './useMapGestures';

interface OutlineMapProps extends RendererProps {
  size: Size;
  viewport: Viewport;
  /** Asks for a new `viewport` while the camera is still moving. */
  onCameraDrift: (camera: MapCamera) => void;
}

/** The built-in chart, drawn from the bundled shoreline without a network or an API key. */
export function OutlineMap({ ref, ...props }: OutlineMapProps) {
  const { markers, selectedMarkerId, circle, vessel } = props;
  const { t } = useTranslation();
  const { chartColors } = useTheme();
  const camera = useAnimatedCamera({
    initialCamera: props.camera,
    padding: props.padding,
    onRest: props.onCameraChange,
    onDrift: props.onCameraDrift,
  });
  const { cameraGesture, tapGesture } = useMapGestures(camera, props.size, props);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera({ center, zoom }) {
        scheduleOnUI(camera.animateCamera, {
          ...(center && projectPosition(center)),
          ...(zoom !== undefined && { zoom }),
        });
      },
    }),
    [camera],
  );

  return (
    <GestureDetector gesture={cameraGesture}>
      <View style={[styles.map, { backgroundColor: chartColors.land }]} collapsable={false}>
        <GestureDetector gesture={tapGesture}>
          <View
            accessible
            role="img"
            aria-label={t('chart.outline')}
            style={StyleSheet.absoluteFill}
            collapsable={false}
          >
            <ChartCanvas
              shoreline={props.shoreline}
              polygons={props.polygons}
              polylines={props.polylines}
              markers={markers}
              selectedMarkerId={selectedMarkerId}
              viewport={props.viewport}
              viewCamera={camera.viewCamera}
            />
          </View>
        </GestureDetector>
        {markers.map((marker) => (
          <OutlineMarker
            key={marker.id}
            camera={camera}
            marker={marker}
            size={getMarkerSize(marker.id === selectedMarkerId, props.viewport.zoom)}
            onPress={props.onMarkerPress}
            onDragEnd={props.onMarkerDragEnd}
          />
        ))}
        <View style={styles.overlay}>
          {circle && <OutlineAnchor camera={camera} circle={circle} />}
          {vessel && <OutlineVessel camera={camera} vessel={vessel} />}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
