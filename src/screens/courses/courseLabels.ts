import type {
  CourseSummary,
  LessonSummary,
  Submission,
} from '../../api/courses';
import type { IconName, Tone } from '../../components/common';
import { formatPlayTime } from '../../components/media';
import { i18n } from '../../i18n';

export const LESSON_ICONS: Record<LessonSummary['kind'], IconName> = {
  text: 'document-text',
  video: 'play',
};

export const STATUS_BADGES: Record<
  Submission['status'],
  { tone: Tone; icon: IconName }
> = {
  submitted: { tone: 'warning', icon: 'time' },
  passed: { tone: 'success', icon: 'checkmark-circle' },
  failed: { tone: 'error', icon: 'refresh-circle' },
};

export function formatCourseSize({
  lessonCount,
  assignmentCount,
}: CourseSummary): string {
  return [
    i18n.t('courses:lessonCount', { count: lessonCount }),
    assignmentCount > 0 &&
      i18n.t('courses:assignmentCount', { count: assignmentCount }),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function formatLessonSummary({
  kind,
  durationS,
  hasAssignment,
  submissionStatus,
}: LessonSummary): string {
  return [
    i18n.t(`courses:kinds.${kind}`),
    durationS !== null && formatPlayTime(durationS),
    hasAssignment &&
      i18n.t(
        submissionStatus
          ? `courses:statuses.${submissionStatus}`
          : 'courses:assignment.title',
      ),
  ]
    .filter(Boolean)
    .join(' · ');
}
