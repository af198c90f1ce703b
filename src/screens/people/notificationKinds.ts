import type { Notification } from '../../api/notifications';
import type { IconName } from '../../components/common';
import type { AppNavigation } from '../../navigation/types';
import type { AccentName } from '../../styles';

/** The text of a kind is `people:notifications.kinds.<kind>`, in which `{{name}}` is the actor. */
export const NOTIFICATION_KINDS: Record<
  Notification['kind'],
  { icon: IconName; accent: AccentName }
> = {
  follow: { icon: 'person-add', accent: 'blue' },
  invitationAccepted: { icon: 'people', accent: 'purple' },
  pointsReceived: { icon: 'receipt', accent: 'green' },
  suggestionApproved: { icon: 'map', accent: 'green' },
  suggestionRejected: { icon: 'map', accent: 'slate' },
  communityRequest: { icon: 'people', accent: 'purple' },
  communityApproved: { icon: 'checkmark-circle', accent: 'green' },
  communityDeclined: { icon: 'close-circle', accent: 'slate' },
  communityRemoved: { icon: 'person-remove', accent: 'slate' },
  communityAdmin: { icon: 'shield-checkmark', accent: 'purple' },
  postLike: { icon: 'heart', accent: 'coral' },
  postComment: { icon: 'chatbubble', accent: 'teal' },
  commentReply: { icon: 'chatbubbles', accent: 'teal' },
  businessNews: { icon: 'megaphone', accent: 'coral' },
  claimApproved: { icon: 'storefront', accent: 'green' },
  claimRejected: { icon: 'storefront', accent: 'slate' },
  stayRequested: { icon: 'bed', accent: 'blue' },
  stayAccepted: { icon: 'bed', accent: 'green' },
  stayDeclined: { icon: 'bed', accent: 'slate' },
  stayCancelled: { icon: 'bed', accent: 'slate' },
  hotelClosed: { icon: 'bed', accent: 'amber' },
  eventInvitation: { icon: 'calendar', accent: 'pink' },
  eventChanged: { icon: 'time', accent: 'amber' },
  eventCancelled: { icon: 'close-circle', accent: 'coral' },
  submissionReceived: { icon: 'document-text', accent: 'green' },
  submissionPassed: { icon: 'checkmark-circle', accent: 'green' },
  submissionFailed: { icon: 'refresh-circle', accent: 'amber' },
  certificateIssued: { icon: 'ribbon', accent: 'coral' },
  contentRemoved: { icon: 'shield', accent: 'amber' },
};

type SubjectOpener = (
  navigation: AppNavigation,
  notification: Notification,
) => void;

/** A null opener makes the row plain text. */
export const SUBJECT_OPENERS: Record<
  Notification['subject']['kind'],
  SubjectOpener | null
> = {
  none: null,
  reviewQueue: (navigation, { subject }) =>
    navigation.push('ReviewQueue', { courseId: subject.id }),
  lesson: (navigation, { subject }) =>
    navigation.push('Lesson', { lessonId: subject.id }),
  certificate: (navigation, { subject }) =>
    navigation.push('Certificate', { certificateId: subject.id }),
  event: (navigation, { subject }) =>
    navigation.push('Event', { eventId: subject.id }),
  community: (navigation, { subject }) =>
    navigation.push('Community', { communityId: subject.id }),
  communityRequests: (navigation, { subject }) =>
    navigation.push('CommunityRequests', { communityId: subject.id }),
  receipt: (navigation, { subject }) =>
    navigation.push('Receipt', { redemptionId: subject.id }),
  suggestion: navigation => navigation.push('Suggestions'),
  businessDashboard: (navigation, { subject }) =>
    navigation.push('BusinessDashboard', { businessId: subject.id }),
  hotelStays: (navigation, { subject }) =>
    navigation.push('HotelStays', { businessId: subject.id }),
  ownStays: navigation => navigation.push('OwnStays'),
  person: (navigation, { actor }) =>
    actor && navigation.push('Person', { username: actor.username }),
  post: (navigation, { subject }) =>
    navigation.push('Post', { postId: subject.id }),
};
