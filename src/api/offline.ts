import {
  CHUNK_FORMAT_VERSION,
  GLYPHS_CHUNK_ID,
  type ChunkDescriptor,
} from '@okolo/map-core/chunks';
import type { Bbox } from '@okolo/map-core/geo';
import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import { hasErrorCode } from './apiError';
import { api } from './httpClient';

const MANIFEST_STALE_TIME_MS = 60_000;

/** The chunks of an area, glyphs included, or the reason why it cannot be downloaded. */
export type AreaManifest =
  | { chunks: ChunkDescriptor[]; refusal: null }
  | {
      chunks: null;
      refusal: 'area_too_large' | 'no_data' | 'unsupported_format';
    };

export async function fetchAreaManifest(
  bboxes: Bbox[],
  signal: AbortSignal,
): Promise<AreaManifest> {
  try {
    const [{ formatVersion, chunks }, glyphBundle] = await Promise.all([
      api.post('/offline/manifest', { body: { bboxes }, signal }),
      api.get('/map/glyph-bundle', { signal }),
    ]);
    if (formatVersion !== CHUNK_FORMAT_VERSION) {
      return { chunks: null, refusal: 'unsupported_format' };
    }
    return chunks.length === 0
      ? { chunks: null, refusal: 'no_data' }
      : {
          chunks: [...chunks, { ...glyphBundle, id: GLYPHS_CHUNK_ID }],
          refusal: null,
        };
  } catch (error) {
    if (hasErrorCode(error, 'area_too_large')) {
      return { chunks: null, refusal: 'area_too_large' };
    }
    throw error;
  }
}

export function createAreaManifestQuery(
  bboxes: Bbox[],
): UseQueryOptions<AreaManifest> {
  return queryOptions<AreaManifest>({
    queryKey: ['offlineManifest', bboxes],
    queryFn: ({ signal }) => fetchAreaManifest(bboxes, signal),
    staleTime: MANIFEST_STALE_TIME_MS,
    gcTime: MANIFEST_STALE_TIME_MS,
    meta: { isEphemeral: true },
  });
}
