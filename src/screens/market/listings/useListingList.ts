import type { LatLng } from '@okolo/map-core/geo';
import { useTranslation } from 'react-i18next';
import {
  useNearbyListings,
  type ListingKind,
  type NearbyListing,
} from '../../../api/listings';
import type { PagedQuery } from '../../../api/paging';
import type { EmptyStateProps } from '../../../components/common';
import { APPEARANCES } from '../appearance';
import { useEmptyState, useRequestFilter } from '../filterStore';

/** The filtered listings around `center`, as props of a list. */
export function useListingList(
  kind: ListingKind,
  center: LatLng,
): { query: PagedQuery<NearbyListing>; emptyState: EmptyStateProps } {
  const { t } = useTranslation('market');
  const { outlineIcon: icon, accent } = APPEARANCES[kind];
  return {
    query: useNearbyListings({ ...useRequestFilter(kind), kind }, center),
    emptyState: useEmptyState(kind, {
      icon,
      accent,
      title: t(`${kind}.emptyTitle`),
      message: t(`${kind}.emptyMessage`),
    }),
  };
}
