import '../../../test/map/mockNativeMaps';
import { act } from '@testing-library/react-native';
import NativeMapView from 'react-native-maps';
import { emitMapEvent, renderGoogleMap } from '../../../test/map/renderGoogleMap';
import { renderMapView } from '../../../test/map/renderMapView';
import { GoogleMap } from './GoogleMap';

const animateCamera = jest.spyOn(NativeMapView.prototype, 'animateCamera').mockImplementation();
const setCamera = jest.spyOn(NativeMapView.prototype, 'setCamera').mockImplementation();
const getCamera = jest.spyOn(NativeMapView.prototype, 'getCamera');

function finishMoveAt(latitude: number, longitude: number, zoom: number) {
  getCamera.mockResolvedValue({ center: { latitude, longitude }, zoom, heading: 0, pitch: 0 });
  return emitMapEvent('regionChangeComplete');
}

afterEach(() => jest.clearAllMocks());

describe('the camera', () => {
  it('reports a pan for a gesture and not for an animation', async () => {
    const onPanStart = jest.fn();
    await renderGoogleMap({ onPanStart });

    await emitMapEvent('regionChangeStart', { isGesture: false });
    await emitMapEvent('regionChangeStart', { isGesture: true });

    expect(onPanStart).toHaveBeenCalledTimes(1);
  });

  it('keeps the target of a zoom that the next fix interrupts', async () => {
    const { mapRef } = await renderGoogleMap();

    act(() => mapRef.current?.moveCamera({ zoom: 15 }));
    act(() => mapRef.current?.moveCamera({ center: { lat: 47.221, lon: 8.79 } }));

    expect(animateCamera.mock.lastCall?.[0]).toMatchObject({
      center: { latitude: 47.221 },
      zoom: 15,
    });
  });

  it('does not animate an invisible move', async () => {
    const { mapRef } = await renderGoogleMap();

    act(() => mapRef.current?.moveCamera({ center: { lat: 47.22001, lon: 8.79 } }));

    expect(setCamera).toHaveBeenCalledTimes(1);
    expect(animateCamera).not.toHaveBeenCalled();
  });

  it('applies a move that came before the map was ready', async () => {
    const { mapRef } = renderMapView({}, { ProviderMap: GoogleMap });
    act(() => mapRef.current?.moveCamera({ zoom: 15 }));

    await emitMapEvent('mapReady');

    expect(setCamera.mock.lastCall?.[0]).toMatchObject({ zoom: 15 });
  });

  it('repeats a move when the padding changes during it', async () => {
    const { mapRef, update } = await renderGoogleMap();
    act(() => mapRef.current?.moveCamera({ zoom: 15 }));

    update({ padding: { top: 0, right: 0, bottom: 300, left: 0 } });

    expect(animateCamera.mock.calls.map(([camera]) => camera.zoom)).toEqual([15, 15]);
  });

  it('reports where it comes to rest', async () => {
    const onCameraChange = jest.fn();
    await renderGoogleMap({ onCameraChange });

    await finishMoveAt(47.1, 9.2, 14);

    expect(onCameraChange).toHaveBeenCalledWith({ center: { lat: 47.1, lon: 9.2 }, zoom: 14 });
  });

  it('returns to the coverage box', async () => {
    await renderGoogleMap();

    await finishMoveAt(48, 9, 12);

    expect(animateCamera.mock.lastCall?.[0].center).toEqual({ latitude: 47.4, longitude: 9 });
  });
});
