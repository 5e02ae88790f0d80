import { zipSync } from 'fflate';
import { createHash } from 'node:crypto';
import type { Pack } from '../../../../scripts/export/createPack';
import { createFakeServices, type FakeServices } from '../../../../test/fakes/fakeServices';
import { createTestPack, createTestTiles } from '../../../../test/fakes/hostedContent';
import { publishPack } from '../../../../test/fakes/hostedPack';
import { launchOfflineStore } from '../../../../test/fakes/launchOfflineStore';
import {
  serveFile,
  serveHalf,
  serveStatus,
  startLoopbackHost,
  type LoopbackHost,
} from '../../../../test/fakes/loopbackHost';
import { IDLE_TIMEOUT_MS } from '../../../shared/services/createContentClient';
import { MAX_PACK_BYTES } from '../services/packManifest';
import { hasPackUpdate } from './offlineSelectors';

const OLD_PACK = createTestPack(createTestTiles(1));
const NEW_TILES = createTestTiles(2);
const NEW_PACK = createTestPack(NEW_TILES);

let host: LoopbackHost;
let services: FakeServices;
let app: Awaited<ReturnType<typeof launchOfflineStore>>;

const launchApp = () => launchOfflineStore(services, host.url);
const getState = () => app.offline.getState();
const waitUntilHalfDownloaded = () => app.waitUntil(({ progress }) => progress?.percent === 50);

function changeManifest(changes: Partial<Pack['manifest']>): Pack {
  return { ...NEW_PACK, manifest: { ...NEW_PACK.manifest, ...changes } };
}

/** Returns a pack whose manifest has the size and checksum of `archive`. */
function replaceArchive(archive: Uint8Array): Pack {
  const sha256 = createHash('sha256').update(archive).digest('hex');
  return { ...changeManifest({ sha256, sizeBytes: archive.length }), archive };
}

beforeEach(async () => {
  host = await startLoopbackHost();
  services = createFakeServices('2027-01-11T08:41:00Z');
  publishPack(host, OLD_PACK);
  app = await launchApp();
});

afterEach(() => host.close());

