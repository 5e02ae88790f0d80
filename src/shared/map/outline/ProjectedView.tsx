import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import type { WorldPoint } from '../camera/mercator';
import { toScreenOffset } from '../camera/worldCamera';
import type { AnimatedCamera } from './useAnimatedCamera';

interface ProjectedViewProps {
  camera: AnimatedCamera;
  point: Pick<DerivedValue<WorldPoint>, 'get'>;
  size: number;
  children: ReactNode;
}

/** A square of `size` points that the UI thread keeps centred on `point`. It centres its children. */
export function ProjectedView({ camera, point, size, children }: ProjectedViewProps) {
  const { viewCamera } = camera;
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = toScreenOffset(viewCamera.get(), point.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const layout = { width: size, height: size, margin: -size / 2 };
  return <Animated.View style={[styles.view, layout, positionStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  view: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
