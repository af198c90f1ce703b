import { expect, it } from 'vitest';
import { insertCommunity, insertMembership } from '../support/communities';
import { createUsers, listItems, uploadPhoto } from '../support/social';
import { startTestServer } from '../support/testServer';
import {
  addLesson,
  createCourse,
  createEnrolledCourse,
  sendReview,
  setPublished,
  submitAnswer,
  uploadClip,
} from './support';

const server = await startTestServer();

async function createPrivateCourse() {
  const [admin, member] = await createUsers(server, 2);
  const communityId = await insertCommunity(server, admin, {
    joinMode: 'request',
  });
  await insertMembership(server, communityId, member);
  const [cover, video] = [await uploadPhoto(admin), await uploadClip(admin)];
  const course = await createCourse(server, admin, 1, {
    ownerKind: 'community',
    ownerId: communityId,
    coverId: cover.id,
  });
  const lessonId = await addLesson(admin, course.courseId, {
    videoId: video.id,
  });
  await member.api.put(`${course.path}/enrollment`).expect(204);
  return {
    ...course,
    admin,
    member,
    communityId,
    contentPaths: [
      course.path,
      `/lessons/${lessonId}`,
      cover.url,
      cover.thumbnailUrl,
      video.url,
    ],
  };
}

function listStatuses(client, paths: string[]) {
  return Promise.all(paths.map(async path => (await client.get(path)).status));
}

it("serves a by-request community's course and media to members only", async () => {
  const { member, communityId, courseId, path, contentPaths } =
    await createPrivateCourse();
  const applicant = await server.createTestUser();
  await insertMembership(server, communityId, applicant, {
    status: 'requested',
  });

  expect(await listStatuses(member.api, contentPaths)).toEqual([
    200, 200, 200, 200, 200,
  ]);
  expect(await listStatuses(applicant.api, contentPaths)).toEqual([
    404, 404, 404, 404, 404,
  ]);
  expect(
    await listStatuses(server.api, [
      ...contentPaths.slice(2),
      `/course/${courseId}`,
    ]),
  ).toEqual([404, 404, 404, 404]);
  expect(await listItems(applicant, `/courses?ownerId=${communityId}`)).toEqual(
    [],
  );
  await applicant.api.put(`${path}/enrollment`).expect(404);
});

it('ends the access of an enrolled learner who is no longer a member', async () => {
  const { member, contentPaths } = await createPrivateCourse();
  await server.context.database
    .deleteFrom('memberships')
    .where('userId', '=', member.id)
    .execute();
  expect(await listStatuses(member.api, contentPaths)).toEqual([
    404, 404, 404, 404, 404,
  ]);
  expect(await listItems(member, '/courses?scope=enrolled')).toEqual([]);
});

it('refuses a review of their own answer by a learner who became an admin', async () => {
  const { member, path, lessonIds } = await createPrivateCourse();
  const submissionId = await submitAnswer(member, lessonIds[0]);
  await server.context.database
    .updateTable('memberships')
    .set({ role: 'admin' })
    .where('userId', '=', member.id)
    .execute();
  await sendReview(member, submissionId).expect(403);
  expect(await listItems(member, `${path}/submissions`)).toEqual([]);
});

it('shows a draft to its manager only', async () => {
  const { manager, learner, courseId, path } =
    await createEnrolledCourse(server);
  await server.api.get(`/course/${courseId}`).expect(200);
  await setPublished(manager, courseId, false).expect(204);
  await manager.api.get(path).expect(200);
  await learner.api.get(path).expect(404);
  await server.api.get(`/course/${courseId}`).expect(404);
});

it('requires enrollment for a lesson', async () => {
  const { lessonIds } = await createEnrolledCourse(server);
  const visitor = await server.createTestUser();
  await visitor.api.get(`/lessons/${lessonIds[0]}`).expect(403);
  await visitor.api
    .post(`/lessons/${lessonIds[0]}/submissions`)
    .send({ answer: 'Yes' })
    .expect(403);
});

it("returns 403 to a learner for each of a manager's operations", async () => {
  const { learner, courseId, path, lessonIds, businessId } =
    await createEnrolledCourse(server);
  const lesson = { title: 'Mine', body: 'Text' };
  const submissionId = await submitAnswer(learner, lessonIds[0]);
  const responses = await Promise.all([
    learner.api
      .post('/courses')
      .send({ title: 'Mine', ownerKind: 'business', ownerId: businessId }),
    learner.api.put(path).send({ title: 'Mine' }),
    learner.api.delete(path),
    setPublished(learner, courseId, false),
    learner.api.post(`${path}/lessons`).send(lesson),
    learner.api.put(`${path}/lesson-order`).send({ lessonIds }),
    learner.api.put(`/lessons/${lessonIds[0]}`).send(lesson),
    learner.api.delete(`/lessons/${lessonIds[0]}`),
    learner.api.get(`${path}/submissions`),
    sendReview(learner, submissionId),
  ]);
  expect(responses.map(response => response.status)).toEqual(
    Array(10).fill(403),
  );
});
