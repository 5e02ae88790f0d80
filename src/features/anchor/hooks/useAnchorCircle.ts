import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useTheme } from '../../../shared/design/theme';
import type { MapCircle } from '../../../shared/map/mapTypes';
import { useAnchorStore } from './useAnchorStore';

/** Returns the watch's circle for the map. A fix neither changes it nor re-renders the caller. */
export function useAnchorCircle(): MapCircle | null {
  const { colors } = useTheme();
  const { state, lat, lon, radiusM } = useAnchorStore(
    useShallow(({ watch }) => ({
      state: watch.state,
      lat: watch.dropLat,
      lon: watch.dropLon,
      radiusM: watch.radiusM,
    })),
  );
  return useMemo(() => {
    if (state === 'off') return null;
    const color = state === 'armed' ? colors.safe : colors.danger;
    return { center: { lat, lon }, radiusM, color };
  }, [colors, lat, lon, radiusM, state]);
}
