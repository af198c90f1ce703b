import type { AppContext } from '../../context';
import type { NewNotification } from '../notifications/schemas';
import { notifyUsers } from '../notifications/service';
import { isViewable } from './repository';
import { createPostViewer } from './visibility';

/** Skips a recipient who can no longer see the post, such as a former member of its community. */
export async function notifyPostViewer(
  context: AppContext,
  userId: string,
  notification: NewNotification,
): Promise<void> {
  const viewer = createPostViewer(context, userId);
  if (
    await isViewable(context.database, viewer, notification.subject.id, false)
  ) {
    await notifyUsers(context, [userId], notification);
  }
}
