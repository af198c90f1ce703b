import type { AppContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import {
  ApiError,
  createForbiddenError,
  createNotFoundError,
} from '../../http/apiError';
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
  type BusinessWithOwner,
} from '../businesses/accessService';
import { getLocalDate } from '../businesses/calendar';
import { notifyUsers } from '../notifications/service';
import * as repository from './repository';
import type {
  FinalStatus,
  NewStayRequest,
  StayFilter,
  StayRequest,
} from './schemas';

const NOTIFICATION_KINDS = {
  accepted: 'stayAccepted',
  declined: 'stayDeclined',
  cancelled: 'stayCancelled',
} as const;

async function getVisibleRequest(
  context: AppContext,
  userId: string,
  requestId: string,
): Promise<StayRequest> {
  const request = await repository.findVisibleRequest(
    context.database,
    userId,
    requestId,
  );
  if (!request) {
    throw createNotFoundError('stay request', requestId);
  }
  return request;
}

export function requestStay(
  appContext: AppContext,
  guestId: string,
  businessId: string,
  fields: NewStayRequest,
): Promise<StayRequest> {
  return runInTransaction(appContext, async context => {
    const hotel = await getVisibleBusiness(context, guestId, businessId);
    if (hotel.ownerId === guestId) {
      throw createForbiddenError(
        `its owner cannot request a stay at business ${businessId}`,
      );
    }
    if (!hotel.isHotel) {
      throw new ApiError(
        409,
        'stays_not_accepted',
        `business ${businessId} does not take stay requests`,
      );
    }
    const createdAt = context.clock.now();
    const today = getLocalDate(createdAt, hotel.timeZone);
    if (fields.checkIn < today) {
      throw new ApiError(
        422,
        'check_in_past',
        `checkIn must be ${today} or later, received ${fields.checkIn}`,
      );
    }
    const requestId = await repository.insertRequest(context.database, {
      ...fields,
      businessId,
      guestId,
      createdAt,
    });
    await notifyUsers(context, [hotel.ownerId], {
      kind: 'stayRequested',
      actorId: guestId,
      subject: { kind: 'hotelStays', id: businessId },
      preview: hotel.name,
    });
    return getVisibleRequest(context, guestId, requestId);
  });
}

/** The hotel accepts or declines, and the guest cancels. */
export function closeStayRequest(
  appContext: AppContext,
  userId: string,
  requestId: string,
  status: FinalStatus,
): Promise<StayRequest> {
  return runInTransaction(appContext, async context => {
    const request = await getVisibleRequest(context, userId, requestId);
    const hotel = await getVisibleBusiness(
      context,
      userId,
      request.business.id,
    );
    const isGuest = userId === request.guest.id;
    if (!isGuest && userId !== hotel.ownerId) {
      throw createNotFoundError('stay request', requestId);
    }
    if (isGuest !== (status === 'cancelled')) {
      throw createForbiddenError(
        `the ${isGuest ? 'guest' : 'hotel'} cannot set the status ${status}`,
      );
    }
    if (
      !(await repository.closeNewRequest(context.database, requestId, status))
    ) {
      throw new ApiError(
        409,
        'stay_request_closed',
        `stay request ${requestId} is no longer new`,
      );
    }
    await notifyUsers(context, [isGuest ? hotel.ownerId : request.guest.id], {
      kind: NOTIFICATION_KINDS[status],
      actorId: userId,
      subject: isGuest
        ? { kind: 'hotelStays', id: hotel.id }
        : { kind: 'ownStays', id: requestId },
      preview: hotel.name,
    });
    return { ...request, status };
  });
}

/** Tells the guests with an upcoming stay that the hotel is being deleted, because their requests go with it. */
export async function notifyGuestsOfClosure(
  context: AppContext,
  hotel: BusinessWithOwner,
): Promise<void> {
  const today = getLocalDate(context.clock.now(), hotel.timeZone);
  await notifyUsers(
    context,
    await repository.listExpectedGuestIds(context.database, hotel.id, today),
    {
      kind: 'hotelClosed',
      subject: { kind: 'none', id: hotel.id },
      preview: hotel.name,
    },
  );
}

export async function listHotelStayRequests(
  context: AppContext,
  userId: string,
  businessId: string,
  { filter, cursor, limit }: PageQuery & { filter: StayFilter },
): Promise<Page<StayRequest>> {
  await assertBusinessOwner(context, userId, businessId);
  const rows = await repository.listInbox(
    context.database,
    userId,
    businessId,
    filter,
    {
      cursor: decodeCursor(timeCursorSchema, cursor),
      rowCount: limit + 1,
    },
  );
  return createPage(rows, limit, row => [row.createdAt, row.id]);
}

export async function countNewStayRequests(
  context: AppContext,
  userId: string,
  businessId: string,
): Promise<number> {
  await assertBusinessOwner(context, userId, businessId);
  return repository.countNewRequests(context.database, userId, businessId);
}

export async function listOwnStayRequests(
  context: AppContext,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<StayRequest>> {
  const rows = await repository.listRequestsOfGuest(context.database, userId, {
    cursor: decodeCursor(timeCursorSchema, cursor),
    rowCount: limit + 1,
  });
  return createPage(rows, limit, row => [row.createdAt, row.id]);
}

/** Only the requests that the user sent: those that their hotel received belong to other users. */
export function exportStayRequests(
  context: AppContext,
  userId: string,
): Promise<object[]> {
  return repository.listAllRequestsOfGuest(context.database, userId);
}
