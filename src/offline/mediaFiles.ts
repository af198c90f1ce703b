// Durable copies of picked media, for drafts and unsent items. Each user has a directory.
import type { LocalMedia } from '../platform/media';
import type { FileStore } from '../platform/offline';
import { createId } from '../utils/createId';

/** `path` is relative to the document directory, whose location changes when iOS updates the app. */
export interface StoredMedia extends Omit<LocalMedia, 'uri'> {
  path: string;
}

function getUserDirectory(userId: string): string {
  return `media/${userId}`;
}

function getAbsolutePath(fileStore: FileStore, path: string): string {
  return `${fileStore.documentDirectory}/${path}`;
}

async function removeIfPresent(
  fileStore: FileStore,
  path: string,
): Promise<void> {
  const absolutePath = getAbsolutePath(fileStore, path);
  if (await fileStore.exists(absolutePath)) {
    await fileStore.remove(absolutePath);
  }
}

export async function storeMediaFile(
  fileStore: FileStore,
  userId: string,
  { uri, ...properties }: LocalMedia,
): Promise<StoredMedia> {
  const directory = getUserDirectory(userId);
  // iOS plays a local video only when its name has a video extension.
  const path = `${directory}/${createId()}.${properties.kind === 'image' ? 'jpg' : 'mp4'}`;
  await fileStore.makeDirectory(getAbsolutePath(fileStore, directory));
  await fileStore.importFile(uri, getAbsolutePath(fileStore, path));
  return { ...properties, path };
}

export function hasMediaFile(
  fileStore: FileStore,
  { path }: StoredMedia,
): Promise<boolean> {
  return fileStore.exists(getAbsolutePath(fileStore, path));
}

export function getLocalMedia(
  fileStore: FileStore,
  { path, kind, width, height, sizeBytes }: StoredMedia,
): LocalMedia {
  return {
    kind,
    width,
    height,
    sizeBytes,
    uri: fileStore.getFileUri(getAbsolutePath(fileStore, path)),
  };
}

export async function deleteMediaFiles(
  fileStore: FileStore,
  files: StoredMedia[],
): Promise<void> {
  for (const { path } of files) {
    await removeIfPresent(fileStore, path);
  }
}

export function deleteUserMediaFiles(
  fileStore: FileStore,
  userId: string,
): Promise<void> {
  return removeIfPresent(fileStore, getUserDirectory(userId));
}
