/** Colours of the chart, shared by both map renderers and the tile renderer. */
export const dayChartColors = {
  water: '#BFE0F2',
  land: '#DDE2D6',
  shoreline: '#3F5561',
  cantonBorder: '#8D9688',
  ferryLane: '#00796B',
  placeLabel: '#3B4238',
  waterLabel: '#1F5F8B',
  speedZoneEdge: '#E07B00',
  speedZoneInnerFill: 'rgba(255, 190, 92, 0.8)',
  speedZoneOuterFill: 'rgba(255, 222, 173, 0.7)',
  exclusionEdge: '#C62828',
  exclusionFill: 'rgba(198, 40, 40, 0.14)',
  sportBanEdge: '#7B3FB8',
  /** Opaque, so that overlapping bans stay one even colour. */
  sportBanFill: '#D9D0F2',
  vessel: '#0B5C8E',
  staleVessel: '#73838F',
};

export type ChartColors = typeof dayChartColors;

export const nightChartColors: ChartColors = {
  water: '#12303F',
  land: '#2A302B',
  shoreline: '#7D929E',
  cantonBorder: '#566055',
  ferryLane: '#4FA89C',
  placeLabel: '#B9C2B5',
  waterLabel: '#7FAECB',
  speedZoneEdge: '#B8731A',
  speedZoneInnerFill: 'rgba(224, 123, 0, 0.4)',
  speedZoneOuterFill: 'rgba(224, 123, 0, 0.2)',
  exclusionEdge: '#F0655E',
  exclusionFill: 'rgba(240, 101, 94, 0.16)',
  sportBanEdge: '#B08AE6',
  sportBanFill: '#2A2A50',
  vessel: '#7CC4F0',
  staleVessel: '#93A5B4',
};
