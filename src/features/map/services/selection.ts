import type { LatLon } from '../../../shared/geo/coordinates';
import type { MapFocus } from '../../../shared/navigation/routes';

/** A marker's identity. A shoal's `id` is its name. */
export type MarkerSelection = MapFocus | { kind: 'shoal'; id: string };

/** What the map's sheet shows. */
export type Selection = MarkerSelection | { kind: 'spot'; position: LatLon } | { kind: 'layers' };

export function getMarkerId({ kind, id }: MarkerSelection): string {
  return `${kind}:${id}`;
}
