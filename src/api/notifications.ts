import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { api, type Schema } from './httpClient';
import { usePagedQuery, type PagedQuery } from './paging';
import { useSocketEvent } from './socket';

export type Notification = Schema<'Notification'>;

export const notificationsQueryKey = ['notifications'];
const inboxQueryKey = [...notificationsQueryKey, 'inbox'];
const unreadCountQueryKey = [...notificationsQueryKey, 'unreadCount'];

export function useNotifications(): PagedQuery<Notification> {
  return usePagedQuery({
    queryKey: inboxQueryKey,
    fetchPage: (cursor, signal) =>
      api.get('/notifications', { query: { cursor }, signal }),
  });
}

/** Clears the badge at once. The open inbox keeps its highlights until it is next loaded. */
export function useMarkNotificationsRead(): UseMutationResult<
  { unreadCount: number },
  Error,
  string
> {
  const queryClient = useQueryClient();
  return useMutation({
    // A failed request is repeated when the inbox is next seen.
    meta: { isErrorShownInline: true },
    mutationFn: createdUntil =>
      api.put('/notifications/read', { body: { createdUntil } }),
    onSuccess(result) {
      queryClient.setQueryData(unreadCountQueryKey, result);
      void queryClient.invalidateQueries({
        queryKey: inboxQueryKey,
        refetchType: 'none',
      });
    },
  });
}

export function useUnreadNotificationCount(): number {
  const { data } = useQuery({
    queryKey: unreadCountQueryKey,
    queryFn: ({ signal }) => api.get('/notifications/unread-count', { signal }),
  });
  return data?.unreadCount ?? 0;
}

/** Refreshes every query under `notificationsQueryKey` as notifications arrive. Mounted once. */
export function useLiveNotifications(): void {
  const queryClient = useQueryClient();
  const refreshNotifications = (): unknown =>
    queryClient.invalidateQueries({ queryKey: notificationsQueryKey });
  useSocketEvent('notification:new', refreshNotifications);
  useSocketEvent('connect', refreshNotifications);
}
