import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** Staff may see the media of an item for which this holds, whoever else may see the item. */
export function hasOpenReport(targetIdColumn: string): RawBuilder<SqlBool> {
  return sql`exists (select from reports where reports.target_id = ${sql.ref(targetIdColumn)} and reports.resolved_at is null)`;
}
