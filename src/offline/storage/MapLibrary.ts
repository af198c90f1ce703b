/**
 * The areas on the phone and their installed data.
 *
 * One SQLite transaction is the commit point of an install or a deletion. Before it, new files are
 * only in the staging directory. After it, `reconcileFiles` makes the files match the catalog, and
 * runs again at the next start if it is interrupted. Queries use a second connection, which in WAL
 * mode sees the previous version until the commit.
 */
import { Mutex, Semaphore } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SqliteConnection } from '../../platform/offline';
import { throwIfAborted } from '../abort';
import * as catalog from './catalog';
import { addStagedChunk, removeChunks, type MapStorage } from './chunkRows';
import {
  getInstalledCoverage,
  listChunksInCoverage,
  type InstallPlan,
} from './installPlan';
import {
  discardStagedChunks,
  getAreaStagingDirectory,
  getMapPaths,
  pruneDirectory,
  publishFiles,
} from './mapFiles';
import type {
  DownloadFailureCode,
  InstalledMaps,
  MapLibraryState,
  OfflineArea,
} from './types';

const MAXIMUM_READER_COUNT = 1000;

// auto_vacuum returns the space of deleted rows to the system, and must precede the first write.
const WRITER_PRAGMAS = [
  'auto_vacuum = FULL',
  'journal_mode = WAL',
  'recursive_triggers = ON',
];

export class MapLibrary {
  readonly store: StoreApi<MapLibraryState>;
  private readonly writeLock = new Mutex();
  /** A commit takes every permit, so that the queries of one `read` call see one version. */
  private readonly readPermits = new Semaphore(MAXIMUM_READER_COUNT);
  private commitCount = 0;

  private constructor(
    private readonly storage: MapStorage,
    private readonly writer: SqliteConnection,
    private readonly reader: SqliteConnection,
  ) {
    this.store = createStore<MapLibraryState>(() => ({
      areas: [],
      chunks: [],
      usedBytes: 0,
      maps: {
        version: 0,
        database: reader,
        coverage: getInstalledCoverage([]),
      },
    }));
  }

  static async open(storage: MapStorage): Promise<MapLibrary> {
    const { fileStore, sqlite, tables } = storage;
    const paths = getMapPaths(fileStore);
    await fileStore.makeDirectory(paths.rootDirectory, {
      isExcludedFromBackup: true,
    });
    await fileStore.makeDirectory(paths.filesDirectory);
    await fileStore.makeDirectory(paths.stagingDirectory);
    const writer = await sqlite.open(paths.databasePath, { isReadOnly: false });
    for (const pragma of WRITER_PRAGMAS) {
      await writer.execute(`PRAGMA ${pragma}`);
    }
    const reader = await sqlite.open(paths.databasePath, { isReadOnly: true });
    const library = new MapLibrary(storage, writer, reader);
    await library.changeMaps(() => catalog.migrateSchema(writer, tables));
    return library;
  }

  read<Result>(
    operation: (maps: InstalledMaps) => Promise<Result>,
  ): Promise<Result> {
    return this.readPermits.runExclusive(() =>
      operation(this.store.getState().maps),
    );
  }

  findArea(areaId: string): OfflineArea | undefined {
    return this.store.getState().areas.find(area => area.id === areaId);
  }

  addArea(area: OfflineArea): Promise<void> {
    return this.writeLock.runExclusive(() => this.saveArea(area));
  }

  /** Does nothing when the area has been deleted meanwhile. */
  updateArea(
    areaId: string,
    getChanges: (area: OfflineArea) => Partial<OfflineArea>,
  ): Promise<void> {
    return this.writeLock.runExclusive(async () => {
      const area = this.findArea(areaId);
      if (area) {
        await this.saveArea({ ...area, ...getChanges(area) });
      }
    });
  }

  /** Every added chunk must be in the area's staging directory. */
  installArea(
    areaId: string,
    { addedChunks, removedChunks }: InstallPlan,
    installedAtMs: number,
    signal: AbortSignal,
  ): Promise<void> {
    return this.changeMaps(async () => {
      throwIfAborted(signal);
      const area = this.findArea(areaId)!;
      await removeChunks(this.storage, this.writer, removedChunks);
      for (const chunk of addedChunks) {
        throwIfAborted(signal);
        await addStagedChunk(this.storage, this.writer, areaId, chunk);
      }
      await catalog.saveArea(this.writer, {
        ...area,
        installedAtMs,
        download: null,
      });
    });
  }

