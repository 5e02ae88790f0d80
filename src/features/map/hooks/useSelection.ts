import { useCallback, useState } from 'react';
import type { LatLon } from '../../../shared/geo/coordinates';
import type { MapFocus } from '../../../shared/navigation/routes';
import { getMarkerId, type Selection } from '../services/selection';
import { useMarkers } from './useMarkers';

/** Holds what the sheet shows, chosen by a tap or by the `focus` that another screen sends. */
export function useSelection(focus: MapFocus | undefined) {
  const [storedSelection, select] = useState<Selection | null>(null);
  const [handledFocus, setHandledFocus] = useState<MapFocus>();
  if (focus && focus !== handledFocus) {
    setHandledFocus(focus);
    select(focus);
  }

  const selectedMarkerId =
    storedSelection && 'id' in storedSelection ? getMarkerId(storedSelection) : null;
  const markers = useMarkers(selectedMarkerId);
  const selectedMarker = markers.find(({ id }) => id === selectedMarkerId);
  // The selected place is gone after its point was deleted or the content was updated.
  const selection = selectedMarkerId !== null && !selectedMarker ? null : storedSelection;
  const isOpen = selection !== null;

  const selectMarker = useCallback(
    (markerId: string) => select(markers.find(({ id }) => id === markerId)?.selection ?? null),
    [markers],
  );

  /** A tap on the chart closes an open sheet, and otherwise shows the rules at that spot. */
  const selectPosition = useCallback(
    (position: LatLon) => select(isOpen ? null : { kind: 'rules', position }),
    [isOpen],
  );

  return {
    selection,
    selectedMarkerId,
    selectedPosition:
      selection?.kind === 'rules' ? selection.position : (selectedMarker?.position ?? null),
    markers,
    select,
    selectMarker,
    selectPosition,
  };
}
