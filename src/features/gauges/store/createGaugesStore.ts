import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../../shared/services/services';

export interface GaugesState {
  start: () => Promise<void>;
}

export function createGaugesStore(_dependencies: { services: Services }): StoreApi<GaugesState> {
  return createStore<GaugesState>(() => ({ start: async () => {} }));
}
