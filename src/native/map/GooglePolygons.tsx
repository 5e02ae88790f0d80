import { Fragment, memo } from 'react';
import { Polygon } from 'react-native-maps';
import type { MapPolygon } from '../../shared/map/mapTypes';
import { toLatLngPath } from './latLng';
import { OVERLAY_Z_INDICES } from './zIndices';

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
          fillColor={fillColor}
          strokeColor="transparent"
          strokeWidth={0}
          zIndex={OVERLAY_Z_INDICES.firstPolygon + index}
          tappable={false}
        />
      ))}
    </Fragment>
  );
});
