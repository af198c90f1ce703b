import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { adminQueryKey } from './admin';
import { api, type RequestBody, type Schema } from './httpClient';
import { usePagedQuery, type PagedQuery } from './paging';

export type Suggestion = Schema<'Suggestion'>;
export type PlaceChange = RequestBody<'createSuggestion'>;

const ownSuggestionsQueryKey = ['suggestions'];

export function useOwnSuggestions(): PagedQuery<Suggestion> {
  return usePagedQuery({
    queryKey: ownSuggestionsQueryKey,
    fetchPage: (cursor, signal) =>
      api.get('/suggestions', { query: { cursor }, signal }),
  });
}

export function usePendingSuggestions(): PagedQuery<Suggestion> {
  return usePagedQuery({
    queryKey: [...adminQueryKey, 'suggestions'],
    fetchPage: (cursor, signal) =>
      api.get('/admin/suggestions', { query: { cursor }, signal }),
  });
}

export function useCreateSuggestion(): UseMutationResult<
  void,
  Error,
  PlaceChange[]
> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { isErrorShownInline: true },
    // The server ignores a repeated suggestion, so a retry can send them all again.
    async mutationFn(changes) {
      for (const body of changes) {
        await api.post('/suggestions', { body });
      }
    },
    onSuccess: () =>
      void queryClient.invalidateQueries({ queryKey: ownSuggestionsQueryKey }),
  });
}

/** A decision changes the queue, its count, the audit log and the map, so all server data is refetched. */
export function useDecideSuggestion(
  suggestionId: string,
): UseMutationResult<void, Error, RequestBody<'decideSuggestion'>> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: body =>
      api.post('/admin/suggestions/{suggestionId}/decision', {
        params: { suggestionId },
        body,
      }),
    onSettled: () => queryClient.invalidateQueries(),
  });
}
