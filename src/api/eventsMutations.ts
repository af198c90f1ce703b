import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { createId } from '../utils/createId';
import {
  eventListsQueryKey,
  eventsQueryKey,
  getEventQueryKey,
  getInviteesQueryKey,
  type EventDetail,
  type EventSummary,
} from './events';
import { api, type RequestBody } from './httpClient';
import { updatePagedItems, type PagedData } from './paging';

type EventMutation<Variables> = UseMutationResult<
  EventDetail,
  Error,
  Variables
>;

interface AttendanceChange {
  event: EventSummary;
  isGoing: boolean;
}

function storeEvent(queryClient: QueryClient, event: EventDetail): void {
  queryClient.setQueryData(getEventQueryKey(event.id), event);
  void queryClient.invalidateQueries({ queryKey: eventsQueryKey });
}

function setCachedAttendance(
  queryClient: QueryClient,
  eventId: string,
  isGoing: boolean,
): void {
  function updateEvent<Item extends EventSummary>(event: Item): Item {
    return event.id === eventId && event.isGoing !== isGoing
      ? { ...event, isGoing, goingCount: event.goingCount + (isGoing ? 1 : -1) }
      : event;
  }
  queryClient.setQueryData<EventDetail>(
    getEventQueryKey(eventId),
    event => event && updateEvent(event),
  );
  queryClient.setQueriesData<PagedData<EventSummary>>(
    { queryKey: eventListsQueryKey },
    data => updatePagedItems(data, events => events.map(updateEvent)),
  );
}

/** Shows the change at once, and rolls it back on failure. Not going also declines an invitation. */
export function useSetGoing(): EventMutation<AttendanceChange> {
  const queryClient = useQueryClient();
  return useMutation({
    // Requests of one scope are sent in order, so the last tap wins.
    scope: { id: 'eventAttendance' },
    mutationFn({ event, isGoing }) {
      const options = { params: { eventId: event.id } };
      return isGoing
        ? api.put('/events/{eventId}/attendance', options)
        : api.delete('/events/{eventId}/attendance', options);
    },
    onMutate: ({ event, isGoing }) =>
      setCachedAttendance(queryClient, event.id, isGoing),
    onError: (_error, { event }) =>
      setCachedAttendance(queryClient, event.id, event.isGoing),
    onSuccess: event => storeEvent(queryClient, event),
  });
}

export function useSetReminder(eventId: string): EventMutation<number | null> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: leadMinutes =>
      api.put('/events/{eventId}/reminder', {
        params: { eventId },
        body: { leadMinutes },
      }),
    onSuccess: event => storeEvent(queryClient, event),
  });
}

/** Creates an event when `eventId` is undefined. */
export function useSaveEvent(
  eventId: string | undefined,
): EventMutation<RequestBody<'createEvent'>> {
  const queryClient = useQueryClient();
  const [idempotencyKey] = useState(createId);
  return useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: body =>
      eventId
        ? api.put('/events/{eventId}', { params: { eventId }, body })
        : api.post('/events', { body, idempotencyKey }),
    onSuccess: event => storeEvent(queryClient, event),
  });
}

export function useCancelEvent(eventId: string): EventMutation<void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      api.post('/events/{eventId}/cancellation', { params: { eventId } }),
    onSuccess: event => storeEvent(queryClient, event),
  });
}

/** Takes a user id, and marks that user as invited at once. */
export function useInviteToEvent(
  eventId: string,
): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  function updateInvitees(update: (userIds: string[]) => string[]): void {
    queryClient.setQueryData<string[]>(
      getInviteesQueryKey(eventId),
      (userIds = []) => update(userIds),
    );
  }
  return useMutation({
    mutationFn: userId =>
      api.put('/events/{eventId}/invitations/{userId}', {
        params: { eventId, userId },
      }),
    onMutate: userId => updateInvitees(userIds => [...userIds, userId]),
    onError: (_error, userId) =>
      updateInvitees(userIds => userIds.filter(id => id !== userId)),
  });
}
