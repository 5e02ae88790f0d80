/** Widths and dash patterns in points, shared by both renderers. */
export const LINE_STYLES = {
  shoreline: { width: 1.2 },
  cantonBorder: { width: 1, dashPattern: [8, 3, 2, 3] },
  ferryLane: { width: 1.5, dashPattern: [6, 5] },
  dashedEdge: { dashPattern: [5, 4] },
};
