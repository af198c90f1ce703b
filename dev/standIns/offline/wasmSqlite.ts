/**
 * SQLite over an InMemoryFileStore. Each connection works on its own copy of the file, writes it back
 * on commit, and reloads it when another connection has. That gives the isolation of WAL mode, and an
 * interrupted transaction leaves no trace.
 */
import type { SqlValue } from '@okolo/map-core/chunks';
import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { Mutex } from 'async-mutex';
import type {
  SqliteConnection,
  SqliteDriver,
} from '../../../src/platform/offline';
import type { InMemoryFileStore } from './InMemoryFileStore';

class WasmConnection implements SqliteConnection {
  private readonly database: Database;
  private readonly statementLock = new Mutex();
  private loadedBytes: Uint8Array | null = null;
  private hasUnsavedChanges = false;

  constructor(
    private readonly sqlite: Sqlite3Static,
    private readonly fileStore: InMemoryFileStore,
    private readonly path: string,
    private readonly isReadOnly: boolean,
  ) {
    this.database = new sqlite.oo1.DB(':memory:');
  }

  execute<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
    return this.statementLock.runExclusive(async () => {
      if (!this.isInTransaction()) {
        await this.reloadIfChanged();
      }
      const rows = this.runStatement(sql, params);
      if (this.hasUnsavedChanges && !this.isInTransaction()) {
        await this.save();
      }
      return rows as Row[];
    });
  }

  close(): void {
    this.database.close();
  }

  private isInTransaction(): boolean {
    return !this.sqlite.capi.sqlite3_get_autocommit(this.database);
  }

  private runStatement(sql: string, params: SqlValue[]): object[] {
    const statement = this.database.prepare(sql);
    try {
      if (
        !this.sqlite.capi.sqlite3_stmt_readonly(statement) &&
        !sql.startsWith('PRAGMA')
      ) {
        if (this.isReadOnly) {
          throw new Error(
            `attempt to write the read-only database ${this.path}`,
          );
        }
        this.hasUnsavedChanges = true;
      }
      if (params.length > 0) {
        statement.bind(params);
      }
      const rows = [];
      while (statement.step()) {
        rows.push(statement.get({}));
      }
      return rows;
    } finally {
      statement.finalize();
    }
  }

  private async reloadIfChanged(): Promise<void> {
    const bytes = await this.fileStore.readBytes(this.path);
    if (!bytes?.length || bytes === this.loadedBytes) {
      return;
    }
    const { capi, wasm } = this.sqlite;
    const pointer = wasm.alloc(bytes.length);
    wasm.heap8u().set(bytes, Number(pointer));
    const flags =
      capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    this.database.checkRc(
      capi.sqlite3_deserialize(
        this.database,
        'main',
        pointer,
        bytes.length,
        bytes.length,
        flags,
      ),
    );
    this.loadedBytes = bytes;
  }

  /** After a failed write, the next statement reloads the file, which undoes the transaction. */
  private async save(): Promise<void> {
    const bytes = this.sqlite.capi.sqlite3_js_db_export(this.database);
    this.hasUnsavedChanges = false;
    this.loadedBytes = bytes;
    await this.fileStore.writeBytes(this.path, bytes);
  }
}

export function createWasmSqlite(
  fileStore: InMemoryFileStore,
  loadSqlite: () => Promise<Sqlite3Static>,
): SqliteDriver {
  return {
    async open(path, { isReadOnly }) {
      if (!(await fileStore.exists(path))) {
        if (isReadOnly) {
          throw new Error(`unable to open database file ${path}`);
        }
        await fileStore.writeBytes(path, new Uint8Array());
      }
      return new WasmConnection(
        await loadSqlite(),
        fileStore,
        path,
        isReadOnly,
      );
    },
  };
}
