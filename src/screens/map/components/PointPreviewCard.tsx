import { formatCoordinates } from '@okolo/map-core/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReverseGeocode } from '../../../api/search';
import { AppText, IconButton } from '../../../components/common';
import { SaveButton } from '../../../components/place';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { useDistanceTo } from '../hooks/useDistanceTo';
import type { SelectedPoint } from '../mapStore';
import { PreviewCard } from './PreviewCard';

export function PointPreviewCard({
  point: { location, title, subtitle },
}: {
  point: SelectedPoint;
}): ReactElement {
  const { t } = useTranslation('map');
  const { formatDistance } = useFormatters();
  const { copyText } = useSystemActions();
  const distanceM = useDistanceTo(location);
  const result = useReverseGeocode(title ? null : location).data?.value;
  const address = result?.kind === 'point' ? undefined : result;

  const coordinates = formatCoordinates(location);
  const name = title
    ? { primary: title, secondary: subtitle ?? null }
    : (address?.displayName ?? {
        primary: t('preview.droppedPin'),
        secondary: null,
      });
  const saveTarget = {
    ...location,
    placeId: null,
    category: null,
    nameLocal: title ?? address?.nameLocal ?? coordinates,
    names: address?.names ?? {},
    countryCode: address?.countryCode ?? null,
  };
  return (
    <PreviewCard
      name={name}
      location={location}
      actions={
        <>
          <IconButton
            icon="copy-outline"
            variant="square"
            label={t('preview.copyCoordinates')}
            onPress={() => copyText(coordinates)}
          />
          <SaveButton target={saveTarget} />
        </>
      }
    >
      <AppText variant="caption" color="onSurfaceVariant" isNumeric>
        {[
          address?.locality,
          distanceM !== undefined && formatDistance(distanceM),
          coordinates,
        ]
          .filter(Boolean)
          .join(' · ')}
      </AppText>
    </PreviewCard>
  );
}
