import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useOfflineState } from '../../../offline/offlineRuntime';
import { usePlatform } from '../../../platform';

export function useFreeSpaceBytes(): number | undefined {
  const { fileStore } = usePlatform();
  const usedBytes = useOfflineState(state => state.library?.usedBytes);
  return useQuery({
    queryKey: ['freeSpace', usedBytes],
    queryFn: () => fileStore.getFreeSpaceBytes(),
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
    meta: { isEphemeral: true },
  }).data;
}
