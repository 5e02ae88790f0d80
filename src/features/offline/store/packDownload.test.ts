import { createFakeServices, type FakeServices } from '../../../../test/fakes/fakeServices';
import { createTestPack, createTestTiles } from '../../../../test/fakes/hostedContent';
import { publishPack } from '../../../../test/fakes/hostedPack';
import { launchOfflineStore } from '../../../../test/fakes/launchOfflineStore';
import { startLoopbackHost, type LoopbackHost } from '../../../../test/fakes/loopbackHost';

const OLD_PACK = createTestPack(createTestTiles(1));
const NEW_TILES = createTestTiles(2);
const NEW_PACK = createTestPack(NEW_TILES);

let host: LoopbackHost;
let services: FakeServices;
let app: Awaited<ReturnType<typeof launchOfflineStore>>;

const launchApp = () => launchOfflineStore(services, host.url);
const getState = () => app.offline.getState();

beforeEach(async () => {
  host = await startLoopbackHost();
  services = createFakeServices('2027-01-11T08:41:00Z');
  publishPack(host, OLD_PACK);
  app = await launchApp();
});

afterEach(() => host.close());

it('knows the size before it requests the archive', () => {
  expect(getState().availablePack?.sizeBytes).toBe(OLD_PACK.archive.length);
  expect(host.requests.map(({ url }) => url)).not.toContain(`/${OLD_PACK.manifest.fileName}`);
});

it('installs every tile where the overlay looks for it', async () => {
  publishPack(host, NEW_PACK);
  await getState().downloadPack();

  expect(getState().tileOverlay).toMatchObject({ minZoom: 9, maxZoom: 15 });
  for (const [path, bytes] of Object.entries(NEW_TILES)) expect(app.readTile(path)).toEqual(bytes);
});

it('records the version and the time in the settings', async () => {
  await getState().downloadPack();

  expect(app.settings.getState().settings).toMatchObject({
    offlinePackVersion: OLD_PACK.manifest.version,
    offlinePackAt: '2027-01-11T08:41:00.000Z',
  });
});

it('reports both phases up to 100 percent', async () => {
  const steps: string[] = [];
  app.offline.subscribe(({ progress }) => steps.push(`${progress?.phase} ${progress?.percent}`));
  await getState().downloadPack();

  expect(steps).toEqual(
    expect.arrayContaining(['downloading 100', 'unpacking 50', 'unpacking 100']),
  );
  expect(getState().progress).toBeNull();
});

it('downloads once when asked twice', async () => {
  await Promise.all([getState().downloadPack(), getState().downloadPack()]);

  expect(host.requests.filter(({ url }) => url?.endsWith('.zip'))).toHaveLength(1);
});

it('can start again right after a cancellation', async () => {
  void getState().downloadPack();
  getState().cancelDownload();
  await getState().downloadPack();

  expect(getState()).toMatchObject({
    installedPack: { manifest: OLD_PACK.manifest },
    packError: null,
  });
});

it('keeps the pack when the settings could not be written', async () => {
  services.storage.isWriteFailing = true;
  await getState().downloadPack();
  app = await launchApp();

  expect(app.readTile('15/0/0.png')?.[0]).toBe(1);
});

it('leaves settings that cannot be read untouched at launch', async () => {
  await getState().downloadPack();
  const laterRecord = JSON.stringify({ formatVersion: 99, data: {} });
  services.storage.rows.set('settings', laterRecord);

  await launchApp();

  expect(services.storage.rows.get('settings')).toBe(laterRecord);
});
