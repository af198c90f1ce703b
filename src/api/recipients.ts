import { useAccount } from '../auth/sessionStore';
import { api } from './httpClient';
import { usePagedQuery, type PagedQuery } from './paging';
import type { PersonListItem } from './people';

/** People to write to or invite: those matching `query`, or those whom the user follows while it is empty. */
export function useRecipients(query: string): PagedQuery<PersonListItem> {
  const { id: userId } = useAccount();
  return usePagedQuery({
    queryKey: ['people', 'list', 'recipients', query],
    async fetchPage(cursor, signal) {
      if (!query) {
        return api.get('/users/{userId}/following', {
          params: { userId },
          query: { cursor },
          signal,
        });
      }
      const { items } = await api.get('/people', { query: { query }, signal });
      return {
        items: items.filter(person => person.id !== userId),
        nextCursor: null,
      };
    },
  });
}
