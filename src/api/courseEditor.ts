import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { createId } from '../utils/createId';
import {
  coursesQueryKey,
  useCourseMutation,
  type CourseOwner,
} from './courses';
import { api, type RequestBody, type Schema } from './httpClient';
import { usePagedQuery, type PagedQuery } from './paging';

export type PendingSubmission = Schema<'PendingSubmission'>;
export type Review = RequestBody<'reviewSubmission'>;

const INLINE_ERROR = { isErrorShownInline: true };

export function useCourseOwners(): UseQueryResult<CourseOwner[]> {
  return useQuery({
    queryKey: [...coursesQueryKey, 'owners'],
    queryFn: async ({ signal }) =>
      (await api.get('/account/course-owners', { signal })).items,
  });
}

/** Creates a course of `owner`, or updates `courseId`. Resolves to the course's id. */
export function useSaveCourse(
  owner: CourseOwner,
  courseId?: string,
): UseMutationResult<string, Error, RequestBody<'updateCourse'>> {
  const [idempotencyKey] = useState(createId);
  return useCourseMutation(async body => {
    if (courseId) {
      await api.put('/courses/{courseId}', { params: { courseId }, body });
      return courseId;
    }
    const course = await api.post('/courses', {
      body: { ...body, ownerKind: owner.kind, ownerId: owner.id },
      idempotencyKey,
    });
    return course.id;
  }, INLINE_ERROR);
}

export function useSetPublished(
  courseId: string,
): UseMutationResult<void, Error, boolean> {
  return useCourseMutation(isPublished =>
    api.put('/courses/{courseId}/publication', {
      params: { courseId },
      body: { isPublished },
    }),
  );
}

/** Does not wait for the refetch, so that the screen closes before its own query fails. */
export function useDeleteCourse(
  courseId: string,
): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      api.delete('/courses/{courseId}', { params: { courseId } }),
    onSuccess: () =>
      void queryClient.invalidateQueries({ queryKey: coursesQueryKey }),
  });
}

/** Adds a lesson, or replaces `lessonId`. */
export function useSaveLesson(
  courseId: string,
  lessonId?: string,
): UseMutationResult<unknown, Error, RequestBody<'addLesson'>> {
  const [idempotencyKey] = useState(createId);
  return useCourseMutation<unknown, RequestBody<'addLesson'>>(
    body =>
      lessonId
        ? api.put('/lessons/{lessonId}', { params: { lessonId }, body })
        : api.post('/courses/{courseId}/lessons', {
            params: { courseId },
            body,
            idempotencyKey,
          }),
    INLINE_ERROR,
  );
}

export function useDeleteLesson(): UseMutationResult<void, Error, string> {
  return useCourseMutation(lessonId =>
    api.delete('/lessons/{lessonId}', { params: { lessonId } }),
  );
}

/** Orders are sent one at a time, so that the last drop wins. */
export function useReorderLessons(
  courseId: string,
): UseMutationResult<void, Error, string[]> {
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: `lessonOrder:${courseId}` },
    mutationFn: lessonIds =>
      api.put('/courses/{courseId}/lesson-order', {
        params: { courseId },
        body: { lessonIds },
      }),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: coursesQueryKey }),
  });
}

export function useReviewQueue(
  courseId: string,
): PagedQuery<PendingSubmission> {
  return usePagedQuery({
    queryKey: [...coursesQueryKey, 'reviewQueue', courseId],
    fetchPage: (cursor, signal) =>
      api.get('/courses/{courseId}/submissions', {
        params: { courseId },
        query: { cursor },
        signal,
      }),
  });
}

export function useReviewSubmission(
  submissionId: string,
): UseMutationResult<void, Error, Review> {
  return useCourseMutation(
    body =>
      api.post('/submissions/{submissionId}/review', {
        params: { submissionId },
        body,
      }),
    INLINE_ERROR,
  );
}
