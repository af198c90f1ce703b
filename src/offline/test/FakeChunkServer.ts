import {
  formatColumnDefinitions,
  type ChunkDescriptor,
  type ChunkTable,
  Coverage,
  parseChunkId,
} from '@okolo/map-core/chunks';
import { getTileBbox, type Bbox } from '@okolo/map-core/geo';
import { strToU8, zipSync } from 'fflate';
import { createHash } from 'node:crypto';
import { loadSqliteInNode } from '../../../dev/standIns/offline/nodeSqliteLoader';

export const CAFES_TABLE: ChunkTable = {
  name: 'cafes',
  columns: { id: 'TEXT NOT NULL', name: 'TEXT NOT NULL' },
  deviceSchema: [
    'CREATE UNIQUE INDEX cafes_id ON cafes (id)',
    'CREATE VIRTUAL TABLE cafe_names USING fts5(name)',
    'CREATE TRIGGER cafes_insert AFTER INSERT ON cafes BEGIN INSERT INTO cafe_names (rowid, name) VALUES (new.rowid, new.name); END',
    'CREATE TRIGGER cafes_delete AFTER DELETE ON cafes BEGIN DELETE FROM cafe_names WHERE rowid = old.rowid; END',
  ],
};

export interface FakeChunk {
  files?: Record<string, string | Uint8Array>;
  cafes?: Record<string, string>;
}

/** The cells from `firstX` to `lastX` in row 0 of the grid. */
export function createCellsBbox(firstX: number, lastX: number): Bbox {
  const [west, south] = getTileBbox({ z: 12, x: firstX, y: 0 });
  const [, , east, north] = getTileBbox({ z: 12, x: lastX, y: 0 });
  return [west + 0.001, south + 0.001, east - 0.001, north - 0.001];
}

async function serializeCafes(cafes: Record<string, string>) {
  const sqlite = await loadSqliteInNode();
  const database = new sqlite.oo1.DB(':memory:');
  database.exec(`CREATE TABLE cafes (${formatColumnDefinitions(CAFES_TABLE)})`);
  for (const row of Object.entries(cafes)) {
    database.exec('INSERT INTO cafes VALUES (?, ?)', { bind: row });
  }
  const bytes = Uint8Array.from(sqlite.capi.sqlite3_js_db_export(database));
  database.close();
  return bytes;
}

export class FakeChunkServer {
  private readonly currentChunks = new Map<string, ChunkDescriptor>();
  private readonly archives = new Map<string, Uint8Array>();
  /** Ids of the chunks that were sent, in order. */
  sentChunkIds: string[] = [];
  /** Replaces the response to a chunk request when it returns one. */
  intercept?: (
    chunkId: string,
    signal: AbortSignal,
  ) => Promise<Response> | undefined;

  async publish(chunks: Record<string, FakeChunk | null>) {
    for (const [id, chunk] of Object.entries(chunks)) {
      if (!chunk) {
        this.currentChunks.delete(id);
        continue;
      }
      const files: Record<string, Uint8Array> = {};
      for (const [name, content] of Object.entries(chunk.files ?? {})) {
        files[name] =
          typeof content === 'string'
            ? Uint8Array.from(strToU8(content))
            : content;
      }
      if (chunk.cafes) {
        files['data.sqlite'] = await serializeCafes(chunk.cafes);
      }
      const archive = zipSync(files, { mtime: '2000-01-01', level: 0 });
      const sha256 = createHash('sha256').update(archive).digest('hex');
      const url = `${id}/${sha256}`;
      const unpackedSizeBytes = Object.values(files).reduce(
        (sum, file) => sum + file.length,
        0,
      );
      this.archives.set(url, archive);
      this.currentChunks.set(id, {
        id,
        url,
        sha256,
        sizeBytes: archive.length,
        unpackedSizeBytes,
      });
    }
  }

  fetchChunks = async (bboxes: Bbox[]) => {
    const coverage = new Coverage(bboxes);
    return [...this.currentChunks.values()].filter(({ id }) =>
      coverage.containsTile(parseChunkId(id).tile),
    );
  };

  fetchFile = (async (url: string, { signal }: { signal: AbortSignal }) => {
    if (signal.aborted) {
      throw new Error('request was aborted');
    }
    const [chunkId] = url.split('/');
    const interceptedResponse = this.intercept?.(chunkId, signal);
    if (interceptedResponse) {
      return interceptedResponse;
    }
    this.sentChunkIds.push(chunkId);
    return new Response(this.archives.get(url));
  }) as typeof fetch;
}
