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
import {
  assertBusinessOwner,
  getVisibleBusiness,
} from '../businesses/accessService';
import { notifyUsers } from '../notifications/service';
import { recordEntry } from './ledgerService';
import * as repository from './redemptionRepository';
import type { Receipt } from './schemas';

export async function getReceipt(
  context: AppContext,
  viewerId: string,
  redemptionId: string,
): Promise<Receipt> {
  const receipt = await repository.findReceipt(
    context.database,
    viewerId,
    redemptionId,
  );
  if (!receipt) {
    throw createNotFoundError('redemption', redemptionId);
  }
  return receipt;
}

export function redeemPoints(
  appContext: AppContext,
  userId: string,
  businessId: string,
  points: number,
): Promise<Receipt> {
  return runInTransaction(appContext, async context => {
    const business = await getVisibleBusiness(context, userId, businessId);
    if (!business.acceptsPoints) {
      throw new ApiError(
        409,
        'points_not_accepted',
        `business ${businessId} does not accept points`,
      );
    }
    const redemptionId = await repository.insertRedemption(context.database, {
      userId,
      businessId,
      businessName: business.name,
      points,
      createdAt: context.clock.now(),
    });
    await recordEntry(context, {
      userId,
      delta: -points,
      reason: 'redemption',
      deduplicationKey: redemptionId,
      redemptionId,
    });
    await notifyUsers(context, [business.ownerId], {
      kind: 'pointsReceived',
      actorId: userId,
      subject: { kind: 'receipt', id: redemptionId },
      preview: business.name,
    });
    return getReceipt(context, userId, redemptionId);
  });
}

export async function listBusinessReceipts(
  context: AppContext,
  userId: string,
  businessId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Receipt>> {
  await assertBusinessOwner(context, userId, businessId);
  const rows = await repository.listBusinessReceipts(
    context.database,
    userId,
    businessId,
    decodeCursor(timeCursorSchema, cursor),
    limit + 1,
  );
  return createPage(rows, limit, row => [row.createdAt, row.id]);
}

export function exportRedemptions(
  context: AppContext,
  userId: string,
): Promise<object[]> {
  return repository.listCustomerReceipts(context.database, userId);
}
