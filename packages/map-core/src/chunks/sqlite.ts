export type SqlValue = string | number | Uint8Array | null;

/** One SQLite connection. Statements run in the order of the calls. */
export interface SqliteDatabase {
  execute<Row = never>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}

/** Returns `?, ?, ?` for a `count` of 3. */
export function createPlaceholders(count: number): string {
  return new Array<string>(count).fill('?').join(', ');
}
