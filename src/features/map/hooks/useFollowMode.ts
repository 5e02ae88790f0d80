import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { LatLon } from '../../../shared/geo/coordinates';
import { isInsideCoverage } from '../../../shared/geo/coverage';
import { useServices } from '../../../shared/services/ServicesContext';
import { usePositionStoreApi } from '../../position';
import type { PositionState } from '../../position/core';

const KEEP_AWAKE_TAG = 'followMode';

/**
 * While `isEnabled` and the map has the focus, calls `centerOn` for every fix on the chart and
 * keeps the screen on for a moving boat. It subscribes outside React: a fix re-renders nothing.
 */
export function useFollowMode(isEnabled: boolean, centerOn: (position: LatLon) => void): void {
  const { keepAwake } = useServices();
  const positionStore = usePositionStoreApi();

  const startFollowing = useCallback(() => {
    if (!isEnabled) return;
    let isAwake = false;

    function setAwake(shouldStayAwake: boolean) {
      if (shouldStayAwake !== isAwake) keepAwake.setEnabled(KEEP_AWAKE_TAG, shouldStayAwake);
      isAwake = shouldStayAwake;
    }

    function followBoat({ motion, isStale }: PositionState) {
      if (!motion || !isInsideCoverage(motion.fix)) return setAwake(false);
      setAwake(!isStale && Boolean(motion.speedMps));
      centerOn(motion.fix);
    }

    followBoat(positionStore.getState());
    const unsubscribe = positionStore.subscribe(followBoat);
    return () => {
      unsubscribe();
      setAwake(false);
    };
  }, [centerOn, isEnabled, keepAwake, positionStore]);

  useFocusEffect(startFollowing);
}
