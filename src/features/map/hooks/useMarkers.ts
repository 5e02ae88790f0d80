import { useMemo } from 'react';
import type { MapMarker } from '../../../shared/map/mapTypes';
import { useContentStore } from '../../content';
import { useSetting } from '../../settings';
import { getMarkerId, type MarkerSelection } from '../services/selection';
import { usePlaces } from './usePlaces';

const LAYER_BY_KIND = { port: 'ports', station: 'stations', point: 'points' } as const;

interface SelectableMarker extends MapMarker {
  selection: MarkerSelection;
}

/** Returns the shoals and the places of the visible layers. The selected place always shows. */
export function useMarkers(selectedMarkerId: string | null): SelectableMarker[] {
  const places = usePlaces();
  const shoals = useContentStore((state) => state.shoreline.shoals);
  const hiddenLayers = useSetting('hiddenLayers');

  const allMarkers = useMemo(() => {
    const shoalPlaces = shoals.map(
      (shoal) => ({ ...shoal, kind: 'shoal', markerKind: 'shoal', id: shoal.name }) as const,
    );
    return [...shoalPlaces, ...places].map(({ kind, id, markerKind, name, lat, lon }) => ({
      id: getMarkerId({ kind, id }),
      kind: markerKind,
      label: name,
      position: { lat, lon },
      selection: { kind, id },
    }));
  }, [places, shoals]);

  return useMemo(
    () =>
      allMarkers.filter(
        ({ id, selection: { kind } }) =>
          kind === 'shoal' ||
          id === selectedMarkerId ||
          !hiddenLayers.includes(LAYER_BY_KIND[kind]),
      ),
    [allMarkers, hiddenLayers, selectedMarkerId],
  );
}
