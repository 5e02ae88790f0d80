import { createFakeServices } from '../../../../test/fakes/fakeServices';
import { GAUGE_CACHE_KEY } from '../services/gaugeCache';
import { createGaugesStore } from './createGaugesStore';

const MINUTE_MS = 60_000;

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

async function startStore(services = createFakeServices()) {
  const store = createGaugesStore({ services });
  await store.getState().start();
  await flushPromises();
  return { services, store };
}

it('loads the values at launch', async () => {
  const { store } = await startStore();

  expect(store.getState().cache[2209].level?.value).toBe(405.82);
});

it('has the cached values after a restart offline', async () => {
  const { services, store } = await startStore();
  services.network.setOnline(false);

  const { store: restartedStore } = await startStore(services);

  expect(restartedStore.getState().cache).toEqual(store.getState().cache);
});

it('replaces an unreadable cache', async () => {
  const services = createFakeServices();
  services.storage.rows.set(GAUGE_CACHE_KEY, '{"formatVersion":1,"data":');

  await startStore(services);

  expect(services.storage.rows.get(GAUGE_CACHE_KEY)).toContain('405.82');
});

it('shows the values although they cannot be stored', async () => {
  const services = createFakeServices();
  services.storage.isWriteFailing = true;

  const { store } = await startStore(services);

  expect(store.getState().cache[2104].temperature?.value).toBe(5.8);
});

it('does not count a failed history request as a failure', async () => {
  const services = createFakeServices();
  services.gaugeSource.isHistoryFailing = true;

  const { store } = await startStore(services);

  expect(store.getState()).toMatchObject({ hasFailed: false, isHistoryLoading: false });
});

it('sends no request until the device is online', async () => {
  const services = createFakeServices();
  services.network.setOnline(false);
  await startStore(services);
  expect(services.gaugeSource.requestCount).toBe(0);

  services.network.setOnline(true);

  expect(services.gaugeSource.requestCount).toBe(1);
});

it.each([
  [4, 1],
  [5, 2],
])('on return to the foreground after %d minutes has sent %d requests', async (minutes, count) => {
  const { services } = await startStore();
  services.appState.setForeground(false);
  services.clock.advance(minutes * MINUTE_MS);

  services.appState.setForeground(true);

  expect(services.gaugeSource.requestCount).toBe(count);
});

it('sends at most 3 requests a minute', async () => {
  const { services, store } = await startStore();

  for (let pullIndex = 0; pullIndex < 10; pullIndex++) await store.getState().refresh();

  expect(services.gaugeSource.requestCount).toBe(3);
});

it('shares one request between simultaneous refreshes', async () => {
  const { services, store } = await startStore();

  await Promise.all([store.getState().refresh(), store.getState().refresh()]);

  expect(services.gaugeSource.requestCount).toBe(2);
});

it('still refreshes after the clock was set back', async () => {
  const { services, store } = await startStore();
  services.clock.setTimeMs(services.clock.getTimeMs() - 600 * MINUTE_MS);
  services.gaugeSource.gauges[0].levelM = 405.9;

  await store.getState().refreshIfDue();

  expect(store.getState().cache[2209].level?.value).toBe(405.9);
});
