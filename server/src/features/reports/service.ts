import type { AppContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { createNotFoundError } from '../../http/apiError';
import {
  createPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination';
import { notifyUsers } from '../notifications/service';
import { recordAuditEntry } from './auditService';
import * as repository from './repository';
import type {
  NewReport,
  ReportedContent,
  ReportQueueItem,
  ReportTarget,
  Resolution,
} from './schemas';
import { REPORT_TARGET_RULES } from './targetRules';

const HIDING_REPORT_COUNT = 3;

/** A user's repeated report of one item is ignored. */
export function createReport(
  appContext: AppContext,
  reporterId: string,
  report: NewReport,
): Promise<void> {
  const rule = REPORT_TARGET_RULES[report.targetKind];
  return runInTransaction(appContext, async context => {
    const { database, clock } = context;
    await repository.lockTarget(database, report);
    if (!(await rule.isVisible(context, reporterId, report.targetId))) {
      throw createNotFoundError(report.targetKind, report.targetId);
    }
    await repository.insertReport(database, {
      ...report,
      reporterId,
      createdAt: clock.now(),
    });
    if (
      (await repository.countOpenReports(database, report)) >=
      HIDING_REPORT_COUNT
    ) {
      await rule.setHidden(context, report.targetId, true);
    }
  });
}

export async function listReportQueue(
  context: AppContext,
  { cursor, limit }: PageQuery,
): Promise<Page<ReportQueueItem> & { totalCount: number }> {
  const rows = await repository.listQueue(
    context.database,
    decodeCursor(timeCursorSchema, cursor),
    limit + 1,
  );
  const page = createPage(rows, limit, row => [
    row.firstReportedAt,
    row.targetId,
  ]);
  const contents: ReportedContent[] = [];
  for (const kind of new Set(page.items.map(item => item.targetKind))) {
    const targetIds = page.items
      .filter(item => item.targetKind === kind)
      .map(item => item.targetId);
    contents.push(
      ...(await REPORT_TARGET_RULES[kind].listContent(context, targetIds)),
    );
  }
  return {
    items: page.items.map(item => ({
      ...item,
      content: contents.find(({ id }) => id === item.targetId) ?? null,
    })),
    nextCursor: page.nextCursor,
    totalCount: await countReportQueue(context),
  };
}

export function countReportQueue(context: AppContext): Promise<number> {
  return repository.countQueueItems(context.database);
}

async function removeTarget(
  context: AppContext,
  { targetKind, targetId }: ReportTarget,
  content: ReportedContent | undefined,
): Promise<void> {
  await REPORT_TARGET_RULES[targetKind].remove(context, targetId);
  if (content?.author) {
    await notifyUsers(context, [content.author.id], {
      kind: 'contentRemoved',
      subject: { kind: 'none', id: targetId },
      preview: content.text,
    });
  }
}

export function resolveReports(
  appContext: AppContext,
  staffId: string,
  target: ReportTarget,
  { action, note }: Resolution,
): Promise<void> {
  return runInTransaction(appContext, async context => {
    await repository.lockTarget(context.database, target);
    if (
      !(await repository.markResolved(
        context.database,
        target,
        context.clock.now(),
      ))
    ) {
      throw createNotFoundError(
        `open report of ${target.targetKind}`,
        target.targetId,
      );
    }
    const rule = REPORT_TARGET_RULES[target.targetKind];
    const [content] = await rule.listContent(context, [target.targetId]);
    if (action === 'remove') {
      await removeTarget(context, target, content);
    } else {
      await rule.setHidden(context, target.targetId, false);
    }
    await recordAuditEntry(context, {
      ...target,
      actorId: staffId,
      affectedUserId: content?.author?.id,
      action,
      note,
    });
  });
}

export function exportReports(
  context: AppContext,
  userId: string,
): Promise<object[]> {
  return repository.listReportsOfReporter(context.database, userId);
}
