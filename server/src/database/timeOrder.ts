import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { TimeCursor } from '../http/pagination';

/** The condition for rows after `cursor` in a list ordered by (`timeColumn`, `idColumn`). */
export function isAfterCursor(
  cursor: TimeCursor | null,
  timeColumn: string,
  idColumn: string,
  direction: 'asc' | 'desc' = 'desc',
): RawBuilder<SqlBool> {
  if (!cursor) {
    return sql`true`;
  }
  const operator = sql.raw(direction === 'asc' ? '>' : '<');
  return sql`(${sql.ref(timeColumn)}, ${sql.ref(idColumn)}) ${operator} (${cursor[0]}, ${cursor[1]})`;
}
