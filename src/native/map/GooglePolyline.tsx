import { memo, useMemo } from 'react';
import { Polyline } from 'react-native-maps';
import { LINE_STYLES } from '../../shared/map/lineStyles';
import type { MapPolyline } from '../../shared/map/mapTypes';
import { toLatLngPath } from './latLng';

interface GooglePolylineProps {
  polyline: MapPolyline;
  zIndex: number;
  /** Null for a solid line, which then does not re-render on a zoom. */
  dashUnitsPerPoint: number | null;
}

export const GooglePolyline = memo(function GooglePolyline({
  polyline: { lines, color, width },
  zIndex,
  dashUnitsPerPoint,
}: GooglePolylineProps) {
  const paths = useMemo(() => lines.map(toLatLngPath), [lines]);
  const dashPattern =
    dashUnitsPerPoint === null
      ? undefined
      : LINE_STYLES.dashedEdge.dashPattern.map((length) => length * dashUnitsPerPoint);

  return paths.map((path, index) => (
    <Polyline
      key={index}
      coordinates={path}
      strokeColor={color}
      strokeWidth={width}
      lineDashPattern={dashPattern}
      // With the default round cap Android draws each dash as a dot.
      lineCap="butt"
      zIndex={zIndex}
      tappable={false}
    />
  ));
});
