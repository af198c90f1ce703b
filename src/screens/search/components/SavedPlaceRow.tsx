import { formatDisplayName } from '@okolo/map-core/names';
import type { SavedPlace, SavedPlaceKind } from '@okolo/map-core/places';
import type { ReactElement } from 'react';
import { IconTile, type IconName } from '../../../components/common';
import {
  ContentRow,
  DisplayNameText,
  useSavedPlaceName,
} from '../../../components/place';

export const SAVED_PLACE_ICONS: Record<SavedPlaceKind, IconName> = {
  home: 'home',
  work: 'briefcase',
  favorite: 'bookmark',
};

export function SavedPlaceRow({
  savedPlace,
  onPress,
}: {
  savedPlace: SavedPlace;
  onPress(): void;
}): ReactElement {
  const name = useSavedPlaceName()(savedPlace);
  return (
    <ContentRow
      label={formatDisplayName(name)}
      leading={
        <IconTile name={SAVED_PLACE_ICONS[savedPlace.kind]} accent="coral" />
      }
      onPress={onPress}
    >
      <DisplayNameText name={name} numberOfLines={1} />
    </ContentRow>
  );
}
