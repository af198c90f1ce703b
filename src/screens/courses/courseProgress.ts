import type { LessonSummary } from '../../api/courses';

type LessonProgress = Pick<
  LessonSummary,
  'hasAssignment' | 'isCompleted' | 'submissionStatus'
>;

export function needsAnswer({
  hasAssignment,
  submissionStatus,
}: Omit<LessonProgress, 'isCompleted'>): boolean {
  return (
    hasAssignment &&
    (submissionStatus === null || submissionStatus === 'failed')
  );
}

/** The first lesson that the learner has to complete or answer. */
export function findNextLesson<Item extends LessonProgress>(
  lessons: Item[],
): Item | undefined {
  return lessons.find(lesson => !lesson.isCompleted || needsAnswer(lesson));
}
