import fc from 'fast-check';
import {
  cameraArbitrary,
  createPhoneViewport,
  createRangeArbitrary,
  PHONE_SIZE,
} from '../../../../test/map/mapFixtures';
import { projectPosition } from './mercator';
import { mergeCamera } from './mergeCamera';
import { EASED_TRANSITION, INSTANT_TRANSITION, selectTransition } from './transition';
import { canReuseViewport, createViewport } from './viewport';
import {
  clampCamera,
  interpolateCamera,
  panCamera,
  toMapCamera,
  toScreenOffset,
  toWorldCamera,
  toWorldPoint,
  zoomCamera,
} from './worldCamera';

const CAMERA = { center: { lat: 47.22, lon: 8.79 }, zoom: 14 };
const WORLD_CAMERA = toWorldCamera(CAMERA);

describe('projectPosition', () => {
  it('agrees with the XYZ tile scheme', () => {
    const { x, y } = projectPosition({ lat: 47.3769, lon: 8.5417 });

    expect([x, y].map((value) => Math.floor((value * 2 ** 13) / 256))).toEqual([4290, 2868]);
  });
});

describe('camera movement', () => {
  it('keeps the focus fixed throughout an animated zoom', () => {
    const offset = createRangeArbitrary(-400, 400);
    const focusArbitrary = fc.record({ x: offset, y: offset });
    const zoomDeltaArbitrary = createRangeArbitrary(-3, 3);
    const progressArbitrary = createRangeArbitrary(0, 1);
    fc.assert(
      fc.property(
        cameraArbitrary,
        focusArbitrary,
        zoomDeltaArbitrary,
        progressArbitrary,
        (camera, focus, zoomDelta, progress) => {
          const from = toWorldCamera(camera);
          const current = interpolateCamera(from, zoomCamera(from, zoomDelta, focus), progress);

          const { x, y } = toScreenOffset(current, toWorldPoint(from, focus));

          expect(Math.hypot(x - focus.x, y - focus.y)).toBeLessThan(0.01);
        },
      ),
    );
  });

  it('stops a pan at the edge of the coverage box', () => {
    const { center } = toMapCamera(clampCamera(panCamera(WORLD_CAMERA, { x: 1e6, y: 1e6 })));

    expect(center).toEqual({ lat: expect.closeTo(47.4), lon: expect.closeTo(8.4) });
  });

  it('limits a requested camera to the coverage box and the zoom range', () => {
    const camera = mergeCamera(CAMERA, { center: { lat: 0, lon: 100 }, zoom: 25 });

    expect(camera).toEqual({ center: { lat: 46.9, lon: 9.4 }, zoom: 18 });
  });
});

describe('selectTransition', () => {
  const selectForPan = (x: number) =>
    selectTransition(WORLD_CAMERA, panCamera(WORLD_CAMERA, { x, y: 0 }));

  it('does not animate an invisible move', () => {
    expect(selectForPan(0.3)).toBe(INSTANT_TRANSITION);
  });

  it('spreads the move of one fix evenly over the time to the next', () => {
    expect(selectForPan(5)).toEqual({ durationMs: 950, isLinear: true });
  });

  it('eases a zoom', () => {
    expect(selectTransition(WORLD_CAMERA, { ...WORLD_CAMERA, zoom: 15 })).toBe(EASED_TRANSITION);
  });

  it('jumps to a target that is several screens away', () => {
    expect(selectForPan(5000)).toBe(INSTANT_TRANSITION);
  });
});

describe('viewport', () => {
  const viewport = createPhoneViewport(CAMERA);
  const createPannedViewport = (x: number) =>
    createPhoneViewport(toMapCamera(panCamera(WORLD_CAMERA, { x, y: 0 })));

  it('centres the camera in the part that the padding leaves', () => {
    const padding = { top: 100, right: 0, bottom: 400, left: 0 };

    const offset = toScreenOffset(createViewport(CAMERA, PHONE_SIZE, padding), WORLD_CAMERA);

    expect(offset).toEqual({ x: expect.closeTo(0), y: expect.closeTo(-150) });
  });

  it('is reused after a small move', () => {
    expect(canReuseViewport(viewport, createPannedViewport(70))).toBe(true);
  });

  it('is replaced before its edge comes into view', () => {
    expect(canReuseViewport(viewport, createPannedViewport(90))).toBe(false);
  });
});
