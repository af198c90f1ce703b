// Image and video views load plain URLs, so a download can identify its viewer by a media token in
// the query string. The token is derived from the session: it reads media, does nothing else, and
// stops working at sign-out. URLs in responses never hold one.
import { createHmac, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { createNotFoundError } from '../../http/apiError';
import { MEDIA_OWNER_RULES } from './ownerRules';
import {
  findMediaOfVisibleUploader,
  findSessionCredentials,
  type MediaRow,
} from './repository';
import type { MediaOwnerKind, MediaViewer } from './schemas';
import { getFileKey, getThumbnailKey } from './storage';

const ANONYMOUS_VIEWER: MediaViewer = { userId: null, isStaff: false };

const tokenPartsSchema = z.tuple([z.uuid(), z.hash('sha256')]);

function computeSignature(sessionTokenHash: Buffer): Buffer {
  return createHmac('sha256', sessionTokenHash).update('media').digest();
}

export async function createMediaToken(
  context: AppContext,
  sessionId: string,
): Promise<string> {
  const credentials = await findSessionCredentials(context.database, sessionId);
  if (!credentials) {
    throw createNotFoundError('session', sessionId);
  }
  return `${sessionId}.${computeSignature(credentials.tokenHash).toString('hex')}`;
}

/** A missing, malformed or revoked token gives the anonymous viewer. */
export async function getViewerOfToken(
  context: AppContext,
  token = '',
): Promise<MediaViewer> {
  const parts = tokenPartsSchema.safeParse(token.split('.')).data;
  const credentials =
    parts && (await findSessionCredentials(context.database, parts[0]));
  const isValid =
    credentials &&
    timingSafeEqual(
      computeSignature(credentials.tokenHash),
      Buffer.from(parts[1], 'hex'),
    );
  return isValid
    ? { userId: credentials.userId, isStaff: credentials.isStaff }
    : ANONYMOUS_VIEWER;
}

async function canViewMedia(
  context: AppContext,
  viewer: MediaViewer,
  media: MediaRow,
): Promise<boolean> {
  if (!media.ownerId) {
    return media.uploaderId === viewer.userId;
  }
  return MEDIA_OWNER_RULES[media.ownerKind as MediaOwnerKind].canView(
    context,
    viewer,
    media.ownerId,
  );
}

export async function getMediaFilePath(
  context: AppContext,
  viewer: MediaViewer,
  mediaId: string,
  variant: 'full' | 'thumbnail',
): Promise<string> {
  // Blocking a moderator must not hide reported media from them.
  const media = await findMediaOfVisibleUploader(
    context.database,
    viewer.isStaff ? null : viewer.userId,
    mediaId,
  );
  if (!media || !(await canViewMedia(context, viewer, media))) {
    throw createNotFoundError('media', mediaId);
  }
  return context.mediaStore.getFilePath(
    variant === 'full' ? getFileKey(media) : getThumbnailKey(media),
  );
}
