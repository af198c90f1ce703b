import { computeDistanceM, type LatLng } from '@okolo/map-core/geo';
import type { ReactElement } from 'react';
import type { BusinessSummary } from '../../api/businesses';
import { useFormatters } from '../../hooks/useFormatters';
import { ListRow, type ListRowProps } from '../common';
import { CategoryIcon } from '../map';
import { useBusinessDetails } from './useBusinessDetails';

interface BusinessRowProps extends Pick<
  ListRowProps,
  'onPress' | 'hasDivider' | 'trailingIcon' | 'subtitle'
> {
  business: BusinessSummary;
  /** Adds the distance from this point. */
  origin?: LatLng;
}

export function BusinessRow({
  business,
  origin,
  ...rowProps
}: BusinessRowProps): ReactElement {
  const { formatDistance } = useFormatters();
  const distance =
    origin && business.location
      ? formatDistance(computeDistanceM(origin, business.location))
      : null;
  return (
    <ListRow
      title={business.name}
      subtitle={useBusinessDetails(business, distance)}
      leading={<CategoryIcon category={business.category} />}
      {...rowProps}
    />
  );
}
