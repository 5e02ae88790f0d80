import { useMemo, useState } from 'react';
import { getDistanceM, sortByDistance } from '../../../shared/geo/measure';
import { useCoarsePosition } from '../../position';
import { searchPoints } from '../services/pointList';
import { MIN_MOVE_M, useLivePosition } from './useLivePosition';
import { usePoints } from './usePointsStore';

/** After a move of this distance the list offers to sort again. */
const OUTDATED_ORDER_DISTANCE_M = 200;

/**
 * Returns the points that match `query`, nearest first or, without a fix, newest first. The order
 * is taken when the list opens and changes only on request, so that no row moves under a finger.
 */
export function usePointList(query: string) {
  const points = usePoints();
  const position = useLivePosition();
  const lastKnownPosition = useCoarsePosition(MIN_MOVE_M);
  const [sortOrigin, setSortOrigin] = useState(position);

  const sortedPoints = useMemo(
    () => sortByDistance(points, sortOrigin).map(({ item }) => item),
    [points, sortOrigin],
  );
  const matchingPoints = useMemo(() => searchPoints(sortedPoints, query), [query, sortedPoints]);

  return {
    matchingPoints,
    // Distances neither appear nor vanish by themselves, as that would change the rows' heights.
    distanceOrigin: sortOrigin && lastKnownPosition,
    isSortedByDistance: sortOrigin !== null,
    isOrderOutdated:
      position !== null &&
      (sortOrigin === null || getDistanceM(sortOrigin, position) > OUTDATED_ORDER_DISTANCE_M),
    sortFromPosition: () => setSortOrigin(position),
  };
}
