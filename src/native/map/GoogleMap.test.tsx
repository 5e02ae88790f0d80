import '../../../test/map/mockNativeMaps';
import { act, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import { Circle, Marker, Polygon, Polyline, UrlTile } from 'react-native-maps';
import { createMarker } from '../../../test/map/mapFixtures';
import {
  emitMapEvent,
  findMarker,
  getMapProps,
  listProps,
  renderGoogleMap,
} from '../../../test/map/renderGoogleMap';
import { CENTER, POLYGON, TILE_OVERLAY, VESSEL } from '../../../test/map/renderMapView';
import { nightChartColors } from '../../shared/design/chartColors';
import { DAY_MARKER_IMAGES } from './dayMarkerImages';

const hideCallout = jest.spyOn(Marker.prototype, 'hideCallout').mockImplementation();

const isIos = Platform.OS === 'ios';
const COORDINATE = { latitude: CENTER.lat, longitude: CENTER.lon };
const EDGE = { id: 'edge', lines: [POLYGON.ring], color: 'purple', width: 2, isDashed: true };
const ZONE_FILL_COLOR = 'rgba(255, 165, 0, 0.45)';
const MARKER = createMarker('port', CENTER);

async function renderOfflineMap() {
  const result = await renderGoogleMap({ tileOverlay: TILE_OVERLAY, polygons: [POLYGON] });
  act(() => result.services.network.setOnline(false));
  return result;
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

describe('the layers', () => {
  it('draws a polygon with its holes and lets taps through', async () => {
    await renderGoogleMap({ polygons: [POLYGON] });

    const [{ coordinates, holes, tappable }] = listProps(Polygon);

    expect(coordinates[0]).toEqual({ latitude: 47.21, longitude: 8.78 });
    expect(holes[0][0]).toEqual({ latitude: 47.215, longitude: 8.789 });
    expect(tappable).toBe(false);
  });

  it('lets the shore show through an opaque zone', async () => {
    await renderGoogleMap({ polygons: [POLYGON] });

    expect(listProps(Polygon)).toMatchObject([{ fillColor: ZONE_FILL_COLOR }]);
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
      { fillColor: ZONE_FILL_COLOR },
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
