import { BUSINESS_LIMITS } from '@okolo/map-core/business';
import type { LatLng } from '@okolo/map-core/geo';
import type { PlaceSummary } from '@okolo/map-core/places';
import { splitWords } from '@okolo/map-core/search';
import type { AppContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError, createNotFoundError } from '../../http/apiError';
import {
  deleteAttachedMedia,
  setAttachedMedia,
} from '../media/attachmentService';
import { deleteNotificationsOfSubject } from '../notifications/service';
import { removePost } from '../posts/service';
import { notifyGuestsOfClosure } from '../stays/service';
import { assertBusinessOwner, listOwnBusinesses } from './accessService';
import * as repository from './repository';
import type { Business, BusinessUpdate, NewBusiness } from './schemas';
import type { BusinessSummary } from './summarySchema';

const SEARCH_RESULT_COUNT = 10;
/** A single letter matches too much of the table to be useful or quick. */
const MINIMUM_SEARCH_LENGTH = 2;

export async function findBusiness(
  context: AppContext,
  viewerId: string | null,
  businessId: string,
): Promise<Business | undefined> {
  const business = await repository.findBusiness(
    context.database,
    viewerId,
    businessId,
  );
  return (
    business && {
      ...business,
      pageUrl: `${context.config.PUBLIC_URL}/b/${business.id}`,
    }
  );
}

export async function getBusiness(
  context: AppContext,
  viewerId: string | null,
  businessId: string,
): Promise<Business> {
  const business = await findBusiness(context, viewerId, businessId);
  if (!business) {
    throw createNotFoundError('business', businessId);
  }
  return business;
}

export function updateBusiness(
  appContext: AppContext,
  userId: string,
  businessId: string,
  { mediaIds, weeklyHours, ...columns }: BusinessUpdate,
): Promise<Business> {
  return runInTransaction(appContext, async context => {
    await assertBusinessOwner(context, userId, businessId);
    await repository.updateBusiness(context.database, businessId, {
      ...columns,
      weeklyHours: weeklyHours && JSON.stringify(weeklyHours),
      searchName: columns.name && ` ${splitWords(columns.name).join(' ')}`,
    });
    if (mediaIds) {
      await setAttachedMedia(context, {
        uploaderId: userId,
        owner: { kind: 'business', id: businessId },
        mediaIds,
      });
    }
    return getBusiness(context, userId, businessId);
  });
}

export function createBusiness(
  appContext: AppContext,
  ownerId: string,
  { timeZone, ...fields }: NewBusiness,
): Promise<Business> {
  return runInTransaction(appContext, async context => {
    await repository.lockRow(context.database, 'users', ownerId);
    if (
      (await listOwnBusinesses(context, ownerId)).length >=
      BUSINESS_LIMITS.businessCount
    ) {
      throw new ApiError(
        409,
        'business_limit',
        `a user can own at most ${BUSINESS_LIMITS.businessCount} businesses`,
      );
    }
    const businessId = await repository.insertBusiness(context.database, {
      ownerId,
      name: fields.name,
      category: fields.category,
      timeZone,
      createdAt: context.clock.now(),
    });
    return updateBusiness(context, ownerId, businessId, fields);
  });
}

/** For an approved claim. It does not check access. */
export function linkPlace(
  context: AppContext,
  businessId: string,
  place: PlaceSummary,
): Promise<void> {
  return repository.updateBusiness(context.database, businessId, {
    placeId: place.id,
    timeZone: place.timeZone,
    searchLat: place.lat,
    searchLng: place.lng,
  });
}

/** Rows that refer to the business cascade, and the media job deletes their files. */
export function deleteBusiness(
  appContext: AppContext,
  userId: string,
  businessId: string,
): Promise<void> {
  return runInTransaction(appContext, async context => {
    await notifyGuestsOfClosure(
      context,
      await assertBusinessOwner(context, userId, businessId),
    );
    for (const postId of await repository.listNewsIds(
      context.database,
      businessId,
    )) {
      await removePost(context, postId);
    }
    await repository.deleteBusiness(context.database, businessId);
    await deleteAttachedMedia(context, { kind: 'business', id: businessId });
    await deleteNotificationsOfSubject(context, {
      kind: 'businessDashboard',
      id: businessId,
    });
    await deleteNotificationsOfSubject(context, {
      kind: 'hotelStays',
      id: businessId,
    });
  });
}

export async function searchBusinesses(
  context: AppContext,
  viewerId: string | null,
  query: string,
  center: LatLng,
): Promise<BusinessSummary[]> {
  const words = splitWords(query);
  return words.some(word => word.length >= MINIMUM_SEARCH_LENGTH)
    ? repository.searchBusinesses(
        context.database,
        viewerId,
        words,
        center,
        SEARCH_RESULT_COUNT,
      )
    : [];
}
