import type { LatLon } from '../../../shared/geo/coordinates';
import { useCoarsePosition, usePositionStore } from '../../position';

export const MIN_MOVE_M = 10;

/** Returns the user's position to within 10 m, or null while there is no current fix. */
export function useLivePosition(): LatLon | null {
  const position = useCoarsePosition(MIN_MOVE_M);
  const isStale = usePositionStore((state) => state.isStale);
  return isStale ? null : position;
}
