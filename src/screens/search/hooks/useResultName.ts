import type { DisplayName } from '@okolo/map-core/names';
import type { SearchResult } from '@okolo/map-core/search';
import { useCallback } from 'react';
import { useGetDisplayName } from '../../../components/place';

/** Relabels a result in the current name language, which may differ from the one that it was found in. */
export function useResultName(): (result: SearchResult) => DisplayName {
  const getDisplayName = useGetDisplayName();
  return useCallback(
    result =>
      result.kind === 'point' ? result.displayName : getDisplayName(result),
    [getDisplayName],
  );
}