  /** Keeps the chunks that another installed area needs. */
  deleteArea(areaId: string): Promise<void> {
    return this.changeMaps(async () => {
      const { areas, chunks } = this.store.getState();
      const coverage = getInstalledCoverage(
        areas.filter(area => area.id !== areaId),
      );
      const retainedChunks = new Set(listChunksInCoverage(chunks, coverage));
      await removeChunks(
        this.storage,
        this.writer,
        chunks.filter(chunk => !retainedChunks.has(chunk)),
      );
      await catalog.deleteArea(this.writer, areaId);
    });
  }

  /** Removes the staged files first, because saving the failure needs space too. */
  failDownload(
    areaId: string,
    failureCode: DownloadFailureCode,
  ): Promise<void> {
    return this.writeLock.runExclusive(async () => {
      await this.reconcileFiles();
      const area = this.findArea(areaId);
      if (area?.download) {
        await discardStagedChunks(this.storage.fileStore, areaId);
        await this.saveArea({
          ...area,
          download: {
            ...area.download,
            status: 'failed',
            failureCode,
            downloadedBytes: 0,
          },
        });
      }
    });
  }

  /** Completes an interrupted install, and removes the staged files of cancelled and failed downloads. */
  cleanUp(): Promise<void> {
    return this.writeLock.runExclusive(() => this.reconcileFiles());
  }

  private async saveArea(area: OfflineArea): Promise<void> {
    await catalog.saveArea(this.writer, area);
    this.store.setState({ areas: await catalog.listAreas(this.writer) });
  }

  private changeMaps(change: () => Promise<void>): Promise<void> {
    return this.writeLock.runExclusive(async () => {
      await this.runTransaction(change);
      await this.reconcileFiles();
      await this.writer.execute('PRAGMA wal_checkpoint(TRUNCATE)');
    });
  }

  private async runTransaction(change: () => Promise<void>): Promise<void> {
    const { writer, reader, store } = this;
    await writer.execute('BEGIN IMMEDIATE');
    try {
      await change();
      const areas = await catalog.listAreas(writer);
      const chunks = await catalog.listChunks(writer);
      await this.readPermits.runExclusive(async () => {
        await writer.execute('COMMIT');
        this.commitCount++;
        const { version } = store.getState().maps;
        const coverage = getInstalledCoverage(areas);
        store.setState({
          areas,
          chunks,
          maps: { version, database: reader, coverage },
        });
      }, MAXIMUM_READER_COUNT);
    } catch (error) {
      // SQLite has already rolled back after some errors, such as a full disk.
      await writer.execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  private async reconcileFiles(): Promise<void> {
    const { fileStore } = this.storage;
    const unpublishedChunks = await catalog.listUnpublishedChunks(this.writer);
    await publishFiles(
      fileStore,
      unpublishedChunks.map(
        ({ areaId, sha256 }) =>
          `${getAreaStagingDirectory(fileStore, areaId)}/${sha256}`,
      ),
      await catalog.listFileNames(this.writer),
    );
    if (unpublishedChunks.length > 0) {
      await catalog.markChunksPublished(this.writer);
    }
    const resumableAreas = this.store
      .getState()
      .areas.filter(({ download }) => download && download.status !== 'failed');
    await pruneDirectory(
      fileStore,
      getMapPaths(fileStore).stagingDirectory,
      new Set(resumableAreas.map(area => area.id)),
    );
    await this.announceVersion();
  }

  /** The map reloads its tiles on a new version, so the version changes only once the files have. */
  private async announceVersion(): Promise<void> {
    const { maps } = this.store.getState();
    if (maps.version !== this.commitCount) {
      this.store.setState({
        maps: { ...maps, version: this.commitCount },
        usedBytes: await catalog.getUsedBytes(this.writer),
      });
    }
  }
}
