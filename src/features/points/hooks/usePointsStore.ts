import { createStoreContext } from '../../../shared/store/createStoreContext';
import type { UserPoint } from '../services/pointSchema';
import type { PointsState } from '../store/pointsState';

export const { Context: PointsContext, useSelector: usePointsStore } =
  createStoreContext<PointsState>('PointsContext');

/** Returns all points, newest first. The array changes only when a point does. */
export function usePoints(): readonly UserPoint[] {
  return usePointsStore((state) => state.points);
}
