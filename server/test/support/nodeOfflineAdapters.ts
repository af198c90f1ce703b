import Sqlite from 'better-sqlite3';
import { unzipSync } from 'fflate';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { get } from 'node:http';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { FileStore, OfflineAdapters } from '../../../src/platform/offline';
import { wrapSqlite } from './sqliteDatabase';

// `fetch` needs WebAssembly, which `node --jitless` lacks.
const download: FileStore['download'] = ({ url, path: filePath, signal }) =>
  new Promise((resolve, reject) => {
    get(url, { signal }, response => {
      buffer(response)
        .then(content => fs.writeFile(filePath, content))
        .then(() => resolve({ statusCode: response.statusCode! }), reject);
    }).on('error', reject);
  });

/** The phone's storage on real files under `directory`, with native SQLite and a real write-ahead log. */
export function createNodeOfflineAdapters(directory: string): OfflineAdapters {
  return {
    fileStore: {
      documentDirectory: directory,
      cacheDirectory: directory,
      async makeDirectory(directoryPath) {
        await fs.mkdir(directoryPath, { recursive: true });
      },
      listDirectory: directoryPath => fs.readdir(directoryPath),
      exists: async filePath => existsSync(filePath),
      remove: filePath => fs.rm(filePath, { recursive: true }),
      move: fs.rename,
      importFile: (uri, filePath) => fs.copyFile(fileURLToPath(uri), filePath),
      readBytes: async filePath =>
        existsSync(filePath) ? fs.readFile(filePath) : null,
      writeText: (filePath, text) => fs.writeFile(filePath, text),
      getFileUri: filePath => pathToFileURL(filePath).href,
      download,
      computeSha256: async filePath =>
        createHash('sha256')
          .update(await fs.readFile(filePath))
          .digest('hex'),
      async unzip(archivePath, directoryPath) {
        for (const [name, bytes] of Object.entries(
          unzipSync(await fs.readFile(archivePath)),
        )) {
          const filePath = path.join(directoryPath, name);
          await fs.mkdir(path.dirname(filePath), { recursive: true });
          await fs.writeFile(filePath, bytes);
        }
      },
      async getFreeSpaceBytes() {
        const { bavail, bsize } = await fs.statfs(directory);
        return bavail * bsize;
      },
    },
    sqlite: {
      async open(filePath, { isReadOnly }) {
        const database = new Sqlite(filePath, { readonly: isReadOnly });
        return { ...wrapSqlite(database), close: () => database.close() };
      },
    },
  };
}
