import fc from 'fast-check';
import { COVERAGE_BOX } from '../../src/shared/geo/coverage';
import { createViewport } from '../../src/shared/map/camera/viewport';
import { MAX_ZOOM, MIN_ZOOM } from '../../src/shared/map/camera/worldCamera';
import type { MapCamera, MapMarker } from '../../src/shared/map/mapTypes';

export const PHONE_SIZE = { width: 390, height: 844 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

/** Uniform in [min, max]; `fc.double` would cluster near 0. */
export function createRangeArbitrary(min: number, max: number) {
  return fc.integer({ min: 0, max: 100_000 }).map((step) => min + ((max - min) * step) / 100_000);
}

export const cameraArbitrary = fc.record<MapCamera>({
  center: fc.record({
    lat: createRangeArbitrary(COVERAGE_BOX.minLat, COVERAGE_BOX.maxLat),
    lon: createRangeArbitrary(COVERAGE_BOX.minLon, COVERAGE_BOX.maxLon),
  }),
  zoom: createRangeArbitrary(MIN_ZOOM, MAX_ZOOM),
});

export function createPhoneViewport(camera: MapCamera) {
  return createViewport(camera, PHONE_SIZE, NO_PADDING);
}

export function createMarker(id: string, position: MapMarker['position']): MapMarker {
  return { id, kind: 'port', position, label: `Marker ${id}` };
}
