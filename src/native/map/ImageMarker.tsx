import type { Ref } from 'react';
import { Platform } from 'react-native';
import { Marker, type MapMarker, type MapMarkerProps } from 'react-native-maps';
import type { LatLon } from '../../shared/geo/coordinates';
import { toLatLng } from './latLng';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface ImageMarkerProps extends Omit<MapMarkerProps, 'coordinate' | 'icon' | 'image'> {
  ref?: Ref<MapMarker>;
  position: LatLon;
  assetId: number;
}

/** A bitmap, by default centred on `position`. Markers with child views would cost frames. */
export function ImageMarker({ position, assetId, ...markerProps }: ImageMarkerProps) {
  // Android implements only `image`. iOS wraps `image` in a view and uses `icon` as it is.
  const source = Platform.OS === 'ios' ? { icon: assetId } : { image: assetId };
  return (
    <Marker
      anchor={CENTER_ANCHOR}
      {...markerProps}
      {...source}
      coordinate={toLatLng(position)}
      tracksViewChanges={false}
      stopPropagation
    />
  );
}
