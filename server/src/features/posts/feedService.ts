import type { Bbox, LatLng } from '@okolo/map-core/geo';
import type { AppContext } from '../../context';
import {
  createPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination';
import { getVisiblePerson } from '../people/service';
import * as feedRepository from './feedRepository';
import { listNearbyPosts } from './nearbyRepository';
import type { PostPageRequest } from './postSql';
import type { PlacePhoto, Post } from './schemas';
import { createPostViewer } from './visibility';

export async function loadPostPage(
  context: AppContext,
  viewerId: string | null,
  { cursor, limit }: PageQuery,
  listRows: (request: PostPageRequest) => Promise<Post[]>,
): Promise<Page<Post>> {
  const rows = await listRows({
    viewer: createPostViewer(context, viewerId),
    cursor: decodeCursor(timeCursorSchema, cursor),
    rowCount: limit + 1,
  });
  return createPage(rows, limit, row => [row.createdAt, row.id]);
}

export function listFollowingFeed(
  context: AppContext,
  viewerId: string,
  query: PageQuery,
): Promise<Page<Post>> {
  return loadPostPage(context, viewerId, query, request =>
    feedRepository.listFollowedPosts(context.database, request),
  );
}

export function listNearbyFeed(
  context: AppContext,
  viewerId: string,
  query: PageQuery & LatLng & { radiusM: number },
): Promise<Page<Post>> {
  return loadPostPage(context, viewerId, query, request =>
    listNearbyPosts(context.database, request, query, query.radiusM),
  );
}

export async function listPersonPosts(
  context: AppContext,
  viewerId: string | null,
  authorId: string,
  query: PageQuery,
): Promise<Page<Post>> {
  await getVisiblePerson(context, viewerId, authorId);
  return listPublishedPosts(context, viewerId, authorId, query);
}

/** The own posts of a person, or the news of a business. */
export function listPublishedPosts(
  context: AppContext,
  viewerId: string | null,
  publisherId: string,
  query: PageQuery,
): Promise<Page<Post>> {
  return loadPostPage(context, viewerId, query, request =>
    feedRepository.listPostsOfPublisher(context.database, request, publisherId),
  );
}

export function listPulses(
  context: AppContext,
  viewerId: string,
  query: PageQuery & { bbox: Bbox },
): Promise<Page<Post>> {
  return loadPostPage(context, viewerId, query, request =>
    feedRepository.listPulsesInBbox(context.database, request, query.bbox),
  );
}

/** `query.limit` counts posts, each of which gives all of its photos. */
export async function listPlacePhotos(
  context: AppContext,
  viewerId: string | null,
  placeId: string,
  query: PageQuery,
): Promise<Page<PlacePhoto>> {
  const { items, nextCursor } = await loadPostPage(
    context,
    viewerId,
    query,
    request =>
      feedRepository.listPhotoPostsOfPlace(context.database, request, placeId),
  );
  const photos = items.flatMap(({ id, author, media }) =>
    media
      .filter(({ kind }) => kind === 'image')
      .map(image => ({ postId: id, author, media: image })),
  );
  return { items: photos, nextCursor };
}
