import {
  getSavedPlaceId,
  MAXIMUM_FAVORITE_COUNT,
  type SavedPlace,
} from '@okolo/map-core/places';
import type { AppContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError } from '../../http/apiError';
import { getPlace } from '../places/service';
import {
  countOtherFavorites,
  deleteSavedPlace,
  findSavedPlaces,
  upsertSavedPlace,
} from './repository';
import type { SavedPlaceInput } from './schemas';

export function listSavedPlaces(
  context: AppContext,
  userId: string,
): Promise<SavedPlace[]> {
  return findSavedPlaces(context.database, userId);
}

/** Replaces the user's Home or Work, or the favorite for the same place or point. */
export async function savePlace(
  context: AppContext,
  userId: string,
  input: SavedPlaceInput,
): Promise<void> {
  if (input.placeId !== null) {
    await getPlace(context, input.placeId);
  }
  const id = getSavedPlaceId(input);
  await runInTransaction(context, async ({ database, clock }) => {
    if (
      input.kind === 'favorite' &&
      (await countOtherFavorites(database, userId, id)) >=
        MAXIMUM_FAVORITE_COUNT
    ) {
      throw new ApiError(
        409,
        'saved_place_limit',
        `a user may have at most ${MAXIMUM_FAVORITE_COUNT} favorites`,
      );
    }
    await upsertSavedPlace(database, { userId, id }, input, clock.now());
  });
}

export function removeSavedPlace(
  context: AppContext,
  userId: string,
  savedPlaceId: string,
): Promise<void> {
  return deleteSavedPlace(context.database, userId, savedPlaceId);
}
