import { createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { OperatorError } from '../operatorError';

/** `fraction` is in [0, 1]. */
export type ProgressListener = (stepName: string, fraction: number) => void;

function isUrl(source: string): boolean {
  return /^https?:\/\//i.test(source) && URL.canParse(source);
}

/** `georgia-latest.osm.pbf` and `georgia-270111.osm.pbf` both give `georgia`. */
export function getDefaultRegionName(source: string): string {
  const fileName = path.basename(
    isUrl(source) ? new URL(source).pathname : source,
  );
  return (
    fileName.replace(/(-latest|-\d{6}|-\d{8})?(\.osm)?\.pbf$/i, '') || 'region'
  );
}

async function downloadFile(
  url: string,
  filePath: string,
  onProgress?: ProgressListener,
): Promise<void> {
  // fetch aborts a response that stalls for five minutes, and rejects one shorter than its Content-Length.
  const response = await fetch(url);
  if (!response.ok || !response.body) {
    throw new Error(`HTTP status ${response.status}`);
  }
  const { body } = response;
  const sizeBytes = Number(response.headers.get('content-length'));
  let receivedBytes = 0;
  await pipeline(async function* readWithProgress() {
    for await (const chunk of body) {
      receivedBytes += chunk.length;
      onProgress?.(
        'downloading',
        sizeBytes > receivedBytes ? receivedBytes / sizeBytes : 0,
      );
      yield chunk;
    }
  }, createWriteStream(filePath));
  onProgress?.('downloading', 1);
}

/**
 * Runs `operation` on a local file. A URL is downloaded first, so that a slow server does not
 * prolong the import's transaction.
 */
export async function withSourceFile<Result>(
  source: string,
  dataDirectory: string,
  onProgress: ProgressListener | undefined,
  operation: (filePath: string) => Promise<Result>,
): Promise<Result> {
  if (!isUrl(source)) {
    const status = await stat(source).catch(() => null);
    if (!status?.isFile()) {
      throw new OperatorError(
        `${source} is neither a file nor an HTTP(S) URL.`,
      );
    }
    return operation(source);
  }

  await mkdir(dataDirectory, { recursive: true });
  const downloadDirectory = await mkdtemp(
    path.join(dataDirectory, 'osm-download-'),
  );
  try {
    const filePath = path.join(downloadDirectory, 'extract.osm.pbf');
    await downloadFile(source, filePath, onProgress).catch((error: Error) => {
      const { message } = error.cause instanceof Error ? error.cause : error;
      throw new OperatorError(
        `Cannot download from ${new URL(source).host}: ${message}. Nothing was changed.`,
      );
    });
    return await operation(filePath);
  } finally {
    await rm(downloadDirectory, { recursive: true });
  }
}
