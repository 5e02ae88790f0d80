import * as fc from 'fast-check';
import { createFakeServices } from '../../../../test/fakes/fakeServices';
import { createFix, emitFix } from '../../../../test/fakes/fixes';
import type { LocationAccess } from '../../../shared/services/location';
import { createPositionStore } from './createPositionStore';

async function startStore(access: LocationAccess = 'granted') {
  const services = createFakeServices();
  services.location.access = access;
  const store = createPositionStore(services);
  await store.getState().start();
  return { services, store };
}

function flushPromises() {
  return new Promise(setImmediate);
}

describe('fixes', () => {
  it('publishes every fix of a batch once, in timestamp order', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(fc.nat(20)), async (timestamps) => {
        const { services, store } = await startStore();
        const published: unknown[] = [];
        store.subscribe(({ motion }) => published.push(motion?.fix.timestampMs));

        services.location.emitFixes(timestamps.map((timestampMs) => createFix({ timestampMs })));

        expect(published).toEqual([...new Set(timestamps)].sort((first, second) => first - second));
      }),
    );
  });

  it('replaces a watcher that has delivered nothing for 15 s', async () => {
    const { services } = await startStore();
    emitFix(services);
    const watchFixes = jest.spyOn(services.location, 'watchFixes');

    services.clock.advance(15_000);
    await flushPromises();

    expect([watchFixes.mock.calls.length, services.location.getWatcherCount()]).toEqual([1, 1]);
  });

  it('keeps the last position when an invalid fix arrives', async () => {
    const { services, store } = await startStore();
    emitFix(services);
    const { motion } = store.getState();

    emitFix(services, { lat: 0, lon: 0 });

    expect(store.getState().motion).toBe(motion);
  });

  it('recovers from one timestamp far in the future', async () => {
    const { services, store } = await startStore();
    emitFix(services, { speedMps: 9, timestampMs: services.clock.getTimeMs() + 3_600_000 });

    emitFix(services, { speedMps: 2 });

    expect(store.getState().motion?.speedMps).toBe(2);
  });

  it('follows the fixes after the clock was set back', async () => {
    const { services, store } = await startStore();
    emitFix(services, { speedMps: 9 });
    services.clock.setTimeMs(services.clock.getTimeMs() - 3_600_000);

    emitFix(services, { speedMps: 2 });

    expect(store.getState().motion?.speedMps).toBe(2);
  });

  it('passes batches on to a listener unvalidated', async () => {
    const { services, store } = await startStore();
    const listener = jest.fn();
    store.getState().subscribeToFixes(listener);
    const batch = [createFix({ timestampMs: 2 }), createFix({ accuracyM: 0 })];

    services.location.emitFixes(batch);

    expect(listener.mock.calls).toEqual([[batch]]);
  });
});

describe('staleness', () => {
  it.each([
    [14_999, false],
    [15_000, true],
  ])('after %d ms without a fix is %s', async (durationMs, expected) => {
    const { services, store } = await startStore();
    emitFix(services);

    services.clock.advance(durationMs);

    expect(store.getState().isStale).toBe(expected);
  });

  it('is not postponed by dropped fixes', async () => {
    const { services, store } = await startStore();
    emitFix(services);

    for (let second = 0; second < 15; second++) emitFix(services, { accuracyM: 0 });

    expect(store.getState().isStale).toBe(true);
  });

  it('ends with the next fix', async () => {
    const { services, store } = await startStore();
    emitFix(services);
    services.clock.advance(20_000);

    emitFix(services);

    expect(store.getState().isStale).toBe(false);
  });
});

describe('watcher', () => {
  it('does not start without access', async () => {
    const { services } = await startStore('denied');

    expect(services.location.getWatcherCount()).toBe(0);
  });

  it('stops in the background', async () => {
    const { services } = await startStore();

    services.appState.setForeground(false);
    await flushPromises();

    expect(services.location.getWatcherCount()).toBe(0);
  });

  it('runs once in the foreground and never in the background, after any switches', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(fc.boolean(), { minLength: 1 }), async (foregroundStates) => {
        const { services } = await startStore();

        foregroundStates.forEach(services.appState.setForeground);
        await flushPromises();

        expect(services.location.getWatcherCount()).toBe(foregroundStates.at(-1) ? 1 : 0);
      }),
    );
  });

  it('is tried again 5 s after it failed to start', async () => {
    const services = createFakeServices();
    jest.spyOn(services.location, 'watchFixes').mockRejectedValueOnce(new Error('No provider'));
    await createPositionStore(services).getState().start();

    services.clock.advance(5000);
    await flushPromises();

    expect(services.location.getWatcherCount()).toBe(1);
  });
});

describe('access', () => {
  it('starts the watcher when the user accepts the prompt', async () => {
    const { services, store } = await startStore('undetermined');

    await store.getState().enableLocation();

    expect(services.location.getWatcherCount()).toBe(1);
  });

  it("opens the app's settings when the prompt is blocked", async () => {
    const { services, store } = await startStore('blocked');

    await store.getState().enableLocation();

    expect(services.links.openedSettingsCount).toBe(1);
  });

  it('opens the location settings when the services are off', async () => {
    const { services, store } = await startStore('servicesOff');

    await store.getState().enableLocation();

    expect(services.location.openedSettingsCount).toBe(1);
  });

  it('is read again when the user returns from the system settings', async () => {
    const { services, store } = await startStore('blocked');
    services.appState.setForeground(false);
    services.location.access = 'granted';

    services.appState.setForeground(true);
    await flushPromises();

    expect(store.getState().access).toBe('granted');
  });

  it('forgets the position when the services are switched off under way', async () => {
    const { services, store } = await startStore();
    emitFix(services);
    services.location.access = 'servicesOff';

    services.clock.advance(15_000);
    await flushPromises();

    expect(store.getState()).toMatchObject({ access: 'servicesOff', motion: null });
  });

  it('notices services that are switched on without the app leaving the foreground', async () => {
    const { services } = await startStore('servicesOff');
    services.location.access = 'granted';

    services.clock.advance(5000);
    await flushPromises();

    expect(services.location.getWatcherCount()).toBe(1);
  });
});
