import { useMemo } from 'react';
import { useTheme } from '../../../shared/design/theme';
import { useContentStore } from '../../content';
import { useSetting } from '../../settings';
import { createZoneOverlays, type ZoneOverlays } from '../services/zoneOverlays';
import { useZonesStore } from './useZonesStore';

/** Returns the zone layers for MapView. A fix neither changes them nor re-renders the caller. */
export function useZoneOverlays(): ZoneOverlays {
  const zones = useContentStore((state) => state.bundle.zones);
  const date = useZonesStore((state) => state.date);
  const hiddenLayers = useSetting('hiddenLayers');
  const sport = useSetting('sport');
  const colors = useTheme().chartColors;
  return useMemo(
    () => createZoneOverlays(zones, { hiddenLayers, sport, date, colors }),
    [zones, hiddenLayers, sport, date, colors],
  );
}
