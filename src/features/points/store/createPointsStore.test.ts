import { createFakeServices } from '../../../../test/fakes/fakeServices';
import {
  createPoint,
  createPoints,
  createServicesWithPoints,
  startPointsStore,
} from '../../../../test/fakes/points';
import { createPointsStore } from './createPointsStore';

const point = createPoint(0);

describe('saving', () => {
  it('keeps markup, quotes, emoji and line breaks across a restart', async () => {
    const text = `<b> & "a" 'b' 🌊\r\nend`;
    const { services, store } = await startPointsStore();
    await store.getState().savePoint('id', { ...point, name: text, note: text });

    const { getPoints } = await startPointsStore(services);

    expect(getPoints()).toMatchObject([{ name: text, note: text }]);
  });

  it('keeps 1,100 points with 2,000-character notes across a restart', async () => {
    const { services, store, getPoints } = await startPointsStore();
    for (const draft of createPoints(1100, { note: 'ä'.repeat(2000) })) {
      await store.getState().savePoint(draft.id, draft);
    }

    const restarted = await startPointsStore(services);

    expect(restarted.getPoints()).toHaveLength(1100);
    expect(restarted.getPoints()).toEqual(getPoints());
  });

  it('writes one record, however many points there are', async () => {
    const { services, store } = await startPointsStore(createServicesWithPoints(createPoints(500)));

    await store.getState().savePoint('id', point);

    expect(services.storage.writtenRowCount).toBe(1);
  });

  it('keeps createdAt and renews updatedAt on an edit', async () => {
    const { store, getPoints } = await startPointsStore(createServicesWithPoints([point]));

    await store.getState().savePoint(point.id, { ...point, name: 'Renamed' });

    expect(getPoints()).toEqual([
      { ...point, name: 'Renamed', updatedAt: '2027-01-11T08:41:00.000Z' },
    ]);
  });

  it('rejects an invalid draft and writes nothing', async () => {
    const { services, store } = await startPointsStore();

    await expect(store.getState().savePoint('id', { ...point, lat: 48 })).rejects.toThrow(
      'outsideCoverage',
    );
    expect(services.storage.rows.size).toBe(0);
  });

  it('rejects a failed write and keeps the stored version', async () => {
    const { services, store, getPoints } = await startPointsStore(
      createServicesWithPoints([point]),
    );
    services.storage.isWriteFailing = true;

    await expect(store.getState().savePoint(point.id, { ...point, name: 'New' })).rejects.toThrow();
    expect(getPoints()).toEqual([point]);
  });

  it('keeps a point that is saved while the others are still loading', async () => {
    const store = createPointsStore({ services: createServicesWithPoints(createPoints(300)) });

    await Promise.all([store.getState().start(), store.getState().savePoint('id', point)]);

    expect(store.getState().points).toHaveLength(301);
  });
});

describe('loading', () => {
  const unreadableValues = [
    ['damaged JSON', '{"formatVersion":1,"da'],
    ['a missing field', '{"formatVersion":1,"data":{"id":"bad"}}'],
    ['a later format', JSON.stringify({ formatVersion: 2, data: { ...point, id: 'bad' } })],
    ['the id of another record', JSON.stringify({ formatVersion: 1, data: point })],
    ['a row over 2 MB', 'x'.repeat(3_000_000)],
  ];

  it.each(unreadableValues)('skips only a record with %s, untouched', async (_name, value) => {
    const services = createServicesWithPoints(createPoints(3));
    services.storage.rows.set('point:bad', value);

    const { store, getPoints } = await startPointsStore(services);

    expect(getPoints()).toHaveLength(3);
    expect(store.getState().unreadableIds).toEqual(['bad']);
    expect(services.storage.rows.get('point:bad')).toBe(value);
  });

  it('reports a storage whose keys cannot be listed', async () => {
    const services = createFakeServices();
    jest.spyOn(services.storage, 'getKeys').mockRejectedValue(new Error('Database error'));

    const { store } = await startPointsStore(services);

    expect(store.getState().loadStatus).toBe('failed');
  });
});

describe('deleting', () => {
  it('removes one point for good', async () => {
    const { services, store } = await startPointsStore(createServicesWithPoints(createPoints(2)));

    await store.getState().deletePoint(point.id);

    expect((await startPointsStore(services)).getPoints()).toEqual([createPoint(1)]);
  });

  it('keeps the point when the write fails', async () => {
    const { services, store, getPoints } = await startPointsStore(
      createServicesWithPoints([point]),
    );
    services.storage.isWriteFailing = true;

    await expect(store.getState().deletePoint(point.id)).rejects.toThrow();
    expect(getPoints()).toEqual([point]);
  });

  it('removes readable and unreadable points, and no other key', async () => {
    const services = createServicesWithPoints([point]);
    services.storage.rows.set('point:bad', 'x'.repeat(3_000_000)).set('gauges', '{}');
    const { store } = await startPointsStore(services);

    await store.getState().deleteStoredData();

    expect([...services.storage.rows.keys()]).toEqual(['gauges']);
  });

  it('removes exported files from the cache', async () => {
    const { services, store } = await startPointsStore(createServicesWithPoints([point]));
    await store.getState().exportGpx();

    await store.getState().deleteStoredData();

    expect(services.gpxExchange.cachedFileCount).toBe(0);
  });

  it('leaves nothing of an import that is still running', async () => {
    const { services, store, importFile } = await startPointsStore();
    let deletion = Promise.resolve();
    const unsubscribe = store.subscribe(({ transfer }) => {
      if (transfer?.kind !== 'import' || transfer.progress === 0) return;
      unsubscribe();
      deletion = store.getState().deleteStoredData();
    });
    const waypoints = createPoints(250).map(({ lat, lon }) => `<wpt lat="${lat}" lon="${lon}"/>`);

    await importFile(`<gpx>${waypoints.join('')}</gpx>`);
    await deletion;

    expect(services.storage.writtenRowCount).toBe(250);
    expect(services.storage.rows.size).toBe(0);
  });
});
