import type { SqliteDatabase, SqlValue } from '@okolo/map-core/chunks';
import type Sqlite from 'better-sqlite3';

export function wrapSqlite(database: Sqlite.Database): SqliteDatabase {
  return {
    async execute<Row>(sql: string, params: SqlValue[] = []) {
      const statement = database.prepare(sql);
      if (statement.reader) {
        return statement.all(params) as Row[];
      }
      statement.run(params);
      return [];
    },
  };
}
