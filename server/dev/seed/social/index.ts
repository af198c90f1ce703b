import type { LatLng } from '@okolo/map-core/geo';
import { sql } from 'kysely';
import {
  addMilliseconds,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '../../../src/clock';
import type { AppContext } from '../../../src/context';
import { markNotificationsRead } from '../../../src/features/notifications/service';
import { followPerson } from '../../../src/features/people/relationService';
import { setAvatar } from '../../../src/features/people/service';
import { createComment } from '../../../src/features/posts/commentService';
import {
  likePost,
  voteInPoll,
} from '../../../src/features/posts/reactionService';
import { newPostSchema } from '../../../src/features/posts/schemas';
import { createPost } from '../../../src/features/posts/service';
import { createReport } from '../../../src/features/reports/service';
import { uploadIllustration, uploadSampleClip } from '../illustrations';
import { getSampleUserId, SAMPLE_PEOPLE } from '../people';
import { getTownPoint } from '../sampleTown';
import { SAMPLE_POSTS, type SamplePost } from './samplePosts';

type UserIds = Record<string, string>;

/** The others keep their initials. */
const PORTRAIT_VARIANTS = {
  nino: 0,
  giorgi: 1,
  daria: 2,
  levan: 3,
  emma: 4,
  oleg: 5,
  mariam: 6,
  keti: 12,
};
const PLACE_SEARCH_RADIUS_DEGREES = 0.02;

/** A context whose clock is `ageMs` behind, so that the services write past timestamps. */
export function createPastContext(
  context: AppContext,
  ageMs: number,
): AppContext {
  const time = addMilliseconds(context.clock.now(), -ageMs);
  return { ...context, clock: { now: () => time } };
}

async function findNearestPlaceId(
  context: AppContext,
  category: string,
  { lat, lng }: LatLng,
): Promise<string | undefined> {
  const distance = sql`location <-> st_point(${lng}, ${lat}, 4326)`;
  const place = await context.database
    .selectFrom('places')
    .select('id')
    .where('category', '=', category)
    .where(distance, '<', PLACE_SEARCH_RADIUS_DEGREES)
    .orderBy(distance)
    .limit(1)
    .executeTakeFirst();
  return place?.id;
}

async function seedFollows(
  context: AppContext,
  userIds: string[],
): Promise<void> {
  for (const [followerIndex, followerId] of userIds.entries()) {
    for (const [targetIndex, targetId] of userIds.entries()) {
      if (followerId !== targetId && (followerIndex + targetIndex) % 5 !== 0) {
        await followPerson(
          createPastContext(context, (followerIndex + 1) * DAY_MS),
          followerId,
          targetId,
        );
      }
    }
  }
}

async function publishPost(
  context: AppContext,
  authorId: string,
  sample: SamplePost,
): Promise<string> {
  const location = getTownPoint(...sample.offsetM);
  const mediaIds = await Promise.all([
    ...(sample.photos ?? []).map(([scene, variant]) =>
      uploadIllustration(context, authorId, scene, variant),
    ),
    ...(sample.hasClip ? [uploadSampleClip(context, authorId)] : []),
  ]);
  const newPost = newPostSchema.parse({
    kind: sample.isPulse ? 'pulse' : 'post',
    text: sample.text,
    location,
    mediaIds,
    placeId:
      sample.placeCategory &&
      (await findNearestPlaceId(context, sample.placeCategory, location)),
    pollOptions: sample.poll && Object.keys(sample.poll),
  });
  return (await createPost(context, authorId, newPost)).id;
}

async function seedPost(
  context: AppContext,
  userIds: UserIds,
  sample: SamplePost,
): Promise<void> {
  const createContextAfter = (delayMinutes: number): AppContext =>
    createPastContext(
      context,
      sample.ageHours * HOUR_MS - delayMinutes * MINUTE_MS,
    );
  const postId = await publishPost(
    createContextAfter(0),
    userIds[sample.author],
    sample,
  );

  const readerIds = Object.values(userIds)
    .filter(userId => userId !== userIds[sample.author])
    .reverse();
  for (const [index, userId] of readerIds
    .slice(0, sample.likeCount)
    .entries()) {
    await likePost(createContextAfter(index + 1), userId, postId);
  }
  for (const [optionIndex, voters] of Object.values(
    sample.poll ?? {},
  ).entries()) {
    for (const voter of voters) {
      await voteInPoll(
        createContextAfter(5),
        userIds[voter],
        postId,
        optionIndex,
      );
    }
  }
  let previousId: string | null = null;
  for (const [index, [author, text, isReply]] of (
    sample.comments ?? []
  ).entries()) {
    const parentId: string | null = isReply ? previousId : null;
    previousId = (
      await createComment(
        createContextAfter(8 * (index + 1)),
        userIds[author],
        postId,
        { text, parentId },
      )
    ).id;
  }
  for (const reporter of sample.reporters ?? []) {
    await createReport(createContextAfter(30), userIds[reporter], {
      targetKind: 'post',
      targetId: postId,
      reason: 'spam',
      comment: '',
    });
  }
}

export async function seedSocial(context: AppContext): Promise<void> {
  const userIds: UserIds = {};
  for (const { username } of SAMPLE_PEOPLE) {
    userIds[username] = await getSampleUserId(context, username);
  }
  await Promise.all([
    ...Object.entries(PORTRAIT_VARIANTS).map(async ([username, variant]) =>
      setAvatar(
        context,
        userIds[username],
        await uploadIllustration(
          context,
          userIds[username],
          'portrait',
          variant,
        ),
      ),
    ),
    seedFollows(context, Object.values(userIds)),
    ...SAMPLE_POSTS.map(sample => seedPost(context, userIds, sample)),
  ]);
  for (const userId of Object.values(userIds)) {
    await markNotificationsRead(
      context,
      userId,
      addMilliseconds(context.clock.now(), -12 * HOUR_MS),
    );
  }
}
