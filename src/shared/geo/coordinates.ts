/** A WGS84 position in degrees. */
export interface LatLon {
  lat: number;
  lon: number;
}

/** A WGS84 vertex in GeoJSON order. */
export type LonLat = [lon: number, lat: number];

export interface BoundingBox {
  minLat: number;
  maxLat: number;
  minLon: number;
  maxLon: number;
}

export function toLonLat({ lat, lon }: LatLon): LonLat {
  return [lon, lat];
}

export function toLatLon([lon, lat]: LonLat): LatLon {
  return { lat, lon };
}

/** Returns e.g. "47.22572° N, 8.81306° E". Five decimals resolve about one metre. */
export function formatLatLon({ lat, lon }: LatLon): string {
  const latitude = `${Math.abs(lat).toFixed(5)}° ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lon).toFixed(5)}° ${lon < 0 ? 'W' : 'E'}`;
  return `${latitude}, ${longitude}`;
}
