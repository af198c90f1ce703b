import type { PlaceSummary } from '@okolo/map-core/places';
import type { ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common';
import { OpeningStatusText } from './OpeningStatusText';
import { useCategoryLabels } from './useCategoryLabels';

const SEPARATOR = ' · ';

export interface PlaceMetaProps {
  place: Pick<
    PlaceSummary,
    'nameLocal' | 'category' | 'hours' | 'timeZone' | 'lat' | 'lng'
  >;
  distanceM?: number | null;
}

/** "Cafe · 450 m". An unnamed place omits the category, which already serves as its name. */
export function usePlaceCaption({ place, distanceM }: PlaceMetaProps): string {
  const { getCategoryLabel } = useCategoryLabels();
  const { formatDistance } = useFormatters();
  return [
    place.nameLocal !== null && getCategoryLabel(place.category),
    typeof distanceM === 'number' && formatDistance(distanceM),
  ]
    .filter(Boolean)
    .join(SEPARATOR);
}

/** "Cafe · 450 m · Open until 19:00". */
export function PlaceMetaLine(props: PlaceMetaProps): ReactElement {
  const caption = usePlaceCaption(props);
  return (
    <AppText variant="caption" color="onSurfaceVariant" numberOfLines={2}>
      {caption}
      <OpeningStatusText place={props.place} prefix={caption && SEPARATOR} />
    </AppText>
  );
}
