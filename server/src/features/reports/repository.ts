import { sql, type Insertable, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB, Reports } from '../../database/generated/schema';
import { isAfterCursor } from '../../database/timeOrder';
import type { TimeCursor } from '../../http/pagination';
import type {
  ReportQueueItem,
  ReportTarget,
  ReportTargetKind,
} from './schemas';

type QueueRow = Omit<ReportQueueItem, 'content'>;

function selectOpenReports(
  database: Database,
): SelectQueryBuilder<DB, 'reports', object> {
  return database.selectFrom('reports').where('resolvedAt', 'is', null);
}

/** Held until the transaction ends, so that concurrent reports and resolutions see each other. */
export async function lockTarget(
  database: Database,
  { targetId }: ReportTarget,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${targetId}, 0))`.execute(
    database,
  );
}

export async function insertReport(
  database: Database,
  report: Insertable<Reports>,
): Promise<void> {
  await database
    .insertInto('reports')
    .values(report)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function countOpenReports(
  database: Database,
  { targetKind, targetId }: ReportTarget,
): Promise<number> {
  const { reportCount } = await selectOpenReports(database)
    .select(({ fn }) => fn.countAll<number>().as('reportCount'))
    .where(({ and }) => and({ targetKind, targetId }))
    .executeTakeFirstOrThrow();
  return reportCount;
}

export async function countQueueItems(database: Database): Promise<number> {
  const { itemCount } = await selectOpenReports(database)
    .select(({ fn }) => fn.count<number>('targetId').distinct().as('itemCount'))
    .executeTakeFirstOrThrow();
  return itemCount;
}

export function listQueue(
  database: Database,
  cursor: TimeCursor | null,
  rowCount: number,
): Promise<QueueRow[]> {
  const targets = selectOpenReports(database)
    .select([
      'targetId',
      sql<ReportTargetKind>`target_kind`.as('targetKind'),
      sql<number>`count(*)`.as('reportCount'),
      sql<Date>`min(created_at)`.as('firstReportedAt'),
      sql<
        QueueRow['reports']
      >`to_json((array_agg(json_build_object('reason', reason, 'comment', comment) order by created_at))[:20])`.as(
        'reports',
      ),
    ])
    .groupBy(['targetId', 'reports.targetKind']);
  return database
    .selectFrom(targets.as('targets'))
    .selectAll()
    .where(isAfterCursor(cursor, 'firstReportedAt', 'targetId', 'asc'))
    .orderBy('firstReportedAt')
    .orderBy('targetId')
    .limit(rowCount)
    .execute();
}

/** Returns false when the target has no open report. */
export async function markResolved(
  database: Database,
  { targetKind, targetId }: ReportTarget,
  resolvedAt: Date,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('reports')
    .set({ resolvedAt })
    .where(({ and }) => and({ targetKind, targetId }))
    .where('resolvedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

export function listReportsOfReporter(
  database: Database,
  reporterId: string,
): Promise<object[]> {
  return database
    .selectFrom('reports')
    .selectAll()
    .where('reporterId', '=', reporterId)
    .orderBy('createdAt')
    .execute();
}
