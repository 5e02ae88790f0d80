import { memo, useRef } from 'react';
import type { MapMarker as NativeMarker } from 'react-native-maps';
import type { MapMarker, RendererProps } from '../../shared/map/mapTypes';
import { ImageMarker } from './ImageMarker';
import { fromLatLng } from './latLng';
import { useMarkerImages } from './useMarkerImages';
import { MARKER_Z_INDICES } from './zIndices';

interface GoogleMarkerProps {
  marker: MapMarker;
  isSelected: boolean;
  onPress: RendererProps['onMarkerPress'];
  onDragEnd: RendererProps['onMarkerDragEnd'];
}

export const GoogleMarker = memo(function GoogleMarker({
  marker,
  isSelected,
  onPress,
  onDragEnd,
}: GoogleMarkerProps) {
  const images = useMarkerImages();
  const nativeMarker = useRef<NativeMarker>(null);

  function handlePress() {
    // `title` is there for screen readers; the callout that it opens would repeat the sheet.
    nativeMarker.current?.hideCallout();
    onPress(marker.id);
  }

  return (
    <ImageMarker
      ref={nativeMarker}
      identifier={marker.id}
      title={marker.label}
      position={marker.position}
      assetId={(isSelected ? images.selectedMarkers : images.markers)[marker.kind]}
      zIndex={MARKER_Z_INDICES.marker}
      draggable={marker.isDraggable ?? false}
      onPress={handlePress}
      onDragEnd={({ nativeEvent }) => onDragEnd(marker.id, fromLatLng(nativeEvent.coordinate))}
    />
  );
});
