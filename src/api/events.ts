import type { Bbox } from '@okolo/map-core/geo';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  api,
  type RequestQuery,
  type ResponseBody,
  type Schema,
} from './httpClient';
import {
  useSearchPages,
  useViewportItems,
  type ViewportItems,
} from './locatedItems';
import { usePagedQuery, type PagedQuery } from './paging';
import { useSocketEvent } from './socket';

export type EventSummary = Schema<'EventSummary'>;
export type EventDetail = Schema<'EventDetail'>;
export type EventCategory = Schema<'EventCategory'>;
export type OwnEventList = Schema<'OwnEventList'>;
export type NearbyEventsQuery = NonNullable<RequestQuery<'listEvents'>>;
export type EventFilter = Pick<
  NearbyEventsQuery,
  'query' | 'category' | 'firstDate' | 'lastDate'
>;

export const eventsQueryKey = ['events'];
/** Every query under this key holds pages of `EventSummary`. */
export const eventListsQueryKey = [...eventsQueryKey, 'list'];
export const remindersQueryKey = [...eventsQueryKey, 'reminders'];

export function getEventQueryKey(eventId: string): string[] {
  return [...eventsQueryKey, 'detail', eventId];
}

export function getInviteesQueryKey(eventId: string): string[] {
  return [...eventsQueryKey, 'invitees', eventId];
}

export function useEventDetail(eventId: string): UseQueryResult<EventDetail> {
  return useQuery({
    queryKey: getEventQueryKey(eventId),
    queryFn: ({ signal }) =>
      api.get('/events/{eventId}', { params: { eventId }, signal }),
  });
}

export function useNearbyEvents(
  query: NearbyEventsQuery,
  isEphemeral = false,
): PagedQuery<EventSummary> {
  return useSearchPages({
    queryKey: [...eventListsQueryKey, 'nearby', query],
    fetchPage: (cursor, signal) =>
      api.get('/events', { query: { ...query, cursor }, signal }),
    isEphemeral,
  });
}

export function useViewportEvents(
  bbox: Bbox,
  filter: EventFilter,
): ViewportItems<EventSummary> {
  const query = { ...filter, bbox: bbox.join(',') };
  return useViewportItems([...eventsQueryKey, 'pins', query], signal =>
    api.get('/events/pins', { query, signal }),
  );
}

export function useOwnEvents(list: OwnEventList): PagedQuery<EventSummary> {
  return usePagedQuery({
    queryKey: [...eventListsQueryKey, 'own', list],
    fetchPage: (cursor, signal) =>
      api.get('/account/events', { query: { list, cursor }, signal }),
  });
}

export function useBusinessEvents(
  businessId: string,
): UseInfiniteQueryResult<InfiniteData<ResponseBody<'listBusinessEvents'>>> {
  return useInfiniteQuery({
    queryKey: [...eventListsQueryKey, 'business', businessId],
    queryFn: ({ pageParam, signal }) =>
      api.get('/businesses/{businessId}/events', {
        params: { businessId },
        query: { cursor: pageParam ?? undefined },
        signal,
      }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
  });
}

export function useAttendees(
  eventId: string,
): PagedQuery<Schema<'PersonSummary'>> {
  return usePagedQuery({
    queryKey: [...eventsQueryKey, 'attendees', eventId],
    fetchPage: (cursor, signal) =>
      api.get('/events/{eventId}/attendees', {
        params: { eventId },
        query: { cursor },
        signal,
      }),
  });
}

export function useInviteeIds(eventId: string): UseQueryResult<string[]> {
  return useQuery({
    queryKey: getInviteesQueryKey(eventId),
    queryFn: async ({ signal }) =>
      (
        await api.get('/events/{eventId}/invitations', {
          params: { eventId },
          signal,
        })
      ).userIds,
  });
}

export function useReminders(): UseQueryResult<Schema<'EventReminder'>[]> {
  return useQuery({
    queryKey: remindersQueryKey,
    queryFn: async ({ signal }) =>
      (await api.get('/account/event-reminders', { signal })).items,
  });
}

/** Reloads events when a host changes one, and reminders after a gap in the connection. Mounted once. */
export function useLiveEvents(): void {
  const queryClient = useQueryClient();
  useSocketEvent(
    'notification:new',
    ({ subject }) =>
      subject.kind === 'event' &&
      queryClient.invalidateQueries({ queryKey: eventsQueryKey }),
  );
  useSocketEvent('connect', () =>
    queryClient.invalidateQueries({ queryKey: remindersQueryKey }),
  );
}
