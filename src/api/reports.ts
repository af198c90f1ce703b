import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api, type RequestBody, type Schema } from './httpClient';

export type ReportReason = Schema<'ReportReason'>;
export type ReportTarget = Pick<
  RequestBody<'createReport'>,
  'targetKind' | 'targetId'
>;

export function useCreateReport(): UseMutationResult<
  void,
  Error,
  RequestBody<'createReport'>
> {
  return useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: body => api.post('/reports', { body }),
  });
}
