import { z } from 'zod';
import { defineRawRoute, type Route } from '../../http/route';
import {
  getPageLanguage,
  sendNotFoundPage,
  sendPage,
} from '../../web/sendPage';
import { defineSharePageRoute } from '../../web/sharePage';
import { CertificatePage } from './CertificatePage';
import { findCertificate } from './certificateService';
import { findCourse } from './courseService';

export const pageRoutes: Route[] = [
  defineSharePageRoute({
    operationId: 'getCoursePage',
    entityName: 'course',
    async findContent(context, courseId) {
      const course = await findCourse(context, null, courseId);
      return (
        course && {
          title: course.title,
          headline: null,
          facts: [course.owner.name],
          description: course.description,
          media: course.cover ? [course.cover] : [],
          children: (
            <ol>
              {course.lessons.map(lesson => (
                <li key={lesson.id} dir="auto">
                  {lesson.title}
                </li>
              ))}
            </ol>
          ),
        }
      );
    },
  }),
  defineRawRoute({
    operationId: 'getCertificatePage',
    summary: 'Renders the verification page of a certificate',
    method: 'get',
    path: '/certificate/{id}',
    access: 'public',
    params: z.object({ id: z.string() }),
    contentType: 'text/html',
    async handle({ context, params, request, response }) {
      const certificateId = z.uuid().safeParse(params.id).data;
      const certificate =
        certificateId && (await findCertificate(context, null, certificateId));
      if (!certificate) {
        return sendNotFoundPage(request, response);
      }
      sendPage(
        response,
        <CertificatePage
          certificate={certificate}
          language={getPageLanguage(request)}
        />,
      );
    },
  }),
];
