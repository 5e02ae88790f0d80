import { createSettingsStore } from '../../src/features/settings/core';
import { createFakeServices } from '../fakes/fakeServices';
import { startPointsStore } from '../fakes/points';
import pointRowsV1 from '../fixtures/storage/points-v1.json';
import settingsRowsV1 from '../fixtures/storage/settings-v1.json';

// The fixtures are what released versions wrote. Never edit one: add a migration instead.

function createServicesWithRows(rows: Record<string, string>) {
  const services = createFakeServices();
  for (const [key, value] of Object.entries(rows)) services.storage.rows.set(key, value);
  return services;
}

it('opens every point of format version 1 with all its fields', async () => {
  const { store } = await startPointsStore(createServicesWithRows(pointRowsV1));

  const expectedPoints = Object.values(pointRowsV1).map((row) => JSON.parse(row).data);
  expect(store.getState()).toMatchObject({ points: expectedPoints, unreadableIds: [] });
});

it('opens the settings of format version 1 with all their fields', async () => {
  const store = createSettingsStore(createServicesWithRows(settingsRowsV1));

  await store.getState().load();

  const expectedSettings = JSON.parse(settingsRowsV1.settings).data;
  expect(store.getState()).toMatchObject({ settings: expectedSettings, storageError: null });
});
