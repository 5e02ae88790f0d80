/** The app's own copy of the file that the user picked. */
export interface PickedFile {
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
  deleteCopy: () => void;
}

export interface SharedFile {
  name: string;
  text: string;
}

/** Moves GPX files in and out of the app through the system's own dialogs. */
export interface GpxExchange {
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Resolves when the share sheet has closed, whether or not the user chose a target. */
  shareFile: (file: SharedFile) => Promise<void>;
  /** Deletes the copies that picking and sharing leave in the app's cache. */
  deleteCachedFiles: () => Promise<void>;
}

export interface PointServices {
  createUuid: () => string;
  gpxExchange: GpxExchange;
}
