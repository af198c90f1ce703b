import { readFile } from 'node:fs/promises';
import { SAMPLE_CLIP_PATH } from '../../dev/seed/illustrations';
import { insertBusiness } from '../support/businesses';
import { uploadFile } from '../support/social';
import type { TestServer, TestUser } from '../support/testServer';

export async function getBody(user: TestUser, path: string) {
  return (await user.api.get(path).expect(200)).body;
}

export async function uploadClip(user: TestUser) {
  return (
    await uploadFile(user, await readFile(SAMPLE_CLIP_PATH), 'clip.mp4').expect(
      200,
    )
  ).body;
}

export async function addLesson(
  manager: TestUser,
  courseId: string,
  fields: object = {},
): Promise<string> {
  return (
    await manager.api
      .post(`/courses/${courseId}/lessons`)
      .send({ title: 'Grinding', body: 'Text', ...fields })
      .expect(200)
  ).body.id;
}

export function setPublished(
  manager: TestUser,
  courseId: string,
  isPublished: boolean,
) {
  return manager.api
    .put(`/courses/${courseId}/publication`)
    .send({ isPublished });
}

/** A published course whose lessons each have an assignment. A new business owns it unless `fields` names an owner. */
export async function createCourse(
  server: TestServer,
  manager: TestUser,
  lessonCount = 1,
  fields: object = {},
) {
  const owner = {
    ownerKind: 'business',
    ownerId: await insertBusiness(server, manager),
  };
  const { body } = await manager.api
    .post('/courses')
    .send({ title: 'Espresso', ...owner, ...fields })
    .expect(200);
  const lessonIds: string[] = [];
  for (let index = 0; index < lessonCount; index++) {
    lessonIds.push(
      await addLesson(manager, body.id, { assignmentPrompt: 'Describe it' }),
    );
  }
  if (lessonCount > 0) {
    await setPublished(manager, body.id, true).expect(204);
  }
  return {
    courseId: body.id as string,
    path: `/courses/${body.id}`,
    lessonIds,
    businessId: owner.ownerId,
  };
}

export async function createEnrolledCourse(
  server: TestServer,
  lessonCount = 1,
) {
  const manager = await server.createTestUser();
  const learner = await server.createTestUser({ displayName: 'Ana <Kite>' });
  const course = await createCourse(server, manager, lessonCount);
  await learner.api.put(`${course.path}/enrollment`).expect(204);
  return { ...course, manager, learner };
}

export async function submitAnswer(
  learner: TestUser,
  lessonId: string,
  answer = 'My answer',
): Promise<string> {
  return (
    await learner.api
      .post(`/lessons/${lessonId}/submissions`)
      .send({ answer })
      .expect(200)
  ).body.id;
}

export function sendReview(
  manager: TestUser,
  submissionId: string,
  status = 'passed',
  feedback = '',
) {
  return manager.api
    .post(`/submissions/${submissionId}/review`)
    .send({ status, feedback });
}
