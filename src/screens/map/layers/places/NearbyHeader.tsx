import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../../components/common';
import { RadiusSheet } from '../../../../components/place/RadiusSheet';
import { useFormatters } from '../../../../hooks/useFormatters';
import { SheetTitle } from '../../components/SheetTitle';
import { useIsAroundUser } from '../../hooks/useNearbyCenter';
import { useMapPreferenceStore } from '../../mapStore';
import { CategoryFilterRow } from './CategoryFilterRow';

export function NearbyHeader(): ReactElement {
  const { t } = useTranslation('map');
  const { formatDistance } = useFormatters();
  const isAroundUser = useIsAroundUser();
  const radiusM = useMapPreferenceStore(preferences => preferences.radiusM);
  const [isRadiusOpen, setIsRadiusOpen] = useState(false);

  function applyRadius(nextRadiusM: number): void {
    useMapPreferenceStore.setState({ radiusM: nextRadiusM });
    setIsRadiusOpen(false);
  }

  return (
    <>
      <SheetTitle
        title={t(isAroundUser ? 'nearby.aroundUser' : 'nearby.aroundCenter')}
      >
        <Chip
          label={t('radius.value', { radius: formatDistance(radiusM) })}
          trailingIcon="chevron-down"
          onPress={() => setIsRadiusOpen(true)}
        />
      </SheetTitle>
      <CategoryFilterRow />
      {isRadiusOpen && (
        <RadiusSheet
          title={t('radius.title')}
          initialRadiusM={radiusM}
          onClose={applyRadius}
        />
      )}
    </>
  );
}
