import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { createGaugesStore } from '../../src/features/gauges/core';
import { isStale } from '../../src/features/gauges/services/gaugeCache';
import { createBafuGaugeSource } from '../../src/native/guide/createBafuGaugeSource';
import { createFakeServices } from '../fakes/fakeServices';

type Responder = (response: ServerResponse) => void;

const NOW = '2027-08-16T10:45:00+02:00';
const LINTH = { id: '2104', time: '2027-08-16T09:30:00+01:00', level: '419.102', danger: '1' };
const LINTH_WITH_TEMPERATURE = { ...LINTH, temperature: '19.84' };
const ZURICH = { ...LINTH, id: '2209', level: '406.013' };
const LATER_TIME = '2027-08-16T09:40:00+01:00';

let respondWithValues: Responder;
let respondWithHistory: Responder;
let requests: Record<string, { headers: IncomingHttpHeaders; body: string }>;

const server = createServer(async (request, response) => {
  requests[request.url!] = { headers: request.headers, body: await text(request) };
  (request.url === '/query' ? respondWithValues : respondWithHistory)(response);
});

function sendJson(json: unknown): Responder {
  return (response) => response.end(JSON.stringify(json));
}

function sendValues(...rows: Record<string, string>[]): Responder {
  const bindings = rows.map((row) =>
    Object.fromEntries(
      Object.entries(row).map(([name, value]) => [name, { type: 'literal', value }]),
    ),
  );
  return sendJson({ head: { vars: [] }, results: { bindings } });
}

function sendHistory(...rows: [parameterName: string, timestamp: string, value: number | null][]) {
  const means = rows.map(([parameterName, timestamp, value]) => ({
    station: { no: '2104' },
    parameterName,
    timestamp,
    value,
  }));
  return sendJson({ data: { water: { observations: { data_1hour_mean: means } } } });
}

/** Returns the real store on the real client, after one successful refresh. */
async function startClient() {
  const services = createFakeServices(NOW);
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const gaugeSource = createBafuGaugeSource({
    currentValuesUrl: `${origin}/query`,
    historyUrl: `${origin}/api`,
    clock: services.clock,
  });
  const store = createGaugesStore({ services: { ...services, gaugeSource } });

  function waitUntil(isDone: () => boolean) {
    return new Promise<void>((resolve) => {
      if (isDone()) resolve();
      store.subscribe(() => isDone() && resolve());
    });
  }
  async function refresh() {
    await store.getState().refresh();
    await waitUntil(() => !store.getState().isHistoryLoading);
    return store.getState();
  }

  await store.getState().start();
  const { cache } = await refresh();
  return { services, gaugeSource, store, cache, refresh };
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => {
  server.closeAllConnections();
  server.close();
});
beforeEach(() => {
  requests = {};
  respondWithValues = sendValues(ZURICH, LINTH_WITH_TEMPERATURE);
  respondWithHistory = sendHistory(['W', '2027-08-16T05:00:00Z', 419.11]);
});

describe('the requests', () => {
  it('ask LINDAS for all four gauges in one form-encoded query', async () => {
    await startClient();

    const { headers, body } = requests['/query'];
    expect(headers).toMatchObject({
      accept: 'application/sparql-results+json',
      'content-type': 'application/x-www-form-urlencoded',
    });
    expect(new URLSearchParams(body).get('query')).toContain('IN ("2209", "2014", "2104", "2118")');
  });

  it('ask the data platform for the last 7 days', async () => {
    await startClient();

    expect(JSON.parse(requests['/api'].body).variables).toEqual({
      stations: ['2209', '2014', '2104', '2118'],
      from: '2027-08-09T08:45:00.000Z',
    });
  });
});

