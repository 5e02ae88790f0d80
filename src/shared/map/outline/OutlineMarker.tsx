import { memo, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createStyleHook, useTheme } from '../../design/theme';
import { radii, shadows, sizes } from '../../design/tokens';
import { projectPosition, unprojectPoint, type WorldPoint } from '../camera/mercator';
import { clampToCoverage, toWorldPoint } from '../camera/worldCamera';
import type { MapMarker, RendererProps } from '../mapTypes';
import { MARKER_BORDER_WIDTH, MARKER_ICON_RATIO } from '../markers/markerSizes';
import { MARKER_STYLES } from '../markerStyles';
import { useStableCallback } from '../useStableCallback';
import { ProjectedView } from './ProjectedView';
import type { AnimatedCamera } from './useAnimatedCamera';

/** In points. Below the map's own threshold, so that the marker gets the drag. */
const MIN_DRAG_DISTANCE = 1;

interface OutlineMarkerProps {
  camera: AnimatedCamera;
  marker: MapMarker;
  /** The diameter in points. */
  size: number;
  onPress: RendererProps['onMarkerPress'];
  onDragEnd: RendererProps['onMarkerDragEnd'];
}

export const OutlineMarker = memo(function OutlineMarker({
  camera,
  marker,
  size,
  onPress,
  onDragEnd,
}: OutlineMarkerProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { x, y } = projectPosition(marker.position);
  const point = useSharedValue({ x, y });
  useEffect(() => point.set({ x, y }), [point, x, y]);

  const { zoom } = camera;
  const reportDragEnd = useStableCallback((droppedPoint: WorldPoint) =>
    onDragEnd(marker.id, unprojectPoint(droppedPoint)),
  );
  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(MIN_DRAG_DISTANCE)
        .onChange(({ changeX, changeY }) => {
          const origin = { ...point.get(), zoom: zoom.get() };
          point.set(clampToCoverage(toWorldPoint(origin, { x: changeX, y: changeY })));
        })
        .onEnd(() => scheduleOnRN(reportDragEnd, point.get())),
    [point, zoom, reportDragEnd],
  );

  const { icon, tone } = MARKER_STYLES[marker.kind];
  const button = (
    <Touchable aria-label={marker.label} onPress={() => onPress(marker.id)} style={styles.button}>
      <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[tone] }]}>
        <Icon name={icon} size={Math.round(size * MARKER_ICON_RATIO)} color="onAccent" />
      </View>
    </Touchable>
  );

  return (
    <ProjectedView camera={camera} point={point} size={sizes.touchTarget}>
      {marker.isDraggable ? (
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>{button}</View>
        </GestureDetector>
      ) : (
        button
      )}
    </ProjectedView>
  );
});

const useStyles = createStyleHook((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: MARKER_BORDER_WIDTH,
    borderColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
