import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { LatLon } from '../../../shared/geo/coordinates';
import { getDistanceM } from '../../../shared/geo/measure';
import { createStoreContext } from '../../../shared/store/createStoreContext';
import type { PositionState } from '../store/createPositionStore';

export const {
  Context: PositionContext,
  useSelector: usePositionStore,
  useStoreApi: usePositionStoreApi,
} = createStoreContext<PositionState>('PositionContext');

/**
 * Returns the user's position, renewed only after a move of `minMoveM` and only while the screen
 * has the focus. With `Infinity` it is taken once per visit, so that a list keeps its order.
 */
export function useCoarsePosition(minMoveM: number): LatLon | null {
  const store = usePositionStoreApi();
  const [position, setPosition] = useState<LatLon | null>(store.getState().motion?.fix ?? null);

  const subscribeToPosition = useCallback(() => {
    let lastPosition: LatLon | null = null;
    function updatePosition({ motion }: PositionState) {
      const fix = motion?.fix ?? null;
      if (fix && lastPosition && getDistanceM(lastPosition, fix) < minMoveM) return;
      lastPosition = fix;
      setPosition(fix);
    }
    updatePosition(store.getState());
    return store.subscribe(updatePosition);
  }, [minMoveM, store]);
  useFocusEffect(subscribeToPosition);

  return position;
}
