import { act, fireEvent, screen } from '@testing-library/react-native';
import NativeMapView, { Marker } from 'react-native-maps';
import { GoogleMap } from '../../src/native/map/GoogleMap';
import { renderMapView } from './renderMapView';

export const getMapProps = () => screen.UNSAFE_getByType(NativeMapView).props;
export const listProps = (type: Parameters<typeof screen.UNSAFE_queryAllByType>[0]) =>
  screen.UNSAFE_queryAllByType(type).map(({ props }) => props);
export const findMarker = (id: string) =>
  listProps(Marker).find(({ identifier }) => identifier === id);

/** Sends an event from the native map view, through the library's own handlers. */
export async function emitMapEvent(name: string, nativeEvent = {}) {
  const hostView = screen.root.find(
    (node) => `${node.type}`.startsWith('RNMaps') && 'onMapReady' in node.props,
  );
  await act(async () => fireEvent(hostView, name, { nativeEvent }));
}

export async function renderGoogleMap(scene: Parameters<typeof renderMapView>[0] = {}) {
  const result = renderMapView(scene, { ProviderMap: GoogleMap });
  await emitMapEvent('mapReady');
  await emitMapEvent('mapLoaded');
  return result;
}