describe('current values', () => {
  it('read "+01:00" in August as an offset, and an absent temperature as null', async () => {
    const { gaugeSource } = await startClient();

    expect((await gaugeSource.fetch())[0]).toEqual({
      id: '2209',
      name: 'Zürich',
      lake: 'zurich',
      levelM: 406.013,
      tempC: null,
      dangerLevel: 1,
      measuredAt: '2027-08-16T08:30:00.000Z',
      fetchedAt: '2027-08-16T08:45:00.000Z',
    });
  });

  it('keep the cached temperature and its time when it is absent', async () => {
    const { cache, refresh } = await startClient();
    respondWithValues = sendValues({ ...LINTH, time: LATER_TIME, level: '419.2' });

    expect((await refresh()).cache[2104]).toMatchObject({
      level: { value: 419.2 },
      temperature: { value: 19.84, timeMs: cache[2104].temperature!.timeMs },
    });
  });

  it('have no danger level when it is undefined', async () => {
    const { refresh } = await startClient();
    respondWithValues = sendValues({
      ...ZURICH,
      time: LATER_TIME,
      danger: 'https://cube.link/Undefined',
    });

    expect((await refresh()).cache[2209]).toMatchObject({
      level: { value: 406.013 },
      dangerLevel: null,
    });
  });

  it('are stale when a freshly fetched row is two days old', async () => {
    respondWithValues = sendValues({ ...ZURICH, time: '2027-08-14T09:30:00+01:00' });
    const { cache } = await startClient();

    expect(isStale(cache[2209].level!, Date.parse(NOW))).toBe(true);
  });

  it('are not replaced by a two-day-old row', async () => {
    const { cache, refresh } = await startClient();
    respondWithValues = sendValues({ ...ZURICH, time: '2027-08-14T09:30:00+01:00', level: '405' });

    expect((await refresh()).cache).toEqual(cache);
  });

  it('keep the gauges that a response leaves out', async () => {
    const { cache, refresh } = await startClient();
    respondWithValues = sendValues({ ...ZURICH, time: LATER_TIME });

    expect((await refresh()).cache[2104]).toEqual(cache[2104]);
  });

  it('skip a malformed row and keep the others', async () => {
    const { gaugeSource } = await startClient();
    respondWithValues = sendValues({ ...ZURICH, time: 'yesterday' }, LINTH);

    expect(await gaugeSource.fetch()).toMatchObject([{ id: '2104' }]);
  });

  it.each(['', 'NaN', 'n/a'])('read the level "%s" as unknown, never as 0', async (level) => {
    const { gaugeSource } = await startClient();
    respondWithValues = sendValues({ ...ZURICH, level });

    expect(await gaugeSource.fetch()).toMatchObject([{ levelM: null }]);
  });
});

describe('the history', () => {
  it('is sorted, split by parameter and free of null values', async () => {
    respondWithHistory = sendHistory(
      ['W', '2027-08-16T05:00:00Z', 419.2],
      ['WT', '2027-08-16T05:00:00Z', 19.5],
      ['Q', '2027-08-16T05:00:00Z', 61],
      ['W', '2027-08-16T04:00:00Z', null],
      ['W', '2027-08-16T03:00:00Z', 419.1],
    );
    const { cache } = await startClient();

    expect(cache[2104]).toMatchObject({
      levelHistory: [{ value: 419.1 }, { value: 419.2 }],
      temperatureHistory: [{ value: 19.5 }],
    });
  });

  it('names the errors that arrive with HTTP 200', async () => {
    const { gaugeSource } = await startClient();
    respondWithHistory = sendJson({ data: null, errors: [{ message: 'Too many rows' }] });

    await expect(gaugeSource.fetchHistory(0)).rejects.toThrow('Too many rows');
  });

  it('does not hold back the current values while it stalls', async () => {
    const { store } = await startClient();
    respondWithHistory = (response) => response.write('{"data":');
    respondWithValues = sendValues({ ...ZURICH, time: LATER_TIME, level: '406.1' });

    await store.getState().refresh();

    expect(store.getState()).toMatchObject({
      isHistoryLoading: true,
      cache: { 2209: { level: { value: 406.1 } } },
    });
  });
});

describe('a failure', () => {
  it.each<[string, Responder]>([
    ['200 without any gauge', sendValues()],
    ['200 with errors', sendJson({ data: null, errors: [{ message: 'Timeout' }] })],
    ['429', (response) => response.writeHead(429).end()],
    ['an HTML body', (response) => response.end('<!doctype html><title>Wi-Fi login</title>')],
    ['a dropped connection', (response) => response.destroy()],
  ])('keeps the cache after %s', async (_name, respond) => {
    const { cache, refresh } = await startClient();
    respondWithValues = respondWithHistory = respond;

    expect(await refresh()).toEqual(expect.objectContaining({ hasFailed: true, cache }));
  });

  it('keeps the cache and closes the connection after a body stalls for 10 s', async () => {
    const { services, store, cache } = await startClient();
    const stalledResponse = new Promise<ServerResponse>((resolve) => {
      respondWithValues = (response) => response.write('{"results":', () => resolve(response));
    });
    const refreshing = store.getState().refresh();
    const closing = once(await stalledResponse, 'close');

    services.clock.advance(10_000);
    await Promise.all([refreshing, closing]);

    expect(store.getState()).toEqual(expect.objectContaining({ hasFailed: true, cache }));
  });

  it('times out although the abort does not reject the pending body, as on Android', async () => {
    const { services, gaugeSource } = await startClient();
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    fetchSpy.mockResolvedValueOnce({ ok: true, text: () => new Promise(() => {}) } as Response);

    const fetching = gaugeSource.fetch();
    services.clock.advance(10_000);

    await expect(fetching).rejects.toThrow('timed out after 10000 ms');
    fetchSpy.mockRestore();
  });
});
