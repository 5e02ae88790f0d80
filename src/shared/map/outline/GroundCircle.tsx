import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getMetersPerPoint } from '../camera/mercator';
import { CIRCLE_STYLES } from '../circleStyles';
import type { MapCircle } from '../mapTypes';
import type { AnimatedCamera } from './useAnimatedCamera';

/** In points. Larger than any screen; bounds the view that a very coarse fix would need. */
const MAX_DIAMETER = 4000;

interface GroundCircleProps extends MapCircle {
  camera: AnimatedCamera;
  variant: keyof typeof CIRCLE_STYLES;
}

/** A circle of `radiusM` on the ground, centred in a ProjectedView. */
export function GroundCircle({ camera, center, radiusM, color, variant }: GroundCircleProps) {
  const { zoom } = camera;
  const { fillOpacity, strokeWidth } = CIRCLE_STYLES[variant];
  const worldDiameter = (2 * radiusM) / getMetersPerPoint(center.lat, 0);
  const sizeStyle = useAnimatedStyle(() => {
    const diameter = Math.min(worldDiameter * 2 ** zoom.get(), MAX_DIAMETER);
    return { width: diameter, height: diameter };
  });
  return (
    <Animated.View
      style={[styles.circle, { borderColor: color, borderWidth: strokeWidth }, sizeStyle]}
    >
      <View style={[styles.fill, { backgroundColor: color, opacity: fillOpacity }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // Without `overflow`, iOS paints the border into a full-size bitmap on every frame of a zoom.
  circle: { position: 'absolute', borderRadius: MAX_DIAMETER / 2, overflow: 'hidden' },
  fill: { flex: 1 },
});
