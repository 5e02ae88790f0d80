import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../../shared/services/services';

export interface ZonesState {
  start: () => Promise<void>;
}

export function createZonesStore(_dependencies: { services: Services }): StoreApi<ZonesState> {
  return createStore<ZonesState>(() => ({ start: async () => {} }));
}
