import type { Feature } from '../../feature';
import { jobPageRoutes } from './pageRoutes';
import { resumeRoutes } from './resumeRoutes';
import { exportResume } from './resumeService';
import { vacancyRoutes } from './vacancyRoutes';
import { exportVacancies } from './vacancyService';

export const jobsFeature: Feature = {
  routes: [...vacancyRoutes, ...resumeRoutes, ...jobPageRoutes],
  userData: [
    { name: 'resume', tables: ['resumes'], exportRecords: exportResume },
    {
      name: 'vacancies',
      tables: ['vacancies'],
      exportRecords: exportVacancies,
    },
  ],
};
