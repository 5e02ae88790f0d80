import type { LonLat } from '../../src/shared/geo/coordinates';

export interface Route {
  label: string;
  speedKmh: number;
  /** The boat runs along these and back again. A single one is an anchorage. */
  waypoints: [LonLat, ...LonLat[]];
}

export const ROUTES = {
  /** Enters the shore zone off Rapperswil too fast after about 20 s, then crosses to Wädenswil. */
  crossing: {
    label: 'Crossing',
    speedKmh: 25,
    waypoints: [
      [8.8045, 47.2275],
      [8.8105, 47.2292],
      [8.79, 47.2295],
      [8.7, 47.225],
      [8.679, 47.2305],
    ],
  },
  hurden: {
    label: 'Hurden channel',
    speedKmh: 8,
    waypoints: [
      [8.7875, 47.2093],
      [8.79097, 47.20832],
      [8.79883, 47.20611],
      [8.81, 47.203],
    ],
  },
  reserve: {
    label: 'Into a reserve',
    speedKmh: 8,
    waypoints: [
      [8.7835, 47.2091],
      [8.7835, 47.2072],
    ],
  },
  kiteBan: {
    label: 'Into a kite ban',
    speedKmh: 25,
    waypoints: [
      [8.549, 47.3445],
      [8.546, 47.358],
    ],
  },
  canal: {
    label: 'Linth Canal',
    speedKmh: 15,
    waypoints: [
      [9.1005, 47.1328],
      [9.09927, 47.13271],
      [9.08624, 47.13115],
      [9.07177, 47.12991],
    ],
  },
  anchorage: { label: 'At anchor', speedKmh: 0, waypoints: [[8.7705, 47.2205]] },
} satisfies Record<string, Route>;
