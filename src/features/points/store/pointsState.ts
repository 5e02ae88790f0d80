import type { ImportReport } from '../services/gpx/importReport';
import type { Refusal } from '../services/gpx/readGpxOutline';
import type { PointDraft, UserPoint } from '../services/pointSchema';

/** `progress` runs from 0 to 1. */
export type Transfer = { kind: 'import'; progress: number } | { kind: 'export' };

export type TransferResult =
  | { kind: 'imported'; report: ImportReport }
  | { kind: 'refused'; refusal: Refusal | 'unreadable' | 'pointsNotLoaded' }
  | { kind: 'exportSplit'; fileCount: number }
  | { kind: 'exportFailed' };

export interface PointsState {
  /** Newest first. Holds only what has been stored. */
  points: readonly UserPoint[];
  loadStatus: 'loading' | 'loaded' | 'failed';
  unreadableIds: readonly string[];
  /** The running import or export. It goes on when the user leaves the screen. */
  transfer: Transfer | null;
  /** The outcome of the last transfer, until the user has seen it. */
  transferResult: TransferResult | null;
  /** Reads the stored points; a later call reads them again. Never rejects. */
  start: () => Promise<void>;
  /** Creates or replaces the point `id`. Rejects for an invalid `draft` and a failed write. */
  savePoint: (id: string, draft: PointDraft) => Promise<void>;
  /** Rejects, and keeps the point, when the write fails. */
  deletePoint: (id: string) => Promise<void>;
  /** Lets the user pick a GPX file and adds its new waypoints. Never rejects. */
  importGpx: () => Promise<void>;
  /** Hands all points to the share sheet as GPX. Never rejects. */
  exportGpx: () => Promise<void>;
  dismissTransferResult: () => void;
  /** Removes every record, readable or not, and the cached GPX files. Can reject. */
  deleteStoredData: () => Promise<void>;
}
