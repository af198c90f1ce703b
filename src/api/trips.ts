import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { OutboxHandler } from '../offline/outbox';
import { accountQueryKey } from './account';
import { api, type Schema } from './httpClient';
import {
  updatePagedItems,
  usePagedQuery,
  type PagedData,
  type PagedQuery,
} from './paging';

export type Trip = Schema<'Trip'>;
export type FinishedTrip = Schema<'FinishedTrip'>;

/** For the planner's preview. The server decides the reward. */
export const TRIP_REWARD = { points: 10, minDistanceM: 1000 };

const tripsQueryKey = ['trips'];
const tripListQueryKey = [...tripsQueryKey, 'list'];

function getSavedTripQueryKey({ startedAt }: FinishedTrip): string[] {
  return ['savedTrip', startedAt];
}

export function getTripDurationS({ startedAt, endedAt }: FinishedTrip): number {
  return (Date.parse(endedAt) - Date.parse(startedAt)) / 1000;
}

/** Every finished trip goes through the outbox, online or not. */
export const tripOutboxHandler: OutboxHandler<FinishedTrip> = {
  kind: 'trip',
  async send({ id, payload }, { queryClient }) {
    const trip = await api.post('/trips', {
      body: payload,
      idempotencyKey: id,
    });
    queryClient.setQueryData(getSavedTripQueryKey(payload), trip);
    void queryClient.invalidateQueries({ queryKey: tripsQueryKey });
    void queryClient.invalidateQueries({ queryKey: accountQueryKey });
  },
};

/** Undefined until the outbox has sent `trip`. */
export function useSavedTrip(trip: FinishedTrip): Trip | undefined {
  return useQuery<Trip>({
    queryKey: getSavedTripQueryKey(trip),
    queryFn: skipToken,
    meta: { isEphemeral: true },
  }).data;
}

export function useTrips(): PagedQuery<Trip> {
  return usePagedQuery({
    queryKey: tripListQueryKey,
    fetchPage: (cursor, signal) =>
      api.get('/trips', { query: { cursor }, signal }),
  });
}

export function useTripTotals(): UseQueryResult<Schema<'TripTotals'>> {
  return useQuery({
    queryKey: [...tripsQueryKey, 'totals'],
    queryFn: ({ signal }) => api.get('/trips/totals', { signal }),
  });
}

export function useRemoveTrip(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: tripId => api.delete('/trips/{tripId}', { params: { tripId } }),
    onSuccess(_result, tripId) {
      queryClient.setQueryData<PagedData<Trip>>(tripListQueryKey, data =>
        updatePagedItems(data, trips =>
          trips.filter(trip => trip.id !== tripId),
        ),
      );
      void queryClient.invalidateQueries({ queryKey: tripsQueryKey });
    },
  });
}
