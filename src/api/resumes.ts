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
  type RequestQuery,
  type ResponseBody,
  type Schema,
} from './httpClient';
import { useSearchPages } from './locatedItems';
import type { PagedQuery } from './paging';

export type Resume = Schema<'Resume'>;
export type ResumeSummary = Schema<'ResumeSummary'>;
export type ResumeInput = RequestBody<'saveResume'>;

const resumesQueryKey = ['resumes'];
const ownResumeQueryKey = [...resumesQueryKey, 'own'];

export function useOwnResume(): UseQueryResult<ResponseBody<'getOwnResume'>> {
  return useQuery({
    queryKey: ownResumeQueryKey,
    queryFn: ({ signal }) => api.get('/account/resume', { signal }),
  });
}

export function useResume(resumeId: string): UseQueryResult<Resume> {
  return useQuery({
    queryKey: [...resumesQueryKey, resumeId],
    queryFn: ({ signal }) =>
      api.get('/resumes/{resumeId}', { params: { resumeId }, signal }),
    // Another person's contacts are not stored on the phone.
    meta: { isEphemeral: true },
  });
}

export function useResumeSearch(
  filter: RequestQuery<'searchResumes'>,
): PagedQuery<ResumeSummary> {
  return useSearchPages({
    queryKey: [...resumesQueryKey, 'search', filter],
    fetchPage: (cursor, signal) =>
      api.get('/resumes', { query: { ...filter, cursor }, signal }),
    isEphemeral: true,
  });
}

export function useSaveResume(): UseMutationResult<Resume, Error, ResumeInput> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: body => api.put('/account/resume', { body }),
    onSuccess(resume) {
      queryClient.setQueryData(ownResumeQueryKey, { resume });
      void queryClient.invalidateQueries({ queryKey: resumesQueryKey });
    },
  });
}

export function useDeleteResume(): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete('/account/resume', {}),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: resumesQueryKey }),
  });
}
