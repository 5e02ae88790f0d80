import { createContentStore, type Content, type Zone } from '../../src/features/content/core';
import { createPositionStore } from '../../src/features/position/core';
import { createSettingsStore, type Settings } from '../../src/features/settings/core';
import { createZonesStore } from '../../src/features/zones/core';
import { toMps } from '../../src/shared/geo/units';
import type { Fix } from '../../src/shared/services/location';
import { createFakeServices } from './fakeServices';
import { emitFix } from './fixes';
import { createZoneContent } from './zoneContent';

interface HarnessOptions {
  zones?: Zone[];
  /** Replaces the square lake and its `zones`. */
  content?: Content;
  settings?: Partial<Settings>;
  startTime?: string;
}

/** Starts the zones store and the stores that it reads, on fake services. */
export async function startZonesStore(options: HarnessOptions) {
  const services = createFakeServices(options.startTime);
  const content = createContentStore(options.content ?? createZoneContent(options.zones ?? []));
  const position = createPositionStore(services);
  const settings = createSettingsStore(services);
  const store = createZonesStore({ services, content, position, settings });
  await settings.getState().update(options.settings ?? {});
  await Promise.all([store.getState().start(), position.getState().start()]);

  /** Delivers `count` fixes at `speedKmh`, one a second: they span `count - 1` seconds. */
  function sendFixes(count: number, speedKmh: number, overrides: Partial<Fix> = {}) {
    for (let fixIndex = 0; fixIndex < count; fixIndex++) {
      emitFix(services, { speedMps: toMps(speedKmh), ...overrides });
    }
  }

  return { services, content, settings, getState: store.getState, sendFixes };
}
