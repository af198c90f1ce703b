import {
  getCuisineLabel,
  listAmenities,
  type Amenity,
  type PlaceDetail,
} from '@okolo/map-core/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  SectionHeader,
  type IconName,
} from '../../../components/common';
import { NameText } from '../../../components/place';
import { useLanguage } from '../../../config/settings';
import { spacing } from '../../../styles';

const AMENITY_ICONS: Record<Amenity, IconName> = {
  wheelchair: 'accessibility-outline',
  wheelchairLimited: 'accessibility-outline',
  noWheelchair: 'close-circle-outline',
  wifi: 'wifi-outline',
  outdoorSeating: 'sunny-outline',
  takeaway: 'bag-handle-outline',
  delivery: 'bicycle-outline',
  driveThrough: 'car-outline',
  vegetarian: 'leaf-outline',
  vegan: 'leaf-outline',
  halal: 'checkmark-outline',
  kosher: 'checkmark-outline',
  glutenFree: 'nutrition-outline',
  free: 'pricetag-outline',
  paid: 'cash-outline',
};

/** The description, cuisines and amenities. */
export function AboutSection({
  place,
}: {
  place: PlaceDetail;
}): ReactElement | null {
  const { t } = useTranslation('place');
  const language = useLanguage();
  const description: string | undefined =
    place.facts[`description:${language}`] ?? place.facts.description;
  const cuisines = [
    ...new Set(
      place.cuisines.map(cuisine => getCuisineLabel(cuisine, language)),
    ),
  ];
  const amenities = listAmenities(place);
  const hasBadges = cuisines.length + amenities.length > 0;

  if (!description && !hasBadges) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader title={t('about')} />
      {description ? <NameText>{description}</NameText> : null}
      {hasBadges && (
        <View style={styles.badges}>
          {cuisines.map(cuisine => (
            <Badge
              key={cuisine}
              tone="primary"
              icon="restaurant-outline"
              label={cuisine}
              style={styles.badge}
            />
          ))}
          {amenities.map(amenity => (
            <Badge
              key={amenity}
              icon={AMENITY_ICONS[amenity]}
              label={t(`amenities.${amenity}`)}
              style={styles.badge}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  badge: {
    maxWidth: '100%',
    paddingVertical: 7,
    paddingHorizontal: spacing.md,
    gap: 6,
  },
});
