import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { createId } from '../utils/createId';
import { api, type Schema } from './httpClient';
import { usePagedQuery, type PagedQuery } from './paging';
import { useSocketEvent } from './socket';

export type Course = Schema<'Course'>;
export type CourseSummary = Schema<'CourseSummary'>;
export type CourseOwner = Schema<'CourseOwner'>;
export type Lesson = Schema<'Lesson'>;
export type LessonSummary = Schema<'LessonSummary'>;
export type Submission = Schema<'Submission'>;
export type Certificate = Schema<'Certificate'>;
export type CourseScope = 'published' | 'enrolled' | 'managed';

export interface CourseFilter {
  scope: CourseScope;
  ownerId?: string;
  query?: string;
}

/** The prefix of every query about courses, lessons, reviews and certificates. */
export const coursesQueryKey = ['courses'];

const COURSE_SUBJECT_KINDS = ['reviewQueue', 'lesson', 'certificate'];

/** Shows a review or a new answer as soon as its notification arrives. */
export function useCourseUpdates(): void {
  const queryClient = useQueryClient();
  useSocketEvent(
    'notification:new',
    ({ subject }) =>
      COURSE_SUBJECT_KINDS.includes(subject.kind) &&
      queryClient.invalidateQueries({ queryKey: coursesQueryKey }),
  );
}

/** A mutation that stays pending until the course queries on screen are current. */
export function useCourseMutation<Result, Input = void>(
  mutationFn: (input: Input) => Promise<Result>,
  { isErrorShownInline = false } = {},
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta: { isErrorShownInline },
    onSettled: () =>
      queryClient.invalidateQueries({ queryKey: coursesQueryKey }),
  });
}

export function useCourses(filter: CourseFilter): PagedQuery<CourseSummary> {
  return usePagedQuery({
    queryKey: [...coursesQueryKey, 'list', filter],
    meta: { isEphemeral: Boolean(filter.query) },
    fetchPage: (cursor, signal) =>
      api.get('/courses', { query: { ...filter, cursor }, signal }),
  });
}

export function useCourse(courseId: string): UseQueryResult<Course> {
  return useQuery({
    queryKey: [...coursesQueryKey, 'course', courseId],
    queryFn: ({ signal }) =>
      api.get('/courses/{courseId}', { params: { courseId }, signal }),
  });
}

export function useLesson(lessonId: string): UseQueryResult<Lesson> {
  return useQuery({
    queryKey: [...coursesQueryKey, 'lesson', lessonId],
    queryFn: ({ signal }) =>
      api.get('/lessons/{lessonId}', { params: { lessonId }, signal }),
  });
}

export function useCertificates(): PagedQuery<Certificate> {
  return usePagedQuery({
    queryKey: [...coursesQueryKey, 'certificates'],
    fetchPage: (cursor, signal) =>
      api.get('/account/certificates', { query: { cursor }, signal }),
  });
}

export function useCertificate(
  certificateId: string,
): UseQueryResult<Certificate> {
  return useQuery({
    queryKey: [...coursesQueryKey, 'certificate', certificateId],
    queryFn: ({ signal }) =>
      api.get('/certificates/{certificateId}', {
        params: { certificateId },
        signal,
      }),
  });
}

export function useSetEnrolled(
  courseId: string,
): UseMutationResult<void, Error, boolean> {
  const options = { params: { courseId } };
  return useCourseMutation(isEnrolled =>
    isEnrolled
      ? api.put('/courses/{courseId}/enrollment', options)
      : api.delete('/courses/{courseId}/enrollment', options),
  );
}

export function useCompleteLesson(
  lessonId: string,
): UseMutationResult<void, Error, void> {
  return useCourseMutation(() =>
    api.put('/lessons/{lessonId}/completion', { params: { lessonId } }),
  );
}

/** One mounted instance sends one attempt. */
export function useSubmitAnswer(
  lessonId: string,
): UseMutationResult<unknown, Error, { answer: string }> {
  const [idempotencyKey] = useState(createId);
  return useCourseMutation(
    body =>
      api.post('/lessons/{lessonId}/submissions', {
        params: { lessonId },
        body,
        idempotencyKey,
      }),
    { isErrorShownInline: true },
  );
}
