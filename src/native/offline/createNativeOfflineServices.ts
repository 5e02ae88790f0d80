import { fetch } from 'expo/fetch';
import Constants from 'expo-constants';
import { createContentClient } from '../../shared/services/createContentClient';
import type { OfflineServices } from '../../shared/services/offlineServices';
import { systemClock } from '../../shared/services/systemClock';
import { computeSha256 } from './computeSha256';
import { fileStore } from './fileStore';

export function createNativeOfflineServices(): OfflineServices {
  const contentUrl: unknown = Constants.expoConfig?.extra?.contentUrl;
  return {
    contentClient:
      typeof contentUrl === 'string'
        ? createContentClient({ contentUrl, fetch, clock: systemClock })
        : null,
    fileStore,
    computeSha256,
  };
}
