import type { RequestListener } from 'node:http';
import { createFakeServices, type FakeServices } from '../../../../test/fakes/fakeServices';
import { createMinimalBundle, createTestPack } from '../../../../test/fakes/hostedContent';
import { launchOfflineStore } from '../../../../test/fakes/launchOfflineStore';
import {
  serveFile,
  serveHalf,
  serveStatus,
  startLoopbackHost,
  type LoopbackHost,
} from '../../../../test/fakes/loopbackHost';
import { MAX_BUNDLE_BYTES } from '../services/bundleUpdater';
import { RECHECK_INTERVAL_MS } from './createOfflineStore';

const FEBRUARY = createMinimalBundle({ version: 'february', publishedAt: '2027-02-01T00:00:00Z' });
const MARCH = createMinimalBundle({ version: 'march', publishedAt: '2027-03-01T00:00:00Z' });
const MARCH_JSON = JSON.stringify(MARCH);

let host: LoopbackHost;
let services: FakeServices;

beforeEach(async () => {
  host = await startLoopbackHost();
  services = createFakeServices();
  host.routes.set('pack-manifest.json', serveFile(JSON.stringify(createTestPack().manifest)));
  host.routes.set('bundle.json', serveFile(JSON.stringify(FEBRUARY), '"february"'));
});

afterEach(() => host.close());

const launchApp = () => launchOfflineStore(services, host.url);
const serveJson = (value: unknown) => serveFile(JSON.stringify(value), '"rejected"');
const getBundleRequests = () => host.requests.filter(({ url }) => url === '/bundle.json');
const getLastSentEtag = () => getBundleRequests().at(-1)?.headers['if-none-match'];

it('puts a newer bundle in use', async () => {
  expect((await launchApp()).getBundle()).toEqual(FEBRUARY);
});

it('uses the downloaded bundle after a restart without a network', async () => {
  await launchApp();
  services.network.setOnline(false);

  expect((await launchApp()).getBundle()).toEqual(FEBRUARY);
});

it('sends the stored ETag and keeps the bundle on 304', async () => {
  await launchApp();
  const app = await launchApp();

  expect(getLastSentEtag()).toBe('"february"');
  expect(app.getBundle()).toEqual(FEBRUARY);
  expect(app.offline.getState().bundleCheck).toBe('succeeded');
});

it('stores the ETag but no copy of a bundle that equals the shipped one', async () => {
  host.routes.set('bundle.json', serveFile(JSON.stringify(createMinimalBundle()), '"shipped"'));
  await launchApp();
  await launchApp();

  expect(getLastSentEtag()).toBe('"shipped"');
  expect(services.fileStore.files.size).toBe(0);
});

it('prefers the shipped bundle of an app update to an older download', async () => {
  await launchApp();

  expect((await launchOfflineStore(services, host.url, MARCH)).getBundle()).toEqual(MARCH);
});

it('keeps only the newest downloaded bundle on disk', async () => {
  await launchApp();
  host.routes.set('bundle.json', serveFile(MARCH_JSON));
  await launchApp();

  expect([...services.fileStore.files.keys()]).toEqual(['bundle/2/bundle.json']);
});

it('downloads the bundle again when its file is damaged', async () => {
  await launchApp();
  await services.fileStore.writeFile('bundle/1/bundle.json', '{');

  expect((await launchApp()).getBundle()).toEqual(FEBRUARY);
});

describe('keeps the old bundle and its ETag after', () => {
  const announceOversizedBody: RequestListener = (_request, response) =>
    response.writeHead(200, { 'Content-Length': MAX_BUNDLE_BYTES + 1 }).write('{');
  const streamOversizedBody: RequestListener = (_request, response) =>
    response.writeHead(200).write(MARCH_JSON.padEnd(MAX_BUNDLE_BYTES + 1));

  beforeEach(launchApp);

  async function expectFebruaryAfterRestart() {
    host.routes.set('bundle.json', serveStatus(404));
    expect((await launchApp()).getBundle()).toEqual(FEBRUARY);
    expect(getLastSentEtag()).toBe('"february"');
    expect([...services.fileStore.files.keys()]).toEqual(['bundle/1/bundle.json']);
  }

  it.each([
    ['status 404', serveStatus(404), 'server'],
    ['status 500', serveStatus(500), 'server'],
    ['a captive portal with status 200', serveFile('<html>Sign in</html>'), 'invalid'],
    ['truncated JSON', serveFile(MARCH_JSON.slice(0, -20)), 'invalid'],
    ['a schema violation', serveJson({ ...MARCH, zones: [{ id: 1 }] }), 'invalid'],
    ['a dangling reference', serveJson({ ...MARCH, shipStations: [] }), 'invalid'],
    ['an older bundle', serveJson({ ...MARCH, publishedAt: '2027-01-15T00:00:00Z' }), 'succeeded'],
    ['an oversized Content-Length', announceOversizedBody, 'tooLarge'],
    ['an oversized body of unknown length', streamOversizedBody, 'tooLarge'],
    ['a connection cut mid-download', serveHalf(MARCH_JSON, 'cut'), 'network'],
  ])('%s', async (_description, route, expectedCheck) => {
    host.routes.set('bundle.json', route);
    const app = await launchApp();

    expect(app.getBundle()).toEqual(FEBRUARY);
    expect(app.offline.getState().bundleCheck).toBe(expectedCheck);
    await expectFebruaryAfterRestart();
  });

  it('a full disk', async () => {
    host.routes.set('bundle.json', serveFile(MARCH_JSON));
    services.fileStore.remainingWriteCount = 0;

    expect((await launchApp()).offline.getState().bundleCheck).toBe('storage');
    await expectFebruaryAfterRestart();
  });

  it('a kill before the rename', async () => {
    host.routes.set('bundle.json', serveFile(MARCH_JSON));
    await new Promise((resolve) => {
      const fileStore = {
        ...services.fileStore,
        renameDirectory: () => new Promise<void>(resolve),
      };
      void launchOfflineStore({ ...services, fileStore }, host.url);
    });

    await expectFebruaryAfterRestart();
  });
});

describe('scheduling', () => {
  async function reopenApp(app: Awaited<ReturnType<typeof launchApp>>) {
    services.appState.setForeground(false);
    services.appState.setForeground(true);
    await new Promise(setImmediate);
    await app.waitUntil(({ bundleCheck }) => bundleCheck === 'succeeded');
  }

  it('sends no request while offline', async () => {
    services.network.setOnline(false);
    await launchApp();

    expect(host.requests).toEqual([]);
  });

  it('checks when the network returns after an offline launch', async () => {
    services.network.setOnline(false);
    const app = await launchApp();
    services.network.setOnline(true);
    await app.waitUntil(({ bundleCheck }) => bundleCheck === 'succeeded');

    expect(app.getBundle()).toEqual(FEBRUARY);
  });

  it('does not check again when the app is reopened within the interval', async () => {
    const app = await launchApp();
    services.clock.advance(RECHECK_INTERVAL_MS - 1);
    await reopenApp(app);

    expect(getBundleRequests()).toHaveLength(1);
  });

  it('checks again when the app is reopened after the interval', async () => {
    const app = await launchApp();
    services.clock.advance(RECHECK_INTERVAL_MS);
    await reopenApp(app);

    expect(getBundleRequests()).toHaveLength(2);
  });
});
