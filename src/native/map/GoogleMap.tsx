import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { useTheme } from '../../shared/design/theme';
import { MAX_ZOOM, MIN_ZOOM } from '../../shared/map/camera/worldCamera';
import type { ProviderMapProps } from '../../shared/map/mapTypes';
import { getDashUnitsPerPoint } from './dashPattern';
import { GoogleAnchor } from './GoogleAnchor';
import { createGoogleMapStyle } from './googleMapStyle';
import { GoogleMarker } from './GoogleMarker';
import { GooglePolygons } from './GooglePolygons';
import { GooglePolyline } from './GooglePolyline';
import { GoogleVessel } from './GoogleVessel';
import { fromLatLng } from './latLng';
import { OfflineBase } from './OfflineBase';
import { useGoogleCamera } from './useGoogleCamera';
import { OVERLAY_Z_INDICES } from './zIndices';

/** The provider's renderer: react-native-maps with Google on both platforms. */
export function GoogleMap(props: ProviderMapProps) {
  const { tileOverlay, circle, vessel } = props;
  const theme = useTheme();
  const mapStyle = useMemo(() => createGoogleMapStyle(theme), [theme]);
  const cameraProps = useGoogleCamera(props);
  const dashUnitsPerPoint = getDashUnitsPerPoint(props.camera.zoom);

  return (
    <NativeMapView
      {...cameraProps}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      mapType={tileOverlay ? 'none' : 'standard'}
      customMapStyle={mapStyle}
      // The theme is in `customMapStyle`; the system's dark mode must not tint it.
      userInterfaceStyle="light"
      mapPadding={props.padding}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsBuildings={false}
      showsCompass={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onMapLoaded={props.onLoaded}
      onPress={({ nativeEvent }) => props.onPress(fromLatLng(nativeEvent.coordinate))}
      onLongPress={({ nativeEvent }) => props.onLongPress(fromLatLng(nativeEvent.coordinate))}
    >
      {tileOverlay && <OfflineBase shoreline={props.shoreline} tileOverlay={tileOverlay} />}
      <GooglePolygons polygons={props.polygons} />
      {props.polylines.map((polyline, index) => (
        <GooglePolyline
          key={polyline.id}
          polyline={polyline}
          zIndex={OVERLAY_Z_INDICES.firstPolyline + index}
          dashUnitsPerPoint={polyline.isDashed ? dashUnitsPerPoint : null}
        />
      ))}
      {props.markers.map((marker) => (
        <GoogleMarker
          key={marker.id}
          marker={marker}
          isSelected={marker.id === props.selectedMarkerId}
          onPress={props.onMarkerPress}
          onDragEnd={props.onMarkerDragEnd}
        />
      ))}
      {circle && <GoogleAnchor circle={circle} />}
      {vessel && <GoogleVessel vessel={vessel} />}
    </NativeMapView>
  );
}
