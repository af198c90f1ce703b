import {
  getDefaultLeadMinutes,
  listAvailableLeads,
} from '@okolo/map-core/events';
import type { AppContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import {
  ApiError,
  createForbiddenError,
  createValidationError,
} from '../../http/apiError';
import {
  createPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination';
import { notifyUsers } from '../notifications/service';
import type { PersonSummary } from '../people/schemas';
import { getVisiblePerson } from '../people/service';
import {
  findVisibleEvent,
  getEventDetail,
  getVisibleEvent,
  lockOpenEvent,
} from './accessService';
import * as attendances from './attendanceRepository';
import * as invitations from './invitationRepository';
import type { EventDetail, EventReminder } from './schemas';

const MAXIMUM_REMINDER_COUNT = 200;

/** A repeated call keeps the reminder that the user has chosen. */
export function joinEvent(
  appContext: AppContext,
  userId: string,
  eventId: string,
): Promise<EventDetail> {
  return runInTransaction(appContext, async context => {
    const { startsAt } = await lockOpenEvent(context, userId, eventId);
    const createdAt = context.clock.now();
    const reminderLeadMinutes = getDefaultLeadMinutes(
      startsAt.getTime(),
      createdAt.getTime(),
    );
    await attendances.insertAttendance(context.database, {
      eventId,
      userId,
      reminderLeadMinutes,
      createdAt,
    });
    await invitations.markInvitationsAnswered(
      context.database,
      userId,
      eventId,
    );
    return getEventDetail(context, userId, eventId);
  });
}

/** Also declines the user's invitations. */
export function leaveEvent(
  appContext: AppContext,
  userId: string,
  eventId: string,
): Promise<EventDetail> {
  return runInTransaction(appContext, async context => {
    await attendances.deleteAttendance(context.database, userId, eventId);
    await invitations.markInvitationsAnswered(
      context.database,
      userId,
      eventId,
    );
    return getEventDetail(context, userId, eventId);
  });
}

export function setReminder(
  appContext: AppContext,
  userId: string,
  eventId: string,
  leadMinutes: number | null,
): Promise<EventDetail> {
  return runInTransaction(appContext, async context => {
    const { isGoing, startsAt } = await lockOpenEvent(context, userId, eventId);
    if (!isGoing) {
      throw createForbiddenError(`the caller is not going to event ${eventId}`);
    }
    if (
      leadMinutes &&
      !listAvailableLeads(
        startsAt.getTime(),
        context.clock.now().getTime(),
      ).includes(leadMinutes)
    ) {
      throw new ApiError(
        422,
        'reminder_time_passed',
        `leadMinutes ${leadMinutes} before ${startsAt.toISOString()} is in the past`,
      );
    }
    await attendances.updateReminderLead(
      context.database,
      userId,
      eventId,
      leadMinutes,
    );
    return getEventDetail(context, userId, eventId);
  });
}

export function listReminders(
  { database, clock }: AppContext,
  userId: string,
): Promise<EventReminder[]> {
  return attendances.listReminders(
    database,
    userId,
    clock.now(),
    MAXIMUM_REMINDER_COUNT,
  );
}

export async function listAttendees(
  context: AppContext,
  viewerId: string,
  eventId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PersonSummary>> {
  await getVisibleEvent(context, viewerId, eventId);
  const rows = await attendances.listAttendees(
    context.database,
    viewerId,
    eventId,
    decodeCursor(timeCursorSchema, cursor),
    limit + 1,
  );
  const { items, nextCursor } = createPage(rows, limit, row => [
    row.createdAt,
    row.person.id,
  ]);
  return { items: items.map(row => row.person), nextCursor };
}

export function inviteUser(
  appContext: AppContext,
  inviterId: string,
  eventId: string,
  userId: string,
): Promise<void> {
  return runInTransaction(appContext, async context => {
    const { title, isOwn, isGoing } = await lockOpenEvent(
      context,
      inviterId,
      eventId,
    );
    if (!isOwn && !isGoing) {
      throw createForbiddenError(
        `only the host and attendees of event ${eventId} can invite`,
      );
    }
    if (userId === inviterId) {
      throw createValidationError([
        { path: 'userId', message: 'must not be the caller' },
      ]);
    }
    await getVisiblePerson(context, inviterId, userId);
    await invitations.insertInvitation(context.database, {
      eventId,
      userId,
      inviterId,
      createdAt: context.clock.now(),
    });
    // The response is the same when the host has blocked the invitee, so that the block stays private.
    const inviteeView = await findVisibleEvent(context, userId, eventId);
    if (inviteeView && !inviteeView.isGoing) {
      await notifyUsers(context, [userId], {
        kind: 'eventInvitation',
        subject: { kind: 'event', id: eventId },
        actorId: inviterId,
        preview: title,
        eventKey: `eventInvitation:${eventId}`,
      });
    }
  });
}

export function listInviteeIds(
  context: AppContext,
  inviterId: string,
  eventId: string,
): Promise<string[]> {
  return invitations.listInviteeIds(context.database, inviterId, eventId);
}

export function exportAttendances(
  context: AppContext,
  userId: string,
): Promise<object[]> {
  return attendances.listAllAttendances(context.database, userId);
}

export function exportInvitations(
  context: AppContext,
  userId: string,
): Promise<object[]> {
  return invitations.listAllInvitations(context.database, userId);
}
