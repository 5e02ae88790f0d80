import { useMemo } from 'react';
import { useContentStore } from '../../content';
import { usePoints } from '../../points';
import {
  createPointPlace,
  createPortPlace,
  createStationPlace,
  type Place,
} from '../services/places';

/** Returns every place, the user's own first. */
export function usePlaces(): Place[] {
  const points = usePoints();
  const stations = useContentStore((state) => state.bundle.shipStations);
  const ports = useContentStore((state) => state.bundle.ports);
  return useMemo(
    () => [
      ...points.map(createPointPlace),
      ...ports.map(createPortPlace),
      ...stations.map(createStationPlace),
    ],
    [points, ports, stations],
  );
}
