import type { AppContext } from '../../context';
import {
  createPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination';
import { assertBusinessOwner } from '../businesses/accessService';
import type { MediaViewer } from '../media/schemas';
import * as repository from './repository';
import type { Claim, PlaceOwnership } from './schemas';

export function getPlaceOwnership(
  context: AppContext,
  viewerId: string | null,
  placeId: string,
): Promise<PlaceOwnership> {
  return repository.getOwnership(context.database, viewerId, placeId);
}

export async function findLatestClaim(
  context: AppContext,
  userId: string,
  businessId: string,
): Promise<Claim | null> {
  await assertBusinessOwner(context, userId, businessId);
  return (
    (await repository.findLatestClaim(context.database, businessId)) ?? null
  );
}

export async function listClaimQueue(
  context: AppContext,
  { cursor, limit }: PageQuery,
): Promise<Page<Claim>> {
  const rows = await repository.listQueue(
    context.database,
    decodeCursor(timeCursorSchema, cursor),
    limit + 1,
  );
  return createPage(rows, limit, row => [row.createdAt, row.id]);
}

export function countClaimQueue(context: AppContext): Promise<number> {
  return repository.countQueue(context.database);
}

export async function canViewClaimMedia(
  context: AppContext,
  viewer: MediaViewer,
  claimId: string,
): Promise<boolean> {
  const claim = await repository.findClaim(context.database, claimId);
  return (
    claim !== undefined &&
    (viewer.isStaff || claim.claimant.id === viewer.userId)
  );
}

export function exportClaims(
  context: AppContext,
  userId: string,
): Promise<object[]> {
  return repository.listClaimsOfUser(context.database, userId);
}
