import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Shoreline } from '../../../shared/map/shorelineSchema';
import type { ContentBundle } from '../services/bundleSchema';

export interface Content {
  bundle: ContentBundle;
  shoreline: Shoreline;
}

export interface ContentState extends Content {
  /** Puts the validated `bundle` in use if its `publishedAt` is later; returns whether it did. */
  applyNewerBundle: (bundle: ContentBundle) => boolean;
}

export type ContentStore = StoreApi<ContentState>;

export function createContentStore(shippedContent: Content): ContentStore {
  return createStore<ContentState>((set, get) => ({
    ...shippedContent,

    applyNewerBundle(bundle) {
      const isNewer = Date.parse(bundle.publishedAt) > Date.parse(get().bundle.publishedAt);
      if (isNewer) set({ bundle });
      return isNewer;
    },
  }));
}
