import { computeDistanceM } from '@okolo/map-core/geo';
import { getStarCount, type PlaceDetail } from '@okolo/map-core/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Banner, OfflineBadge } from '../../../components/common';
import { getCategoryMarker, useMarkerTextColor } from '../../../components/map';
import {
  DisplayNameText,
  useDisplayName,
  usePlaceCaption,
} from '../../../components/place';
import { useCoarseLocation } from '../../../hooks/useUserLocation';
import { spacing } from '../../../styles';

/** A longer name is set in the title size, so that the actions stay in view. */
const MAXIMUM_DISPLAY_NAME_LENGTH = 44;

export function PlaceHeading({
  place,
  isOffline,
}: {
  place: PlaceDetail;
  isOffline: boolean;
}): ReactElement {
  const { t } = useTranslation('place');
  const name = useDisplayName(place);
  const location = useCoarseLocation();
  const caption = usePlaceCaption({
    place,
    distanceM: location && computeDistanceM(location, place),
  });
  const color = useMarkerTextColor(getCategoryMarker(place.category).color);
  const starCount = getStarCount(place);

  return (
    <View style={styles.heading}>
      <View style={styles.captionRow}>
        <AppText variant="captionStrong" style={[styles.caption, { color }]}>
          {[caption, starCount && t('stars', { count: starCount })]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
        {isOffline && <OfflineBadge />}
      </View>
      <DisplayNameText
        name={name}
        variant={
          name.primary.length > MAXIMUM_DISPLAY_NAME_LENGTH
            ? 'title'
            : 'display'
        }
        style={styles.heading}
      />
      {place.isRetired && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          title={t('retired.title')}
          message={t('retired.message')}
          style={styles.banner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caption: { flex: 1 },
  banner: { marginTop: spacing.sm },
});
