import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BusinessSummary } from '../../../api/businesses';
import { useCatalog } from '../../../api/catalog';
import { SectionHeader } from '../../../components/common';
import { useAppNavigation } from '../../../navigation/types';
import { getCatalogKind } from '../catalogKinds';
import { useRecordTap } from '../visitTracking';
import { CatalogItemRow } from './CatalogItemRow';

const PREVIEW_ITEM_COUNT = 3;

export function CatalogPreview({
  business,
}: {
  business: BusinessSummary;
}): ReactElement | null {
  const { t } = useTranslation(['business', 'common']);
  const navigation = useAppNavigation();
  const recordTap = useRecordTap();
  const { data: items } = useCatalog(business.id);
  if (!items?.length) {
    return null;
  }

  function openCatalog(): void {
    recordTap('catalog');
    navigation.push('Catalog', { businessId: business.id });
  }

  return (
    <View>
      <SectionHeader
        title={t(`catalog.titles.${getCatalogKind(business, items)}`)}
        action={{ label: t('common:seeAll'), onPress: openCatalog }}
      />
      {items.slice(0, PREVIEW_ITEM_COUNT).map(item => (
        <CatalogItemRow key={item.id} item={item} />
      ))}
    </View>
  );
}
