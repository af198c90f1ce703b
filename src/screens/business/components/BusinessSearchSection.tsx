import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBusinessSearch } from '../../../api/businesses';
import { BusinessRow } from '../../../components/business';
import { SectionHeader } from '../../../components/common';
import { useAppNavigation } from '../../../navigation/types';
import { spacing } from '../../../styles';
import type { SearchSectionProps } from '../../search/extraSections';

export function BusinessSearchSection({
  query,
  center,
}: SearchSectionProps): ReactElement | null {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  const { data: businesses } = useBusinessSearch(query, center);
  if (!businesses?.length) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader title={t('list.title')} />
      {businesses.map(business => (
        <BusinessRow
          key={business.id}
          business={business}
          origin={center}
          onPress={() =>
            navigation.push('Business', {
              businessId: business.id,
              source: 'search',
            })
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