describe('with a pack installed', () => {
  let oldFiles: Map<string, Uint8Array>;

  beforeEach(async () => {
    await getState().downloadPack();
    oldFiles = new Map(services.fileStore.files);
  });

  function expectOldPackInUse() {
    expect(getState().installedPack?.manifest).toEqual(OLD_PACK.manifest);
    expect(getState().progress).toBeNull();
    expect([...services.fileStore.files.keys()]).toEqual([...oldFiles.keys()]);
    expect(app.readTile('15/0/0.png')?.[0]).toBe(1);
  }

  /** Starts a download in a process that stops for good at its first call of `methodName`. */
  async function killDuringUpdate(methodName: 'renameDirectory' | 'deleteDirectory', path: string) {
    let isDownloading = false;
    const fileStore = { ...services.fileStore };
    const killed = new Promise((resolve) => {
      fileStore[methodName] = (...paths: [string, string?]) =>
        isDownloading && paths[0] === path
          ? new Promise<void>(resolve)
          : services.fileStore[methodName](paths[0], paths[1]!);
    });
    publishPack(host, NEW_PACK);
    const doomedApp = await launchOfflineStore({ ...services, fileStore }, host.url);
    isDownloading = true;
    void doomedApp.offline.getState().downloadPack();
    await killed;
  }

  it('restores it after a restart without a network', async () => {
    services.network.setOnline(false);
    app = await launchApp();

    expectOldPackInUse();
  });

  it('reports an update only when the host has another version', async () => {
    expect(hasPackUpdate(getState())).toBe(false);
    publishPack(host, NEW_PACK);
    await getState().checkForUpdates();

    expect(hasPackUpdate(getState())).toBe(true);
  });

  it('replaces it under a new URL and deletes the old tiles', async () => {
    const oldOverlay = getState().tileOverlay;
    publishPack(host, NEW_PACK);
    await getState().downloadPack();

    expect(getState().tileOverlay?.urlTemplate).not.toBe(oldOverlay?.urlTemplate);
    expect(app.readTile('15/0/0.png')?.[0]).toBe(2);
    expect(services.fileStore.files.size).toBe(oldFiles.size);
  });

  it('deletes its files, its overlay and its settings', async () => {
    await getState().deletePack();

    expect(services.fileStore.files.size).toBe(0);
    expect(getState().tileOverlay).toBeNull();
    expect(app.settings.getState().settings.offlinePackVersion).toBeNull();
  });

  const escapingPack = createTestPack({ ...NEW_TILES, '15/../../1/15/0/0.png': Uint8Array.of(9) });

  it.each([
    ['status 404', NEW_PACK, serveStatus(404), 'server'],
    ['status 500', NEW_PACK, serveStatus(500), 'server'],
    ['a captive portal', NEW_PACK, serveFile('<html>Sign in</html>'), 'invalid'],
    ['a connection cut mid-download', NEW_PACK, serveHalf(NEW_PACK.archive, 'cut'), 'network'],
    ['a wrong checksum', NEW_PACK, serveFile(OLD_PACK.archive), 'invalid'],
    [
      'a body longer than the manifest says',
      changeManifest({ sizeBytes: 9 }),
      undefined,
      'tooLarge',
    ],
    [
      'a pack above the limit',
      changeManifest({ sizeBytes: MAX_PACK_BYTES + 1 }),
      undefined,
      'tooLarge',
    ],
    ['an archive name with a path', changeManifest({ fileName: '../a.zip' }), undefined, 'invalid'],
    ['an entry outside its directory', escapingPack, undefined, 'invalid'],
    ['a missing tile', changeManifest({ tileCount: 21 }), undefined, 'invalid'],
    ['a compressed archive', replaceArchive(zipSync(NEW_TILES)), undefined, 'invalid'],
    ['a file that is no archive', replaceArchive(new Uint8Array(100)), undefined, 'invalid'],
  ])('keeps it after %s', async (_description, pack, archiveRoute, expectedError) => {
    publishPack(host, pack, archiveRoute);
    await getState().downloadPack();

    expect(getState().packError).toBe(expectedError);
    expectOldPackInUse();
  });

  it('keeps it when the disk fills up while unpacking', async () => {
    publishPack(host, NEW_PACK);
    services.fileStore.remainingWriteCount = 5;
    await getState().downloadPack();

    expect(getState().packError).toBe('storage');
    expectOldPackInUse();
  });

  it('keeps it when the connection stalls', async () => {
    publishPack(host, NEW_PACK, serveHalf(NEW_PACK.archive, 'stall'));
    const download = getState().downloadPack();
    await waitUntilHalfDownloaded();
    services.clock.advance(IDLE_TIMEOUT_MS);
    await download;

    expect(getState().packError).toBe('network');
    expectOldPackInUse();
  });

  it('keeps it, without an error, when the download is cancelled', async () => {
    publishPack(host, NEW_PACK, serveHalf(NEW_PACK.archive, 'stall'));
    const download = getState().downloadPack();
    await waitUntilHalfDownloaded();
    getState().cancelDownload();
    await download;

    expect(getState().packError).toBeNull();
    expectOldPackInUse();
  });

  it('keeps it when unpacking is cancelled', async () => {
    publishPack(host, NEW_PACK);
    app.offline.subscribe(({ progress }) => {
      if (progress?.phase === 'unpacking') getState().cancelDownload();
    });
    await getState().downloadPack();

    expectOldPackInUse();
  });

  it('keeps it after a kill before the rename', async () => {
    await killDuringUpdate('renameDirectory', 'pack/staging');
    app = await launchApp();

    expectOldPackInUse();
  });

  it('uses the new pack after a kill between the rename and the cleanup', async () => {
    await killDuringUpdate('deleteDirectory', 'pack/1');
    app = await launchApp();

    expect(app.readTile('15/0/0.png')?.[0]).toBe(2);
    expect(services.fileStore.files.size).toBe(oldFiles.size);
  });
});
