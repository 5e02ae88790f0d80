import { memo, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../design/theme';
import type { Viewport } from '../camera/viewport';
import { NORTH_WEST, SOUTH_EAST, toScreenOffset, type WorldCamera } from '../camera/worldCamera';
import type { RendererProps } from '../mapTypes';
import { ChartLabels } from './ChartLabels';
import { createWaterPath } from './chartPaths';
import { ChartShapes } from './ChartShapes';

/** At most 8 below MAX_ZOOM: Android discards a transform whose determinant is under 1e-5. */
const OVERVIEW_ZOOM = 10;

/** The whole coverage box. It is also the fixed reference of both transforms below. */
const OVERVIEW: Viewport = {
  x: (NORTH_WEST.x + SOUTH_EAST.x) / 2,
  y: (NORTH_WEST.y + SOUTH_EAST.y) / 2,
  zoom: OVERVIEW_ZOOM,
  width: Math.ceil((SOUTH_EAST.x - NORTH_WEST.x) * 2 ** OVERVIEW_ZOOM),
  height: Math.ceil((SOUTH_EAST.y - NORTH_WEST.y) * 2 ** OVERVIEW_ZOOM),
};

/** Returns the transform that shows a drawing made for `source` in a view centred on `target`. */
function getTransform(source: WorldCamera, target: WorldCamera) {
  'worklet';
  const { x, y } = toScreenOffset(target, source);
  return [{ translateX: x }, { translateY: y }, { scale: 2 ** (target.zoom - source.zoom) }];
}

interface ViewportSvgProps {
  viewport: Viewport;
  children: ReactNode;
}

function ViewportSvg({ viewport, children }: ViewportSvgProps) {
  const { width, height } = viewport;
  const layout = { width, height, marginLeft: -width / 2, marginTop: -height / 2 };
  return (
    <View style={[styles.centered, layout, { transform: getTransform(viewport, OVERVIEW) }]}>
      <Svg width={width} height={height}>
        {children}
      </Svg>
    </View>
  );
}

/** Shows the waters wherever a gesture has left the detailed drawing behind. */
const Overview = memo(function Overview({ shoreline }: Pick<RendererProps, 'shoreline'>) {
  const { chartColors } = useTheme();
  const path = createWaterPath(shoreline.waters, OVERVIEW);
  return (
    <ViewportSvg viewport={OVERVIEW}>
      <Path d={path} fill={chartColors.water} fillRule="evenodd" />
    </ViewportSvg>
  );
});

interface ChartCanvasProps extends Pick<
  RendererProps,
  'shoreline' | 'polygons' | 'polylines' | 'markers' | 'selectedMarkerId'
> {
  viewport: Viewport;
  viewCamera: DerivedValue<WorldCamera>;
}

/**
 * The static layers. The UI thread owns the outer transform (overview to camera) and React the
 * inner one (viewport to overview), so a redraw and its transform arrive in the same commit.
 */
export const ChartCanvas = memo(function ChartCanvas(props: ChartCanvasProps) {
  const { shoreline, polygons, polylines, markers, selectedMarkerId, viewCamera } = props;
  // Null in the first render, so that projecting the zones does not delay the first frame.
  const isDetailShown = useDeferredValue(true, false);
  const cameraStyle = useAnimatedStyle(() => ({
    transform: getTransform(OVERVIEW, viewCamera.get()),
  }));

  return (
    <Animated.View style={[styles.canvas, cameraStyle]} aria-hidden>
      <Overview shoreline={shoreline} />
      {isDetailShown && (
        <ViewportSvg viewport={props.viewport}>
          <ChartShapes
            shoreline={shoreline}
            polygons={polygons}
            polylines={polylines}
            viewport={props.viewport}
          />
          <ChartLabels
            shoreline={shoreline}
            markers={markers}
            selectedMarkerId={selectedMarkerId}
            viewport={props.viewport}
          />
        </ViewportSvg>
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  canvas: { flex: 1, pointerEvents: 'none' },
  centered: { position: 'absolute', left: '50%', top: '50%' },
});
