/** Colours of the chart, shared by both map renderers and the tile renderer. */
export const dayChartColors = {
  water: '#BFE0F2',
  land: '#DDE2D6',
  shoreline: '#3F5561',
  shoreShadow: 'rgba(40, 52, 60, 0.09)',
  cantonBorder: '#8D9688',
  ferryLane: '#00796B',
  placeLabel: '#3B4238',
  waterLabel: '#1F5F8B',
  speedZoneEdge: '#E07B00',
  speedZoneInnerFill: 'rgba(255, 199, 115, 0.85)',
  speedZoneOuterFill: 'rgba(255, 233, 194, 0.88)',
  exclusionEdge: '#C62828',
  exclusionFill: 'rgba(198, 40, 40, 0.14)',
  sportBanEdge: '#7B3FB8',
  /** For users without a sport profile, who see all bans at once. */
  sportBanFaintEdge: 'rgba(123, 63, 184, 0.5)',
  /** Opaque, so that overlapping bans stay one even colour. */
  sportBanFill: '#D3D1F4',
  /** Brighter than any marker, so that the boat is found at a glance. */
  vessel: '#0A6CFF',
  vesselBorder: '#FFFFFF',
  staleVessel: '#73838F',
};

export type ChartColors = typeof dayChartColors;

export const nightChartColors: ChartColors = {
  water: '#10344B',
  land: '#272E2A',
  shoreline: '#7D929E',
  shoreShadow: 'rgba(0, 0, 0, 0.2)',
  cantonBorder: '#566055',
  ferryLane: '#4FA89C',
  placeLabel: '#B9C2B5',
  waterLabel: '#7FAECB',
  speedZoneEdge: '#E39A3B',
  speedZoneInnerFill: 'rgba(112, 76, 38, 0.85)',
  speedZoneOuterFill: 'rgba(74, 58, 46, 0.85)',
  exclusionEdge: '#F0655E',
  exclusionFill: 'rgba(240, 101, 94, 0.16)',
  sportBanEdge: '#B08AE6',
  sportBanFaintEdge: 'rgba(176, 138, 230, 0.5)',
  sportBanFill: '#2A3060',
  vessel: '#2E8BFF',
  vesselBorder: '#DCE6EE',
  staleVessel: '#93A5B4',
};
