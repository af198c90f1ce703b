// Every new post goes through the outbox, online too, so there is one path that survives a lost
// connection or a killed app. Finished uploads are recorded in the payload and not repeated.
import { create } from 'zustand';
import { deleteMediaFiles, type StoredMedia } from '../offline/mediaFiles';
import type {
  OutboxDependencies,
  OutboxHandler,
  OutboxItem,
  OutboxSendContext,
} from '../offline/outbox';
import { hasErrorCode } from './apiError';
import type { Schema } from './httpClient';
import { uploadStoredMedia } from './media';
import { refreshPostLists } from './postCache';
import { usePostDraftStore, type PostDraft } from './postDraft';

export interface PendingPost {
  /** What the author wrote, so that it can be shown and edited again. */
  draft: PostDraft;
  request: Schema<'NewPost'>;
  /** Uploads of the first `draft.files`, in order. */
  mediaIds: string[];
}

/** The upload progress, from 0 to 1, of the outbox item that is being sent. */
export const usePostProgressStore = create<{
  itemId: string | null;
  progress: number;
}>(() => ({ itemId: null, progress: 0 }));

const uploadControllers = new Map<string, AbortController>();

export function cancelPostUpload(itemId: string): void {
  uploadControllers.get(itemId)?.abort();
}

async function uploadFiles(
  { id, payload }: OutboxItem<PendingPost>,
  { platform, savePayload }: OutboxSendContext<PendingPost>,
): Promise<string[]> {
  const { files } = payload.draft;
  const controller = new AbortController();
  let { mediaIds } = payload;
  uploadControllers.set(id, controller);
  try {
    for (const file of files.slice(mediaIds.length)) {
      const uploadedCount = mediaIds.length;
      const media = await uploadStoredMedia(platform, file, {
        signal: controller.signal,
        onProgress: fraction =>
          usePostProgressStore.setState({
            itemId: id,
            progress: (uploadedCount + fraction) / files.length,
          }),
      });
      mediaIds = [...mediaIds, media.id];
      await savePayload({ ...payload, mediaIds });
    }
  } finally {
    uploadControllers.delete(id);
  }
  return mediaIds;
}

async function sendPost(
  item: OutboxItem<PendingPost>,
  context: OutboxSendContext<PendingPost>,
): Promise<void> {
  const { request } = item.payload;
  const body =
    request.kind === 'post'
      ? { ...request, mediaIds: await uploadFiles(item, context) }
      : request;
  await context.api.post('/posts', { body, idempotencyKey: item.id });
}

/** Keeps the files that have gone back into the composer. */
function releaseFiles(
  { draft }: PendingPost,
  { platform }: OutboxDependencies,
): Promise<void> {
  const isInComposer = (file: StoredMedia): boolean =>
    usePostDraftStore.getState().files.some(({ path }) => path === file.path);
  return deleteMediaFiles(
    platform.fileStore,
    draft.files.filter(file => !isInComposer(file)),
  );
}

export const postHandler: OutboxHandler<PendingPost> = {
  kind: 'post',
  async send(item, context) {
    try {
      await sendPost(item, context);
    } catch (error) {
      if (
        !hasErrorCode(error, 'media_unavailable') ||
        item.payload.mediaIds.length === 0
      ) {
        throw error;
      }
      // The server deletes uploads that stay unattached for a week. The local files still exist.
      await sendPost(
        { ...item, payload: { ...item.payload, mediaIds: [] } },
        context,
      );
    }
    await releaseFiles(item.payload, context);
    await refreshPostLists(context.queryClient);
  },
  discard: releaseFiles,
};
