import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { usePlatform } from '../platform';

interface NotificationPermission {
  /** Undefined until the system has answered. */
  isGranted: boolean | undefined;
  requestPermission(): Promise<boolean>;
}

/** It is read again when the app returns to the foreground, for example from the system settings. */
export function useNotificationPermission(): NotificationPermission {
  const { notificationScheduler } = usePlatform();
  const { data: isGranted, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notificationScheduler.hasPermission(),
    staleTime: 0,
    meta: { isEphemeral: true },
  });
  const requestPermission = useCallback(async () => {
    const isAllowed = await notificationScheduler.requestPermission();
    await refetch();
    return isAllowed;
  }, [notificationScheduler, refetch]);
  return { isGranted, requestPermission };
}
