import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Chip, OfflineBadge } from '../../../components/common';
import { useLocationAccess } from '../../../hooks/useUserLocation';
import { useAppNavigation } from '../../../navigation/types';
import { useIsOffline } from '../../../offline/useIsOffline';
import { defineStyles, floatingShadow, spacing } from '../../../styles';
import type { MissingData } from '../countryRules';
import { useCountry, useGetCountryName } from '../hooks/useCountry';
import { useMissingData } from '../hooks/useMissingData';
import { setCameraGoal, useMapStore } from '../mapStore';
import { CountryFlag } from './CountryFlag';

function LocationBanner({ isCompact }: { isCompact: boolean }): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { turnOnLocation } = useLocationAccess();
  return (
    <Banner
      icon="navigate"
      tone="primary"
      title={t('locationOff.title')}
      message={isCompact ? undefined : t('locationOff.message')}
      onPress={async () => (await turnOnLocation()) && setCameraGoal('home')}
      style={styles.banner}
    />
  );
}

function MissingDataBanner({
  missingData,
}: {
  missingData: MissingData;
}): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const getCountryName = useGetCountryName();
  return (
    <Banner
      icon="map-outline"
      title={
        missingData.kind === 'country'
          ? t('noData.country', {
              country: getCountryName(missingData.country),
            })
          : t('noData.area')
      }
      message={t('noData.message')}
      onPress={() => navigation.navigate('CountryPicker')}
      style={[styles.banner, styles.plainBanner]}
    />
  );
}

function CountryChip(): ReactElement {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  const getCountryName = useGetCountryName();
  const country = useCountry();
  return (
    <Chip
      label={country ? getCountryName(country) : t('countries.title')}
      leading={country && <CountryFlag countryCode={country.code} width={21} />}
      icon="earth-outline"
      trailingIcon="chevron-down"
      isFloating
      onPress={() => navigation.navigate('CountryPicker')}
    />
  );
}

/** What the map has to say about location, data and connection. Banners make way for a preview card. */
export function MapNotices(): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const isLocationOff = useLocationAccess().status === 'off';
  const isDeviceOffline = useIsOffline();
  const isOffline =
    useMapStore(state => state.content.isOffline) || isDeviceOffline;
  const missingData = useMissingData();
  const retry = useMapStore(state => state.content.retry);
  const hasRoom = useMapStore(
    state => state.selection === null && state.browseSheetIndex === 0,
  );
  return (
    <View style={styles.notices}>
      {hasRoom && isLocationOff && (
        <LocationBanner isCompact={missingData !== null} />
      )}
      {hasRoom && missingData && (
        <MissingDataBanner missingData={missingData} />
      )}
      <View style={styles.row}>
        {hasRoom && isLocationOff && !missingData && <CountryChip />}
        {isOffline && <OfflineBadge style={styles.badge} />}
        {retry && !isOffline && (
          <Chip
            label={t('pinsFailed')}
            icon="refresh"
            isFloating
            onPress={retry}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  notices: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    pointerEvents: 'box-none',
  },
  banner: floatingShadow,
  plainBanner: { backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    pointerEvents: 'box-none',
  },
  badge: { alignSelf: 'center', ...floatingShadow },
}));
