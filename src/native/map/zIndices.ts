/**
 * The drawing order of Google's overlays. The layers straddle 0 for two reasons: Android ignores
 * a polygon's `zIndex`, and iOS loses a tile overlay's when it is set before `urlTemplate`.
 */
export const OVERLAY_Z_INDICES = {
  land: -4,
  water: -3,
  shoreline: -2,
  tiles: -1,
  firstPolygon: 1,
  firstPolyline: 100_000,
  circle: 200_000,
} as const;

/** Markers have their own order, above all overlays. */
export const MARKER_Z_INDICES = { marker: 1, anchor: 2, headingCone: 3, vessel: 4 } as const;
