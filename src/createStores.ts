import { createAnchorStore } from './features/anchor/core';
import { createContentStore, type Content } from './features/content/core';
import { createGaugesStore } from './features/gauges/core';
import { createOfflineStore } from './features/offline/core';
import { createPointsStore } from './features/points/core';
import { createPositionStore } from './features/position/core';
import { createSettingsStore } from './features/settings/core';
import { createZonesStore } from './features/zones/core';
import { createI18n } from './shared/i18n/createI18n';
import type { Services } from './shared/services/services';

/**
 * Builds and connects every store, without React and without starting any work: the background
 * location task drives the anchor store in a process that may never show a screen.
 */
export function createStores(services: Services, shippedContent: Content) {
  const settings = createSettingsStore(services);
  const content = createContentStore(shippedContent);
  const position = createPositionStore(services);

  const i18n = createI18n(settings.getState().settings.language);
  settings.subscribe(({ settings: { language } }) => {
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });

  const dependencies = { services, i18n, settings, content, position };
  return {
    i18n,
    settings,
    content,
    position,
    zones: createZonesStore(dependencies),
    anchor: createAnchorStore(dependencies),
    points: createPointsStore(dependencies),
    gauges: createGaugesStore(dependencies),
    offline: createOfflineStore(dependencies),
  };
}

export type Stores = ReturnType<typeof createStores>;

const startedStores = new WeakSet<Stores>();

/**
 * Starts the work of an app that is on screen. Each store handles its own failures. A second call
 * does nothing: Android mounts the app again in the same process when it recreates the activity.
 */
export async function startStores(stores: Stores): Promise<void> {
  if (startedStores.has(stores)) return;
  startedStores.add(stores);
  const { settings, position, zones, anchor, points, gauges, offline } = stores;
  await settings.getState().load();
  await Promise.all(
    [anchor, zones, position, points, gauges, offline].map((store) => store.getState().start()),
  );
}
