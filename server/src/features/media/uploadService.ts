import { fileTypeFromFile } from 'file-type';
import { randomUUID } from 'node:crypto';
import { mkdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { AppContext } from '../../context';
import { ApiError } from '../../http/apiError';
import { processImage } from './imageProcessing';
import { insertMedia } from './repository';
import type { Media, MediaProperties } from './schemas';
import { getFileKey, getThumbnailKey, getUploadsDirectory } from './storage';
import { processVideo } from './videoProcessing';

const IMAGE_TYPES = [
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/gif',
  'image/avif',
];
const VIDEO_TYPES = [
  'video/mp4',
  'video/quicktime',
  'video/x-m4v',
  'video/3gpp',
];

/** Chooses the processor from the file's content. The declared type and name are never used. */
async function processUpload(
  context: AppContext,
  inputPath: string,
  outputPath: string,
  thumbnailPath: string,
): Promise<MediaProperties> {
  const mimeType =
    (await fileTypeFromFile(inputPath))?.mime ?? 'an unknown type';
  let properties: MediaProperties | null = null;
  if (IMAGE_TYPES.includes(mimeType)) {
    properties = await processImage(inputPath, outputPath, thumbnailPath);
  } else if (VIDEO_TYPES.includes(mimeType)) {
    properties = await processVideo(context, inputPath, outputPath);
  }
  if (!properties) {
    const supportedTypes = [...IMAGE_TYPES, ...VIDEO_TYPES].join(', ');
    throw new ApiError(
      415,
      'media_unsupported',
      `file must be an intact ${supportedTypes}, received ${mimeType}`,
    );
  }
  return properties;
}

/** Stores an unattached upload. `writeInput` writes the original, which is deleted after processing. */
export async function createMedia(
  context: AppContext,
  uploaderId: string,
  writeInput: (inputPath: string) => Promise<void>,
): Promise<Media> {
  const id = randomUUID();
  const directory = path.join(getUploadsDirectory(context), id);
  const [inputPath, outputPath, thumbnailPath] = [
    'input',
    'output',
    'thumbnail',
  ].map(name => path.join(directory, name));
  await mkdir(directory, { recursive: true });
  try {
    await writeInput(inputPath);
    const properties = await processUpload(
      context,
      inputPath,
      outputPath,
      thumbnailPath,
    );
    const media = { id, ...properties };
    // The row comes first, so that the clean-up job finds the files of an interrupted upload.
    const result = await insertMedia(context.database, {
      ...media,
      uploaderId,
      sizeBytes: (await stat(outputPath)).size,
      createdAt: context.clock.now(),
    });
    await context.mediaStore.saveFile(getFileKey(media), outputPath);
    if (media.kind === 'image') {
      await context.mediaStore.saveFile(getThumbnailKey(media), thumbnailPath);
    }
    return result;
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
