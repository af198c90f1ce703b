import { useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from './httpClient';
import { useSocketEvent } from './socket';

export const notificationsQueryKey = ['notifications'];

export function useUnreadNotificationCount(): number {
  const { data } = useQuery({
    queryKey: [...notificationsQueryKey, 'unreadCount'],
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
