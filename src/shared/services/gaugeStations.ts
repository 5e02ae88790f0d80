import type { Gauge } from './guideServices';

/** BAFU's gauges on the three waters, by their BAFU station number. */
export const GAUGE_STATIONS = [
  { id: '2209', name: 'Zürich', lake: 'zurich' },
  { id: '2014', name: 'Schmerikon', lake: 'zurich' },
  { id: '2104', name: 'Weesen', lake: 'linth' },
  { id: '2118', name: 'Murg', lake: 'walen' },
] as const satisfies readonly Pick<Gauge, 'id' | 'name' | 'lake'>[];

export type GaugeStation = (typeof GAUGE_STATIONS)[number];

/** The only one of them with a thermometer. It lies in the outflow of Lake Walen. */
export const TEMPERATURE_GAUGE_ID = '2104';
