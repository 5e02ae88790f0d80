import { createPointsStore, type UserPoint } from '../../src/features/points/core';
import { serializePoint } from '../../src/features/points/services/pointStorage';
import { createFakeServices, type FakeServices } from './fakeServices';

/** Returns a point whose id, name, position and time follow from `index`. */
export function createPoint(index: number, overrides: Partial<UserPoint> = {}): UserPoint {
  const createdAt = new Date(Date.UTC(2026, 5, 1) + index * 60_000).toISOString();
  return {
    id: `11111111-1111-4111-8111-${String(index).padStart(12, '0')}`,
    name: `Point ${index}`,
    note: '',
    category: 'other',
    lat: (47_200_000 + ((index * 7919) % 100_000)) / 1e6,
    lon: (8_600_000 + ((index * 104_729) % 200_000)) / 1e6,
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

export function createPoints(count: number, overrides: Partial<UserPoint> = {}): UserPoint[] {
  return Array.from({ length: count }, (_, index) => createPoint(index, overrides));
}

export function createServicesWithPoints(points: readonly UserPoint[]): FakeServices {
  const services = createFakeServices();
  for (const point of points) services.storage.rows.set(...serializePoint(point));
  return services;
}

/** Pass the services of an earlier call to restart on the same storage. */
export async function startPointsStore(services = createFakeServices()) {
  const store = createPointsStore({ services });
  await store.getState().start();

  async function importFile(content: string | Uint8Array) {
    services.gpxExchange.setNextFile(content);
    await store.getState().importGpx();
    return store.getState().transferResult;
  }

  return { services, store, importFile, getPoints: () => store.getState().points };
}
