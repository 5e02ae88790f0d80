import { act, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import NativeMapView, { Circle, Marker, Polygon, Polyline, UrlTile } from 'react-native-maps';
import { createMarker } from '../../../test/map/mapFixtures';
import {
  emitMapEvent,
  findMarker,
  getMapProps,
  listProps,
  renderGoogleMap,
} from '../../../test/map/renderGoogleMap';
import {
  CENTER,
  POLYGON,
  renderMapView,
  TILE_OVERLAY,
  VESSEL,
} from '../../../test/map/renderMapView';
import { nightChartColors } from '../../shared/design/chartColors';
import { DAY_MARKER_IMAGES } from './dayMarkerImages';
import { GoogleMap } from './GoogleMap';

// The library's JavaScript runs as it is; only its native side is replaced.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('react-native-maps/src/decorateMapComponent', () => {
  jest.requireActual('react-native').UIManager.hasViewManagerConfig = () => true;
  return jest.requireActual('react-native-maps/src/decorateMapComponent');
});

const animateCamera = jest.spyOn(NativeMapView.prototype, 'animateCamera').mockImplementation();
const setCamera = jest.spyOn(NativeMapView.prototype, 'setCamera').mockImplementation();
const getCamera = jest.spyOn(NativeMapView.prototype, 'getCamera');
const hideCallout = jest.spyOn(Marker.prototype, 'hideCallout').mockImplementation();

const isIos = Platform.OS === 'ios';
const COORDINATE = { latitude: CENTER.lat, longitude: CENTER.lon };
const EDGE = { id: 'edge', lines: [POLYGON.ring], color: 'purple', width: 2, isDashed: true };
const MARKER = createMarker('port', CENTER);

async function renderOfflineMap() {
  const result = await renderGoogleMap({ tileOverlay: TILE_OVERLAY, polygons: [POLYGON] });
  act(() => result.services.network.setOnline(false));
  return result;
}

function finishMoveAt(latitude: number, longitude: number, zoom: number) {
  getCamera.mockResolvedValue({ center: { latitude, longitude }, zoom, heading: 0, pitch: 0 });
  return emitMapEvent('regionChangeComplete');
}

afterEach(() => jest.clearAllMocks());

describe('the map view', () => {
  it('is a north-up Google map at the initial camera', async () => {
    await renderGoogleMap();

    expect(getMapProps()).toMatchObject({
      provider: 'google',
      mapType: 'standard',
      rotateEnabled: false,
      pitchEnabled: false,
      initialCamera: { center: COORDINATE, zoom: 13, heading: 0, pitch: 0 },
    });
  });

  it('takes the night colours of the chart', async () => {
    await renderGoogleMap({ isNight: true });

    expect(getMapProps().customMapStyle).toContainEqual({
      featureType: 'water',
      elementType: 'geometry',
      stylers: [{ color: nightChartColors.water }],
    });
  });

  it.each(['onPress', 'onLongPress'])('reports the position to %s', async (callbackName) => {
    const callback = jest.fn();
    await renderGoogleMap({ [callbackName]: callback });

    await emitMapEvent(callbackName, { coordinate: COORDINATE });

    expect(callback).toHaveBeenCalledWith(CENTER);
  });
});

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

