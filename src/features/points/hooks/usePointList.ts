import { useMemo, useState } from 'react';
import { getDistanceM, sortByDistance } from '../../../shared/geo/measure';
import { searchPoints } from '../services/pointList';
import { useLivePosition } from './useLivePosition';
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
  const [sortOrigin, setSortOrigin] = useState(position);

  const sortedPoints = useMemo(
    () => sortByDistance(points, sortOrigin).map(({ item }) => item),
    [points, sortOrigin],
  );
  const matchingPoints = useMemo(() => searchPoints(sortedPoints, query), [query, sortedPoints]);

  return {
    matchingPoints,
    position,
    isSortedByDistance: sortOrigin !== null,
    isOrderOutdated:
      position !== null &&
      (sortOrigin === null || getDistanceM(sortOrigin, position) > OUTDATED_ORDER_DISTANCE_M),
    sortFromPosition: () => setSortOrigin(position),
  };
}
