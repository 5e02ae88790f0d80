import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { AppText } from '../../../shared/components/AppText';
import { useTheme } from '../../../shared/design/theme';
import { spacing } from '../../../shared/design/tokens';
import { useLanguage } from '../../../shared/i18n/useLanguage';
import type { Sample } from '../../../shared/services/guideServices';
import { formatDate } from '../../../shared/time/formatDate';
import { useGaugesStore } from '../hooks/useGaugesStore';
import { createChartLayout, type ChartPoint } from '../services/chartLayout';

const HEIGHT = 64;
/** Keeps the line and the dot of the current value inside the drawing. */
const INSET = 8;
const DOT_RADIUS = 4;
/** A narrower day has no room for its name. */
const MIN_LABELLED_DAY_WIDTH = 28;

const SCALES = {
  level: { minSpan: 0.1, decimalCount: 2 },
  temperature: { minSpan: 2, decimalCount: 1 },
};

interface HistoryChartProps {
  quantity: keyof typeof SCALES;
  history: readonly Sample[];
  current: Sample;
}

/** The 7 days up to `current`. */
export const HistoryChart = memo(function HistoryChart({
  quantity,
  history,
  current,
}: HistoryChartProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors } = useTheme();
  const isLoading = useGaugesStore((state) => state.isHistoryLoading && history.length === 0);
  const [width, setWidth] = useState(0);
  const { minSpan, decimalCount } = SCALES[quantity];
  const layout = createChartLayout(history, current, minSpan);

  if (!layout) {
    return (
      <AppText variant="caption" color="textSecondary">
        {t(isLoading ? 'gauges.chart.loading' : 'gauges.chart.unavailable')}
      </AppText>
    );
  }

  const plotWidth = Math.max(0, width - INSET);
  const toPixelX = (x: number) => x * plotWidth;
  const toPixelY = (y: number) => INSET + y * (HEIGHT - 2 * INSET);

  function formatLine(segment: readonly ChartPoint[]): string {
    return segment.map(({ x, y }) => `${toPixelX(x)},${toPixelY(y)}`).join(' ');
  }
  function formatArea(segment: readonly ChartPoint[]): string {
    const [startX, endX] = [segment[0], segment.at(-1)].map((point) => toPixelX(point?.x ?? 0));
    return `${startX},${HEIGHT} ${formatLine(segment)} ${endX},${HEIGHT}`;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t(`gauges.chart.${quantity}`, {
        min: layout.minValue.toFixed(decimalCount),
        max: layout.maxValue.toFixed(decimalCount),
      })}
      style={styles.chart}
    >
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg width={width} height={HEIGHT}>
          {layout.segments.map((segment, segmentIndex) => (
            <Polygon key={segmentIndex} points={formatArea(segment)} fill={colors.primaryTint} />
          ))}
          {layout.days.slice(1).map(({ date, startX }) => (
            <Line
              key={date}
              x1={toPixelX(startX)}
              x2={toPixelX(startX)}
              y1={0}
              y2={HEIGHT}
              stroke={colors.surface}
              strokeWidth={1.5}
            />
          ))}
          {layout.segments.map((segment, segmentIndex) => (
            <Polyline
              key={segmentIndex}
              points={formatLine(segment)}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          ))}
          <Circle
            cx={toPixelX(layout.currentPoint.x)}
            cy={toPixelY(layout.currentPoint.y)}
            r={DOT_RADIUS}
            fill={colors.primary}
          />
        </Svg>
        <View style={styles.days}>
          {layout.days.map(({ date, startX, endX }) => (
            <View key={date} style={{ width: toPixelX(endX - startX) }}>
              {toPixelX(endX - startX) >= MIN_LABELLED_DAY_WIDTH && (
                <AppText
                  variant="caption"
                  color="textSecondary"
                  isCentered
                  allowFontScaling={false}
                >
                  {formatDate(date, 'weekday', language)}
                </AppText>
              )}
            </View>
          ))}
        </View>
      </View>
      <View style={styles.axis}>
        {[layout.axisMaxValue, layout.axisMinValue].map((value) => (
          <AppText
            key={value}
            variant="caption"
            color="textSecondary"
            isTabular
            maxFontSizeMultiplier={1.3}
          >
            {value.toFixed(decimalCount)}
          </AppText>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
  plot: { flex: 1, gap: spacing.xs },
  days: { flexDirection: 'row', height: 16 },
  axis: { height: HEIGHT, minWidth: 44, alignItems: 'flex-end', justifyContent: 'space-between' },
});
