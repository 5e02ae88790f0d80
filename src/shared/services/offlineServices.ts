export interface ContentRequest {
  /** Relative to the content URL. */
  fileName: string;
  /** A longer body is refused as soon as its length is known. */
  maxBytes: number;
  /** Sent as `If-None-Match`. */
  etag?: string;
  signal?: AbortSignal;
  onProgress?: (receivedBytes: number) => void;
}

export interface ContentFile {
  bytes: Uint8Array<ArrayBuffer>;
  etag: string | null;
}

/** Reads files from the static content host. */
export interface ContentClient {
  /** Resolves to null on status 304. Rejects with a `ContentError`. */
  fetchFile: (request: ContentRequest) => Promise<ContentFile | null>;
}

/** Private files of the app. Paths are relative to its root and separated by "/". */
export interface FileStore {
  /** Returns the `file://` URI of the directory at `path`, with a trailing slash. */
  getDirectoryUri: (path: string) => string;
  /** Returns the entry names of the directory at `path`; none when it does not exist. */
  listDirectory: (path: string) => Promise<string[]>;
  readText: (path: string) => Promise<string>;
  /** Creates missing parent directories. */
  writeFile: (path: string, data: Uint8Array | string) => Promise<void>;
  /** Atomic. `targetPath` must not exist. */
  renameDirectory: (sourcePath: string, targetPath: string) => Promise<void>;
  /** Deletes recursively, and does nothing when `path` does not exist. */
  deleteDirectory: (path: string) => Promise<void>;
}

export interface OfflineServices {
  /** Null when the build has no content URL. */
  contentClient: ContentClient | null;
  fileStore: FileStore;
  computeSha256: (bytes: Uint8Array<ArrayBuffer>) => Promise<ArrayBuffer>;
}
