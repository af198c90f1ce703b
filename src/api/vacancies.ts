import type { Bbox, LatLng } from '@okolo/map-core/geo';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { createId } from '../utils/createId';
import {
  api,
  type RequestBody,
  type RequestQuery,
  type ResponseBody,
  type Schema,
} from './httpClient';
import {
  useSearchPages,
  useViewportItems,
  type ViewportItems,
} from './locatedItems';
import { conversationsQueryKey } from './messages';
import { usePagedQuery, type PagedQuery } from './paging';

export type Vacancy = Schema<'Vacancy'>;
export type VacancySummary = Schema<'VacancySummary'>;
export type NearbyVacancy = Schema<'NearbyVacancy'>;
export type VacancyInput = RequestBody<'createVacancy'>;
export type VacancyFilter = Omit<RequestQuery<'listVacancyPins'>, 'bbox'>;

const listsQueryKey = ['vacancies', 'lists'];

function getVacancyQueryKey(vacancyId: string): string[] {
  return ['vacancies', vacancyId];
}

function invalidateLists(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: listsQueryKey });
  void queryClient.invalidateQueries({ queryKey: conversationsQueryKey });
}

export function useNearbyVacancies(
  filter: VacancyFilter,
  { lat, lng }: LatLng,
): PagedQuery<NearbyVacancy> {
  const query = { ...filter, lat, lng };
  return useSearchPages({
    queryKey: [...listsQueryKey, 'nearby', query],
    fetchPage: (cursor, signal) =>
      api.get('/vacancies', { query: { ...query, cursor }, signal }),
    isEphemeral: Boolean(filter.query),
  });
}

export function useViewportVacancies(
  filter: VacancyFilter,
  bbox: Bbox,
): ViewportItems<VacancySummary> {
  const query = { ...filter, bbox: String(bbox) };
  return useViewportItems([...listsQueryKey, 'pins', query], signal =>
    api.get('/vacancies/pins', { query, signal }),
  );
}

export function useBusinessVacancies(
  businessId: string,
): PagedQuery<VacancySummary> {
  return usePagedQuery({
    queryKey: [...listsQueryKey, 'business', businessId],
    fetchPage: (cursor, signal) =>
      api.get('/businesses/{businessId}/vacancies', {
        params: { businessId },
        query: { cursor },
        signal,
      }),
  });
}

/** The first page and the number of open vacancies. */
export function useVacancyOverview(
  businessId: string,
): UseQueryResult<ResponseBody<'listBusinessVacancies'>> {
  return useQuery({
    queryKey: [...listsQueryKey, 'overview', businessId],
    queryFn: ({ signal }) =>
      api.get('/businesses/{businessId}/vacancies', {
        params: { businessId },
        signal,
      }),
  });
}

export function useVacancy(vacancyId: string): UseQueryResult<Vacancy> {
  return useQuery({
    queryKey: getVacancyQueryKey(vacancyId),
    queryFn: ({ signal }) =>
      api.get('/vacancies/{vacancyId}', { params: { vacancyId }, signal }),
  });
}

/** Creates a vacancy when `vacancyId` is undefined. */
export function useSaveVacancy(
  businessId: string,
  vacancyId?: string,
): UseMutationResult<Vacancy, Error, VacancyInput> {
  const queryClient = useQueryClient();
  const [idempotencyKey] = useState(createId);
  return useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: body =>
      vacancyId
        ? api.put('/vacancies/{vacancyId}', { params: { vacancyId }, body })
        : api.post('/businesses/{businessId}/vacancies', {
            params: { businessId },
            body,
            idempotencyKey,
          }),
    onSuccess(vacancy) {
      queryClient.setQueryData(getVacancyQueryKey(vacancy.id), vacancy);
      invalidateLists(queryClient);
    },
  });
}

export function useDeleteVacancy(
  vacancyId: string,
): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      api.delete('/vacancies/{vacancyId}', { params: { vacancyId } }),
    onSuccess() {
      queryClient.removeQueries({ queryKey: getVacancyQueryKey(vacancyId) });
      invalidateLists(queryClient);
    },
  });
}
