import type { AppContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError, createNotFoundError } from '../../http/apiError';
import {
  createPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination';
import { notifyUsers } from '../notifications/service';
import { getPlace } from '../places/service';
import { awardPoints } from '../points/ledgerService';
import { recordAuditEntry } from '../reports/auditService';
import { applyPlaceChange } from './placeChangeService';
import * as repository from './repository';
import type { Decision, PlaceChange, Suggestion } from './schemas';

/** A repeat of the user's own pending suggestion is ignored. */
export async function createSuggestion(
  context: AppContext,
  userId: string,
  change: PlaceChange,
): Promise<void> {
  const placeId =
    change.kind === 'newPlace'
      ? null
      : (await getPlace(context, change.placeId)).id;
  await repository.insertSuggestion(context.database, {
    userId,
    placeId,
    change: JSON.stringify(change),
    createdAt: context.clock.now(),
  });
}

export async function listOwnSuggestions(
  context: AppContext,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Suggestion>> {
  const rows = await repository.listOwnSuggestions(
    context.database,
    userId,
    decodeCursor(timeCursorSchema, cursor),
    limit + 1,
  );
  return createPage(rows, limit, row => [row.createdAt, row.id]);
}

export async function listPendingSuggestions(
  context: AppContext,
  { cursor, limit }: PageQuery,
): Promise<Page<Suggestion>> {
  const rows = await repository.listPendingSuggestions(
    context.database,
    decodeCursor(timeCursorSchema, cursor),
    limit + 1,
  );
  return createPage(rows, limit, row => [row.createdAt, row.id]);
}

export function countPendingSuggestions(context: AppContext): Promise<number> {
  return repository.countPendingSuggestions(context.database);
}

export function decideSuggestion(
  appContext: AppContext,
  staffId: string,
  suggestionId: string,
  decision: Decision,
): Promise<void> {
  return runInTransaction(appContext, async context => {
    const suggestion = await repository.lockSuggestion(
      context.database,
      suggestionId,
    );
    if (!suggestion) {
      throw createNotFoundError('suggestion', suggestionId);
    }
    if (suggestion.status !== 'pending') {
      throw new ApiError(
        409,
        'suggestion_decided',
        `suggestion ${suggestionId} is already ${suggestion.status}`,
      );
    }
    const { userId, change } = suggestion;
    const isApproved = decision.status === 'approved';
    const reason = isApproved ? undefined : decision.reason;
    const placeId = isApproved
      ? await applyPlaceChange(context, change)
      : undefined;
    await repository.updateSuggestion(context.database, suggestionId, {
      status: decision.status,
      rejectionReason: reason,
      placeId,
    });
    // Staff earn nothing from their own approval.
    if (isApproved && userId !== staffId) {
      await awardPoints(context, {
        userId,
        reason: 'suggestion',
        deduplicationKey: suggestionId,
      });
    }
    await notifyUsers(context, [userId], {
      kind: isApproved ? 'suggestionApproved' : 'suggestionRejected',
      subject: { kind: 'suggestion', id: suggestionId },
      preview: reason,
    });
    await recordAuditEntry(context, {
      actorId: staffId,
      affectedUserId: userId,
      action: isApproved ? 'approveSuggestion' : 'rejectSuggestion',
      targetKind: 'suggestion',
      targetId: suggestionId,
      note: reason,
    });
  });
}

export function exportSuggestions(
  context: AppContext,
  userId: string,
): Promise<object[]> {
  return repository.listOwnSuggestions(context.database, userId, null, null);
}
