import type { LonLat } from '../../src/shared/geo/coordinates';

export interface Route {
  label: string;
  speedKmh: number;
  /** The boat runs along these and back again. A single one is an anchorage. */
  waypoints: [LonLat, ...LonLat[]];
}

export const ROUTES = {
  crossing: {
    label: 'Crossing',
    speedKmh: 25,
    waypoints: [
      [8.7905, 47.2315],
      [8.8105, 47.2325],
      [8.7, 47.225],
      [8.679, 47.2305],
    ],
  },
  anchorage: { label: 'At anchor', speedKmh: 0, waypoints: [[8.7705, 47.2205]] },
} satisfies Record<string, Route>;

export type RouteId = keyof typeof ROUTES;
