import type { LatLon } from '../../../shared/geo/coordinates';
import type { MarkerKind } from '../../../shared/map/mapTypes';
import type { Lake } from '../../../shared/map/shorelineSchema';
import type { MapFocus } from '../../../shared/navigation/routes';
import type { Port, ShipStation } from '../../content/core';
import type { UserPoint } from '../../points/core';

/** A port, a ship station or a user's point, in the one shape that the map and the search need. */
export interface Place extends MapFocus, LatLon {
  name: string;
  markerKind: MarkerKind;
  lake?: Lake;
  /** Searched besides the name. */
  detail?: string;
}

export function createPointPlace({ id, name, lat, lon, category, note }: UserPoint): Place {
  return { kind: 'point', markerKind: category, id, name, lat, lon, detail: note };
}

export function createStationPlace({ id, name, lat, lon, lake }: ShipStation): Place {
  return { kind: 'station', markerKind: 'station', id, name, lat, lon, lake };
}

export function createPortPlace({ id, name, lat, lon, lake, municipality }: Port): Place {
  return { kind: 'port', markerKind: 'port', id, name, lat, lon, lake, detail: municipality };
}
