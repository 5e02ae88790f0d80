import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LatLon } from '../../../shared/geo/coordinates';
import type { MapMarker } from '../../../shared/map/mapTypes';
import type { MapFocus } from '../../../shared/navigation/routes';
import { getMarkerId, type Selection } from '../services/selection';
import { useMarkers } from './useMarkers';

const SPOT_MARKER_ID = 'spot';

/** Holds what the sheet shows, chosen by a tap or by the `focus` that another screen sends. */
export function useSelection(focus: MapFocus | undefined) {
  const { t } = useTranslation();
  const [storedSelection, select] = useState<Selection | null>(null);
  const [handledFocus, setHandledFocus] = useState<MapFocus>();
  if (focus && focus !== handledFocus) {
    setHandledFocus(focus);
    select(focus);
  }

  const selectedMarkerId =
    storedSelection && 'id' in storedSelection ? getMarkerId(storedSelection) : null;
  const placeMarkers = useMarkers(selectedMarkerId);
  const selectedMarker = placeMarkers.find(({ id }) => id === selectedMarkerId);
  // The selected place is gone after its point was deleted or the content was updated.
  const selection = selectedMarkerId !== null && !selectedMarker ? null : storedSelection;
  const isOpen = selection !== null;

  const selectMarker = useCallback(
    (markerId: string) => select(placeMarkers.find(({ id }) => id === markerId)?.selection ?? null),
    [placeMarkers],
  );

  /** A tap on the chart closes an open sheet, and otherwise shows the rules at that spot. */
  const selectPosition = useCallback(
    (position: LatLon) => select(isOpen ? null : { kind: 'spot', position }),
    [isOpen],
  );

  const spotPosition = selection?.kind === 'spot' ? selection.position : null;
  const spotLabel = t('zones.detail.title');
  const markers = useMemo((): MapMarker[] => {
    if (!spotPosition) return placeMarkers;
    const spotMarker = { id: SPOT_MARKER_ID, label: spotLabel, position: spotPosition };
    return [{ ...spotMarker, kind: 'spot' }, ...placeMarkers];
  }, [placeMarkers, spotLabel, spotPosition]);

  return {
    selection,
    selectedMarkerId: spotPosition ? SPOT_MARKER_ID : selectedMarkerId,
    selectedPosition: spotPosition ?? selectedMarker?.position ?? null,
    markers,
    select,
    selectMarker,
    selectPosition,
  };
}
