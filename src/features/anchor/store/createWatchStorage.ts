import type { KeyValueStore } from '../../../shared/services/deviceServices';
import { readRecord, serializeRecord } from '../../../shared/storage/storedRecord';
import {
  ANCHOR_WATCH_FORMAT,
  ANCHOR_WATCH_KEY,
  OFF_WATCH,
  type AnchorWatch,
} from '../services/anchorWatch';

const PROGRESS_WRITE_INTERVAL_MS = 10_000;

/** A change of any other field waits for PROGRESS_WRITE_INTERVAL_MS. */
const URGENT_FIELDS = [
  'state',
  'armedAt',
  'dropLat',
  'dropLon',
  'radiusM',
  'alarmCause',
  'outsideCount',
  'silencedUntilMs',
  'interruptedForMs',
  'batteryWarningPercent',
] as const;

function isWriteDue(watch: AnchorWatch, storedWatch: AnchorWatch): boolean {
  const progressMs = Math.abs(watch.lastReceivedAtMs - storedWatch.lastReceivedAtMs);
  return (
    progressMs >= PROGRESS_WRITE_INTERVAL_MS ||
    URGENT_FIELDS.some((field) => watch[field] !== storedWatch[field])
  );
}

export function createWatchStorage(storage: KeyValueStore) {
  /** Null while the content of the storage is unknown. */
  let storedWatch: AnchorWatch | null = null;

  return {
    /** Returns null for an unreadable record. Never rejects. */
    async read(): Promise<AnchorWatch | null> {
      const result = await readRecord(storage, ANCHOR_WATCH_KEY, ANCHOR_WATCH_FORMAT);
      if (result.status === 'unreadable') return null;
      storedWatch = result.status === 'found' ? result.data : OFF_WATCH;
      return storedWatch;
    },

    /** Writes `watch` if it is due. A watch that is off leaves no record, and so no position. */
    async save(watch: AnchorWatch): Promise<void> {
      if (storedWatch && !isWriteDue(watch, storedWatch)) return;
      if (watch.state === 'off') await storage.removeItems([ANCHOR_WATCH_KEY]);
      else await storage.setItem(ANCHOR_WATCH_KEY, serializeRecord(ANCHOR_WATCH_FORMAT, watch));
      storedWatch = watch;
    },
  };
}
