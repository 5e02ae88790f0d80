import type { LatLng } from 'react-native-maps';
import type { LatLon, LonLat } from '../../shared/geo/coordinates';

export function toLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

export function fromLatLng({ latitude, longitude }: LatLng): LatLon {
  return { lat: latitude, lon: longitude };
}

export function toLatLngPath(vertices: readonly LonLat[]): LatLng[] {
  return vertices.map((vertex) => ({ latitude: vertex[1], longitude: vertex[0] }));
}
