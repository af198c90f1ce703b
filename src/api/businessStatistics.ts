import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useHasConsent } from './account';
import { api, type RequestBody, type Schema } from './httpClient';

export type Statistics = Schema<'BusinessStatistics'>;
export type VisitSource = Schema<'VisitSource'>;
export type Visit = RequestBody<'recordBusinessVisit'>;
export type StatisticsDayCount = 7 | 30;

export function useStatistics(
  businessId: string,
  dayCount: StatisticsDayCount,
): UseQueryResult<Statistics> {
  return useQuery({
    queryKey: ['businessStatistics', businessId, dayCount],
    queryFn: ({ signal }) =>
      api.get('/businesses/{businessId}/statistics', {
        params: { businessId },
        query: { dayCount },
        signal,
      }),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}

/** Sends nothing without the analytics consent. A failure is not the visitor's concern, so it is not shown. */
export function useRecordVisit(businessId: string): (visit: Visit) => void {
  const hasConsent = useHasConsent('analytics');
  const { mutate } = useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: (body: Visit) =>
      api.put('/businesses/{businessId}/visit', {
        params: { businessId },
        body,
      }),
  });
  return visit => hasConsent && mutate(visit);
}
