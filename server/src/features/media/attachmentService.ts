import type { AppContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError } from '../../http/apiError';
import { attachMedia, deleteMediaOfOwner } from './repository';
import type { MediaOwner } from './schemas';
import { deleteFilesAfterCommit } from './storage';

interface Attachment {
  /** The acting user. Newly attached media must be their own uploads. */
  uploaderId: string;
  owner: MediaOwner;
  mediaIds: string[];
  allowsVideo?: boolean;
}

/** Makes `mediaIds` the owner's media, in that order, and deletes any other media that it had. */
export function setAttachedMedia(
  appContext: AppContext,
  { uploaderId, owner, mediaIds, allowsVideo }: Attachment,
): Promise<void> {
  return runInTransaction(appContext, async context => {
    const attachedMedia =
      mediaIds.length > 0
        ? await attachMedia(context.database, uploaderId, owner, mediaIds)
        : [];
    const validMedia = attachedMedia.filter(
      media => allowsVideo || media.kind === 'image',
    );
    if (validMedia.length < mediaIds.length) {
      throw new ApiError(
        422,
        'media_unavailable',
        `mediaIds must be unattached ${allowsVideo ? 'uploads' : 'image uploads'} of the caller, received ${mediaIds.join(', ')}`,
      );
    }
    await deleteFilesAfterCommit(
      context,
      await deleteMediaOfOwner(context.database, owner, mediaIds),
    );
  });
}

export async function deleteAttachedMedia(
  context: AppContext,
  owner: MediaOwner,
): Promise<void> {
  await deleteFilesAfterCommit(
    context,
    await deleteMediaOfOwner(context.database, owner, []),
  );
}
