import type { AppContext } from '../../context';
import type { MediaViewer } from '../media/schemas';
import { isMessageParticipant } from './messageRepository';

/** Staff have no access to private messages. */
export async function canViewMessageMedia(
  context: AppContext,
  viewer: MediaViewer,
  messageId: string,
): Promise<boolean> {
  return (
    viewer.userId !== null &&
    isMessageParticipant(context.database, viewer.userId, messageId)
  );
}
