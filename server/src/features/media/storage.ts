import path from 'node:path';
import type { AppContext } from '../../context';
import { runAfterCommit } from '../../database/transaction';
import type { Media } from './schemas';

type MediaIdentity = Pick<Media, 'id' | 'kind'>;

export function getFileKey({ id, kind }: MediaIdentity): string {
  return kind === 'image' ? `${id}.jpg` : `${id}.mp4`;
}

export function getThumbnailKey({ id }: MediaIdentity): string {
  return `${id}.thumbnail.jpg`;
}

/** Holds one temporary directory per running upload. */
export function getUploadsDirectory(context: AppContext): string {
  return path.join(context.config.DATA_DIRECTORY, 'uploads');
}

export function deleteFilesAfterCommit(
  context: AppContext,
  deletedMedia: MediaIdentity[],
): Promise<void> {
  return runAfterCommit(context, async () => {
    for (const media of deletedMedia) {
      await context.mediaStore.deleteFile(getFileKey(media));
      await context.mediaStore.deleteFile(getThumbnailKey(media));
    }
  });
}
