import { computeDistanceM } from '@okolo/map-core/geo';
import { formatDisplayName } from '@okolo/map-core/names';
import type { SavedPlace, SavedPlaceKind } from '@okolo/map-core/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  IconButton,
  IconTile,
  type IconName,
} from '../../../components/common';
import { CategoryIcon } from '../../../components/map';
import {
  ContentRow,
  DisplayNameText,
  useCategoryLabels,
  useSavedPlaceName,
} from '../../../components/place';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCoarseLocation } from '../../../hooks/useUserLocation';
import { useAppNavigation } from '../../../navigation/types';
import type { AccentName } from '../../../styles';
import { useShowOnMap } from '../../map/useShowOnMap';

export const SAVED_PLACE_ICONS: Record<
  SavedPlaceKind,
  { icon: IconName; accent: AccentName }
> = {
  home: { icon: 'home', accent: 'teal' },
  work: { icon: 'briefcase', accent: 'blue' },
  favorite: { icon: 'bookmark', accent: 'coral' },
};

export function SavedPlaceRow({
  savedPlace,
  onOpenMenu,
}: {
  savedPlace: SavedPlace;
  onOpenMenu(): void;
}): ReactElement {
  const { t } = useTranslation('place');
  const navigation = useAppNavigation();
  const showOnMap = useShowOnMap();
  const { getCategoryLabel } = useCategoryLabels();
  const { formatDistance } = useFormatters();
  const userLocation = useCoarseLocation();
  const name = useSavedPlaceName()(savedPlace);

  const { kind, placeId, category, lat, lng } = savedPlace;
  const { icon, accent } = SAVED_PLACE_ICONS[kind];
  const caption = [
    category && savedPlace.nameLocal && getCategoryLabel(category),
    userLocation && formatDistance(computeDistanceM(userLocation, savedPlace)),
  ]
    .filter(Boolean)
    .join(' · ');

  function openSavedPlace(): void {
    if (placeId) {
      navigation.navigate('Place', { placeId, source: 'map' });
    } else {
      showOnMap({
        kind: 'point',
        location: { lat, lng },
        title: name.primary,
        subtitle: name.secondary ?? undefined,
      });
    }
  }

  return (
    <ContentRow
      label={formatDisplayName(name)}
      leading={
        category && kind === 'favorite' ? (
          <CategoryIcon category={category} />
        ) : (
          <IconTile name={icon} accent={accent} />
        )
      }
      trailing={
        <IconButton
          icon="ellipsis-horizontal"
          color="onSurfaceVariant"
          label={t('saved.options', { name: name.primary })}
          onPress={onOpenMenu}
        />
      }
      onPress={openSavedPlace}
    >
      <DisplayNameText name={name} numberOfLines={1} />
      {caption !== '' && (
        <AppText variant="caption" color="onSurfaceVariant">
          {caption}
        </AppText>
      )}
    </ContentRow>
  );
}
