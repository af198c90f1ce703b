import { useQuery } from '@tanstack/react-query';
import type { AxiosProgressEvent } from 'axios';
import { useSessionStore } from '../auth/sessionStore';
import { runWithChildController } from '../offline/abort';
import {
  getLocalMedia,
  hasMediaFile,
  type StoredMedia,
} from '../offline/mediaFiles';
import { usePlatform, type PlatformAdapters } from '../platform';
import type { LocalMedia, MediaAdapters } from '../platform/media';
import { ApiError } from './apiError';
import { api, httpClient, type Schema } from './httpClient';

export type Media = Schema<'Media'>;

export const MAXIMUM_UPLOAD_SIZE_BYTES = 100_000_000;
const STALL_TIMEOUT_MS = 20_000;
/** After the last byte, buffers drain and the server processes the file without progress events. */
const PROCESSING_TIMEOUT_MS = 90_000;

interface UploadOptions {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Takes as long as it needs, and fails with `timeout` only when progress stops. Upload one file at a time: iOS holds each in memory. */
export async function uploadMedia(
  platform: Pick<MediaAdapters, 'createUploadBody'>,
  file: LocalMedia,
  { signal, onProgress }: UploadOptions = {},
): Promise<Media> {
  const body = await platform.createUploadBody(file);
  return runWithChildController(signal, async controller => {
    let stallTimer = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);

    function recordProgress({
      loaded,
      total = file.sizeBytes,
    }: AxiosProgressEvent): void {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(
        () => controller.abort(),
        loaded < total ? STALL_TIMEOUT_MS : PROCESSING_TIMEOUT_MS,
      );
      onProgress?.(Math.min(1, loaded / total));
    }

    try {
      const response = await httpClient.post<Media>('/media', body, {
        timeout: 0,
        signal: controller.signal,
        onUploadProgress: recordProgress,
      });
      return response.data;
    } catch (error) {
      const hasStalled = controller.signal.aborted && !signal?.aborted;
      throw hasStalled
        ? new ApiError(
            0,
            'timeout',
            `upload of ${file.sizeBytes} bytes stalled`,
          )
        : error;
    } finally {
      clearTimeout(stallTimer);
    }
  });
}

export async function uploadStoredMedia(
  platform: PlatformAdapters,
  file: StoredMedia,
  options?: UploadOptions,
): Promise<Media> {
  // The networking layer reports a missing file as a connection failure, which would be retried forever.
  if (!(await hasMediaFile(platform.fileStore, file))) {
    throw new ApiError(
      422,
      'media_unavailable',
      `stored file ${file.path} is missing`,
    );
  }
  return uploadMedia(
    platform,
    getLocalMedia(platform.fileStore, file),
    options,
  );
}

/** The absolute address of public media, such as an avatar. */
export function usePublicMediaUri(
  url: string | null | undefined,
): string | undefined {
  const { apiUrl } = usePlatform().config;
  return url ? apiUrl + url : undefined;
}

/** The absolute address of any media that the user may see. Undefined while the session's media token first loads. */
export function useMediaUri(
  url: string | null | undefined,
): string | undefined {
  const publicUri = usePublicMediaUri(url);
  // The stored cache outlives an expired session. A few characters tell sessions apart without storing the token.
  const sessionTag = useSessionStore(session => session.token?.slice(0, 4));
  const { data, isPending } = useQuery({
    queryKey: ['mediaToken', sessionTag],
    queryFn: ({ signal }) => api.get('/media/token', { signal }),
    staleTime: Infinity,
  });
  if (!publicUri || isPending) {
    return undefined;
  }
  return data ? `${publicUri}?token=${data.token}` : publicUri;
}
