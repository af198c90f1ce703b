import { computeBbox, computeDistanceM } from '@okolo/map-core/geo';
import type { DisplayName } from '@okolo/map-core/names';
import { matchesAllWords, type SearchResult } from '@okolo/map-core/search';
import type { CameraTarget } from '@okolo/map-core/style';

const FRAMED_RESULT_COUNT = 10;
const FRAME_RADIUS_M = 3000;
export const CLOSE_ZOOM = 16.5;

/** One building can be both a place and an address, so the kind is part of the id. */
export function getResultId({
  kind,
  sourceRef,
  lat,
  lng,
}: SearchResult): string {
  return `${kind} ${sourceRef ?? `${lat},${lng}`}`;
}

/** Frames the best result with those near it, since one namesake abroad would zoom out to the world. */
export function getResultsCamera(results: SearchResult[]): CameraTarget | null {
  const [best] = results;
  if (!best) {
    return null;
  }
  const neighbours = results
    .slice(0, FRAMED_RESULT_COUNT)
    .filter(
      result =>
        computeDistanceM(best, result) <=
        Math.max(FRAME_RADIUS_M, best.distanceM),
    );
  return {
    bbox: best.bbox ?? computeBbox(neighbours),
    maximumZoom: CLOSE_ZOOM,
  };
}

/** The translation that explains a result whose displayed names do not match `query`. */
export function findOtherMatchingName(
  { names }: SearchResult,
  { primary, secondary }: DisplayName,
  query: string,
): string | undefined {
  if (query === '' || matchesAllWords(`${primary} ${secondary ?? ''}`, query)) {
    return undefined;
  }
  return Object.values(names).find(name => matchesAllWords(name, query));
}
