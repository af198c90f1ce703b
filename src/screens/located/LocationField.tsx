import type { LatLng } from '@okolo/map-core/geo';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReverseGeocode } from '../../api/search';
import { useLocationPicker } from '../search/useLocationPicker';
import { PickerField } from '../../components/common';

interface LocationFieldProps {
  value: LatLng | null;
  error?: string;
  onChange(location: LatLng): void;
  /** The form already holds an address for the initial `value`. */
  hasAddress?: boolean;
  /** Receives the address of each location that has none yet. */
  onAddressFound?(address: string): void;
}

export function LocationField({
  value,
  error,
  onChange,
  hasAddress,
  onAddressFound,
}: LocationFieldProps): ReactElement {
  const { t } = useTranslation('market');
  const pickLocation = useLocationPicker();
  const result = useReverseGeocode(value).data?.value;
  const address =
    result && result.kind !== 'point'
      ? (result.address ?? result.displayName.primary)
      : null;

  const reportedValueRef = useRef(hasAddress ? value : null);
  useEffect(() => {
    const reportedValue = reportedValueRef.current;
    if (
      address &&
      (reportedValue?.lat !== value?.lat || reportedValue?.lng !== value?.lng)
    ) {
      reportedValueRef.current = value;
      onAddressFound?.(address);
    }
  }, [address, value, onAddressFound]);

  async function changeLocation(): Promise<void> {
    const location = await pickLocation({
      title: t('location.label'),
      center: value ?? undefined,
    });
    if (location) {
      onChange({ lat: location.lat, lng: location.lng });
    }
  }

  return (
    <PickerField
      label={t('location.label')}
      icon="location-outline"
      text={value && (address ?? t('location.pointOnMap'))}
      error={error}
      onPress={changeLocation}
    />
  );
}
