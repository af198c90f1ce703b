import type { SqliteDatabase } from '@okolo/map-core/chunks';

export interface DownloadRequest {
  url: string;
  path: string;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

/** Paths are absolute, without a scheme. No operation creates the parent of its destination. */
export interface FileStore {
  /** Durable storage. */
  readonly documentDirectory: string;
  /** The system may empty it while the app is not running. */
  readonly cacheDirectory: string;
  /** Creates missing parents, and accepts an existing directory. */
  makeDirectory(
    path: string,
    options?: { isExcludedFromBackup: boolean },
  ): Promise<void>;
  /** Names of the direct children. Rejects when the directory is missing. */
  listDirectory(path: string): Promise<string[]>;
  exists(path: string): Promise<boolean>;
  /** Removes a file or a directory tree. Rejects when `path` is missing. */
  remove(path: string): Promise<void>;
  /** Renames a file or a directory atomically. Rejects when `destinationPath` exists. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Copies the file at `uri`, such as a result of the media picker. */
  importFile(uri: string, path: string): Promise<void>;
  /** For small files. Null when the file is missing. */
  readBytes(path: string): Promise<Uint8Array | null>;
  writeText(path: string, text: string): Promise<void>;
  /** A URI for an image, an upload or the share sheet. Store the path instead, relative to its directory. */
  getFileUri(path: string): string;
  /**
   * Replaces `path` only for a 2xx status. A failure may leave a partial file, and a lost connection
   * may leave the promise pending until `signal` aborts.
   */
  download(request: DownloadRequest): Promise<{ statusCode: number }>;
  /** In lower-case hexadecimal. */
  computeSha256(path: string): Promise<string>;
  /** Creates `directoryPath`. A failure may leave some of the entries. */
  unzip(archivePath: string, directoryPath: string): Promise<void>;
  getFreeSpaceBytes(): Promise<number>;
}

export interface SqliteConnection extends SqliteDatabase {
  close(): void;
}

export interface SqliteDriver {
  /** Creates a missing file, unless `isReadOnly`. */
  open(
    path: string,
    options: { isReadOnly: boolean },
  ): Promise<SqliteConnection>;
}

export interface OfflineAdapters {
  fileStore: FileStore;
  sqlite: SqliteDriver;
}
