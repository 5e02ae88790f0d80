import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../../shared/services/services';
import { importWaypoints } from '../services/gpx/importWaypoints';
import { readGpxOutline, RefusedFileError, type GpxOutline } from '../services/gpx/readGpxOutline';
import { sharePoints } from '../services/gpx/sharePoints';
import { sortNewestFirst } from '../services/pointList';
import { findDraftErrors, normalizeDraft, type PointDraft } from '../services/pointSchema';
import { readAllPoints, removeAllPoints, removePoint, writePoints } from '../services/pointStorage';
import type { PointsState, Transfer, TransferResult } from './pointsState';

interface PointsDependencies {
  services: Pick<Services, 'clock' | 'createUuid' | 'gpxExchange' | 'storage' | 'yieldToEventLoop'>;
}

export function createPointsStore({ services }: PointsDependencies): StoreApi<PointsState> {
  const { clock, gpxExchange, storage, yieldToEventLoop } = services;
  let lastTask: Promise<unknown> = Promise.resolve();

  /** Runs storage tasks one at a time, so that a slow one cannot undo a later one. */
  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  }

  return createStore<PointsState>((set, get) => {
    async function loadPoints() {
      try {
        const { points, unreadableIds } = await readAllPoints(storage);
        set({ points: sortNewestFirst(points), unreadableIds, loadStatus: 'loaded' });
      } catch {
        set({ loadStatus: 'failed' });
      }
    }

    function getOtherPoints(id: string) {
      return get().points.filter((point) => point.id !== id);
    }

    async function savePoint(id: string, draft: PointDraft) {
      const errors = findDraftErrors(draft);
      if (errors.length > 0) throw new Error(`Point "${id}": invalid draft (${errors.join(', ')})`);
      const updatedAt = new Date(clock.getTimeMs()).toISOString();
      const createdAt = get().points.find((point) => point.id === id)?.createdAt ?? updatedAt;
      const point = { id, ...normalizeDraft(draft), createdAt, updatedAt };
      await writePoints(storage, [point]);
      set({ points: sortNewestFirst([point, ...getOtherPoints(id)]) });
    }

    async function deletePoint(id: string) {
      await removePoint(storage, id);
      set({ points: getOtherPoints(id) });
    }

    async function addWaypoints(outline: GpxOutline): Promise<TransferResult> {
      // Without the stored points, the import could neither find duplicates nor spare a record.
      if (get().loadStatus !== 'loaded') return { kind: 'refused', refusal: 'pointsNotLoaded' };
      const { addedPoints, report } = await importWaypoints(services, outline, get(), (progress) =>
        set({ transfer: { kind: 'import', progress } }),
      );
      set({ points: sortNewestFirst([...addedPoints, ...get().points]) });
      return { kind: 'imported', report };
    }

    async function importPickedFile(): Promise<TransferResult | null> {
      try {
        const file = await gpxExchange.pickFile();
        if (!file) return null;
        return await enqueueTask(async () =>
          addWaypoints(await readGpxOutline(file, yieldToEventLoop).finally(file.deleteCopy)),
        );
      } catch (error) {
        const refusal = error instanceof RefusedFileError ? error.refusal : 'unreadable';
        return { kind: 'refused', refusal };
      }
    }

    async function exportPoints(): Promise<TransferResult | null> {
      try {
        const fileCount = await sharePoints(services, get().points);
        return fileCount > 1 ? { kind: 'exportSplit', fileCount } : null;
      } catch {
        return { kind: 'exportFailed' };
      }
    }

    async function runTransfer(transfer: Transfer, task: () => Promise<TransferResult | null>) {
      if (get().transfer) return;
      set({ transfer, transferResult: null });
      set({ transferResult: await task(), transfer: null });
    }

    async function deleteStoredData() {
      await removeAllPoints(storage);
      set({ points: [], unreadableIds: [], loadStatus: 'loaded', transferResult: null });
      await gpxExchange.deleteCachedFiles();
    }

    return {
      points: [],
      loadStatus: 'loading',
      unreadableIds: [],
      transfer: null,
      transferResult: null,
      start: () => enqueueTask(loadPoints),
      savePoint: (id, draft) => enqueueTask(() => savePoint(id, draft)),
      deletePoint: (id) => enqueueTask(() => deletePoint(id)),
      importGpx: () => runTransfer({ kind: 'import', progress: 0 }, importPickedFile),
      exportGpx: () => runTransfer({ kind: 'export' }, exportPoints),
      dismissTransferResult: () => set({ transferResult: null }),
      deleteStoredData: () => enqueueTask(deleteStoredData),
    };
  });
}
