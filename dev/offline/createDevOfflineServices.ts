import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';
import { computeSha256 } from '../../src/native/offline/computeSha256';
import { fileStore } from '../../src/native/offline/fileStore';
import {
  createContentClient,
  type StreamingFetch,
} from '../../src/shared/services/createContentClient';
import type { OfflineServices } from '../../src/shared/services/offlineServices';
import { systemClock } from '../../src/shared/services/systemClock';
import type { Simulator } from '../simulator/createSimulator';
import { createBrowserFileStore } from './createBrowserFileStore';

/** Requests fail while `simulator` is offline, and going offline cuts those in progress. */
function createSimulatedFetch(simulator: Simulator): StreamingFetch {
  let connection = new AbortController();
  simulator.subscribe(({ isOnline }) => {
    if (isOnline) return;
    connection.abort();
    connection = new AbortController();
  });

  return async (url, options) => {
    if (!simulator.getState().isOnline) throw new TypeError('The simulator is offline');
    return fetch(url, { ...options, signal: AbortSignal.any([options.signal, connection.signal]) });
  };
}

export function createDevOfflineServices(simulator: Simulator): OfflineServices {
  const contentUrl = process.env.EXPO_PUBLIC_CONTENT_URL;
  return {
    contentClient: contentUrl
      ? createContentClient({
          contentUrl,
          fetch: createSimulatedFetch(simulator),
          clock: systemClock,
        })
      : null,
    fileStore: Platform.OS === 'web' ? createBrowserFileStore() : fileStore,
    computeSha256,
  };
}
