import { memo } from 'react';
import { useTheme } from '../../design/theme';
import type { Viewport } from '../camera/viewport';
import type { MapMarker } from '../mapTypes';
import { MARKER_STYLES } from '../markerStyles';
import type { Shoreline } from '../shorelineSchema';
import { HaloText } from './HaloText';
import { LABEL_FONTS, layoutLabels } from './layoutLabels';
import { layoutMarkerNames, MARKER_NAME_FONT } from './layoutMarkerNames';
import { getMarkerRectangle } from './rectangles';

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
  const { colors, chartColors } = useTheme();
  const obstacles = markers.map((marker) => getMarkerRectangle(marker, viewport, selectedMarkerId));
  const labels = layoutLabels(shoreline, viewport, obstacles);
  const names = layoutMarkerNames(markers, selectedMarkerId, viewport, [...obstacles, ...labels]);

  return (
    <>
      {labels.map(({ label, x, y }) => (
        <HaloText
          key={`${label.name} ${label.lat} ${label.lon}`}
          text={label.name}
          x={x}
          y={y}
          font={LABEL_FONTS[label.kind]}
          color={label.kind === 'water' ? chartColors.waterLabel : chartColors.placeLabel}
          haloColor={label.kind === 'water' ? chartColors.water : chartColors.land}
        />
      ))}
      {names.map(({ marker, text, x, y }) => (
        <HaloText
          key={marker.id}
          text={text}
          x={x}
          y={y}
          font={MARKER_NAME_FONT}
          color={colors[MARKER_STYLES[marker.kind].tone]}
          haloColor={colors.background}
        />
      ))}
    </>
  );
});
