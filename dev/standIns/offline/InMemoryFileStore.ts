import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, concatBytes } from '@noble/hashes/utils';
import { strToU8, unzipSync } from 'fflate';
import type { DownloadRequest, FileStore } from '../../../src/platform/offline';

/** Null stands for a directory. */
export type FileEntry = Uint8Array | null;

export interface FilePersistence {
  load(): Promise<[string, FileEntry][]>;
  /** Applies both lists atomically. */
  save(
    writtenEntries: [string, FileEntry][],
    deletedPaths: string[],
  ): Promise<void>;
}

interface FileStoreOptions {
  persistence?: FilePersistence;
  fetchFile?: typeof fetch;
}

const DEFAULT_CAPACITY_BYTES = 8_000_000_000;

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** Refuses whatever react-native-fs refuses on either platform. */
export class InMemoryFileStore implements FileStore {
  readonly documentDirectory = '/documents';
  readonly cacheDirectory = '/caches';
  capacityBytes = DEFAULT_CAPACITY_BYTES;
  readonly backupExclusions = new Set<string>();
  private readonly entries = new Map<string, FileEntry>([
    [this.documentDirectory, null],
    [this.cacheDirectory, null],
  ]);
  private readonly objectUrls = new WeakMap<Uint8Array, string>();
  private readonly loaded: Promise<void> | undefined;

  constructor(private readonly options: FileStoreOptions = {}) {
    this.loaded = options.persistence?.load().then(entries => {
      entries.forEach(([path, entry]) => this.entries.set(path, entry));
    });
  }

  async readBytes(path: string): Promise<Uint8Array | null> {
    await this.loaded;
    return this.entries.get(path) ?? null;
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    await this.loaded;
    this.assertDirectory(getParentPath(path));
    const replacedBytes = this.entries.get(path)?.length ?? 0;
    if (
      this.getUsedBytes() - replacedBytes + bytes.length >
      this.capacityBytes
    ) {
      throw new Error(`ENOSPC: no space left on device, write ${path}`);
    }
    await this.applyChanges([[path, bytes]], []);
  }

  /** `root` and everything beneath it. */
  listTree(root: string): string[] {
    return [...this.entries.keys()].filter(
      path => path === root || path.startsWith(`${root}/`),
    );
  }

  getUsedBytes(): number {
    return [...this.entries.values()].reduce(
      (sum, entry) => sum + (entry?.length ?? 0),
      0,
    );
  }

  async makeDirectory(
    path: string,
    options?: { isExcludedFromBackup: boolean },
  ): Promise<void> {
    if (!(await this.exists(path))) {
      await this.makeDirectory(getParentPath(path) || this.documentDirectory);
      await this.applyChanges([[path, null]], []);
    }
    if (options?.isExcludedFromBackup) {
      this.backupExclusions.add(path);
    }
  }

  async listDirectory(directory: string): Promise<string[]> {
    await this.loaded;
    this.assertDirectory(directory);
    return this.listTree(directory)
      .filter(path => getParentPath(path) === directory)
      .map(path => path.slice(directory.length + 1));
  }

  async exists(path: string): Promise<boolean> {
    await this.loaded;
    return this.entries.has(path);
  }

  async remove(path: string): Promise<void> {
    await this.assertExists(path);
    await this.applyChanges([], this.listTree(path));
  }

  async move(sourcePath: string, destinationPath: string): Promise<void> {
    await this.assertExists(sourcePath);
    this.assertDirectory(getParentPath(destinationPath));
    if (this.entries.has(destinationPath)) {
      throw new Error(`EEXIST: ${destinationPath} already exists`);
    }
    const paths = this.listTree(sourcePath);
    await this.applyChanges(
      paths.map(path => [
        destinationPath + path.slice(sourcePath.length),
        this.entries.get(path) ?? null,
      ]),
      paths,
    );
  }

  async importFile(uri: string, path: string): Promise<void> {
    if (await this.exists(path)) {
      throw new Error(`EEXIST: ${path} already exists`);
    }
    const response = await (this.options.fetchFile ?? fetch)(uri);
    await this.writeBytes(path, new Uint8Array(await response.arrayBuffer()));
  }

  writeText(path: string, text: string): Promise<void> {
    return this.writeBytes(path, strToU8(text));
  }

  /** A browser cannot load a file URI, so an existing file gets an object URL. */
  getFileUri(path: string): string {
    const bytes = this.entries.get(path);
    if (!bytes) {
      return `file://${encodeURI(path)}`;
    }
    const url =
      this.objectUrls.get(bytes) ??
      URL.createObjectURL(new Blob([bytes.slice()]));
    this.objectUrls.set(bytes, url);
    return url;
  }

  /** Leaves a partial file after a failure, as Android does. */
  async download({
    url,
    path,
    signal,
    onProgress,
  }: DownloadRequest): Promise<{ statusCode: number }> {
    const response = await (this.options.fetchFile ?? fetch)(url, {
      signal,
      cache: 'no-store',
    });
    if (response.ok && response.body) {
      const reader = response.body.getReader();
      const parts: Uint8Array[] = [];
      let receivedBytes = 0;
      try {
        for (
          let part = await reader.read();
          !part.done;
          part = await reader.read()
        ) {
          parts.push(Uint8Array.from(part.value));
          receivedBytes += part.value.length;
          onProgress(receivedBytes);
        }
      } finally {
        await this.writeBytes(path, concatBytes(...parts));
      }
    }
    return { statusCode: response.status };
  }

  async computeSha256(path: string): Promise<string> {
    return bytesToHex(sha256(await this.readExistingFile(path)));
  }

  async unzip(archivePath: string, directoryPath: string): Promise<void> {
    const files = unzipSync(await this.readExistingFile(archivePath));
    await this.makeDirectory(directoryPath);
    for (const [name, bytes] of Object.entries(files)) {
      if (name.split('/').includes('..')) {
        throw new Error(
          `ERR_UNSAFE_PATH: entry ${name} leaves ${directoryPath}`,
        );
      }
      await this.makeDirectory(getParentPath(`${directoryPath}/${name}`));
      if (!name.endsWith('/')) {
        await this.writeBytes(`${directoryPath}/${name}`, bytes);
      }
    }
  }

  async getFreeSpaceBytes(): Promise<number> {
    await this.loaded;
    return Math.max(0, this.capacityBytes - this.getUsedBytes());
  }

  private async readExistingFile(path: string): Promise<Uint8Array> {
    const bytes = await this.readBytes(path);
    if (!bytes) {
      throw new Error(`ENOENT: no such file ${path}`);
    }
    return bytes;
  }

  private async assertExists(path: string): Promise<void> {
    if (!(await this.exists(path))) {
      throw new Error(`ENOENT: no such file or directory ${path}`);
    }
  }

  private assertDirectory(path: string): void {
    if (this.entries.get(path) !== null) {
      throw new Error(`ENOENT: no such directory ${path}`);
    }
  }

  private async applyChanges(
    writtenEntries: [string, FileEntry][],
    deletedPaths: string[],
  ): Promise<void> {
    deletedPaths.forEach(path => this.entries.delete(path));
    writtenEntries.forEach(([path, entry]) => this.entries.set(path, entry));
    await this.options.persistence?.save(writtenEntries, deletedPaths);
  }
}
