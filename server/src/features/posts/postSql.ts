import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/generated/schema';
import { isAfterCursor } from '../../database/timeOrder';
import type { TimeCursor } from '../../http/pagination';
import { selectBusinessSummary } from '../businesses/businessSql';
import { isCommunityAdmin } from '../communities/communitySql';
import { selectAttachedMedia } from '../media/mediaSql';
import { selectPersonSummary } from '../people/personSql';
import type { Post } from './schemas';
import { isPostVisible, type PostViewer } from './visibility';

export type PostQuery<Row> = SelectQueryBuilder<DB, 'posts', Row>;

export interface PostPageRequest {
  viewer: PostViewer;
  cursor: TimeCursor | null;
  rowCount: number;
}

export function selectVisiblePosts(
  database: Database,
  viewer: PostViewer,
): PostQuery<object> {
  return database.selectFrom('posts').where(isPostVisible(viewer));
}

/** Selects a whole `Post` per row, so that a page of any size is one query. */
export function selectPostFields(
  query: PostQuery<object>,
  viewerId: string | null,
): PostQuery<Post> {
  return query.select([
    'posts.id',
    'posts.kind',
    'posts.text',
    'posts.likeCount',
    'posts.commentCount',
    'posts.createdAt',
    'posts.editedAt',
    'posts.expiresAt',
    selectPersonSummary('posts.authorId').as('author'),
    selectBusinessSummary('posts.businessId').as('business'),
    selectAttachedMedia('post', 'posts.id').as('media'),
    sql<
      Post['poll']
    >`case when posts.poll_options is not null then json_build_object(
      'options', posts.poll_options,
      'voteCounts', posts.poll_vote_counts,
      'ownOptionIndex', (select option_index from poll_votes where post_id = posts.id and user_id = ${viewerId})
    ) end`.as('poll'),
    sql<Post['community']>`(
      select json_build_object(
        'id', id, 'name', name, 'isMembersOnly', posts.is_members_only,
        'isAdmin', ${isCommunityAdmin('posts.communityId', viewerId)}
      )
      from communities where communities.id = posts.community_id
    )`.as('community'),
    sql<Post['place']>`(
      select json_build_object('id', id, 'nameLocal', name_local, 'names', names, 'countryCode', country_code, 'category', category)
      from places where places.id = posts.place_id and retired_at is null
    )`.as('place'),
    sql<
      Post['location']
    >`case when posts.lat is not null then json_build_object('lat', posts.lat, 'lng', posts.lng) end`.as(
      'location',
    ),
    sql<boolean>`exists (select from post_likes where post_id = posts.id and user_id = ${viewerId})`.as(
      'isLiked',
    ),
    sql<boolean>`posts.hidden_at is not null`.as('isHidden'),
  ]);
}

export function sortNewestFirst<Row>(query: PostQuery<Row>): PostQuery<Row> {
  return query.orderBy('posts.createdAt', 'desc').orderBy('posts.id', 'desc');
}

/** The visible posts after the cursor, newest first. Callers add their own conditions. */
export function selectPostPage(
  database: Database,
  { viewer, cursor, rowCount }: PostPageRequest,
): PostQuery<object> {
  return sortNewestFirst(selectVisiblePosts(database, viewer))
    .where(isAfterCursor(cursor, 'posts.createdAt', 'posts.id'))
    .limit(rowCount);
}
