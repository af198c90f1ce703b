import type { Feature } from '../../feature';
import { listCertificates } from './certificateRepository';
import { listManagedCourseRecords } from './courseRepository';
import { editorRoutes } from './editorRoutes';
import { listEnrollmentRecords } from './enrollmentRepository';
import { learnerRoutes } from './learnerRoutes';
import { pageRoutes } from './pageRoutes';
import {
  listReviewRecords,
  listSubmissionRecords,
} from './submissionRepository';

export const coursesFeature: Feature = {
  routes: [...learnerRoutes, ...editorRoutes, ...pageRoutes],
  userData: [
    {
      name: 'courseEnrollments',
      tables: ['enrollments'],
      exportRecords: ({ database }, userId) =>
        listEnrollmentRecords(database, userId),
    },
    {
      name: 'courseAnswers',
      tables: [],
      exportRecords: ({ database }, userId) =>
        listSubmissionRecords(database, userId),
    },
    {
      name: 'courseReviews',
      tables: ['submissions'],
      exportRecords: ({ database }, userId) =>
        listReviewRecords(database, userId),
    },
    {
      name: 'certificates',
      tables: ['certificates'],
      exportRecords: ({ database }, userId) =>
        listCertificates(database, userId, null, null),
    },
    {
      name: 'managedCourses',
      tables: [],
      exportRecords: ({ database }, userId) =>
        listManagedCourseRecords(database, userId),
    },
  ],
};
