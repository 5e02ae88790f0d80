import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TileOverlay } from '../../../shared/map/mapTypes';
import type { Services } from '../../../shared/services/services';

export interface OfflineState {
  tileOverlay: TileOverlay | null;
  start: () => Promise<void>;
}

export function createOfflineStore(_dependencies: { services: Services }): StoreApi<OfflineState> {
  return createStore<OfflineState>(() => ({ tileOverlay: null, start: async () => {} }));
}
