import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReverseGeocode } from '../../../api/search';
import { ListRow } from '../../../components/common';
import {
  useCoarseLocation,
  useLocationAccess,
  useUserLocation,
} from '../../../hooks/useUserLocation';
import { useResultName } from '../hooks/useResultName';
import { createPickedLocation, getPointFields } from '../pickedLocation';
import type { PickedLocation } from '../useLocationPicker';

/** Turns location on if needed, and picks as soon as there is a fix. */
export function MyLocationRow({
  onPick,
}: {
  onPick(location: PickedLocation): void;
}): ReactElement {
  const { t } = useTranslation('search');
  const { status, turnOnLocation } = useLocationAccess();
  const fix = useUserLocation();
  const result = useReverseGeocode(useCoarseLocation()).data?.value;
  const getName = useResultName();
  const [isRequested, setIsRequested] = useState(false);

  const canPick = isRequested && fix !== null;
  const pickFix = useEffectEvent(() => {
    if (fix) {
      // Standing beside a venue does not make it the user's choice, so only its name is kept.
      onPick(
        createPickedLocation('myLocation', {
          ...getPointFields(fix, result),
          placeId: null,
          category: null,
        }),
      );
    }
  });
  useEffect(() => {
    if (canPick) {
      pickFix();
    }
  }, [canPick]);

  const lookupText = result ? getName(result).primary : t('picker.locating');
  return (
    <ListRow
      icon="navigate"
      accent="blue"
      title={t('picker.myLocation')}
      subtitle={
        status === 'off'
          ? t('picker.locationOff')
          : result || !fix
            ? lookupText
            : null
      }
      trailingIcon={null}
      onPress={async () =>
        setIsRequested(status === 'on' || (await turnOnLocation()))
      }
    />
  );
}
