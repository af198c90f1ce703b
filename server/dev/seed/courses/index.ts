import { DAY_MS } from '../../../src/clock';
import type { AppContext } from '../../../src/context';
import {
  createCourse,
  setCoursePublished,
} from '../../../src/features/courses/courseService';
import {
  completeLesson,
  enrollInCourse,
  submitAnswer,
} from '../../../src/features/courses/learningService';
import { addLesson } from '../../../src/features/courses/lessonService';
import { reviewSubmission } from '../../../src/features/courses/reviewService';
import { getSampleBusinessId } from '../business';
import { getSampleCommunityId } from '../communities';
import { uploadIllustration, uploadSampleClip } from '../illustrations';
import { getSampleUserId } from '../people';
import { createPastContext } from '../social';
import { SAMPLE_COURSES, type SampleCourse } from './sampleCourses';

async function seedCourse(
  context: AppContext,
  sample: SampleCourse,
): Promise<void> {
  const managerId = await getSampleUserId(context, sample.managerUsername);
  const getOwnerId =
    sample.ownerKind === 'business'
      ? getSampleBusinessId
      : getSampleCommunityId;
  const { id: courseId } = await createCourse(context, managerId, {
    ...sample,
    ownerId: await getOwnerId(context, sample.ownerName),
    coverId: await uploadIllustration(context, managerId, sample.cover),
  });
  const lessonIds: string[] = [];
  for (const {
    title,
    body,
    hasVideo,
    assignmentPrompt = null,
  } of sample.lessons) {
    const videoId = hasVideo
      ? await uploadSampleClip(context, managerId)
      : null;
    const lesson = await addLesson(context, managerId, courseId, {
      title,
      body,
      videoId,
      assignmentPrompt,
    });
    lessonIds.push(lesson.id);
  }
  await setCoursePublished(context, managerId, courseId, !sample.isDraft);

  const assignmentIndex = sample.lessons.findIndex(
    lesson => lesson.assignmentPrompt,
  );
  for (const { username, answer, feedback } of sample.answers ?? []) {
    const learnerId = await getSampleUserId(context, username);
    await enrollInCourse(context, learnerId, courseId);
    for (const lessonId of lessonIds.slice(0, assignmentIndex)) {
      await completeLesson(context, learnerId, lessonId);
    }
    const submission = await submitAnswer(
      context,
      learnerId,
      lessonIds[assignmentIndex],
      answer,
    );
    if (feedback) {
      await reviewSubmission(context, managerId, submission.id, {
        status: 'passed',
        feedback,
      });
    }
  }
}

export async function seedCourses(context: AppContext): Promise<void> {
  for (const [index, sample] of SAMPLE_COURSES.entries()) {
    await seedCourse(
      createPastContext(context, (SAMPLE_COURSES.length - index) * DAY_MS),
      sample,
    );
  }
}
