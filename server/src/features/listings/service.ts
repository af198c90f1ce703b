import type { AppContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { createSearchVector } from '../../database/wordSearch';
import {
  ApiError,
  createForbiddenError,
  createNotFoundError,
} from '../../http/apiError';
import {
  createPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination';
import { snapToLocationGrid } from '../../locationGrid';
import {
  deleteAttachedMedia,
  setAttachedMedia,
} from '../media/attachmentService';
import * as repository from './repository';
import type { Listing, ListingInput, ListingStatus } from './schemas';

/** An item's exact position and address are never stored. */
function createColumns(
  input: ListingInput,
): Omit<repository.ListingRow, 'sellerId' | 'createdAt'> {
  const {
    kind,
    title,
    description,
    price,
    rentPeriod,
    location,
    address,
    roomCount,
    areaM2,
  } = input;
  const locationColumns =
    kind === 'home'
      ? { ...location, address, roomCount, areaM2 }
      : {
          ...snapToLocationGrid(location),
          address: null,
          roomCount: null,
          areaM2: null,
        };
  return {
    ...locationColumns,
    kind,
    title,
    description,
    rentPeriod,
    price: price.amount,
    currency: price.currency,
    searchVector: createSearchVector([
      title,
      description,
      locationColumns.address,
    ]),
  };
}

export function findListing(
  context: AppContext,
  viewerId: string | null,
  listingId: string,
): Promise<Listing | undefined> {
  return repository.findListing(context.database, viewerId, listingId);
}

export async function getListing(
  context: AppContext,
  viewerId: string | null,
  listingId: string,
): Promise<Listing> {
  const listing = await findListing(context, viewerId, listingId);
  if (!listing) {
    throw createNotFoundError('listing', listingId);
  }
  return listing;
}

async function assertSeller(
  context: AppContext,
  userId: string,
  listingId: string,
): Promise<void> {
  const { seller } = await getListing(context, userId, listingId);
  if (seller.id !== userId) {
    throw createForbiddenError(`listing ${listingId} belongs to another user`);
  }
}

/** The user whom a buyer's chat about the listing reaches. */
export async function getListingContactId(
  context: AppContext,
  buyerId: string,
  listingId: string,
): Promise<string> {
  const { seller, status } = await getListing(context, buyerId, listingId);
  if (status === 'closed') {
    throw new ApiError(409, 'listing_closed', `listing ${listingId} is closed`);
  }
  return seller.id;
}

function setPhotos(
  context: AppContext,
  sellerId: string,
  listingId: string,
  mediaIds: string[],
): Promise<void> {
  return setAttachedMedia(context, {
    uploaderId: sellerId,
    owner: { kind: 'listing', id: listingId },
    mediaIds,
  });
}

export function createListing(
  appContext: AppContext,
  sellerId: string,
  input: ListingInput,
): Promise<Listing> {
  return runInTransaction(appContext, async context => {
    const listingId = await repository.insertListing(context.database, {
      ...createColumns(input),
      sellerId,
      createdAt: context.clock.now(),
    });
    await setPhotos(context, sellerId, listingId, input.mediaIds);
    return getListing(context, sellerId, listingId);
  });
}

export function updateListing(
  appContext: AppContext,
  userId: string,
  listingId: string,
  input: ListingInput,
): Promise<Listing> {
  return runInTransaction(appContext, async context => {
    await assertSeller(context, userId, listingId);
    await repository.updateListing(
      context.database,
      listingId,
      createColumns(input),
    );
    await setPhotos(context, userId, listingId, input.mediaIds);
    return getListing(context, userId, listingId);
  });
}

export async function setListingStatus(
  context: AppContext,
  userId: string,
  listingId: string,
  status: ListingStatus,
): Promise<Listing> {
  await assertSeller(context, userId, listingId);
  await repository.updateListing(context.database, listingId, { status });
  return getListing(context, userId, listingId);
}

/** Does not check access. */
export function removeListing(
  appContext: AppContext,
  listingId: string,
): Promise<void> {
  return runInTransaction(appContext, async context => {
    await repository.deleteListing(context.database, listingId);
    await deleteAttachedMedia(context, { kind: 'listing', id: listingId });
  });
}

export async function deleteListing(
  context: AppContext,
  userId: string,
  listingId: string,
): Promise<void> {
  await assertSeller(context, userId, listingId);
  await removeListing(context, listingId);
}

export async function listOwnListings(
  context: AppContext,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Listing>> {
  const sortKey = decodeCursor(timeCursorSchema, cursor);
  const rows = await repository.listListingsOfSeller(
    context.database,
    userId,
    sortKey,
    limit + 1,
  );
  return createPage(rows, limit, row => [row.createdAt, row.id]);
}

export function exportListings(
  context: AppContext,
  userId: string,
): Promise<object[]> {
  return repository.listListingsOfSeller(context.database, userId, null);
}
