import { useAccount } from '../auth/sessionStore';
import {
  deleteMediaFiles,
  storeMediaFile,
  type StoredMedia,
} from '../offline/mediaFiles';
import {
  useOutbox,
  useOutboxItems,
  type OutboxHandler,
  type OutboxItem,
} from '../offline/outbox';
import { usePlatform } from '../platform';
import type { LocalMedia } from '../platform/media';
import { hasErrorCode } from './apiError';
import { uploadStoredMedia } from './media';
import { recordMessage, sendMessage, type Message } from './messages';

export interface OutgoingMessage {
  conversationId: string;
  text: string;
  place: Message['place'];
  photos: StoredMedia[];
  /** The uploads of the first photos, so that a retry continues after them. */
  mediaIds: string[];
}

export interface MessageContent {
  text?: string;
  place?: Message['place'];
  photos?: LocalMedia[];
}

export const messageOutboxHandler: OutboxHandler<OutgoingMessage> = {
  kind: 'message',
  async send(
    { id: clientId, payload },
    { platform, queryClient, savePayload },
  ) {
    const { conversationId, text, place, photos } = payload;
    const mediaIds = [...payload.mediaIds];
    for (const photo of photos.slice(mediaIds.length)) {
      mediaIds.push((await uploadStoredMedia(platform, photo)).id);
      await savePayload({ ...payload, mediaIds: [...mediaIds] });
    }
    try {
      await recordMessage(
        queryClient,
        await sendMessage(conversationId, {
          clientId,
          text,
          mediaIds,
          placeId: place?.id,
        }),
      );
    } catch (error) {
      // The server deletes uploads that stay unattached for a week, so a retry uploads them again.
      if (hasErrorCode(error, 'media_unavailable')) {
        await savePayload({ ...payload, mediaIds: [] });
      }
      throw error;
    }
    await deleteMediaFiles(platform.fileStore, photos);
  },
  discard: (payload, { platform }) =>
    deleteMediaFiles(platform.fileStore, payload.photos),
};

/** Returns a function that resolves once the message is stored on the phone. The outbox then sends it, in order. */
export function useQueueMessage(
  conversationId: string,
): (content: MessageContent) => Promise<void> {
  const { fileStore } = usePlatform();
  const { id: userId } = useAccount();
  const outbox = useOutbox();
  return async ({ text = '', place = null, photos = [] }) => {
    const storedPhotos = await Promise.all(
      photos.map(photo => storeMediaFile(fileStore, userId, photo)),
    );
    await outbox.enqueue(messageOutboxHandler, {
      conversationId,
      text,
      place,
      photos: storedPhotos,
      mediaIds: [],
    });
  };
}

export function useOutgoingMessages(
  conversationId: string,
): OutboxItem<OutgoingMessage>[] {
  return useOutboxItems(messageOutboxHandler).filter(
    item => item.payload.conversationId === conversationId,
  );
}
