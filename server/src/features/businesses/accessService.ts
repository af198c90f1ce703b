import type { AppContext } from '../../context';
import { createForbiddenError, createNotFoundError } from '../../http/apiError';
import * as repository from './accessRepository';
import type { BusinessWithOwner } from './accessRepository';
import type { BusinessSummary } from './summarySchema';

export type { BusinessWithOwner };

export function findVisibleBusiness(
  context: AppContext,
  viewerId: string | null,
  businessId: string,
): Promise<BusinessWithOwner | undefined> {
  return repository.findVisibleBusiness(context.database, viewerId, businessId);
}

export async function getVisibleBusiness(
  context: AppContext,
  viewerId: string | null,
  businessId: string,
): Promise<BusinessWithOwner> {
  const business = await findVisibleBusiness(context, viewerId, businessId);
  if (!business) {
    throw createNotFoundError('business', businessId);
  }
  return business;
}

/** Returns the business, or throws 404 when `userId` cannot see it and 403 when another user owns it. */
export async function assertBusinessOwner(
  context: AppContext,
  userId: string,
  businessId: string,
): Promise<BusinessWithOwner> {
  const business = await getVisibleBusiness(context, userId, businessId);
  if (business.ownerId !== userId) {
    throw createForbiddenError(
      `business ${businessId} belongs to another user`,
    );
  }
  return business;
}

export function listOwnBusinesses(
  context: AppContext,
  userId: string,
): Promise<BusinessSummary[]> {
  return repository.listOwnBusinesses(context.database, userId);
}
