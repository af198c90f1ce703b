import { SAVED_PLACE_KINDS, type SavedPlace } from '@okolo/map-core/places';
import { showErrorToast } from '../components/common/overlayStore';
import type { OutboxHandler } from '../offline/outbox';
import { hasErrorCode } from './apiError';
import { api } from './httpClient';

export const savedPlacesQueryKey = ['savedPlaces'];

export interface SavedPlaceChange {
  action: 'save' | 'remove';
  savedPlace: SavedPlace;
}

/** Returns the list as the server will have it after `change`. */
export function applySavedPlaceChange(
  savedPlaces: SavedPlace[],
  { action, savedPlace }: SavedPlaceChange,
): SavedPlace[] {
  if (action === 'remove') {
    return savedPlaces.filter(({ id }) => id !== savedPlace.id);
  }
  if (savedPlaces.some(({ id }) => id === savedPlace.id)) {
    return savedPlaces.map(existing =>
      existing.id === savedPlace.id ? savedPlace : existing,
    );
  }
  return SAVED_PLACE_KINDS.flatMap(kind =>
    [savedPlace, ...savedPlaces].filter(candidate => candidate.kind === kind),
  );
}

function sendChange({ action, savedPlace }: SavedPlaceChange): Promise<void> {
  return action === 'save'
    ? api.put('/saved-places', { body: savedPlace })
    : api.delete('/saved-places/{savedPlaceId}', {
        params: { savedPlaceId: savedPlace.id },
      });
}

export const savedPlaceHandler: OutboxHandler<SavedPlaceChange> = {
  kind: 'savedPlace',
  async send({ payload }, { queryClient }) {
    try {
      await sendChange(payload);
    } catch (error) {
      // A retry cannot fix these, so the change leaves the outbox and the list reverts.
      if (
        hasErrorCode(
          error,
          'saved_place_limit',
          'not_found',
          'validation_failed',
        )
      ) {
        return showErrorToast(error);
      }
      throw error;
    }
    await queryClient.cancelQueries({ queryKey: savedPlacesQueryKey });
    queryClient.setQueryData<SavedPlace[]>(savedPlacesQueryKey, savedPlaces =>
      applySavedPlaceChange(savedPlaces ?? [], payload),
    );
    void queryClient.invalidateQueries({ queryKey: savedPlacesQueryKey });
  },
};
