import type { AppContext } from '../../context';
import {
  assertBusinessOwner,
  getVisibleBusiness,
  listOwnBusinesses,
} from '../businesses/accessService';
import {
  assertCommunityAdmin,
  listAdministeredCommunities,
  listCommunityAdminIds,
} from '../communities/accessService';
import type { CourseOwner, CourseOwnerKey } from './schemas';

export async function listCourseOwners(
  context: AppContext,
  userId: string,
): Promise<CourseOwner[]> {
  const businesses = await listOwnBusinesses(context, userId);
  const communities = await listAdministeredCommunities(context, userId);
  return [
    ...businesses.map(({ id, name }) => ({
      kind: 'business' as const,
      id,
      name,
    })),
    ...communities.map(({ id, name }) => ({
      kind: 'community' as const,
      id,
      name,
    })),
  ];
}

export async function assertOwnerManager(
  context: AppContext,
  userId: string,
  { ownerKind, ownerId }: CourseOwnerKey,
): Promise<void> {
  const assertManager =
    ownerKind === 'business' ? assertBusinessOwner : assertCommunityAdmin;
  await assertManager(context, userId, ownerId);
}

export async function listManagerIds(
  context: AppContext,
  { ownerKind, ownerId }: CourseOwnerKey,
): Promise<string[]> {
  return ownerKind === 'business'
    ? [(await getVisibleBusiness(context, null, ownerId)).ownerId]
    : listCommunityAdminIds(context, ownerId);
}
