import type { ReactElement } from 'react';
import {
  PlaceMetaLine,
  SaveButton,
  useDisplayName,
} from '../../../../components/place';
import { useAppNavigation } from '../../../../navigation/types';
import { PreviewCard } from '../../components/PreviewCard';
import { useDistanceTo } from '../../hooks/useDistanceTo';
import type { PlacePin } from './placePin';

export function PlacePreviewCard({
  pin: { place, location },
}: {
  pin: PlacePin;
}): ReactElement {
  const navigation = useAppNavigation();
  const name = useDisplayName(place);
  const distanceM = useDistanceTo(location);
  return (
    <PreviewCard
      name={name}
      location={location}
      onOpen={() =>
        navigation.navigate('Place', { placeId: place.id, source: 'map' })
      }
      actions={<SaveButton target={{ ...place, placeId: place.id }} />}
    >
      <PlaceMetaLine place={place} distanceM={distanceM} />
    </PreviewCard>
  );
}
