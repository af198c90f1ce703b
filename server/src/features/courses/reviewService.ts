import type { AppContext } from '../../context';
import {
  ApiError,
  createForbiddenError,
  createNotFoundError,
} from '../../http/apiError';
import {
  createPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination';
import { notifyUsers } from '../notifications/service';
import { assertCourseRole, changeCourse } from './accessService';
import { issueEarnedCertificates } from './certificateService';
import { deleteCompletion } from './enrollmentRepository';
import type { PendingSubmission, ReviewInput } from './schemas';
import * as repository from './submissionRepository';

export async function listReviewQueue(
  context: AppContext,
  userId: string,
  courseId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PendingSubmission>> {
  await assertCourseRole(context, userId, courseId, 'manager');
  const rows = await repository.listPendingSubmissions(
    context.database,
    userId,
    courseId,
    decodeCursor(timeCursorSchema, cursor),
    limit + 1,
  );
  return createPage(rows, limit, row => [row.createdAt, row.id]);
}

export async function reviewSubmission(
  appContext: AppContext,
  reviewerId: string,
  submissionId: string,
  review: ReviewInput,
): Promise<void> {
  const submission = await repository.findSubmission(
    appContext.database,
    submissionId,
  );
  if (!submission) {
    throw createNotFoundError('submission', submissionId);
  }
  const { courseId, userId, lessonId, lessonTitle } = submission;
  await changeCourse(
    appContext,
    reviewerId,
    courseId,
    'manager',
    async context => {
      if (userId === reviewerId) {
        throw createForbiddenError(
          `submission ${submissionId} is the reviewer's own`,
        );
      }
      const isUpdated = await repository.updatePendingSubmission(
        context.database,
        submissionId,
        { ...review, reviewerId, reviewedAt: context.clock.now() },
      );
      if (!isUpdated) {
        throw new ApiError(
          409,
          'submission_already_reviewed',
          `submission ${submissionId} is no longer pending`,
        );
      }
      if (review.status === 'failed') {
        await deleteCompletion(
          context.database,
          { courseId, userId },
          lessonId,
        );
      }
      await notifyUsers(context, [userId], {
        kind:
          review.status === 'passed' ? 'submissionPassed' : 'submissionFailed',
        subject: { kind: 'lesson', id: lessonId },
        preview: lessonTitle,
      });
      await issueEarnedCertificates(context, courseId, userId);
    },
  );
}
