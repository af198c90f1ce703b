import { CHUNK_DATABASE_FILE_NAME } from '@okolo/map-core/chunks';
import type { FileStore } from '../../platform/offline';

const DISCARDED_SUFFIX = '.discarded';

export interface MapPaths {
  rootDirectory: string;
  databasePath: string;
  /** The tiles and glyphs that the map reads. */
  filesDirectory: string;
  /** One directory per downloading area, and in it one per verified chunk. */
  stagingDirectory: string;
}

export function getMapPaths({ documentDirectory }: FileStore): MapPaths {
  const rootDirectory = `${documentDirectory}/offline-maps`;
  return {
    rootDirectory,
    databasePath: `${rootDirectory}/maps.sqlite`,
    filesDirectory: `${rootDirectory}/files`,
    stagingDirectory: `${rootDirectory}/staging`,
  };
}

export function getAreaStagingDirectory(
  fileStore: FileStore,
  areaId: string,
): string {
  return `${getMapPaths(fileStore).stagingDirectory}/${areaId}`;
}

/** Renames before removing, so that an interruption leaves no incomplete directory under a valid name. */
async function removeEntry(fileStore: FileStore, path: string): Promise<void> {
  const discardedPath = `${path}${DISCARDED_SUFFIX}`;
  if (await fileStore.exists(discardedPath)) {
    await fileStore.remove(discardedPath);
  }
  await fileStore.move(path, discardedPath);
  await fileStore.remove(discardedPath);
}

export async function discardStagedChunks(
  fileStore: FileStore,
  areaId: string,
): Promise<void> {
  const directory = getAreaStagingDirectory(fileStore, areaId);
  if (await fileStore.exists(directory)) {
    await removeEntry(fileStore, directory);
  }
}

/** Removes the children of `directory` that are not in `retainedNames`, and returns the rest. */
export async function pruneDirectory(
  fileStore: FileStore,
  directory: string,
  retainedNames: Set<string>,
): Promise<Set<string>> {
  const remainingNames = new Set<string>();
  for (const name of await fileStore.listDirectory(directory)) {
    if (retainedNames.has(name)) {
      remainingNames.add(name);
    } else {
      await fileStore.remove(`${directory}/${name}`);
    }
  }
  return remainingNames;
}

export async function listChunkFileNames(
  fileStore: FileStore,
  chunkDirectory: string,
): Promise<string[]> {
  const names = await fileStore.listDirectory(chunkDirectory);
  return names.filter(name => name !== CHUNK_DATABASE_FILE_NAME);
}

/** Moves the files of committed chunks to where the map reads them. It can be repeated after an interruption. */
export async function publishFiles(
  fileStore: FileStore,
  chunkDirectories: string[],
  installedFileNames: Set<string>,
): Promise<void> {
  const { filesDirectory } = getMapPaths(fileStore);
  const existingNames = await pruneDirectory(
    fileStore,
    filesDirectory,
    installedFileNames,
  );
  for (const directory of chunkDirectories) {
    for (const name of await listChunkFileNames(fileStore, directory)) {
      if (existingNames.has(name)) {
        await fileStore.remove(`${filesDirectory}/${name}`);
      }
      await fileStore.move(`${directory}/${name}`, `${filesDirectory}/${name}`);
    }
  }
}
