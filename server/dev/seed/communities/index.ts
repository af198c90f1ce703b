import { DAY_MS, HOUR_MS } from '../../../src/clock';
import type { AppContext } from '../../../src/context';
import { joinCommunity } from '../../../src/features/communities/memberService';
import { createCommunity } from '../../../src/features/communities/service';
import { createPost } from '../../../src/features/posts/service';
import { uploadIllustration } from '../illustrations';
import { getSampleUserId } from '../people';
import { createPastContext } from '../social';
import { SAMPLE_COMMUNITIES, type SampleCommunity } from './sampleCommunities';

async function seedCommunity(
  context: AppContext,
  { cover, admin, members, applicants = [], posts, ...fields }: SampleCommunity,
): Promise<void> {
  const adminId = await getSampleUserId(context, admin);
  const { id: communityId, inviteUrl } = await createCommunity(
    createPastContext(context, 60 * DAY_MS),
    adminId,
    {
      ...fields,
      coverId: cover
        ? await uploadIllustration(context, adminId, cover, 1)
        : null,
    },
  );
  for (const [index, username] of members.entries()) {
    const { database, clock } = createPastContext(
      context,
      (50 - index) * DAY_MS,
    );
    const userId = await getSampleUserId(context, username);
    await database
      .insertInto('memberships')
      .values({ communityId, userId, status: 'active', createdAt: clock.now() })
      .execute();
  }
  for (const [index, username] of applicants.entries()) {
    const userId = await getSampleUserId(context, username);
    const inviteCode = index === 0 ? inviteUrl?.split('/').at(-1) : undefined;
    await joinCommunity(
      createPastContext(context, (index + 1) * 3 * HOUR_MS),
      { communityId, userId },
      inviteCode,
    );
  }
  for (const { author, ageHours, text, photo, pollOptions } of posts) {
    const authorId = await getSampleUserId(context, author);
    const mediaIds = photo
      ? [await uploadIllustration(context, authorId, photo, 2)]
      : [];
    await createPost(createPastContext(context, ageHours * HOUR_MS), authorId, {
      kind: 'post',
      communityId,
      text,
      mediaIds,
      pollOptions,
    });
  }
}

export async function seedCommunities(context: AppContext): Promise<void> {
  await Promise.all(
    SAMPLE_COMMUNITIES.map(sample => seedCommunity(context, sample)),
  );
}

export async function getSampleCommunityId(
  context: AppContext,
  name: string,
): Promise<string> {
  const { id } = await context.database
    .selectFrom('communities')
    .select('id')
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
  return id;
}
