import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  getFSInfo,
  hash,
  mkdir,
  moveFile,
  readdir,
  readFile,
  stopDownload,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { unzip } from 'react-native-zip-archive';
import { createAbortError, throwIfAborted } from '../../offline/abort';
import type { DownloadRequest, FileStore } from '../../platform/offline';

const PROGRESS_INTERVAL_MS = 250;

function downloadToFile({
  url,
  path,
  signal,
  onProgress,
}: DownloadRequest): Promise<{ statusCode: number }> {
  return new Promise((resolve, reject) => {
    throwIfAborted(signal);
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile: path,
      cacheable: false,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    // iOS leaves `promise` pending after a network failure, so an abort must not wait for it.
    const abort = (): void => {
      stopDownload(jobId);
      reject(createAbortError());
    };
    signal.addEventListener('abort', abort);
    promise
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', abort));
  });
}

export const nativeFileStore: FileStore = {
  documentDirectory: DocumentDirectoryPath,
  cacheDirectory: CachesDirectoryPath,
  makeDirectory: (path, options) =>
    mkdir(
      path,
      options && { NSURLIsExcludedFromBackupKey: options.isExcludedFromBackup },
    ),
  listDirectory: readdir,
  exists,
  remove: unlink,
  move: moveFile,
  // The library strips the file scheme without decoding the path, and passes content URIs to Android.
  importFile: (uri, path) =>
    copyFile(uri.startsWith('file://') ? decodeURI(uri) : uri, path),
  async readBytes(path) {
    // The `ascii` encoding gives one character per byte.
    return (await exists(path))
      ? Uint8Array.from(await readFile(path, 'ascii'), character =>
          character.charCodeAt(0),
        )
      : null;
  },
  writeText: (path, text) => writeFile(path, text, 'utf8'),
  getFileUri: path => `file://${encodeURI(path)}`,
  download: downloadToFile,
  computeSha256: path => hash(path, 'sha256'),
  async unzip(archivePath, directoryPath) {
    await unzip(archivePath, directoryPath);
  },
  getFreeSpaceBytes: async () => (await getFSInfo()).freeSpace,
};
