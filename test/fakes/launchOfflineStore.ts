import { createContentStore } from '../../src/features/content/core';
import { createOfflineStore } from '../../src/features/offline/core';
import { createSettingsStore } from '../../src/features/settings/core';
import type { Shoreline } from '../../src/shared/map/shorelineSchema';
import { createContentClient } from '../../src/shared/services/createContentClient';
import type { FakeServices } from './fakeServices';
import { createMinimalBundle } from './hostedContent';

/** Starts the offline store as a new process would, with the real HTTP client for `contentUrl`. */
export async function launchOfflineStore(
  services: FakeServices,
  contentUrl: string,
  shippedBundle = createMinimalBundle(),
) {
  const contentClient = createContentClient({ contentUrl, fetch, clock: services.clock });
  const content = createContentStore({ bundle: shippedBundle, shoreline: {} as Shoreline });
  const settings = createSettingsStore(services);
  const offline = createOfflineStore({
    services: { ...services, contentClient },
    content,
    settings,
  });
  await settings.getState().load();
  await offline.getState().start();
  return {
    offline,
    settings,
    getBundle: () => content.getState().bundle,
    /** Returns the file that the overlay's URL for `tilePath` ("z/x/y.png") names. */
    readTile(tilePath: string) {
      const urlTemplate = offline.getState().tileOverlay?.urlTemplate ?? '';
      const url = urlTemplate.replace('{z}/{x}/{y}.png', tilePath);
      return services.fileStore.files.get(url.replace('file:///content/', ''));
    },
    /** Resolves at the first state that satisfies `predicate`. */
    waitUntil: (predicate: (state: ReturnType<typeof offline.getState>) => boolean) =>
      new Promise<void>((resolve) => {
        if (predicate(offline.getState())) resolve();
        offline.subscribe((state) => predicate(state) && resolve());
      }),
  };
}
