import fc from 'fast-check';
import { expect, it } from 'vitest';
import { listItems, uploadPhoto } from '../support/social';
import { startTestServer } from '../support/testServer';
import {
  addLesson,
  createCourse,
  createEnrolledCourse,
  getBody,
  setPublished,
  submitAnswer,
  uploadClip,
} from './support';

const server = await startTestServer();
const manager = await server.createTestUser();

it('refuses to publish a course without lessons', async () => {
  const { courseId } = await createCourse(server, manager, 0);
  expect(
    (await setPublished(manager, courseId, true).expect(422)).body.code,
  ).toBe('course_needs_lesson');
});

it('refuses to delete the only lesson of a published course', async () => {
  const { lessonIds } = await createCourse(server, manager);
  await manager.api.delete(`/lessons/${lessonIds[0]}`).expect(422);
});

it('adds a video lesson without text', async () => {
  const { courseId, path } = await createCourse(server, manager, 0);
  await addLesson(manager, courseId, {
    body: '',
    videoId: (await uploadClip(manager)).id,
  });
  expect((await getBody(manager, path)).lessons).toMatchObject([
    { kind: 'video', durationS: expect.closeTo(6, 0) },
  ]);
});

it('refuses an empty lesson and an image as the video, and stores neither', async () => {
  const { path } = await createCourse(server, manager, 0);
  await manager.api
    .post(`${path}/lessons`)
    .send({ title: 'Empty' })
    .expect(400);
  await manager.api
    .post(`${path}/lessons`)
    .send({ title: 'Image', videoId: (await uploadPhoto(manager)).id })
    .expect(400);
  expect((await getBody(manager, path)).lessons).toEqual([]);
});

it('puts the listed lessons first in their order and keeps the others', async () => {
  const { path, lessonIds } = await createCourse(server, manager, 4);
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(lessonIds), async orderedIds => {
      await manager.api
        .put(`${path}/lesson-order`)
        .send({ lessonIds: orderedIds })
        .expect(204);
      const actualIds = (await getBody(manager, path)).lessons.map(
        lesson => lesson.id,
      );
      expect(actualIds.slice(0, orderedIds.length)).toEqual(orderedIds);
      expect(actualIds).toHaveLength(4);
    }),
    { seed: 8, numRuns: 10 },
  );
});

it('keeps submissions when the prompt is edited', async () => {
  const course = await createEnrolledCourse(server);
  await submitAnswer(course.learner, course.lessonIds[0]);
  await course.manager.api
    .put(`/lessons/${course.lessonIds[0]}`)
    .send({ title: 'Dosing', body: 'Text', assignmentPrompt: 'Weigh it' })
    .expect(204);
  expect(
    await listItems(course.manager, `${course.path}/submissions`),
  ).toMatchObject([{ prompt: 'Weigh it' }]);
});

it('finds a renamed course by a word prefix in any case', async () => {
  const { path } = await createCourse(server, manager);
  await manager.api
    .put(path)
    .send({ title: 'Грузинский за месяц' })
    .expect(204);
  expect(
    await listItems(manager, `/courses?query=${encodeURIComponent('ГРУЗИН')}`),
  ).toMatchObject([{ title: 'Грузинский за месяц' }]);
});

it('pages through courses with equal timestamps without a gap or a repeat', async () => {
  const user = await server.createTestUser();
  const courses = await Promise.all(
    [1, 2, 3].map(() => createCourse(server, user, 0)),
  );
  const firstPage = await getBody(user, '/courses?scope=managed&limit=2');
  const secondPage = await getBody(
    user,
    `/courses?scope=managed&limit=2&cursor=${firstPage.nextCursor}`,
  );
  expect(
    [...firstPage.items, ...secondPage.items].map(item => item.id).sort(),
  ).toEqual(courses.map(course => course.courseId).sort());
});
