import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TileOverlay } from '../../../shared/map/mapTypes';
import { ContentError, type ContentErrorCode } from '../../../shared/services/ContentError';
import type { ContentClient } from '../../../shared/services/offlineServices';
import type { Services } from '../../../shared/services/services';
import type { ContentStore } from '../../content/core';
import type { SettingsStore } from '../../settings/core';
import { createBundleUpdater } from '../services/bundleUpdater';
import {
  createPackInstaller,
  type InstalledPack,
  type PackProgress,
} from '../services/packInstaller';
import { fetchPackManifest, type PackManifest } from '../services/packManifest';
import { subscribeToReconnects } from '../services/subscribeToReconnects';

/** A phone keeps the app in memory for days, so a return to it counts as a launch after this. */
export const RECHECK_INTERVAL_MS = 6 * 60 * 60 * 1000;

type CheckStatus = 'unchecked' | 'checking' | 'succeeded' | ContentErrorCode;

export interface OfflineState {
  /** False in a build without a content URL, which has neither updates nor a pack. */
  hasContentHost: boolean;
  bundleCheck: CheckStatus;
  packCheck: CheckStatus;
  /** The pack on the host. */
  availablePack: PackManifest | null;
  installedPack: InstalledPack | null;
  tileOverlay: TileOverlay | null;
  /** Null unless a download is running. */
  progress: PackProgress | null;
  packError: ContentErrorCode | 'deletion' | null;
  start: () => Promise<void>;
  /** Updates the bundle and fetches the pack's manifest. Like every action, it never rejects. */
  checkForUpdates: () => Promise<void>;
  downloadPack: () => Promise<void>;
  cancelDownload: () => void;
  deletePack: () => Promise<void>;
}

interface Dependencies {
  services: Pick<
    Services,
    | 'appState'
    | 'clock'
    | 'computeSha256'
    | 'contentClient'
    | 'fileStore'
    | 'network'
    | 'storage'
    | 'yieldToEventLoop'
  >;
  content: ContentStore;
  settings: SettingsStore;
}

/** Requests and validation reject with a `ContentError`; what remains is the file store. */
function getErrorCode(error: unknown): ContentErrorCode {
  return error instanceof ContentError ? error.code : 'storage';
}

export function createOfflineStore({
  services,
  content,
  settings,
}: Dependencies): StoreApi<OfflineState> {
  const { clock, contentClient, network } = services;
  const bundleUpdater = createBundleUpdater(services, content);
  const packInstaller = createPackInstaller(services);
  let restorePromise: Promise<unknown> | null = null;
  let packOperation = Promise.resolve();
  let downloadController: AbortController | null = null;
  let lastCheckMs = -Infinity;

  return createStore<OfflineState>((set, get) => {
    /** The files decide which pack is installed; the settings follow them. */
    async function setInstalledPack(pack: InstalledPack | null) {
      set({ installedPack: pack, tileOverlay: pack?.tileOverlay ?? null });
      const offlinePackAt = pack?.installedAt ?? null;
      const offlinePackVersion = pack?.manifest.version ?? null;
      const { settings: stored, storageError, update } = settings.getState();
      // A write would replace the unreadable record with the defaults, without the user's doing.
      if (storageError === 'unreadable') return;
      const isRecorded =
        stored.offlinePackAt === offlinePackAt && stored.offlinePackVersion === offlinePackVersion;
      if (!isRecorded) await update({ offlinePackVersion, offlinePackAt });
    }

    /** Runs operations on the pack's files in sequence, because they share a staging directory. */
    function enqueuePackOperation(operation: () => Promise<void>): Promise<void> {
      packOperation = packOperation.then(operation).then(packInstaller.cleanUp);
      return packOperation;
    }

    function restoreFiles() {
      restorePromise ??= Promise.all([
        bundleUpdater.restoreBundle(),
        enqueuePackOperation(async () => setInstalledPack(await packInstaller.readInstalledPack())),
      ]);
      return restorePromise;
    }

    async function checkBundle(client: ContentClient) {
      if (get().bundleCheck === 'checking') return;
      set({ bundleCheck: 'checking' });
      try {
        await bundleUpdater.updateBundle(client);
        set({ bundleCheck: 'succeeded' });
      } catch (error) {
        set({ bundleCheck: getErrorCode(error) });
      }
    }

    async function checkPack(client: ContentClient) {
      if (get().packCheck === 'checking') return;
      set({ packCheck: 'checking' });
      try {
        set({ availablePack: await fetchPackManifest(client), packCheck: 'succeeded' });
      } catch (error) {
        set({ packCheck: getErrorCode(error) });
      }
    }

    function checkWhenDue() {
      const hasSucceeded = get().bundleCheck === 'succeeded' && get().packCheck === 'succeeded';
      const isRecent = Math.abs(clock.getTimeMs() - lastCheckMs) < RECHECK_INTERVAL_MS;
      if (!hasSucceeded || !isRecent) void get().checkForUpdates();
    }

    async function installLatestPack(client: ContentClient, signal: AbortSignal) {
      function onProgress(progress: PackProgress) {
        const shown = get().progress;
        const hasChanged = shown?.phase !== progress.phase || shown.percent !== progress.percent;
        if (hasChanged && !signal.aborted) set({ progress });
      }

      try {
        // The host may have replaced the archive since the last check.
        const manifest = await fetchPackManifest(client, signal);
        set({ availablePack: manifest, packCheck: 'succeeded' });
        await setInstalledPack(
          await packInstaller.installPack({ client, manifest, signal, onProgress }),
        );
      } catch (error) {
        if (!signal.aborted) set({ packError: getErrorCode(error) });
      }
      if (!signal.aborted) set({ progress: null });
    }

    return {
      hasContentHost: contentClient !== null,
      bundleCheck: 'unchecked',
      packCheck: 'unchecked',
      availablePack: null,
      installedPack: null,
      tileOverlay: null,
      progress: null,
      packError: null,

      async start() {
        await restoreFiles();
        subscribeToReconnects(services, checkWhenDue);
        await get().checkForUpdates();
      },

      async checkForUpdates() {
        await restoreFiles();
        if (contentClient === null || !network.isOnline()) return;
        lastCheckMs = clock.getTimeMs();
        await Promise.all([checkBundle(contentClient), checkPack(contentClient)]);
      },

      async downloadPack() {
        if (contentClient === null || get().progress !== null) return;
        downloadController = new AbortController();
        const { signal } = downloadController;
        set({ progress: { phase: 'downloading', percent: 0 }, packError: null });
        await enqueuePackOperation(() => installLatestPack(contentClient, signal));
      },

      cancelDownload() {
        downloadController?.abort();
        set({ progress: null });
      },

      deletePack() {
        get().cancelDownload();
        set({ packError: null });
        return enqueuePackOperation(async () => {
          try {
            await packInstaller.uninstallPack();
            await setInstalledPack(null);
          } catch {
            set({ packError: 'deletion' });
          }
        });
      },
    };
  });
}
