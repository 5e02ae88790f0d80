import { COVERAGE_BOX } from '../../geo/coverage';
import type { MapCamera } from '../mapTypes';
import { clampZoom } from './worldCamera';

/** Returns `camera` with the fields of `changes`, limited to the coverage box and zoom range. */
export function mergeCamera(camera: MapCamera, changes: Partial<MapCamera> = {}): MapCamera {
  const { minLat, maxLat, minLon, maxLon } = COVERAGE_BOX;
  const { lat, lon } = changes.center ?? camera.center;
  return {
    center: {
      lat: Math.min(Math.max(lat, minLat), maxLat),
      lon: Math.min(Math.max(lon, minLon), maxLon),
    },
    zoom: clampZoom(changes.zoom ?? camera.zoom),
  };
}
