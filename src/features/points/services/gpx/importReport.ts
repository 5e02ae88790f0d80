/** In the order of the report. The first five skip the waypoint; the others change it. */
export const REMARK_KINDS = [
  'duplicate',
  'conflict',
  'outsideCoverage',
  'invalidPosition',
  'damaged',
  'nameShortened',
  'noteShortened',
  'nameMissing',
] as const;

export type RemarkKind = (typeof REMARK_KINDS)[number];

export interface Remark {
  kind: RemarkKind;
  /** The waypoint's index in the file, counted from 1. */
  waypointNumber: number;
  /** Empty when the waypoint has no readable name. */
  name: string;
}

export interface ImportReport {
  addedCount: number;
  /** New points that a failed write left out. */
  unsavedCount: number;
  routeAndTrackCount: number;
  remarks: Remark[];
}
