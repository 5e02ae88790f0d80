import fc from 'fast-check';
import {
  createMarker,
  createPhoneViewport,
  createRangeArbitrary,
} from '../../../../test/map/mapFixtures';
import { shippedContent } from '../../../shippedContent';
import type { LonLat } from '../../geo/coordinates';
import { layoutLabels } from './layoutLabels';
import { areOverlapping, getMarkerRectangle } from './rectangles';

const { shoreline, bundle } = shippedContent;
const TOWN = { name: 'Town', kind: 'town', lat: 47.22, lon: 8.79, minZoom: 12 } as const;
const VIEWPORT = createPhoneViewport({ center: TOWN, zoom: 13 });

describe('layoutLabels', () => {
  it('overlaps no shipped label with another or with a marker', () => {
    const markers = bundle.shipStations.map((station) => createMarker(station.id, station));
    const cameraArbitrary = fc.record({
      center: fc.constantFrom(...shoreline.labels),
      zoom: createRangeArbitrary(8.5, 15),
    });
    fc.assert(
      fc.property(cameraArbitrary, (camera) => {
        const viewport = createPhoneViewport(camera);
        const obstacles = markers.map((marker) => getMarkerRectangle(marker, viewport, null));
        const labels = layoutLabels(shoreline, viewport, obstacles);

        return labels.every((label, index) =>
          [...obstacles, ...labels.slice(0, index)].every((other) => !areOverlapping(label, other)),
        );
      }),
    );
  });

  it('leaves out a label below its minimum zoom', () => {
    expect(layoutLabels({ labels: [TOWN], waters: [] }, { ...VIEWPORT, zoom: 11.9 }, [])).toEqual(
      [],
    );
  });

  it('moves a label beneath a selected marker on its position', () => {
    const obstacle = getMarkerRectangle(createMarker('a', TOWN), VIEWPORT, 'a');

    const [label] = layoutLabels({ labels: [TOWN], waters: [] }, VIEWPORT, [obstacle]);

    expect(label.y - label.height / 2).toBeCloseTo(obstacle.y + obstacle.height / 2 + 0.5);
  });

  it("moves a town's name to the land side of a marker", () => {
    const lakeInSouth: LonLat[] = [
      [8.7, 47.2199],
      [8.9, 47.2199],
      [8.8, 47.1],
    ];
    const waters = [{ lake: 'zurich' as const, polygon: lakeInSouth, holes: [] }];
    const obstacle = getMarkerRectangle(createMarker('a', TOWN), VIEWPORT, null);

    const [label] = layoutLabels({ labels: [TOWN], waters }, VIEWPORT, [obstacle]);

    expect(label.y).toBeLessThan(obstacle.y);
  });

  it('drops the least important label when there is no room', () => {
    const labels = ['Town A', 'Town B', 'Town C', 'Town D'].map((name) => ({ ...TOWN, name }));

    const names = layoutLabels({ labels, waters: [] }, VIEWPORT, []).map(({ label }) => label.name);

    expect(names).toEqual(['Town A', 'Town B', 'Town C']);
  });
});
