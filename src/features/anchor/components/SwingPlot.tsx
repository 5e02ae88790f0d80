import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import type { Tone } from '../../../shared/design/colors';
import { useTheme } from '../../../shared/design/theme';
import { radii } from '../../../shared/design/tokens';
import type { LatLon } from '../../../shared/geo/coordinates';
import { createPlotProjection } from '../services/plotProjection';
import { CompassDial } from './CompassDial';

/** Leaves room for the dial and for a boat at the edge of the range. */
const MARGIN = 24;
const DIAL_MARGIN = 16;
const ANCHOR_SIZE = 36;
const INNER_RING_FRACTIONS = [1 / 3, 2 / 3];
const NO_TRACK: readonly LatLon[] = [];

interface SwingPlotProps {
  /** The side of the square, in points. */
  size: number;
  center: LatLon;
  /** The distance from `center` that is visible in every direction. */
  rangeM: number;
  anchor: LatLon;
  radiusM: number;
  boat: (LatLon & { accuracyM: number }) | null;
  track?: readonly LatLon[];
  tone: Tone;
  /** Read out by screen readers. */
  label: string;
  /** Makes the anchor follow a finger. */
  drag?: { onMove: (position: LatLon) => void; onEnd: () => void };
}

export function SwingPlot(props: SwingPlotProps) {
  const {
    size,
    center,
    rangeM,
    anchor,
    radiusM,
    boat,
    track = NO_TRACK,
    tone,
    label,
    drag,
  } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pointsPerM = (size / 2 - MARGIN) / rangeM;
  const projection = useMemo(
    () => createPlotProjection({ lat: center.lat, lon: center.lon }, pointsPerM, size),
    [center.lat, center.lon, pointsPerM, size],
  );
  const trackPoints = useMemo(
    () => track.map(projection.toPoint).flatMap(({ x, y }) => [x, y]),
    [projection, track],
  );
  const { x, y } = projection.toPoint(anchor);
  const boatPoint = boat && projection.toPoint(boat);
  const circleRadius = radiusM * pointsPerM;

  const plot = (
    <View
      accessible
      role="img"
      aria-label={label}
      collapsable={false}
      style={[styles.plot, { width: size, height: size }]}
    >
      <Svg width={size} height={size}>
        <CompassDial centerOffset={size / 2} radius={size / 2 - DIAL_MARGIN} />
        <Circle cx={x} cy={y} r={circleRadius} fill={colors[`${tone}Tint`]} fillOpacity={0.6} />
        {INNER_RING_FRACTIONS.map((fraction) => (
          <Circle
            key={fraction}
            cx={x}
            cy={y}
            r={circleRadius * fraction}
            fill="none"
            stroke={colors[tone]}
            strokeOpacity={0.2}
          />
        ))}
        <Circle
          cx={x}
          cy={y}
          r={circleRadius}
          fill="none"
          stroke={colors[tone]}
          strokeWidth={2.5}
        />
        {track.length > 1 && (
          <Polyline
            points={trackPoints}
            fill="none"
            stroke={colors.primary}
            strokeOpacity={0.5}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        )}
        {boat && boatPoint && (
          <>
            <Circle
              cx={boatPoint.x}
              cy={boatPoint.y}
              r={Math.min(boat.accuracyM * pointsPerM, size / 2 - MARGIN)}
              fill={colors.primary}
              fillOpacity={0.16}
            />
            <Line
              x1={x}
              y1={y}
              x2={boatPoint.x}
              y2={boatPoint.y}
              stroke={colors.textSecondary}
              strokeWidth={1.5}
              strokeDasharray="4 4"
            />
          </>
        )}
      </Svg>
      <AppText variant="caption" color="textSecondary" allowFontScaling={false} style={styles.text}>
        {t('anchor.plot.north')}
      </AppText>
      {circleRadius > 1.5 * ANCHOR_SIZE && (
        <AppText
          variant="caption"
          color={tone}
          allowFontScaling={false}
          style={[styles.text, { top: y + circleRadius - 24, left: x - size / 2 }]}
        >
          {`${radiusM} m`}
        </AppText>
      )}
      <View
        style={[
          styles.anchor,
          { left: x, top: y, backgroundColor: drag ? colors.primary : colors.surface },
        ]}
      >
        <Icon name="anchor" size={22} color={drag ? 'onAccent' : 'text'} />
      </View>
      {boatPoint && (
        <View
          style={[
            styles.boat,
            { left: boatPoint.x, top: boatPoint.y },
            { backgroundColor: colors.primary, borderColor: colors.surface },
          ]}
        />
      )}
    </View>
  );
  if (!drag) return plot;

  const panGesture = Gesture.Pan()
    .withTestId('anchor-drag')
    .runOnJS(true)
    .minDistance(0)
    .onStart((event) => drag.onMove(projection.toPosition(event)))
    .onUpdate((event) => drag.onMove(projection.toPosition(event)))
    .onFinalize(drag.onEnd);
  return <GestureDetector gesture={panGesture}>{plot}</GestureDetector>;
}

function createMarkerStyle(size: number) {
  return { width: size, height: size, margin: -size / 2, borderRadius: radii.full };
}

const styles = StyleSheet.create({
  plot: { alignSelf: 'center', overflow: 'hidden', userSelect: 'none' },
  text: { position: 'absolute', top: 0, width: '100%', textAlign: 'center' },
  anchor: {
    ...createMarkerStyle(ANCHOR_SIZE),
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  boat: { ...createMarkerStyle(16), position: 'absolute', borderWidth: 2 },
});
