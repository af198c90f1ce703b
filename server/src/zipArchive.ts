import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { ZipFile } from 'yazl';

export interface ZipArchive {
  content: Buffer;
  sha256: string;
  unpackedSizeBytes: number;
}

// A zip stores local time, so a date built from local fields gives the same bytes in every time zone.
const ENTRY_OPTIONS = {
  mtime: new Date(2000, 0, 1),
  forceDosTimestamp: true,
  mode: 0o100644,
  compressionLevel: 9,
};

/** Equal arguments give equal bytes. Compression runs on the thread pool. */
export async function createZipArchive(
  files: Map<string, Uint8Array>,
  comment = '',
): Promise<ZipArchive> {
  const zip = new ZipFile();
  let unpackedSizeBytes = 0;
  for (const name of [...files.keys()].sort()) {
    const data = files.get(name)!;
    zip.addBuffer(Buffer.from(data), name, ENTRY_OPTIONS);
    unpackedSizeBytes += data.length;
  }
  zip.end({ forceZip64Format: false, comment });
  const content = await buffer(zip.outputStream);
  const sha256 = createHash('sha256').update(content).digest('hex');
  return { content, sha256, unpackedSizeBytes };
}
