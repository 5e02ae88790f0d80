import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../../shared/services/services';
import { sortNewestFirst } from '../services/pointList';
import {
  findDraftErrors,
  normalizeDraft,
  type PointDraft,
  type UserPoint,
} from '../services/pointSchema';
import { readAllPoints, removeAllPoints, removePoint, writePoints } from '../services/pointStorage';

export interface PointsState {
  /** Newest first. Holds only what has been stored. */
  points: readonly UserPoint[];
  loadStatus: 'loading' | 'loaded' | 'failed';
  unreadableIds: readonly string[];
  /** Reads the stored points; a later call reads them again. Never rejects. */
  start: () => Promise<void>;
  /** Creates or replaces the point `id`. Rejects for an invalid `draft` and a failed write. */
  savePoint: (id: string, draft: PointDraft) => Promise<void>;
  /** Rejects, and keeps the point, when the write fails. */
  deletePoint: (id: string) => Promise<void>;
  /** Removes every record, readable or not, and the cached GPX files. Can reject. */
  deleteStoredData: () => Promise<void>;
}

interface PointsDependencies {
  services: Pick<Services, 'clock' | 'createUuid' | 'gpxExchange' | 'storage' | 'yieldToEventLoop'>;
}

export function createPointsStore({ services }: PointsDependencies): StoreApi<PointsState> {
  const { clock, gpxExchange, storage } = services;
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

    async function deleteStoredData() {
      await removeAllPoints(storage);
      set({ points: [], unreadableIds: [], loadStatus: 'loaded' });
      await gpxExchange.deleteCachedFiles();
    }

    return {
      points: [],
      loadStatus: 'loading',
      unreadableIds: [],
      start: () => enqueueTask(loadPoints),
      savePoint: (id, draft) => enqueueTask(() => savePoint(id, draft)),
      deletePoint: (id) => enqueueTask(() => deletePoint(id)),
      deleteStoredData: () => enqueueTask(deleteStoredData),
    };
  });
}
