/** Diameters in points, shared by both renderers and the marker images. */
export const MARKER_SIZES = { normal: 30, selected: 44, anchor: 26, vessel: 22 } as const;

export const MARKER_BORDER_WIDTH = 2;
export const VESSEL_BORDER_WIDTH = 3;

/** The symbol's share of a marker's diameter. */
export const MARKER_ICON_RATIO = 0.58;

export const HEADING_CONE = { length: 72, halfAngleDeg: 24, opacity: 0.7 } as const;
