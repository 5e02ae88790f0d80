import { memo } from 'react';
import { G, Text } from 'react-native-svg';
import { useTheme } from '../../design/theme';
import type { Viewport } from '../camera/viewport';
import type { MapMarker } from '../mapTypes';
import type { Shoreline } from '../shorelineSchema';
import { getMarkerRectangle, LABEL_FONTS, layoutLabels } from './layoutLabels';

const HALO_WIDTH = 3;
/** Half of Inter's cap height, in em: the distance from a label's centre to its baseline. */
const BASELINE_SHIFT_EM = 0.36;

interface ChartLabelsProps {
  shoreline: Shoreline;
  markers: readonly MapMarker[];
  selectedMarkerId: string | null;
  viewport: Viewport;
}

export const ChartLabels = memo(function ChartLabels({
  shoreline,
  markers,
  selectedMarkerId,
  viewport,
}: ChartLabelsProps) {
  const { chartColors } = useTheme();
  const obstacles = markers.map((marker) => getMarkerRectangle(marker, viewport, selectedMarkerId));

  return layoutLabels(shoreline, viewport, obstacles).map(({ label, x, y }) => {
    const font = LABEL_FONTS[label.kind];
    const textProps = { ...font, x, y: y + font.fontSize * BASELINE_SHIFT_EM };
    const isWater = label.kind === 'water';
    return (
      <G key={`${label.name} ${label.lat} ${label.lon}`}>
        <Text
          {...textProps}
          textAnchor="middle"
          fill="none"
          stroke={isWater ? chartColors.water : chartColors.land}
          strokeWidth={HALO_WIDTH}
          strokeLinejoin="round"
        >
          {label.name}
        </Text>
        <Text
          {...textProps}
          textAnchor="middle"
          fill={isWater ? chartColors.waterLabel : chartColors.placeLabel}
        >
          {label.name}
        </Text>
      </G>
    );
  });
});
