import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Business } from '../../../api/businesses';
import { AppText, Badge } from '../../../components/common';
import { CategoryIcon } from '../../../components/map';
import { useCategoryLabels } from '../../../components/place';
import { spacing } from '../../../styles';

export function BusinessHeading({
  business,
}: {
  business: Business;
}): ReactElement {
  const { t } = useTranslation('business');
  const { getCategoryLabel } = useCategoryLabels();
  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <CategoryIcon category={business.category} size={52} />
        <View style={styles.text}>
          <AppText role="heading" variant="title">
            {business.name}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {getCategoryLabel(business.category)} ·{' '}
            {t('followerCount', { count: business.followerCount })}
          </AppText>
        </View>
      </View>
      {(business.placeId !== null || business.acceptsPoints) && (
        <View style={styles.badges}>
          {business.placeId !== null && (
            <Badge
              tone="success"
              icon="checkmark-circle"
              label={t('page.verified')}
            />
          )}
          {business.acceptsPoints && (
            <Badge tone="warning" icon="star" label={t('page.acceptsPoints')} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
