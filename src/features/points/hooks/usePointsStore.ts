import { createStoreContext } from '../../../shared/store/createStoreContext';
import type { PointsState } from '../store/createPointsStore';

export const { Context: PointsContext, useSelector: usePointsStore } =
  createStoreContext<PointsState>('PointsContext');
