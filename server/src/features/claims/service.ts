import { CATEGORIES } from '@okolo/map-core/categories';
import type { PlaceDetail } from '@okolo/map-core/places';
import type { AppContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import {
  ApiError,
  createForbiddenError,
  createNotFoundError,
} from '../../http/apiError';
import { assertBusinessOwner } from '../businesses/accessService';
import { createBusiness, linkPlace } from '../businesses/service';
import {
  deleteAttachedMedia,
  setAttachedMedia,
} from '../media/attachmentService';
import { notifyUsers } from '../notifications/service';
import { getPlace } from '../places/service';
import { recordAuditEntry } from '../reports/auditService';
import * as repository from './repository';
import type { Claim, Decision, NewClaim } from './schemas';

async function getClaim(context: AppContext, claimId: string): Promise<Claim> {
  const claim = await repository.findClaim(context.database, claimId);
  if (!claim) {
    throw createNotFoundError('claim', claimId);
  }
  return claim;
}

function createDecidedError(claimId: string): ApiError {
  return new ApiError(
    409,
    'claim_decided',
    `claim ${claimId} is no longer pending`,
  );
}

/** Holds the place until the transaction ends, and throws when `userId` cannot claim it. */
async function lockClaimablePlace(
  context: AppContext,
  userId: string,
  placeId: string,
): Promise<PlaceDetail> {
  await repository.lockPlace(context.database, placeId);
  const place = await getPlace(context, placeId);
  if (place.isRetired) {
    throw createNotFoundError('place', placeId);
  }
  const { isOwned, pendingBusinessId } = await repository.getOwnership(
    context.database,
    userId,
    placeId,
  );
  if (isOwned) {
    throw new ApiError(
      409,
      'place_owned',
      `place ${placeId} already has an owner`,
    );
  }
  if (pendingBusinessId) {
    throw new ApiError(
      409,
      'claim_exists',
      `the caller already has a pending claim for place ${placeId}`,
    );
  }
  return place;
}

export function submitClaim(
  appContext: AppContext,
  userId: string,
  { placeId, business, evidence, mediaIds }: NewClaim,
): Promise<Claim> {
  return runInTransaction(appContext, async context => {
    const { category, timeZone } = await lockClaimablePlace(
      context,
      userId,
      placeId,
    );
    const { id: businessId } =
      'id' in business
        ? await assertBusinessOwner(context, userId, business.id)
        : await createBusiness(context, userId, {
            name: business.name,
            category,
            timeZone,
            isHotel: CATEGORIES[category].group === 'lodging',
          });
    const claimId = await repository.insertClaim(context.database, {
      placeId,
      businessId,
      evidence,
      createdAt: context.clock.now(),
    });
    if (!claimId) {
      throw new ApiError(
        409,
        'claim_exists',
        `business ${businessId} already has a pending or an approved claim`,
      );
    }
    await setAttachedMedia(context, {
      uploaderId: userId,
      owner: { kind: 'claim', id: claimId },
      mediaIds,
    });
    return getClaim(context, claimId);
  });
}

export function withdrawClaim(
  appContext: AppContext,
  userId: string,
  claimId: string,
): Promise<void> {
  return runInTransaction(appContext, async context => {
    if ((await getClaim(context, claimId)).claimant.id !== userId) {
      throw createNotFoundError('claim', claimId);
    }
    if (!(await repository.deletePendingClaim(context.database, claimId))) {
      throw createDecidedError(claimId);
    }
    await deleteAttachedMedia(context, { kind: 'claim', id: claimId });
  });
}

/** Returns false when the claim is no longer pending. */
async function closeClaim(
  context: AppContext,
  claim: Claim,
  outcome: Pick<Claim, 'status' | 'reason'>,
): Promise<boolean> {
  const isClosed = await repository.updatePendingClaim(
    context.database,
    claim.id,
    {
      ...outcome,
      decidedAt: context.clock.now(),
    },
  );
  if (isClosed) {
    await notifyUsers(context, [claim.claimant.id], {
      kind: outcome.status === 'approved' ? 'claimApproved' : 'claimRejected',
      subject: { kind: 'businessDashboard', id: claim.business.id },
      preview: [claim.business.name, outcome.reason].filter(Boolean).join(': '),
    });
  }
  return isClosed;
}

/** An approval rejects the other claims for the place while it holds the place, so none of them can follow it. */
export function decideClaim(
  appContext: AppContext,
  moderatorId: string,
  claimId: string,
  decision: Decision,
): Promise<Claim> {
  return runInTransaction(appContext, async context => {
    const claim = await getClaim(context, claimId);
    if (claim.claimant.id === moderatorId) {
      throw createForbiddenError(
        `another moderator must decide claim ${claimId}`,
      );
    }
    await repository.lockPlace(context.database, claim.place.id);
    if (!(await closeClaim(context, claim, decision))) {
      throw createDecidedError(claimId);
    }
    if (decision.status === 'approved') {
      await linkPlace(
        context,
        claim.business.id,
        await getPlace(context, claim.place.id),
      );
      for (const otherClaim of await repository.listPendingClaimsOfPlace(
        context.database,
        claim.place.id,
      )) {
        await closeClaim(context, otherClaim, {
          status: 'rejected',
          reason: null,
        });
      }
    }
    await recordAuditEntry(context, {
      actorId: moderatorId,
      action: decision.status === 'approved' ? 'approveClaim' : 'rejectClaim',
      affectedUserId: claim.claimant.id,
      targetKind: 'claim',
      targetId: claimId,
      note: decision.reason,
    });
    return getClaim(context, claimId);
  });
}
