import { formatDisplayName, type NamedFeature } from '@okolo/map-core/names';
import type { ReactElement } from 'react';
import { CategoryIcon } from '../map';
import { ContentRow } from './ContentRow';
import { DisplayNameText } from './DisplayNameText';
import {
  PlaceMetaLine,
  usePlaceCaption,
  type PlaceMetaProps,
} from './PlaceMetaLine';
import { useDisplayName } from './useDisplayName';
import { useOpeningStatusLabel } from './useOpeningStatusLabel';

interface PlaceRowProps extends PlaceMetaProps {
  place: PlaceMetaProps['place'] & NamedFeature;
  onPress(): void;
}

export function PlaceRow({
  place,
  distanceM,
  onPress,
}: PlaceRowProps): ReactElement {
  const name = useDisplayName(place);
  const caption = usePlaceCaption({ place, distanceM });
  const status = useOpeningStatusLabel(place);
  const label = [
    formatDisplayName(name),
    caption,
    status && status.state + status.detail,
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <ContentRow
      label={label}
      leading={<CategoryIcon category={place.category} size={40} />}
      onPress={onPress}
    >
      <DisplayNameText name={name} numberOfLines={1} />
      <PlaceMetaLine place={place} distanceM={distanceM} />
    </ContentRow>
  );
}
