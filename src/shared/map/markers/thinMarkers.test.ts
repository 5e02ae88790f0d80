import fc from 'fast-check';
import {
  cameraArbitrary,
  createMarker,
  createPhoneViewport,
  createRangeArbitrary,
} from '../../../../test/map/mapFixtures';
import { projectPosition, unprojectPoint } from '../camera/mercator';
import type { Viewport } from '../camera/viewport';
import {
  getScreenDistance,
  panCamera,
  toScreenOffset,
  toWorldPoint,
  type ScreenOffset,
} from '../camera/worldCamera';
import type { MapMarker } from '../mapTypes';
import {
  MARKER_SPACING,
  MAX_MARKER_COUNT,
  projectMarkers,
  removeCollisions,
  selectVisibleMarkers,
} from './thinMarkers';

const VIEWPORT = createPhoneViewport({ center: { lat: 47.22, lon: 8.79 }, zoom: 13 });

function createMarkersAt(offsets: ScreenOffset[], viewport = VIEWPORT): MapMarker[] {
  return offsets.map((offset, index) =>
    createMarker(String(index), unprojectPoint(toWorldPoint(viewport, offset))),
  );
}

function thinMarkers(markers: MapMarker[], viewport: Viewport, selectedId: string | null = null) {
  const separateMarkers = removeCollisions(projectMarkers(markers), viewport.zoom, selectedId);
  return selectVisibleMarkers(separateMarkers, viewport, selectedId);
}

function getGap(first: MapMarker, second: MapMarker, zoom: number): number {
  const origin = { ...projectPosition(first.position), zoom };
  return getScreenDistance(origin, projectPosition(second.position));
}

/** Up to 80 markers within `range` points of the centre of a random viewport. */
function createSceneArbitrary(range: number) {
  const coordinate = createRangeArbitrary(-range, range);
  const offsets = fc.array(fc.record({ x: coordinate, y: coordinate }), {
    maxLength: 80,
    size: 'max',
  });
  return fc.tuple(cameraArbitrary, offsets).map(([camera, markerOffsets]) => {
    const viewport = createPhoneViewport(camera);
    return { viewport, markers: createMarkersAt(markerOffsets, viewport) };
  });
}

describe('marker thinning', () => {
  it('keeps the markers that a comparison of all pairs keeps', () => {
    fc.assert(
      fc.property(createSceneArbitrary(190), ({ viewport, markers }) => {
        const expectedMarkers: MapMarker[] = [];
        for (const marker of markers) {
          const gaps = expectedMarkers.map((other) => getGap(marker, other, viewport.zoom));
          if (gaps.every((gap) => gap >= MARKER_SPACING)) expectedMarkers.push(marker);
        }

        expect(thinMarkers(markers, viewport)).toEqual(expectedMarkers);
      }),
    );
  });

  it('returns only markers inside the viewport', () => {
    fc.assert(
      fc.property(createSceneArbitrary(1000), ({ viewport, markers }) =>
        thinMarkers(markers, viewport).every(({ position }) => {
          const { x, y } = toScreenOffset(viewport, projectPosition(position));
          return Math.abs(x) <= viewport.width / 2 && Math.abs(y) <= viewport.height / 2;
        }),
      ),
    );
  });

  it('swaps no marker on the screen when the camera pans', () => {
    fc.assert(
      fc.property(createSceneArbitrary(600), ({ viewport, markers }) => {
        const pannedViewport = { ...viewport, ...panCamera(viewport, { x: 80, y: -80 }) };
        const isNearCenter = ({ position }: MapMarker) =>
          getScreenDistance(viewport, projectPosition(position)) < 190;

        expect(new Set(thinMarkers(markers, pannedViewport).filter(isNearCenter))).toEqual(
          new Set(thinMarkers(markers, viewport).filter(isNearCenter)),
        );
      }),
    );
  });

  it('prefers the selected marker to a more important one', () => {
    const markers = createMarkersAt([
      { x: 0, y: 0 },
      { x: 10, y: 0 },
    ]);

    expect(thinMarkers(markers, VIEWPORT, '1')).toEqual([markers[1]]);
  });

  it('keeps the selected marker when it is off screen', () => {
    const markers = createMarkersAt([{ x: 3000, y: 0 }]);

    expect(thinMarkers(markers, VIEWPORT, '0')).toEqual(markers);
  });

  it('limits 10,000 markers to MAX_MARKER_COUNT on the screen', () => {
    const offsets = Array.from({ length: 10_000 }, (_, index) => ({
      x: (index % 100) * 7 - 350,
      y: Math.floor(index / 100) * 11 - 550,
    }));

    const shownOffsets = thinMarkers(createMarkersAt(offsets), VIEWPORT).map(({ position }) =>
      toScreenOffset(VIEWPORT, projectPosition(position)),
    );

    expect(shownOffsets).toHaveLength(MAX_MARKER_COUNT);
    expect(shownOffsets.filter(({ x, y }) => Math.abs(x) > 195 || Math.abs(y) > 422)).toEqual([]);
  });
});
