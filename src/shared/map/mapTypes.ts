import type { Ref } from 'react';
import type { LatLon, LonLat } from '../geo/coordinates';
import type { Shoreline } from './shorelineSchema';

export interface MapCamera {
  center: LatLon;
  /** Web Mercator zoom as Google counts it: the world is 256 * 2^zoom points wide. */
  zoom: number;
}

/** Colours are CSS colour strings. Later entries of a list are drawn on top of earlier ones. */
export interface MapPolygon {
  id: string;
  ring: LonLat[];
  holes: LonLat[][];
  fillColor: string;
}

/** A set of lines in one style: zone edges, or the segments of a hatch. */
export interface MapPolyline {
  id: string;
  lines: LonLat[][];
  color: string;
  width: number;
  isDashed: boolean;
}

/** `spot` marks a position that the user has tapped. */
export type MarkerKind =
  | 'port'
  | 'station'
  | 'shoal'
  | 'anchorage'
  | 'swimSpot'
  | 'hazard'
  | 'restaurant'
  | 'other'
  | 'spot';

export interface MapMarker {
  id: string;
  kind: MarkerKind;
  position: LatLon;
  /** Read out by screen readers. */
  label: string;
  isDraggable?: boolean;
}

/** The anchor watch: a circle with an anchor symbol at its centre. */
export interface MapCircle {
  center: LatLon;
  radiusM: number;
  color: string;
}

export interface MapVessel {
  position: LatLon;
  accuracyM: number;
  /** Null hides the heading cone. */
  courseDeg: number | null;
  /** Draws the dot grey. */
  isStale: boolean;
}

export interface TileOverlay {
  /** A `file://` URL with `{z}`, `{x}` and `{y}`. */
  urlTemplate: string;
  minZoom: number;
  maxZoom: number;
}

/** Parts of the view, in points, that cards cover. The camera centres in the rest. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapHandle {
  /** Animates to `camera`; an omitted field keeps its value. */
  moveCamera: (camera: Partial<MapCamera>) => void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialCamera: MapCamera;
  padding?: MapPadding;
  polygons?: readonly MapPolygon[];
  polylines?: readonly MapPolyline[];
  /** Most important first. MapView leaves out markers that are off screen or would collide. */
  markers?: readonly MapMarker[];
  /** This marker is drawn larger and is never left out. */
  selectedMarkerId?: string | null;
  circle?: MapCircle | null;
  vessel?: MapVessel | null;
  onPress?: (position: LatLon) => void;
  onLongPress?: (position: LatLon) => void;
  onMarkerPress?: (markerId: string) => void;
  onMarkerDragEnd?: (markerId: string, position: LatLon) => void;
  /** Called when the user starts to pan. */
  onPanStart?: () => void;
  /** Called when the camera has come to rest. */
  onCameraChange?: (camera: MapCamera) => void;
}

/** What MapView passes to a renderer: defaults applied and `markers` thinned. */
export interface RendererProps extends Required<Omit<MapViewProps, 'ref' | 'initialCamera'>> {
  ref?: Ref<MapHandle>;
  /** Where the camera rests or is heading. A renderer starts here and then follows `ref`. */
  camera: MapCamera;
  shoreline: Shoreline;
}

export interface ProviderMapProps extends RendererProps {
  /** Replaces the provider's own map while the device is offline; otherwise null. */
  tileOverlay: TileOverlay | null;
  /** Called once the provider has drawn its first map. */
  onLoaded: () => void;
}
