import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { addMilliseconds, DAY_MS } from '../../clock';
import type { AppContext } from '../../context';
import { MEDIA_OWNER_RULES } from './ownerRules';
import {
  deleteOrphanedMedia,
  deleteUnattachedMedia,
  listMediaOfUploader,
} from './repository';
import {
  deleteFilesAfterCommit,
  getFileKey,
  getUploadsDirectory,
} from './storage';

const UNATTACHED_RETENTION_MS = 7 * DAY_MS;

/** A killed process leaves the directories of its running uploads. */
async function deleteInterruptedUploads(
  context: AppContext,
  modifiedBefore: Date,
): Promise<void> {
  const uploadsDirectory = getUploadsDirectory(context);
  await mkdir(uploadsDirectory, { recursive: true });
  for (const name of await readdir(uploadsDirectory)) {
    const directory = path.join(uploadsDirectory, name);
    if ((await stat(directory)).mtime < modifiedBefore) {
      await rm(directory, { recursive: true, force: true });
    }
  }
}

export async function deleteUnusedMedia(context: AppContext): Promise<void> {
  const { database, clock } = context;
  const createdBefore = addMilliseconds(clock.now(), -UNATTACHED_RETENTION_MS);
  await deleteFilesAfterCommit(
    context,
    await deleteUnattachedMedia(database, createdBefore),
  );
  for (const [ownerKind, { table }] of Object.entries(MEDIA_OWNER_RULES)) {
    await deleteFilesAfterCommit(
      context,
      await deleteOrphanedMedia(database, ownerKind, table),
    );
  }
  await deleteInterruptedUploads(context, createdBefore);
}

/** `fileKey` names the file in the `MediaStore`, for the export archive. */
export async function exportMedia(
  context: AppContext,
  userId: string,
): Promise<{ fileKey: string }[]> {
  const rows = await listMediaOfUploader(context.database, userId);
  return rows.map(row => ({ ...row, fileKey: getFileKey(row) }));
}

export async function purgeMedia(
  context: AppContext,
  userId: string,
): Promise<void> {
  await deleteFilesAfterCommit(
    context,
    await listMediaOfUploader(context.database, userId),
  );
}
