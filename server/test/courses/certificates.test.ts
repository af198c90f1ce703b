import { expect, it } from 'vitest';
import { coursesFeature } from '../../src/features/courses';
import { listItems, markUserDeleted } from '../support/social';
import { startTestServer } from '../support/testServer';
import {
  addLesson,
  createEnrolledCourse,
  getBody,
  sendReview,
  submitAnswer,
} from './support';

const server = await startTestServer();

async function createGraduate() {
  const course = await createEnrolledCourse(server);
  await sendReview(
    course.manager,
    await submitAnswer(course.learner, course.lessonIds[0]),
  ).expect(204);
  const [certificate] = await listItems(
    course.learner,
    '/account/certificates',
  );
  return { ...course, certificate };
}

it('issues the certificate after the last pass and not before', async () => {
  const { manager, learner, lessonIds } = await createEnrolledCourse(server, 2);
  await sendReview(manager, await submitAnswer(learner, lessonIds[0])).expect(
    204,
  );
  await sendReview(
    manager,
    await submitAnswer(learner, lessonIds[1]),
    'failed',
    'Too short',
  ).expect(204);
  expect(await listItems(learner, '/account/certificates')).toEqual([]);

  await sendReview(manager, await submitAnswer(learner, lessonIds[1])).expect(
    204,
  );
  expect(await listItems(learner, '/account/certificates')).toMatchObject([
    {
      holderName: 'Ana <Kite>',
      courseTitle: 'Espresso',
      issuerName: 'Apricot Coffee',
      assignmentCount: 2,
    },
  ]);
});

it('issues one certificate when every assignment is reviewed concurrently, twice each', async () => {
  const { manager, learner, lessonIds } = await createEnrolledCourse(server, 4);
  const submissionIds = await Promise.all(
    lessonIds.map(id => submitAnswer(learner, id)),
  );
  const responses = await Promise.all(
    [...submissionIds, ...submissionIds].map(id => sendReview(manager, id)),
  );

  expect(responses.map(response => response.status).sort()).toEqual([
    204, 204, 204, 204, 409, 409, 409, 409,
  ]);
  expect(await listItems(learner, '/account/certificates')).toHaveLength(1);
  const notifications = await listItems(learner, '/notifications');
  expect(
    notifications.filter(item => item.kind === 'certificateIssued'),
  ).toHaveLength(1);
});

it('does not issue a second certificate after leaving and passing again', async () => {
  const { manager, learner, path, lessonIds, certificate } =
    await createGraduate();
  await learner.api.delete(`${path}/enrollment`).expect(204);
  await learner.api.put(`${path}/enrollment`).expect(204);
  await sendReview(manager, await submitAnswer(learner, lessonIds[0])).expect(
    204,
  );
  expect(await listItems(learner, '/account/certificates')).toEqual([
    certificate,
  ]);
});

it('issues the certificate when the only unpassed assignment is removed', async () => {
  const { manager, learner, lessonIds } = await createEnrolledCourse(server, 2);
  await sendReview(manager, await submitAnswer(learner, lessonIds[0])).expect(
    204,
  );
  await manager.api.delete(`/lessons/${lessonIds[1]}`).expect(204);
  expect(await listItems(learner, '/account/certificates')).toMatchObject([
    { assignmentCount: 1 },
  ]);
});

it('issues no certificate for a course without assignments', async () => {
  const { manager, learner, courseId, lessonIds } =
    await createEnrolledCourse(server);
  await learner.api
    .put(`/lessons/${await addLesson(manager, courseId)}/completion`)
    .expect(204);
  await manager.api.delete(`/lessons/${lessonIds[0]}`).expect(204);
  expect(await listItems(learner, '/account/certificates')).toEqual([]);
});

it('verifies a certificate without a session after its course is deleted, with escaped text', async () => {
  const { manager, path, certificate } = await createGraduate();
  await manager.api.delete(path).expect(204);
  const { text } = await server.api
    .get(`/certificate/${certificate.id}`)
    .expect(200);
  expect(text).toContain('Ana &lt;Kite>');
  expect(text).toContain('This certificate is genuine');
  expect(text).toContain('noindex');
});

it('returns 404 for a malformed id and for the certificate of a deleted user', async () => {
  const { learner, certificate } = await createGraduate();
  await markUserDeleted(server, learner);
  await server.api.get(`/certificate/${certificate.id}`).expect(404);
  await server.api.get('/certificate/unknown').expect(404);
});

it("exports the learner's and the manager's records", async () => {
  const { manager, learner } = await createGraduate();
  const exportRecords = async (userId: string) =>
    Object.fromEntries(
      await Promise.all(
        coursesFeature.userData!.map(async category => [
          category.name,
          await category.exportRecords(server.context, userId),
        ]),
      ),
    );

  expect(await exportRecords(learner.id)).toMatchObject({
    courseEnrollments: [
      { courseTitle: 'Espresso', completedLessons: [{ title: 'Grinding' }] },
    ],
    courseAnswers: [{ answer: 'My answer', status: 'passed' }],
    certificates: [{ courseTitle: 'Espresso' }],
    managedCourses: [],
  });
  expect(await exportRecords(manager.id)).toMatchObject({
    courseReviews: [{ status: 'passed' }],
    managedCourses: [
      { title: 'Espresso', lessons: [{ assignmentPrompt: 'Describe it' }] },
    ],
  });
});

it("purges a learner's rows with the user", async () => {
  const { manager, learner, path, certificate } = await createGraduate();
  await server.context.database
    .deleteFrom('users')
    .where('id', '=', learner.id)
    .execute();
  expect((await getBody(manager, path)).learnerCount).toBe(0);
  await manager.api.get(`/certificates/${certificate.id}`).expect(404);
});

it("purges a business owner's courses and keeps the certificates", async () => {
  const { manager, learner, path, certificate } = await createGraduate();
  await server.context.database
    .deleteFrom('users')
    .where('id', '=', manager.id)
    .execute();
  await learner.api.get(path).expect(404);
  expect(await getBody(learner, `/certificates/${certificate.id}`)).toEqual(
    certificate,
  );
});
