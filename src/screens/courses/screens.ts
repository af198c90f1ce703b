import type { PendingSubmission } from '../../api/courseEditor';
import type { Course, CourseOwner, Lesson } from '../../api/courses';
import type { ScreenRegistry } from '../../navigation/screenRegistry';
import { CertificateScreen } from './CertificateScreen';
import { CourseEditorScreen } from './CourseEditorScreen';
import { CourseFormScreen } from './CourseFormScreen';
import { CourseScreen } from './CourseScreen';
import { CoursesScreen } from './CoursesScreen';
import { LessonEditorScreen } from './LessonEditorScreen';
import { LessonScreen } from './LessonScreen';
import { OwnerCoursesScreen } from './OwnerCoursesScreen';
import { ReviewQueueScreen } from './ReviewQueueScreen';
import { ReviewScreen } from './ReviewScreen';

export type CoursesParamList = {
  Courses: undefined;
  OwnerCourses: { owner: CourseOwner; canManage: boolean };
  Course: { courseId: string };
  Lesson: { lessonId: string };
  Certificate: { certificateId: string };
  /** Creates a course of `owner` unless `course` is given. */
  CourseForm: { owner: CourseOwner; course?: Course };
  CourseEditor: { courseId: string };
  LessonEditor:
    { courseId: string; kind: Lesson['kind'] } | { lessonId: string };
  ReviewQueue: { courseId: string };
  Review: { submission: PendingSubmission };
};

export const coursesScreens: ScreenRegistry<CoursesParamList> = {
  Courses: { component: CoursesScreen, path: 'courses' },
  OwnerCourses: { component: OwnerCoursesScreen },
  Course: { component: CourseScreen, path: 'course/:courseId' },
  Lesson: { component: LessonScreen },
  Certificate: {
    component: CertificateScreen,
    path: 'certificate/:certificateId',
  },
  CourseForm: { component: CourseFormScreen },
  CourseEditor: { component: CourseEditorScreen },
  LessonEditor: { component: LessonEditorScreen },
  ReviewQueue: { component: ReviewQueueScreen },
  Review: { component: ReviewScreen },
};
