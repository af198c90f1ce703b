import type { AppContext } from '../../context';
import { ApiError, createNotFoundError } from '../../http/apiError';
import type { MediaViewer } from '../media/schemas';
import { listAttendees } from './attendanceRepository';
import { findEvent, lockEvent, type EventRecord } from './repository';
import type { EventDetail } from './schemas';

const LATEST_ATTENDEE_COUNT = 4;

export function findVisibleEvent(
  context: AppContext,
  viewerId: string | null,
  eventId: string,
): Promise<EventRecord | undefined> {
  return findEvent(context.database, viewerId, eventId);
}

export async function getVisibleEvent(
  context: AppContext,
  viewerId: string | null,
  eventId: string,
): Promise<EventRecord> {
  const event = await findVisibleEvent(context, viewerId, eventId);
  if (!event) {
    throw createNotFoundError('event', eventId);
  }
  return event;
}

/** Locks the event until the current transaction ends. Throws 409 when it is cancelled or over. */
export async function lockOpenEvent(
  context: AppContext,
  userId: string,
  eventId: string,
): Promise<EventRecord> {
  await lockEvent(context.database, eventId);
  const event = await getVisibleEvent(context, userId, eventId);
  if (event.isCancelled || event.endsAt <= context.clock.now()) {
    throw new ApiError(
      409,
      'event_closed',
      `event ${eventId} is cancelled or has ended`,
    );
  }
  return event;
}

export async function getEventDetail(
  context: AppContext,
  viewerId: string | null,
  eventId: string,
): Promise<EventDetail> {
  const event = await getVisibleEvent(context, viewerId, eventId);
  const attendees = viewerId
    ? await listAttendees(
        context.database,
        viewerId,
        eventId,
        null,
        LATEST_ATTENDEE_COUNT,
      )
    : [];
  return { ...event, latestAttendees: attendees.map(({ person }) => person) };
}

export async function canViewEventMedia(
  context: AppContext,
  viewer: MediaViewer,
  eventId: string,
): Promise<boolean> {
  return (
    (await findVisibleEvent(context, viewer.userId, eventId)) !== undefined
  );
}
