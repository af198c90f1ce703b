import { expect, it } from 'vitest';
import { listItems } from '../support/social';
import { startTestServer } from '../support/testServer';
import {
  createEnrolledCourse,
  getBody,
  sendReview,
  submitAnswer,
} from './support';

const server = await startTestServer();

it('counts a lesson that is completed twice once', async () => {
  const { learner, lessonIds } = await createEnrolledCourse(server, 2);
  await learner.api.put(`/lessons/${lessonIds[0]}/completion`).expect(204);
  await learner.api.put(`/lessons/${lessonIds[0]}/completion`).expect(204);
  expect(await listItems(learner, '/courses?scope=enrolled')).toMatchObject([
    { isEnrolled: true, completedLessonCount: 1, lessonCount: 2 },
  ]);
});

it('accepts one of several concurrent answers', async () => {
  const { learner, lessonIds } = await createEnrolledCourse(server);
  const responses = await Promise.all(
    [1, 2, 3].map(() =>
      learner.api
        .post(`/lessons/${lessonIds[0]}/submissions`)
        .send({ answer: 'Yes' }),
    ),
  );
  expect(responses.map(response => response.status).sort()).toEqual([
    200, 409, 409,
  ]);
});

it('requires feedback to fail a submission', async () => {
  const { manager, learner, lessonIds } = await createEnrolledCourse(server);
  await sendReview(
    manager,
    await submitAnswer(learner, lessonIds[0]),
    'failed',
    '  ',
  ).expect(400);
});

it('does not count a lesson with a failed answer as completed', async () => {
  const { manager, learner, path, lessonIds } =
    await createEnrolledCourse(server);
  await sendReview(
    manager,
    await submitAnswer(learner, lessonIds[0]),
    'failed',
    'Again',
  ).expect(204);
  expect((await getBody(learner, path)).completedLessonCount).toBe(0);
});

it('queues a resubmission with the previous feedback', async () => {
  const { manager, learner, path, lessonIds } =
    await createEnrolledCourse(server);
  await sendReview(
    manager,
    await submitAnswer(learner, lessonIds[0]),
    'failed',
    'Add the dose',
  ).expect(204);
  await submitAnswer(learner, lessonIds[0], '18 g');

  expect(await listItems(manager, `${path}/submissions`)).toMatchObject([
    { answer: '18 g', attemptNumber: 2, previousFeedback: 'Add the dose' },
  ]);
  expect(
    (await getBody(learner, `/lessons/${lessonIds[0]}`)).submissions,
  ).toMatchObject([{ status: 'submitted' }, { status: 'failed' }]);
});

it('notifies the manager of an answer and the learner of its review', async () => {
  const { manager, learner, courseId, lessonIds } =
    await createEnrolledCourse(server);
  await sendReview(
    manager,
    await submitAnswer(learner, lessonIds[0]),
    'failed',
    'Again',
  ).expect(204);
  expect(await listItems(manager, '/notifications')).toMatchObject([
    {
      kind: 'submissionReceived',
      subject: { kind: 'reviewQueue', id: courseId },
    },
  ]);
  expect(await listItems(learner, '/notifications')).toMatchObject([
    { kind: 'submissionFailed', subject: { kind: 'lesson', id: lessonIds[0] } },
  ]);
});

it('shows the pending count to the manager only', async () => {
  const { manager, learner, path, lessonIds } =
    await createEnrolledCourse(server);
  const otherUser = await server.createTestUser();
  await submitAnswer(learner, lessonIds[0]);
  expect((await getBody(manager, path)).pendingReviewCount).toBe(1);
  expect((await getBody(otherUser, path)).pendingReviewCount).toBe(0);
});

it('deletes progress and submissions on leaving', async () => {
  const { manager, learner, path, lessonIds } =
    await createEnrolledCourse(server);
  await submitAnswer(learner, lessonIds[0]);
  await learner.api.delete(`${path}/enrollment`).expect(204);
  expect(await getBody(learner, path)).toMatchObject({
    isEnrolled: false,
    completedLessonCount: 0,
  });
  expect(await listItems(manager, `${path}/submissions`)).toEqual([]);
});
