/**
 * Saved places are the server's last list, which is stored on the phone, with the changes that wait in
 * the outbox applied on top. A change therefore shows at once, offline too, and a refused one disappears.
 */
import {
  getSavedPlaceId,
  type SavedPlace,
  type SavedPlaceKind,
} from '@okolo/map-core/places';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../components/common/overlayStore';
import { useOutbox, useOutboxItems } from '../offline/outbox';
import { createPersistedStore, userStorage } from '../storage/persistedStore';
import { api } from './httpClient';
import {
  applySavedPlaceChange,
  savedPlaceHandler,
  savedPlacesQueryKey,
  type SavedPlaceChange,
} from './savedPlaceChanges';

export type SaveTarget = Omit<
  SavedPlace,
  'id' | 'kind' | 'label' | 'countryCode'
> & { countryCode?: string | null };

type SavedPlacesQuery = Pick<
  UseQueryResult<SavedPlace[]>,
  'data' | 'error' | 'isFetching' | 'refetch'
>;

interface SavedPlaceActions {
  savePlace(
    kind: SavedPlaceKind,
    target: SaveTarget,
    label?: string | null,
  ): void;
  /** Offers Undo in a toast. */
  removeSavedPlace(savedPlace: SavedPlace): void;
}

/** Apart from the query cache, which evicts old entries, because Home must outlast a long trip offline. */
const useStoredSavedPlaces = createPersistedStore<{
  savedPlaces?: SavedPlace[];
}>(userStorage, 'savedPlaces', {});

function useServerSavedPlaces(): UseQueryResult<SavedPlace[]> {
  return useQuery({
    queryKey: savedPlacesQueryKey,
    meta: { isEphemeral: true },
    queryFn: async ({ signal }): Promise<SavedPlace[]> =>
      (await api.get('/saved-places', { signal })).items,
    initialData: () => useStoredSavedPlaces.getState().savedPlaces,
    initialDataUpdatedAt: 0,
  });
}

/** Keeps the stored list current. Mounted once. */
export function useSavedPlaceSynchronization(): void {
  const { data } = useServerSavedPlaces();
  useEffect(() => {
    if (data) {
      useStoredSavedPlaces.setState({ savedPlaces: data });
    }
  }, [data]);
}

/** Home, Work, and then the favorites from the newest. */
export function useSavedPlaces(): SavedPlacesQuery {
  const { data, error, isFetching, refetch } = useServerSavedPlaces();
  const outboxItems = useOutboxItems(savedPlaceHandler);
  const savedPlaces = useMemo(() => {
    const changes = outboxItems
      .filter(item => item.status === 'pending')
      .map(item => item.payload);
    return changes.length === 0
      ? data
      : changes.reduce(applySavedPlaceChange, data ?? []);
  }, [data, outboxItems]);
  return { data: savedPlaces, error, isFetching, refetch };
}

export function useSavedPlaceActions(): SavedPlaceActions {
  const { t } = useTranslation(['place', 'common']);
  const outbox = useOutbox();

  function enqueueChange(change: SavedPlaceChange): void {
    outbox.enqueue(savedPlaceHandler, change).catch(showErrorToast);
  }

  return {
    savePlace(
      kind,
      { placeId, category, lat, lng, nameLocal, names, countryCode = null },
      label = null,
    ) {
      const fields = {
        kind,
        label,
        placeId,
        category,
        lat,
        lng,
        nameLocal,
        names,
        countryCode,
      };
      enqueueChange({
        action: 'save',
        savedPlace: { ...fields, id: getSavedPlaceId(fields) },
      });
    },
    removeSavedPlace(savedPlace) {
      enqueueChange({ action: 'remove', savedPlace });
      showToast(t('saved.removed'), {
        label: t('common:undo'),
        onPress: () => enqueueChange({ action: 'save', savedPlace }),
      });
    },
  };
}
