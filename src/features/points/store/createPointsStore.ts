import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../../shared/services/services';

export interface PointsState {
  start: () => Promise<void>;
}

export function createPointsStore(_dependencies: { services: Services }): StoreApi<PointsState> {
  return createStore<PointsState>(() => ({ start: async () => {} }));
}
