import type { AppContext } from '../../context';
import { createNotFoundError } from '../../http/apiError';
import {
  createPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination';
import { notifyUsers } from '../notifications/service';
import * as repository from './certificateRepository';
import type { Certificate } from './schemas';

/** Call it inside `changeCourse`. Without `userId` it checks every learner, as the removal of an assignment requires. */
export async function issueEarnedCertificates(
  context: AppContext,
  courseId: string,
  userId: string | null = null,
): Promise<void> {
  const certificates = await repository.insertEarnedCertificates(
    context.database,
    courseId,
    userId,
    context.clock.now(),
  );
  for (const certificate of certificates) {
    await notifyUsers(context, [certificate.userId], {
      kind: 'certificateIssued',
      subject: { kind: 'certificate', id: certificate.id },
      preview: certificate.courseTitle,
    });
  }
}

/** The id is random and listed only to the holder, so whoever has it may verify the certificate. */
export function findCertificate(
  context: AppContext,
  viewerId: string | null,
  certificateId: string,
): Promise<Certificate | undefined> {
  return repository.findCertificate(context.database, viewerId, certificateId);
}

export async function getCertificate(
  context: AppContext,
  userId: string,
  certificateId: string,
): Promise<Certificate> {
  const certificate = await findCertificate(context, userId, certificateId);
  if (!certificate) {
    throw createNotFoundError('certificate', certificateId);
  }
  return certificate;
}

export async function listCertificates(
  context: AppContext,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Certificate>> {
  const rows = await repository.listCertificates(
    context.database,
    userId,
    decodeCursor(timeCursorSchema, cursor),
    limit + 1,
  );
  return createPage(rows, limit, row => [row.issuedAt, row.id]);
}
