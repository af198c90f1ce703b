import { BUSINESS_LIMITS } from '@okolo/map-core/business';
import type { AppContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError, createNotFoundError } from '../../http/apiError';
import {
  deleteAttachedMedia,
  setAttachedMedia,
} from '../media/attachmentService';
import { assertBusinessOwner, getVisibleBusiness } from './accessService';
import * as catalogRepository from './catalogRepository';
import { lockRow } from './repository';
import type { CatalogItem, CatalogItemInput } from './schemas';

export async function listCatalogItems(
  context: AppContext,
  viewerId: string | null,
  businessId: string,
): Promise<CatalogItem[]> {
  await getVisibleBusiness(context, viewerId, businessId);
  return catalogRepository.listItems(context.database, businessId);
}

async function assertItemOwner(
  context: AppContext,
  userId: string,
  itemId: string,
): Promise<void> {
  const businessId = await catalogRepository.findBusinessIdOfItem(
    context.database,
    itemId,
  );
  if (!businessId) {
    throw createNotFoundError('catalog item', itemId);
  }
  await assertBusinessOwner(context, userId, businessId);
}

/** Returns the item with its new photo. */
async function setItemPhoto(
  context: AppContext,
  userId: string,
  itemId: string,
  mediaIds: string[],
): Promise<CatalogItem> {
  await setAttachedMedia(context, {
    uploaderId: userId,
    owner: { kind: 'catalogItem', id: itemId },
    mediaIds,
  });
  const item = await catalogRepository.findItem(context.database, itemId);
  if (!item) {
    throw createNotFoundError('catalog item', itemId);
  }
  return item;
}

export function addCatalogItem(
  appContext: AppContext,
  userId: string,
  businessId: string,
  { mediaIds, ...fields }: CatalogItemInput,
): Promise<CatalogItem> {
  return runInTransaction(appContext, async context => {
    await lockRow(context.database, 'businesses', businessId);
    await assertBusinessOwner(context, userId, businessId);
    const items = await catalogRepository.listItems(
      context.database,
      businessId,
    );
    if (items.length >= BUSINESS_LIMITS.catalogItemCount) {
      throw new ApiError(
        409,
        'catalog_limit',
        `a catalogue holds at most ${BUSINESS_LIMITS.catalogItemCount} items`,
      );
    }
    const itemId = await catalogRepository.insertItem(
      context.database,
      businessId,
      fields,
    );
    return setItemPhoto(context, userId, itemId, mediaIds);
  });
}

export function replaceCatalogItem(
  appContext: AppContext,
  userId: string,
  itemId: string,
  { mediaIds, ...fields }: CatalogItemInput,
): Promise<CatalogItem> {
  return runInTransaction(appContext, async context => {
    await assertItemOwner(context, userId, itemId);
    await catalogRepository.updateItem(context.database, itemId, fields);
    return setItemPhoto(context, userId, itemId, mediaIds);
  });
}

export function deleteCatalogItem(
  appContext: AppContext,
  userId: string,
  itemId: string,
): Promise<void> {
  return runInTransaction(appContext, async context => {
    await assertItemOwner(context, userId, itemId);
    await catalogRepository.deleteItem(context.database, itemId);
    await deleteAttachedMedia(context, { kind: 'catalogItem', id: itemId });
  });
}
