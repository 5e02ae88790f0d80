import { useBottomTabBarHeight, type BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useCallback } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../../shared/design/tokens';
import type { LatLon } from '../../../shared/geo/coordinates';
import type { TabParams } from '../../../shared/navigation/routes';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useServices } from '../../../shared/services/ServicesContext';
import { usePositionStoreApi } from '../../position';
import { LiveMap } from '../components/LiveMap';
import { MapControls } from '../components/MapControls';
import { MapSheet } from '../components/MapSheet';
import { SelectionContent } from '../components/SelectionContent';
import { StatusOverlay } from '../components/StatusOverlay';
import { useEnableLocation } from '../hooks/useEnableLocation';
import { OVERVIEW_CAMERA, useMapCamera } from '../hooks/useMapCamera';
import { useMapPadding } from '../hooks/useMapPadding';
import { useSelection } from '../hooks/useSelection';
import { SHEET_HEIGHT_FRACTION } from '../services/layout';

export function MapScreen({ route }: BottomTabScreenProps<TabParams, 'Map'>) {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { haptics } = useServices();
  const positionStore = usePositionStoreApi();
  const { enableLocation, accessDialog } = useEnableLocation();
  const sheetHeight =
    (useWindowDimensions().height - useBottomTabBarHeight()) * SHEET_HEIGHT_FRACTION;

  const focus = route.params?.focus;
  const {
    selection,
    selectedMarkerId,
    selectedPosition,
    markers,
    select,
    selectMarker,
    selectPosition,
  } = useSelection(focus);
  const { mapRef, isFollowing, startFollowing, stopFollowing, zoomBy, trackCamera } = useMapCamera(
    selectedPosition,
    focus,
  );
  const padding = useMapPadding(selection !== null, sheetHeight);
  const closeSheet = useCallback(() => select(null), [select]);

  const addPoint = useCallback(
    (position: LatLon) => {
      haptics.playTap();
      navigation.navigate('PointEditor', { position });
    },
    [haptics, navigation],
  );

  function centreOnBoat() {
    closeSheet();
    startFollowing();
    if (positionStore.getState().access !== 'granted') void enableLocation();
  }

  function showCurrentRules() {
    const { motion } = positionStore.getState();
    if (motion) select({ kind: 'spot', position: motion.fix });
  }

  return (
    <View style={styles.screen}>
      <LiveMap
        ref={mapRef}
        initialCamera={OVERVIEW_CAMERA}
        padding={padding}
        markers={markers}
        selectedMarkerId={selectedMarkerId}
        onPress={selectPosition}
        onLongPress={addPoint}
        onMarkerPress={selectMarker}
        onPanStart={stopFollowing}
        onCameraChange={trackCamera}
      />
      <View style={[styles.overlay, { top: insets.top, left: insets.left, right: insets.right }]}>
        <MapControls
          isFollowing={isFollowing && !selectedPosition}
          onCentre={centreOnBoat}
          onZoomBy={zoomBy}
          onShowLayers={() => select({ kind: 'layers' })}
        />
      </View>
      <View style={[styles.overlay, { top: insets.top, left: insets.left, right: padding.right }]}>
        <StatusOverlay
          onEnableLocation={enableLocation}
          onShowCurrentRules={showCurrentRules}
          onShowLayers={() => select({ kind: 'layers' })}
        />
      </View>
      {selection && (
        <MapSheet openHeight={sheetHeight} onClose={closeSheet}>
          <SelectionContent selection={selection} />
        </MapSheet>
      )}
      {accessDialog}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { position: 'absolute', bottom: 0, margin: spacing.md, pointerEvents: 'box-none' },
});
