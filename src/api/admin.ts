import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  api,
  type RequestBody,
  type ResponseBody,
  type Schema,
} from './httpClient';
import { usePagedQuery, type PagedQuery } from './paging';
import type { ReportTarget } from './reports';

export type ReportQueueItem = Schema<'ReportQueueItem'>;
export type AuditEntry = Schema<'AuditEntry'>;
export type ResolutionAction = RequestBody<'resolveReports'>['action'];

/** Invalidate this key after a staff action, to refresh the queues, their counts and the audit log. */
export const adminQueryKey = ['admin'];

export function useModerationQueues(): UseQueryResult<
  ResponseBody<'listModerationQueues'>
> {
  return useQuery({
    queryKey: [...adminQueryKey, 'queues'],
    staleTime: 0,
    queryFn: ({ signal }) => api.get('/admin/queues', { signal }),
  });
}

export function useReportQueue(): PagedQuery<ReportQueueItem> {
  return usePagedQuery({
    queryKey: [...adminQueryKey, 'reports'],
    fetchPage: (cursor, signal) =>
      api.get('/admin/reports', { query: { cursor }, signal }),
  });
}

export function useAuditLog(): PagedQuery<AuditEntry> {
  return usePagedQuery({
    queryKey: [...adminQueryKey, 'auditLog'],
    fetchPage: (cursor, signal) =>
      api.get('/admin/audit-log', { query: { cursor }, signal }),
  });
}

export function useResolveReports({
  targetKind,
  targetId,
}: ReportTarget): UseMutationResult<
  void,
  Error,
  RequestBody<'resolveReports'>
> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: body =>
      api.post('/admin/reports/{targetKind}/{targetId}/resolution', {
        params: { targetKind, targetId },
        body,
      }),
    // A failure refreshes too, because another moderator may have resolved the item.
    onSettled: () => queryClient.invalidateQueries({ queryKey: adminQueryKey }),
  });
}
