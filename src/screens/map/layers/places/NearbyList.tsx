import { MAXIMUM_NEARBY_RADIUS_M } from '@okolo/map-core/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNearbyPlaces } from '../../../../api/places';
import type { EmptyStateProps } from '../../../../components/common';
import { PlaceRow, useGetDisplayName } from '../../../../components/place';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useAppNavigation } from '../../../../navigation/types';
import { SheetList } from '../../components/SheetList';
import { useNearbyCenter } from '../../hooks/useNearbyCenter';
import { selectPin, useMapPreferenceStore, useMapStore } from '../../mapStore';
import { createPlacePin } from './placePin';

export function NearbyList(): ReactElement {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  const { formatDistance } = useFormatters();
  const getDisplayName = useGetDisplayName();
  const center = useNearbyCenter();
  const filter = useMapStore(state => state.placeFilter);
  const radiusM = useMapPreferenceStore(preferences => preferences.radiusM);
  const query = useNearbyPlaces(center && { center, radiusM, filter });

  function getEmptyAction(): EmptyStateProps['action'] {
    if (radiusM < MAXIMUM_NEARBY_RADIUS_M) {
      return {
        label: t('nearby.widen', {
          radius: formatDistance(MAXIMUM_NEARBY_RADIUS_M),
        }),
        onPress: () =>
          useMapPreferenceStore.setState({ radiusM: MAXIMUM_NEARBY_RADIUS_M }),
      };
    }
    return filter
      ? {
          label: t('nearby.showEverything'),
          onPress: () => useMapStore.setState({ placeFilter: undefined }),
        }
      : {
          label: t('countries.title'),
          onPress: () => navigation.navigate('CountryPicker'),
        };
  }

  return (
    <SheetList
      query={query}
      getKey={place => place.id}
      renderItem={place => (
        <PlaceRow
          place={place}
          distanceM={place.distanceM}
          onPress={() =>
            selectPin(createPlacePin(place, getDisplayName(place)))
          }
        />
      )}
      emptyState={{
        icon: 'compass-outline',
        title: t('nearby.emptyTitle', { radius: formatDistance(radiusM) }),
        action: getEmptyAction(),
      }}
    />
  );
}
