import { Circle } from 'react-native-maps';
import { CIRCLE_STYLES } from '../../shared/map/circleStyles';
import type { MapCircle } from '../../shared/map/mapTypes';
import { applyOpacity } from './applyOpacity';
import { toLatLng } from './latLng';
import { OVERLAY_Z_INDICES } from './zIndices';

interface GoogleCircleProps extends MapCircle {
  variant: keyof typeof CIRCLE_STYLES;
}

export function GoogleCircle({ center, radiusM, color, variant }: GoogleCircleProps) {
  const { fillOpacity, strokeWidth } = CIRCLE_STYLES[variant];
  return (
    <Circle
      center={toLatLng(center)}
      radius={radiusM}
      fillColor={applyOpacity(color, fillOpacity)}
      // iOS keeps its default width when the first `strokeWidth` is 0.
      strokeColor={strokeWidth > 0 ? color : 'transparent'}
      strokeWidth={strokeWidth}
      zIndex={OVERLAY_Z_INDICES.circle}
    />
  );
}
