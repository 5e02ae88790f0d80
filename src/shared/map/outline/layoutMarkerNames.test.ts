import { createMarker, createPhoneViewport } from '../../../../test/map/mapFixtures';
import { layoutMarkerNames } from './layoutMarkerNames';
import { getMarkerRectangle } from './rectangles';

const MARKER = createMarker('a', { lat: 47.22, lon: 8.79 });
const VIEWPORT = createPhoneViewport({ center: MARKER.position, zoom: 14 });
const MARKER_RECTANGLE = getMarkerRectangle(MARKER, VIEWPORT, null);

describe('layoutMarkerNames', () => {
  it('puts a name below its marker', () => {
    const [name] = layoutMarkerNames([MARKER], null, VIEWPORT, []);

    expect(name.y).toBeGreaterThan(MARKER_RECTANGLE.y);
  });

  it('puts a name above its marker when an obstacle is below', () => {
    const obstacle = { ...MARKER_RECTANGLE, y: MARKER_RECTANGLE.y + 40 };

    const [name] = layoutMarkerNames([MARKER], null, VIEWPORT, [obstacle]);

    expect(name.y).toBeLessThan(MARKER_RECTANGLE.y);
  });

  it('shows no name when zoomed out', () => {
    expect(layoutMarkerNames([MARKER], null, { ...VIEWPORT, zoom: 13 }, [])).toEqual([]);
  });

  it('shows no name for a draggable marker', () => {
    expect(layoutMarkerNames([{ ...MARKER, isDraggable: true }], null, VIEWPORT, [])).toEqual([]);
  });

  it('truncates a long name', () => {
    const [name] = layoutMarkerNames([{ ...MARKER, label: 'a'.repeat(60) }], null, VIEWPORT, []);

    expect(name.text).toBe(`${'a'.repeat(27)}…`);
  });
});
