/** Opacities and stroke widths of the two circles, shared by both renderers. */
export const CIRCLE_STYLES = {
  accuracy: { fillOpacity: 0.16, strokeWidth: 0 },
  anchor: { fillOpacity: 0.14, strokeWidth: 2.5 },
} as const;
