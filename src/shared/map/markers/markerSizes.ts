/** Diameters in points, shared by both renderers and the marker images. */
export const MARKER_SIZES = {
  compact: 22,
  normal: 30,
  selected: 44,
  anchor: 26,
  vessel: 24,
} as const;

/** Below this zoom a lake is hardly wider than two normal markers. */
const MIN_NORMAL_SIZE_ZOOM = 11.5;

export const MARKER_BORDER_WIDTH = 2;
export const VESSEL_BORDER_WIDTH = 3;

/** The symbol's share of a marker's diameter. */
export const MARKER_ICON_RATIO = 0.58;

export const HEADING_CONE = { length: 72, halfAngleDeg: 24, opacity: 0.6 } as const;

/** Returns the diameter of a marker on the outline chart. */
export function getMarkerSize(isSelected: boolean, zoom: number): number {
  if (isSelected) return MARKER_SIZES.selected;
  return zoom < MIN_NORMAL_SIZE_ZOOM ? MARKER_SIZES.compact : MARKER_SIZES.normal;
}
