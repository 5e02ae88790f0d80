import { Fragment, memo } from 'react';
import { Polygon } from 'react-native-maps';
import type { MapPolygon } from '../../shared/map/mapTypes';
import { applyOpacity } from './applyOpacity';
import { toLatLngPath } from './latLng';
import { OVERLAY_Z_INDICES } from './zIndices';

/** Here the zones lie above the shore, its harbours and its names, which must show through. */
const FILL_OPACITY = 0.45;

interface GooglePolygonsProps {
  polygons: readonly MapPolygon[];
}

export const GooglePolygons = memo(function GooglePolygons({ polygons }: GooglePolygonsProps) {
  // Android ignores `zIndex` here. When the set changes, all are added again in their order.
  const setKey = polygons.map(({ id }) => id).join();
  return (
    <Fragment key={setKey}>
      {polygons.map(({ id, ring, holes, fillColor }, index) => (
        <Polygon
          key={id}
          coordinates={toLatLngPath(ring)}
          holes={holes.map(toLatLngPath)}
          fillColor={applyOpacity(fillColor, FILL_OPACITY)}
          strokeColor="transparent"
          strokeWidth={0}
          zIndex={OVERLAY_Z_INDICES.firstPolygon + index}
          tappable={false}
        />
      ))}
    </Fragment>
  );
});
