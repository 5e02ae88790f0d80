import { memo, useId, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { scheduleOnUI } from 'react-native-worklets';
import { useTheme } from '../../design/theme';
import { radii, shadows } from '../../design/tokens';
import { projectPosition } from '../camera/mercator';
import { selectTransition } from '../camera/transition';
import type { MapVessel } from '../mapTypes';
import { createHeadingConePath } from '../markers/headingCone';
import { HEADING_CONE, MARKER_SIZES, VESSEL_BORDER_WIDTH } from '../markers/markerSizes';
import { GroundCircle } from './GroundCircle';
import { ProjectedView } from './ProjectedView';
import { toTimingConfig } from './timing';
import type { AnimatedCamera } from './useAnimatedCamera';

/** The square in which the cone turns. */
const VESSEL_SIZE = 2 * HEADING_CONE.length;

const HeadingCone = memo(function HeadingCone({ color }: { color: string }) {
  const gradientId = useId();
  const { length, opacity } = HEADING_CONE;
  return (
    <Svg width={length} height={length}>
      <Defs>
        <RadialGradient
          id={gradientId}
          cx={length / 2}
          cy={length}
          r={length}
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path d={createHeadingConePath()} fill={`url(#${gradientId})`} />
    </Svg>
  );
});

interface OutlineVesselProps {
  camera: AnimatedCamera;
  vessel: MapVessel;
}

/** The position dot with its accuracy circle and heading cone. */
export function OutlineVessel({ camera, vessel }: OutlineVesselProps) {
  const { t } = useTranslation();
  const { chartColors } = useTheme();
  const { zoom } = camera;
  const { x, y } = projectPosition(vessel.position);
  const animatedX = useSharedValue(x);
  const animatedY = useSharedValue(y);
  const point = useDerivedValue(() => ({ x: animatedX.get(), y: animatedY.get() }));

  useLayoutEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      const from = { x: animatedX.get(), y: animatedY.get(), zoom: zoom.get() };
      const timingConfig = toTimingConfig(selectTransition(from, { x, y, zoom: from.zoom }));
      animatedX.set(withTiming(x, timingConfig));
      animatedY.set(withTiming(y, timingConfig));
    });
  }, [animatedX, animatedY, zoom, x, y]);

  const color = vessel.isStale ? chartColors.staleVessel : chartColors.vessel;
  return (
    <ProjectedView camera={camera} point={point} size={VESSEL_SIZE}>
      <GroundCircle
        camera={camera}
        center={vessel.position}
        radiusM={vessel.accuracyM}
        color={color}
        variant="accuracy"
      />
      {vessel.courseDeg !== null && (
        <View style={[styles.cone, { transform: [{ rotate: `${vessel.courseDeg}deg` }] }]}>
          <HeadingCone color={color} />
        </View>
      )}
      <View
        accessible
        role="img"
        aria-label={t(vessel.isStale ? 'chart.staleVessel' : 'chart.vessel')}
        style={[styles.dot, { backgroundColor: color, borderColor: chartColors.vesselBorder }]}
      />
    </ProjectedView>
  );
}

const styles = StyleSheet.create({
  cone: { position: 'absolute', inset: 0, alignItems: 'center' },
  dot: {
    width: MARKER_SIZES.vessel,
    height: MARKER_SIZES.vessel,
    borderRadius: radii.full,
    borderWidth: VESSEL_BORDER_WIDTH,
    boxShadow: shadows.floating,
  },
});