describe('the layers', () => {
  it('draws a polygon with its holes and lets taps through', async () => {
    await renderGoogleMap({ polygons: [POLYGON] });

    const [{ coordinates, holes, tappable }] = listProps(Polygon);

    expect(coordinates[0]).toEqual({ latitude: 47.21, longitude: 8.78 });
    expect(holes[0][0]).toEqual({ latitude: 47.215, longitude: 8.789 });
    expect(tappable).toBe(false);
  });

  it('measures dashes in metres on iOS and in pixels on Android', async () => {
    await renderGoogleMap({ polylines: [EDGE] });

    const expectedLength = 5 * (isIos ? 13 : PixelRatio.get());
    expect(listProps(Polyline)[0].lineDashPattern[0]).toBeCloseTo(expectedLength, 0);
  });

  it('passes a marker image in the prop that the platform implements', async () => {
    await renderGoogleMap({ markers: [MARKER] });

    expect(findMarker('port')).toMatchObject({
      [isIos ? 'icon' : 'image']: DAY_MARKER_IMAGES.markers.port,
      anchor: { x: 0.5, y: 0.5 },
      tracksViewChanges: false,
    });
  });

  it('reports a marker press without leaving a callout', async () => {
    const onMarkerPress = jest.fn();
    await renderGoogleMap({ markers: [MARKER], onMarkerPress });

    findMarker('port').onPress();

    expect(onMarkerPress).toHaveBeenCalledWith('port');
    expect(hideCallout).toHaveBeenCalled();
  });

  it('reports where a draggable marker was dropped', async () => {
    const onMarkerDragEnd = jest.fn();
    await renderGoogleMap({ markers: [{ ...MARKER, isDraggable: true }], onMarkerDragEnd });

    findMarker('port').onDragEnd({
      nativeEvent: { coordinate: { latitude: 47.2, longitude: 8.8 } },
    });

    expect(onMarkerDragEnd).toHaveBeenCalledWith('port', { lat: 47.2, lon: 8.8 });
  });

  it('turns the heading cone to the course and hides it without one', async () => {
    const { update } = await renderGoogleMap({ vessel: VESSEL });
    expect(findMarker('headingCone')).toMatchObject({ rotation: 80, coordinate: COORDINATE });

    update({ vessel: { ...VESSEL, courseDeg: null } });

    expect(findMarker('headingCone')).toBeUndefined();
  });

  it('draws the anchor and accuracy circles in metres', async () => {
    await renderGoogleMap({
      vessel: VESSEL,
      circle: { center: CENTER, radiusM: 30, color: '#1B7A55' },
    });

    expect(listProps(Circle)).toMatchObject([
      { radius: 30, strokeColor: '#1B7A55', fillColor: 'rgba(27, 122, 85, 0.14)' },
      { radius: 12 },
    ]);
  });

  it('re-renders no zone or marker for 60 fixes', async () => {
    const { update } = await renderGoogleMap({
      polygons: [POLYGON],
      polylines: [EDGE],
      markers: [MARKER],
    });
    const getStaticProps = () => [
      ...listProps(Polygon),
      ...listProps(Polyline),
      findMarker('port'),
    ];
    const initialProps = new Set(getStaticProps());

    for (let courseDeg = 0; courseDeg < 60; courseDeg++)
      update({ vessel: { ...VESSEL, courseDeg } });

    expect(getStaticProps().filter((props) => !initialProps.has(props))).toEqual([]);
  });
});

describe('offline', () => {
  it("replaces Google's map with the local tiles", async () => {
    await renderOfflineMap();

    expect(getMapProps().mapType).toBe('none');
    expect(listProps(UrlTile)).toMatchObject([
      { urlTemplate: 'file:///v1/{z}/{x}/{y}.png', maximumNativeZ: 15, tileSize: 512 },
    ]);
  });

  it('puts the tiles between the outline and the zones', async () => {
    await renderOfflineMap();

    const [{ zIndex: tileZIndex }] = listProps(UrlTile);
    const shapes = [...listProps(Circle), ...listProps(Polyline), ...listProps(Polygon)];

    expect(shapes.filter(({ zIndex }) => zIndex > tileZIndex)).toMatchObject([
      { fillColor: 'orange' },
    ]);
  });

  it('fills the waters only on iOS, where a polygon can lie beneath tiles', async () => {
    await renderOfflineMap();

    expect(listProps(Polygon).some(({ zIndex }) => zIndex < 0)).toBe(isIos);
  });

  it('mounts a new overlay for a new pack', async () => {
    const { update } = await renderOfflineMap();
    const oldOverlay = screen.UNSAFE_getByType(UrlTile).instance;

    update({ tileOverlay: { ...TILE_OVERLAY, urlTemplate: 'file:///v2/{z}/{x}/{y}.png' } });

    expect(screen.UNSAFE_getByType(UrlTile).instance).not.toBe(oldOverlay);
  });
});
