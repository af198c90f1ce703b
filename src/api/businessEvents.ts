import { useQueryClient } from '@tanstack/react-query';
import { refreshBusinesses } from './businesses';
import { useSocketEvent } from './socket';
import { staysQueryKey } from './stays';

/** Refreshes open screens when a claim or a stay request is changed by someone else. Mounted once. */
export function useBusinessEvents(): void {
  const queryClient = useQueryClient();
  useSocketEvent('notification:new', ({ kind, subject }) => {
    if (subject.kind === 'businessDashboard') {
      refreshBusinesses(queryClient);
    }
    if (
      subject.kind === 'hotelStays' ||
      subject.kind === 'ownStays' ||
      kind === 'hotelClosed'
    ) {
      void queryClient.invalidateQueries({ queryKey: staysQueryKey });
    }
  });
}
