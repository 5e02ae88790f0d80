import { geoAzimuthalEquidistant } from 'd3-geo';
import { toLatLon, toLonLat, type LatLon } from '../../../shared/geo/coordinates';

/** The mean radius that Turf's haversine distance uses. */
const EARTH_RADIUS_M = 6_371_008.8;

export interface PlotPoint {
  x: number;
  y: number;
}

/** Maps positions to a north-up square of `size` points with `center` in its middle. */
export function createPlotProjection(center: LatLon, pointsPerM: number, size: number) {
  const projection = geoAzimuthalEquidistant()
    .rotate([-center.lon, -center.lat])
    .scale(pointsPerM * EARTH_RADIUS_M)
    .translate([size / 2, size / 2]);

  return {
    toPoint(position: LatLon): PlotPoint {
      const [x, y] = projection(toLonLat(position)) ?? [0, 0];
      return { x, y };
    },
    toPosition({ x, y }: PlotPoint): LatLon {
      return toLatLon(projection.invert?.([x, y]) ?? toLonLat(center));
    },
  };
}
