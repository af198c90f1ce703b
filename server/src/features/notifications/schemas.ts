import { z } from 'zod';
import { timestampSchema } from '../../http/commonSchemas';
import { personSummarySchema } from '../people/schemas';

/** What happened. The app words each kind. */
export const notificationKindSchema = z
  .enum([
    'follow',
    'communityRequest',
    'communityApproved',
    'communityDeclined',
    'communityRemoved',
    'communityAdmin',
    'invitationAccepted',
    'pointsReceived',
    'suggestionApproved',
    'suggestionRejected',
    'postLike',
    'postComment',
    'commentReply',
    'submissionReceived',
    'submissionPassed',
    'submissionFailed',
    'certificateIssued',
    'eventInvitation',
    'eventChanged',
    'eventCancelled',
    'contentRemoved',
    'businessNews',
    'claimApproved',
    'claimRejected',
    'stayRequested',
    'stayAccepted',
    'stayDeclined',
    'stayCancelled',
    'hotelClosed',
  ])
  .meta({ id: 'NotificationKind' });
export type NotificationKind = z.infer<typeof notificationKindSchema>;

/** What the notification opens. The id of a `person` is the actor's. */
export const notificationSubjectSchema = z
  .object({
    kind: z.enum([
      'person',
      'reviewQueue',
      'lesson',
      'certificate',
      'receipt',
      'suggestion',
      'post',
      'event',
      'businessDashboard',
      'hotelStays',
      'ownStays',
      'community',
      'communityRequests',
      'none',
    ]),
    id: z.string(),
  })
  .meta({ id: 'NotificationSubject' });
export type NotificationSubject = z.infer<typeof notificationSubjectSchema>;

export const notificationSchema = z
  .object({
    id: z.uuid(),
    kind: notificationKindSchema,
    subject: notificationSubjectSchema,
    actor: personSummarySchema.nullable(),
    preview: z.string().nullable(),
    isRead: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Notification' });
export type Notification = z.input<typeof notificationSchema>;

export interface NewNotification {
  kind: NotificationKind;
  subject: NotificationSubject;
  /** Absent for a notice from the service itself. */
  actorId?: string;
  /** User-written text to quote, such as a comment or a title. It is shortened. */
  preview?: string;
  /** Identifies the event, so that a recipient gets it once and `retractNotifications` can find it. */
  eventKey?: string;
}
