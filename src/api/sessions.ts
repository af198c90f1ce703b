import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, type Schema } from './httpClient';

export type DeviceSession = Schema<'DeviceSession'>;

const sessionsQueryKey = ['sessions'];

export function useSessions(): UseQueryResult<{ items: DeviceSession[] }> {
  return useQuery({
    queryKey: sessionsQueryKey,
    staleTime: 0,
    queryFn: ({ signal }) => api.get('/sessions', { signal }),
  });
}

/** Without `sessionId` it ends every session except the current one. */
export function useEndSessions(): UseMutationResult<
  void,
  Error,
  { sessionId?: string }
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ sessionId }) =>
      sessionId
        ? api.delete('/sessions/{sessionId}', { params: { sessionId } })
        : api.delete('/sessions'),
    onSettled: () =>
      queryClient.invalidateQueries({ queryKey: sessionsQueryKey }),
  });
}
