import type { AppContext } from '../../context';
import { createNotFoundError } from '../../http/apiError';
import {
  createPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination';
import { setAttachedMedia } from '../media/attachmentService';
import * as repository from './repository';
import type { Person, PersonListItem } from './schemas';

export async function findPerson(
  { database, config }: AppContext,
  viewerId: string | null,
  username: string,
): Promise<Person | undefined> {
  const person = await repository.findPerson(database, viewerId, username);
  return person && { ...person, pageUrl: `${config.PUBLIC_URL}/@${username}` };
}

export async function getPerson(
  context: AppContext,
  viewerId: string | null,
  username: string,
): Promise<Person> {
  const person = await findPerson(context, viewerId, username);
  if (!person) {
    throw createNotFoundError('person', username);
  }
  return person;
}

export function findVisiblePerson(
  context: AppContext,
  viewerId: string | null,
  userId: string,
): Promise<PersonListItem | undefined> {
  return repository.findVisiblePerson(context.database, viewerId, userId);
}

/** The access check for an action on another user. Throws a 404 when `isUserVisible` is false. */
export async function getVisiblePerson(
  context: AppContext,
  viewerId: string | null,
  userId: string,
): Promise<PersonListItem> {
  const person = await findVisiblePerson(context, viewerId, userId);
  if (!person) {
    throw createNotFoundError('person', userId);
  }
  return person;
}

/** Finds people whose username or name contains every word of `query`. */
export async function searchPeople(
  context: AppContext,
  viewerId: string,
  query: string,
  limit: number,
): Promise<PersonListItem[]> {
  const words = query.toLowerCase().match(/[^\s@]+/g);
  return words
    ? repository.searchPeople(context.database, viewerId, words, limit)
    : [];
}

async function loadPeoplePage(
  { cursor, limit }: PageQuery,
  listRows: (
    page: repository.RelationPage,
  ) => Promise<repository.RelatedPersonRow[]>,
): Promise<Page<PersonListItem>> {
  const rows = await listRows({
    cursor: decodeCursor(timeCursorSchema, cursor),
    rowCount: limit + 1,
  });
  return createPage(rows, limit, row => [row.relatedAt, row.id]);
}

export async function listFollowers(
  context: AppContext,
  viewerId: string,
  userId: string,
  query: PageQuery,
): Promise<Page<PersonListItem>> {
  await getVisiblePerson(context, viewerId, userId);
  return loadPeoplePage(query, page =>
    repository.listFollowers(context.database, viewerId, userId, page),
  );
}

export async function listFollowedPeople(
  context: AppContext,
  viewerId: string,
  userId: string,
  query: PageQuery,
): Promise<Page<PersonListItem>> {
  await getVisiblePerson(context, viewerId, userId);
  return loadPeoplePage(query, page =>
    repository.listFollowedPeople(context.database, viewerId, userId, page),
  );
}

export function listBlockedPeople(
  context: AppContext,
  userId: string,
  query: PageQuery,
): Promise<Page<PersonListItem>> {
  return loadPeoplePage(query, page =>
    repository.listBlockedPeople(context.database, userId, page),
  );
}

export async function setAvatar(
  context: AppContext,
  userId: string,
  mediaId: string | null,
): Promise<PersonListItem> {
  await setAttachedMedia(context, {
    uploaderId: userId,
    owner: { kind: 'avatar', id: userId },
    mediaIds: mediaId ? [mediaId] : [],
  });
  return getVisiblePerson(context, userId, userId);
}
