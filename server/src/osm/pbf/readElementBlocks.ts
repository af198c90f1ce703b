// A PBF file is a sequence of frames: a 32-bit length, a BlobHeader message of that length, and a
// Blob message. The first blob is the file header, and each further one a block of elements.
// osm-pbf-parser-node decodes the blocks. Its stream is not used, because it throws uncatchable
// errors on a corrupt frame and rejects uncompressed blobs.
import type { OsmElementType, OsmTags } from '@okolo/map-core/osm';
import { open, type FileHandle } from 'node:fs/promises';
import { promisify } from 'node:util';
import { inflate } from 'node:zlib';
import { parse } from 'osm-pbf-parser-node';
import { PbfReader } from 'pbf';
import { InvalidExtractError } from './invalidExtractError';

export type PbfElement = { id: number; tags?: OsmTags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | {
      type: 'relation';
      members: { type: OsmElementType; ref: number; role: string }[];
    }
);

// Limits of the format's specification.
const MAXIMUM_HEADER_SIZE_BYTES = 64 * 1024;
const MAXIMUM_BLOB_SIZE_BYTES = 32 * 1024 * 1024;
const LENGTH_SIZE_BYTES = 4;
const SUPPORTED_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

const HEADER_FIELD = { type: 1, dataSize: 3 };
const BLOB_FIELD = { raw: 1, zlibData: 3 };
const REQUIRED_FEATURES_FIELD = 4;

async function readBytes(file: FileHandle, sizeBytes: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(
    Buffer.allocUnsafe(sizeBytes),
    0,
    sizeBytes,
    null,
  );
  if (bytesRead < sizeBytes) {
    throw new InvalidExtractError('the file is truncated');
  }
  return buffer;
}

function readBlobContent(blob: Buffer): Buffer | Promise<Buffer> {
  const reader = new PbfReader(blob);
  for (let field = reader.nextField(); field; field = reader.nextField()) {
    if (field === BLOB_FIELD.raw) {
      return Buffer.from(reader.readBytes());
    }
    if (field === BLOB_FIELD.zlibData) {
      return promisify(inflate)(reader.readBytes(), {
        maxOutputLength: MAXIMUM_BLOB_SIZE_BYTES,
        chunkSize: 1024 * 1024,
      });
    }
  }
  throw new InvalidExtractError(
    'its compression is not zlib; convert it with "osmium cat"',
  );
}

async function readFrame(
  file: FileHandle,
): Promise<{ type: string; content: Buffer; sizeBytes: number }> {
  const headerSizeBytes = (
    await readBytes(file, LENGTH_SIZE_BYTES)
  ).readUInt32BE();
  if (headerSizeBytes > MAXIMUM_HEADER_SIZE_BYTES) {
    throw new Error(`header size is ${headerSizeBytes}`);
  }
  const header = new PbfReader(
    await readBytes(file, headerSizeBytes),
  ).readFields(
    (field, result, reader) => {
      if (field === HEADER_FIELD.type) {
        result.type = reader.readString();
      } else if (field === HEADER_FIELD.dataSize) {
        result.dataSize = reader.readVarint();
      }
    },
    { type: '', dataSize: 0 },
  );
  if (header.dataSize === 0 || header.dataSize > MAXIMUM_BLOB_SIZE_BYTES) {
    throw new Error(`blob size is ${header.dataSize}`);
  }
  return {
    type: header.type,
    content: await readBlobContent(await readBytes(file, header.dataSize)),
    sizeBytes: LENGTH_SIZE_BYTES + headerSizeBytes + header.dataSize,
  };
}

function assertFeaturesSupported(fileHeader: Buffer): void {
  const reader = new PbfReader(fileHeader);
  for (let field = reader.nextField(); field; field = reader.nextField()) {
    const feature = field === REQUIRED_FEATURES_FIELD && reader.readString();
    if (feature && !SUPPORTED_FEATURES.includes(feature)) {
      throw new InvalidExtractError(
        `it requires the unsupported feature ${feature}`,
      );
    }
  }
}

/** Yields the elements of each block, and the fraction of the file that has been read. */
export async function* readElementBlocks(
  filePath: string,
): AsyncGenerator<{ elements: PbfElement[]; fraction: number }> {
  const file = await open(filePath);
  let offset = 0;
  try {
    const { size } = await file.stat();
    do {
      const { type, content, sizeBytes } = await readFrame(file);
      if (type === 'OSMHeader') {
        assertFeaturesSupported(content);
      } else if (offset === 0 || type !== 'OSMData') {
        throw new Error(`block type is ${type}`);
      }
      const elements =
        type === 'OSMData' ? (parse(content, {}) as PbfElement[]) : [];
      offset += sizeBytes;
      yield { elements, fraction: offset / size };
    } while (offset < size);
  } catch (error) {
    if (error instanceof InvalidExtractError) {
      throw error;
    }
    throw new InvalidExtractError(
      offset === 0
        ? 'it is not an OpenStreetMap PBF file'
        : `the block at byte ${offset} is corrupt (${(error as Error).message})`,
    );
  } finally {
    await file.close();
  }
}
