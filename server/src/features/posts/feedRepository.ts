import { splitAtAntimeridian, type Bbox } from '@okolo/map-core/geo';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../database/connection';
import {
  selectPostFields,
  selectPostPage,
  sortNewestFirst,
  type PostPageRequest,
} from './postSql';
import type { Post } from './schemas';

function isInBbox([west, south, east, north]: Bbox): RawBuilder<SqlBool> {
  return sql`(posts.lat between ${south} and ${north} and posts.lng between ${west} and ${east})`;
}

/**
 * Merges one index scan per row of `sources`. Each scan stops after a page of posts, so the cost
 * does not grow with the size of a source. `isInSource` refers to the row as `source`.
 */
export function listMergedPosts(
  database: Database,
  request: PostPageRequest,
  sources: RawBuilder<unknown>,
  isInSource: RawBuilder<SqlBool>,
): Promise<Post[]> {
  const sourcePage = selectPostPage(database, request)
    .select(['posts.id', 'posts.createdAt'])
    .where(isInSource);
  // Only the sources with the newest first posts can contribute, so the others are read no further.
  const postIds = sql`array(
    select page.id
    from (
      select source.* from (${sources}) source, lateral ${sourcePage.limit(1)} newest
      order by newest.created_at desc, newest.id desc limit ${request.rowCount}
    ) source, lateral ${sourcePage} page
    order by page.created_at desc, page.id desc limit ${request.rowCount}
  )`;
  return sortNewestFirst(
    selectPostFields(database.selectFrom('posts'), request.viewer.userId),
  )
    .where(sql<boolean>`posts.id = any (${postIds})`)
    .execute();
}

export function listFollowedPosts(
  database: Database,
  request: PostPageRequest,
): Promise<Post[]> {
  const { userId } = request.viewer;
  return listMergedPosts(
    database,
    request,
    sql`select target_id as id from follows where follower_id = ${userId}
      union all select id from businesses where owner_id = ${userId}
      union all select ${userId}::uuid`,
    sql`posts.publisher_id = source.id`,
  );
}

function listPosts(
  database: Database,
  request: PostPageRequest,
  condition: RawBuilder<SqlBool>,
): Promise<Post[]> {
  return selectPostFields(
    selectPostPage(database, request),
    request.viewer.userId,
  )
    .where(condition)
    .execute();
}

export function listPostsOfPublisher(
  database: Database,
  request: PostPageRequest,
  publisherId: string,
): Promise<Post[]> {
  return listPosts(database, request, sql`posts.publisher_id = ${publisherId}`);
}

export function listPhotoPostsOfPlace(
  database: Database,
  request: PostPageRequest,
  placeId: string,
): Promise<Post[]> {
  return listPosts(
    database,
    request,
    sql`posts.place_id = ${placeId} and exists (select from media where media.owner_id = posts.id and media.kind = 'image')`,
  );
}

export function listPostsOfCommunity(
  database: Database,
  request: PostPageRequest,
  communityId: string,
): Promise<Post[]> {
  const viewer = { ...request.viewer, includesMembersOnly: true };
  return listPosts(
    database,
    { ...request, viewer },
    sql`posts.community_id = ${communityId}`,
  );
}

export function listPulsesInBbox(
  database: Database,
  request: PostPageRequest,
  bbox: Bbox,
): Promise<Post[]> {
  const isInView = sql.join(splitAtAntimeridian(bbox).map(isInBbox), sql` or `);
  return listPosts(
    database,
    request,
    sql`posts.kind = 'pulse' and (${isInView})`,
  );
}
