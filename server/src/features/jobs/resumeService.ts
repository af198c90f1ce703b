import type { AppContext } from '../../context';
import { ApiError, createNotFoundError } from '../../http/apiError';
import {
  createPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination';
import { listOwnBusinesses } from '../businesses/accessService';
import * as repository from './resumeRepository';
import type { Resume, ResumeFilter, ResumeInput } from './resumeSchemas';

export function findResume(
  context: AppContext,
  viewerId: string | null,
  resumeId: string,
): Promise<Resume | undefined> {
  return repository.findResume(context.database, viewerId, resumeId);
}

export async function getResume(
  context: AppContext,
  viewerId: string | null,
  resumeId: string,
): Promise<Resume> {
  const resume = await findResume(context, viewerId, resumeId);
  if (!resume) {
    throw createNotFoundError('resume', resumeId);
  }
  return resume;
}

export function findOwnResume(
  context: AppContext,
  userId: string,
): Promise<Resume | null> {
  return repository.findOwnResume(context.database, userId);
}

export async function saveResume(
  context: AppContext,
  userId: string,
  input: ResumeInput,
): Promise<Resume> {
  const skills = [...new Set(input.skills)];
  const resumeId = await repository.upsertResume(
    context.database,
    userId,
    { ...input, skills },
    context.clock.now(),
  );
  return getResume(context, userId, resumeId);
}

export function deleteResume(
  context: AppContext,
  userId: string,
): Promise<void> {
  return repository.deleteResume(context.database, userId);
}

export async function searchResumes(
  context: AppContext,
  userId: string,
  { cursor, limit, ...filter }: ResumeFilter & PageQuery,
): Promise<Page<Resume>> {
  if ((await listOwnBusinesses(context, userId)).length === 0) {
    throw new ApiError(
      403,
      'employer_required',
      `user ${userId} must own a business to search resumes`,
    );
  }
  const sortKey = decodeCursor(timeCursorSchema, cursor);
  const rows = await repository.searchResumes(
    context.database,
    userId,
    filter,
    sortKey,
    limit + 1,
  );
  return createPage(rows, limit, row => [row.updatedAt, row.id]);
}

export async function exportResume(
  context: AppContext,
  userId: string,
): Promise<object[]> {
  const resume = await findOwnResume(context, userId);
  return resume ? [resume] : [];
}
