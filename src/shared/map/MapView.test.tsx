import { act, fireEvent, screen } from '@testing-library/react-native';
import { Path, Text as SvgText } from 'react-native-svg';
import { createMarker } from '../../../test/map/mapFixtures';
import {
  CENTER,
  POLYGON,
  renderMapView,
  TILE_OVERLAY,
  VESSEL,
} from '../../../test/map/renderMapView';
import { Touchable } from '../components/Touchable';
import type { ProviderMapProps } from './mapTypes';
import { OutlineMap } from './outline/OutlineMap';

const WALENSTADT = { lat: 47.12, lon: 9.3 };
const NEAR_MARKER = createMarker('near', CENTER);
const FAR_MARKER = createMarker('far', WALENSTADT);

const queryOutline = () => screen.queryByRole('img', { name: 'Built-in chart' });
const finishAnimations = () => act(() => jest.advanceTimersByTimeAsync(1000));

describe('choice of the renderer', () => {
  it('shows the outline without a provider', () => {
    renderMapView({}, { ProviderMap: null });

    expect(queryOutline()).toBeOnTheScreen();
  });

  it('shows the outline until the provider has loaded', () => {
    const ProviderMap = jest.fn((_props: ProviderMapProps) => null);
    renderMapView({}, { ProviderMap });
    expect(queryOutline()).toBeOnTheScreen();

    act(() => ProviderMap.mock.lastCall?.[0].onLoaded());

    expect(queryOutline()).toBeNull();
  });

  it('never mounts the provider when the outline is preferred', () => {
    const ProviderMap = jest.fn(() => null);

    renderMapView({ isOutlinePreferred: true }, { ProviderMap });

    expect(ProviderMap).not.toHaveBeenCalled();
  });

  it('waits for the provider again after it was switched off', () => {
    const ProviderMap = jest.fn((_props: ProviderMapProps) => null);
    const { update } = renderMapView({}, { ProviderMap });
    act(() => ProviderMap.mock.lastCall?.[0].onLoaded());

    update({ isOutlinePreferred: true });
    update({ isOutlinePreferred: false });

    expect(queryOutline()).toBeOnTheScreen();
  });

  it('passes the tiles to the provider only while offline', () => {
    const { services } = renderMapView({ tileOverlay: TILE_OVERLAY });
    expect(services.map.getProps().tileOverlay).toBeNull();

    act(() => services.network.setOnline(false));

    expect(services.map.getProps().tileOverlay).toBe(TILE_OVERLAY);
  });

  it('passes the tiles to a provider that has not loaded yet', () => {
    const ProviderMap = jest.fn((_props: ProviderMapProps) => null);
    const { services } = renderMapView({ tileOverlay: TILE_OVERLAY }, { ProviderMap });

    act(() => services.network.setOnline(false));

    expect(ProviderMap.mock.lastCall?.[0].tileOverlay).toBe(TILE_OVERLAY);
  });

  it('switches to the outline when the user zooms beyond the tiles', () => {
    const { services } = renderMapView({ tileOverlay: TILE_OVERLAY });
    act(() => services.network.setOnline(false));

    act(() => services.map.getProps().onCameraChange({ center: CENTER, zoom: 16 }));

    expect(queryOutline()).toBeOnTheScreen();
  });

  it('starts the outline at the camera of the provider', () => {
    const { services } = renderMapView();
    const camera = { center: WALENSTADT, zoom: 14 };
    act(() => services.map.getProps().onCameraChange(camera));

    act(() => services.network.setOnline(false));

    expect(screen.UNSAFE_getByType(OutlineMap).props.camera).toEqual(camera);
  });

  it('moves the hidden provider to where the outline comes to rest', () => {
    const { services } = renderMapView();
    const camera = { center: WALENSTADT, zoom: 14 };
    act(() => services.network.setOnline(false));

    act(() => screen.UNSAFE_getByType(OutlineMap).props.onCameraChange(camera));

    expect(services.map.cameraMoves).toEqual([camera]);
  });
});

describe('markers', () => {
  it('passes the markers around the target of a camera move', () => {
    const { services, mapRef } = renderMapView({ markers: [NEAR_MARKER, FAR_MARKER] });

    act(() => mapRef.current?.moveCamera({ center: WALENSTADT }));

    expect(services.map.getProps().markers).toEqual([FAR_MARKER]);
  });

  it('reports a press on a marker of the outline', () => {
    const onMarkerPress = jest.fn();
    renderMapView({ markers: [NEAR_MARKER], onMarkerPress, isOutlinePreferred: true });

    fireEvent.press(screen.getByRole('button', { name: 'Marker near' }));

    expect(onMarkerPress).toHaveBeenCalledWith('near');
  });
});

describe('the outline', () => {
  it('keeps the target of a zoom that the next fix interrupts', async () => {
    const onCameraChange = jest.fn();
    const { mapRef } = renderMapView({ onCameraChange, isOutlinePreferred: true });

    act(() => mapRef.current?.moveCamera({ zoom: 15 }));
    await act(() => jest.advanceTimersByTimeAsync(100));
    act(() => mapRef.current?.moveCamera({ center: { lat: 47.2201, lon: 8.79 } }));
    await finishAnimations();

    expect(onCameraChange).toHaveBeenLastCalledWith({
      center: { lat: expect.closeTo(47.2201, 6), lon: expect.closeTo(8.79, 6) },
      zoom: 15,
    });
  });

  it('re-renders no shape, label or marker while it follows 60 fixes', async () => {
    const { mapRef, update } = renderMapView({
      isOutlinePreferred: true,
      polygons: [POLYGON],
      markers: [NEAR_MARKER],
      vessel: VESSEL,
    });
    // React creates a new props object whenever an element's parent renders.
    const getStaticProps = () =>
      [Path, SvgText, Touchable].flatMap((type) =>
        screen.UNSAFE_getAllByType(type).map(({ props }) => props),
      );
    const initialProps = new Set(getStaticProps());

    for (let fixIndex = 1; fixIndex <= 60; fixIndex++) {
      const position = { lat: CENTER.lat, lon: CENTER.lon + fixIndex * 0.0001 };
      update({ vessel: { ...VESSEL, position }, onMarkerPress: jest.fn() });
      act(() => mapRef.current?.moveCamera({ center: position }));
      await finishAnimations();
    }

    expect(getStaticProps().filter((props) => !initialProps.has(props))).toEqual([]);
  });

  it('tells a screen reader that the position is stale', () => {
    renderMapView({ isOutlinePreferred: true, vessel: { ...VESSEL, isStale: true } });

    expect(screen.getByRole('img', { name: 'Your last known position' })).toBeOnTheScreen();
  });
});

describe('the footer', () => {
  it('follows the zoom with its scale bar', () => {
    const { services } = renderMapView();

    act(() => services.map.getProps().onCameraChange({ center: CENTER, zoom: 16 }));

    expect(screen.getByRole('img', { name: 'Scale: 100 m' })).toBeOnTheScreen();
  });

  it('credits the source of the shoreline on the tiles', () => {
    const { services } = renderMapView({ tileOverlay: TILE_OVERLAY });

    act(() => services.network.setOnline(false));

    expect(screen.getByText(services.map.getProps().shoreline.attribution)).toBeOnTheScreen();
  });
});
