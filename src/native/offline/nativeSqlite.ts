import type { SqlValue } from '@okolo/map-core/chunks';
import { open } from '@op-engineering/op-sqlite';
import type { SqliteDriver } from '../../platform/offline';

export const nativeSqlite: SqliteDriver = {
  async open(path, { isReadOnly }) {
    const separatorIndex = path.lastIndexOf('/');
    const database = open({
      location: path.slice(0, separatorIndex),
      name: path.slice(separatorIndex + 1),
      readOnly: isReadOnly,
    });
    return {
      async execute<Row>(sql: string, params?: SqlValue[]) {
        const { rows } = await database.execute(sql, params);
        for (const row of rows) {
          for (const column in row) {
            const value = row[column];
            if (value instanceof ArrayBuffer) {
              row[column] = new Uint8Array(value);
            }
          }
        }
        return rows as Row[];
      },
      close: () => database.close(),
    };
  },
};
