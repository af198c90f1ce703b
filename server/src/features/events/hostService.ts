import { EVENT_LIMITS, listAvailableLeads } from '@okolo/map-core/events';
import { computeDistanceM } from '@okolo/map-core/geo';
import findTimeZone from '@photostructure/tz-lookup';
import { DAY_MS } from '../../clock';
import type { AppContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { createSearchVector } from '../../database/wordSearch';
import {
  ApiError,
  createForbiddenError,
  createValidationError,
} from '../../http/apiError';
import { assertBusinessOwner } from '../businesses/accessService';
import { setAttachedMedia } from '../media/attachmentService';
import {
  deleteNotificationsOfSubject,
  notifyUsers,
} from '../notifications/service';
import { getEventDetail, lockOpenEvent } from './accessService';
import { listGuestIds, shortenReminderLeads } from './attendanceRepository';
import { joinEvent } from './attendanceService';
import * as repository from './repository';
import type { EventDetail, EventInput, NewEvent } from './schemas';

/** A smaller move is a correction of the pin, which guests need not hear of. */
const NOTIFIED_MOVE_M = 50;

type ContentColumns = Pick<
  repository.EventRow,
  | 'title'
  | 'description'
  | 'category'
  | 'address'
  | 'lat'
  | 'lng'
  | 'searchVector'
>;

interface Schedule {
  startsAt: Date;
  endsAt: Date;
  timeZone: string;
}

/** Only `previousStart`, the start of an event in progress, may lie in the past. */
async function resolveSchedule(
  context: AppContext,
  input: EventInput,
  previousStart?: Date,
): Promise<Schedule> {
  const { location, localStartsAt, localEndsAt } = input;
  const timeZone = findTimeZone(location.lat, location.lng);
  const startsAt = await repository.resolveWallClock(
    context.database,
    localStartsAt,
    timeZone,
  );
  const endsAt = await repository.resolveWallClock(
    context.database,
    localEndsAt,
    timeZone,
  );
  if (!startsAt || !endsAt) {
    throw new ApiError(
      422,
      'event_time_skipped',
      `${startsAt ? localEndsAt : localStartsAt} does not exist in ${timeZone}`,
    );
  }
  const durationMs = endsAt.getTime() - startsAt.getTime();
  if (durationMs <= 0 || durationMs > EVENT_LIMITS.durationDays * DAY_MS) {
    throw createValidationError([
      {
        path: 'localEndsAt',
        message: `must be after localStartsAt, by at most ${EVENT_LIMITS.durationDays} days`,
      },
    ]);
  }
  if (
    startsAt <= context.clock.now() &&
    startsAt.getTime() !== previousStart?.getTime()
  ) {
    throw new ApiError(
      422,
      'event_start_passed',
      `localStartsAt ${localStartsAt} has passed in ${timeZone}`,
    );
  }
  return { startsAt, endsAt, timeZone };
}

function createContentColumns({
  title,
  description,
  category,
  address,
  location,
}: EventInput): ContentColumns {
  return {
    title,
    description,
    category,
    address,
    ...location,
    searchVector: createSearchVector([title, description, address]),
  };
}

function setCover(
  context: AppContext,
  uploaderId: string,
  eventId: string,
  coverId: string | null,
): Promise<void> {
  return setAttachedMedia(context, {
    uploaderId,
    owner: { kind: 'event', id: eventId },
    mediaIds: coverId ? [coverId] : [],
  });
}

async function lockOwnEvent(
  context: AppContext,
  userId: string,
  eventId: string,
): Promise<repository.EventRecord> {
  const event = await lockOpenEvent(context, userId, eventId);
  if (!event.isOwn) {
    throw createForbiddenError(`event ${eventId} belongs to another user`);
  }
  return event;
}

/** The notice has no actor, who would reveal the owner of a hosting business. */
async function notifyGuests(
  context: AppContext,
  creatorId: string,
  event: { id: string; title: string },
  kind: 'eventChanged' | 'eventCancelled',
): Promise<void> {
  const guestIds = await listGuestIds(context.database, creatorId, event.id);
  await notifyUsers(context, guestIds, {
    kind,
    subject: { kind: 'event', id: event.id },
    preview: event.title,
  });
}

/** A person is going to their own event. The owner of a hosting business is not, and stays unnamed. */
export function createEvent(
  appContext: AppContext,
  userId: string,
  input: NewEvent,
): Promise<EventDetail> {
  return runInTransaction(appContext, async context => {
    const { businessId } = input;
    if (businessId) {
      await assertBusinessOwner(context, userId, businessId);
    }
    const eventId = await repository.insertEvent(context.database, {
      ...(await resolveSchedule(context, input)),
      ...createContentColumns(input),
      businessId,
      creatorId: userId,
      createdAt: context.clock.now(),
    });
    await setCover(context, userId, eventId, input.coverId);
    return businessId
      ? getEventDetail(context, userId, eventId)
      : joinEvent(context, userId, eventId);
  });
}

export function updateEvent(
  appContext: AppContext,
  userId: string,
  eventId: string,
  input: EventInput,
): Promise<EventDetail> {
  return runInTransaction(appContext, async context => {
    const { title, location } = input;
    const previous = await lockOwnEvent(context, userId, eventId);
    const schedule = await resolveSchedule(context, input, previous.startsAt);
    await repository.updateEvent(context.database, eventId, {
      ...schedule,
      ...createContentColumns(input),
    });
    await setCover(context, userId, eventId, input.coverId);

    const isRescheduled =
      schedule.startsAt.getTime() !== previous.startsAt.getTime();
    const [longestLeadMinutes] = listAvailableLeads(
      schedule.startsAt.getTime(),
      context.clock.now().getTime(),
    );
    if (isRescheduled && longestLeadMinutes) {
      await shortenReminderLeads(context.database, eventId, longestLeadMinutes);
    }
    if (
      isRescheduled ||
      computeDistanceM(previous.location, location) > NOTIFIED_MOVE_M
    ) {
      await notifyGuests(
        context,
        userId,
        { id: eventId, title },
        'eventChanged',
      );
    }
    return getEventDetail(context, userId, eventId);
  });
}

export function cancelEvent(
  appContext: AppContext,
  userId: string,
  eventId: string,
): Promise<EventDetail> {
  return runInTransaction(appContext, async context => {
    const event = await lockOwnEvent(context, userId, eventId);
    await repository.updateEvent(context.database, eventId, {
      isCancelled: true,
    });
    await notifyGuests(context, userId, event, 'eventCancelled');
    return getEventDetail(context, userId, eventId);
  });
}

export function exportEvents(
  context: AppContext,
  userId: string,
): Promise<object[]> {
  return repository.listCreatedEvents(context.database, userId);
}

/** Notifications quote an event's title, and no foreign key ties them to it. */
export async function purgeEventNotifications(
  context: AppContext,
  userId: string,
): Promise<void> {
  for (const { id } of await repository.listCreatedEvents(
    context.database,
    userId,
  )) {
    await deleteNotificationsOfSubject(context, { kind: 'event', id });
  }
}
