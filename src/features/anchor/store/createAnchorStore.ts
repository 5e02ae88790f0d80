import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../../shared/services/services';

export interface AnchorState {
  isWatching: boolean;
  /** Stops a running watch and removes its stored state. */
  deleteStoredData: () => Promise<void>;
  start: () => Promise<void>;
}

export function createAnchorStore(_dependencies: { services: Services }): StoreApi<AnchorState> {
  return createStore<AnchorState>(() => ({
    isWatching: false,
    deleteStoredData: async () => {},
    start: async () => {},
  }));
}
