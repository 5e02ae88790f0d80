import { splitIntoBatches } from '../../../shared/collections/splitIntoBatches';
import type { KeyValueStore } from '../../../shared/services/deviceServices';
import {
  parseRecord,
  readRecord,
  serializeRecord,
  type ReadResult,
  type RecordFormat,
} from '../../../shared/storage/storedRecord';
import { pointSchema, type UserPoint } from './pointSchema';

/** One key per point: Android cannot read a row over 2 MB, and damage stays with one point. */
const KEY_PREFIX = 'point:';
const POINT_FORMAT: RecordFormat<UserPoint> = { version: 1, schema: pointSchema };

export interface StoredPoints {
  points: readonly UserPoint[];
  /** The ids of the records that are damaged or belong to a later release. */
  unreadableIds: readonly string[];
}

function getPointKey(id: string): string {
  return KEY_PREFIX + id;
}

export function serializePoint(point: UserPoint): [key: string, value: string] {
  return [getPointKey(point.id), serializeRecord(POINT_FORMAT, point)];
}

async function listStoredIds(storage: KeyValueStore): Promise<string[]> {
  const keys = await storage.getKeys();
  return keys
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length));
}

/** Returns one result per id, in the order of `ids`. Never rejects. */
export async function readPoints(
  storage: KeyValueStore,
  ids: readonly string[],
): Promise<ReadResult<UserPoint>[]> {
  const keys = ids.map(getPointKey);
  try {
    const values = new Map(await storage.getItems(keys));
    return keys.map((key) => parseRecord(POINT_FORMAT, values.get(key) ?? null));
  } catch {
    // One unreadable row fails the whole batch, so each row is read on its own.
    return Promise.all(keys.map((key) => readRecord(storage, key, POINT_FORMAT)));
  }
}

/** Rejects only when the keys cannot be listed. Unreadable records stay untouched. */
export async function readAllPoints(storage: KeyValueStore): Promise<StoredPoints> {
  const points: UserPoint[] = [];
  const unreadableIds: string[] = [];
  for (const ids of splitIntoBatches(await listStoredIds(storage))) {
    const results = await readPoints(storage, ids);
    ids.forEach((id, idIndex) => {
      const result = results[idIndex];
      if (result?.status === 'found' && result.data.id === id) points.push(result.data);
      else unreadableIds.push(id);
    });
  }
  return { points, unreadableIds };
}

export function writePoints(storage: KeyValueStore, points: readonly UserPoint[]): Promise<void> {
  return storage.setItems(points.map(serializePoint));
}

export function removePoint(storage: KeyValueStore, id: string): Promise<void> {
  return storage.removeItems([getPointKey(id)]);
}

/** Goes by key, so that unreadable records are removed too. */
export async function removeAllPoints(storage: KeyValueStore): Promise<void> {
  const ids = await listStoredIds(storage);
  if (ids.length > 0) await storage.removeItems(ids.map(getPointKey));
}
