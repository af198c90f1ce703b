import type { Coverage, SqliteDatabase } from '@okolo/map-core/chunks';
import type { Bbox } from '@okolo/map-core/geo';
import type { NamedFeature } from '@okolo/map-core/names';

export type DownloadFailureCode =
  | 'area_too_large'
  | 'no_data'
  | 'unsupported_format'
  | 'storage_full'
  | 'corrupt_data'
  | 'install_failed';

/** A requested first download or update. */
export interface AreaDownload {
  status: 'queued' | 'paused' | 'failed';
  failureCode: DownloadFailureCode | null;
  downloadedBytes: number;
  /** Null until a manifest has been received. */
  totalBytes: number | null;
}

export interface OfflineArea {
  id: string;
  /** Null when the area was chosen without a connection to name it. */
  name: NamedFeature | null;
  /** The user's own name for the area, which replaces `name`. */
  customName: string | null;
  /** The area consists of the cells that these boxes touch. */
  bboxes: Bbox[];
  installedAtMs: number | null;
  download: AreaDownload | null;
}

/** At most one version of a chunk id is installed, whichever areas need it. */
export interface InstalledChunk {
  number: number;
  id: string;
  sha256: string;
  unpackedSizeBytes: number;
}

/** The installed data. Each install or deletion replaces this object, so it can key a cache. */
export interface InstalledMaps {
  version: number;
  database: SqliteDatabase;
  coverage: Coverage;
}

export interface MapLibraryState {
  areas: OfflineArea[];
  chunks: InstalledChunk[];
  maps: InstalledMaps;
  /** Installed files and the database, with its indexes. */
  usedBytes: number;
}
