import type { LonLat } from '../../geo/coordinates';
import { unprojectPoint } from '../camera/mercator';
import { getViewportBox, type Viewport } from '../camera/viewport';

/** From this zoom on the view can hold nothing but water, and the grid shows the boat's motion. */
const MIN_GRATICULE_ZOOM = 14;
const MINUTES_PER_DEGREE = 60;

function getStepMinutes(zoom: number): number {
  if (zoom < 15.5) return 0.5;
  return zoom < 17 ? 0.2 : 0.1;
}

function listMultiples(min: number, max: number, step: number): number[] {
  const multiples: number[] = [];
  for (let index = Math.ceil(min / step); index * step <= max; index++) {
    multiples.push(index * step);
  }
  return multiples;
}

/** Returns the meridians and parallels that cross `viewport`. */
export function createGraticule(viewport: Viewport): LonLat[][] {
  if (viewport.zoom < MIN_GRATICULE_ZOOM) return [];
  const [minX, minY, maxX, maxY] = getViewportBox(viewport);
  const { lon: west, lat: north } = unprojectPoint({ x: minX, y: minY });
  const { lon: east, lat: south } = unprojectPoint({ x: maxX, y: maxY });
  const stepDeg = getStepMinutes(viewport.zoom) / MINUTES_PER_DEGREE;
  return [
    ...listMultiples(west, east, stepDeg).map((lon): LonLat[] => [
      [lon, north],
      [lon, south],
    ]),
    ...listMultiples(south, north, stepDeg).map((lat): LonLat[] => [
      [west, lat],
      [east, lat],
    ]),
  ];
}
