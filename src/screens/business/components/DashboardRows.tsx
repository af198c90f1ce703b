import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useBusiness,
  useSetAcceptsPoints,
  type BusinessSummary,
} from '../../../api/businesses';
import { useCatalog } from '../../../api/catalog';
import { useNewStayCount } from '../../../api/stays';
import { ListRow, SwitchRow } from '../../../components/common';
import { useAppNavigation } from '../../../navigation/types';
import { CATALOG_ICONS, getCatalogKind } from '../catalogKinds';

interface RowProps {
  business: BusinessSummary;
}

/** It stays after stay requests are turned off, while some await an answer. */
export function StayInboxRow({ business }: RowProps): ReactElement | null {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  const { data: newCount } = useNewStayCount(business.id);
  if (!business.isHotel && !newCount) {
    return null;
  }
  return (
    <ListRow
      icon="bed-outline"
      accent={newCount ? 'coral' : undefined}
      title={t('stay.listTitle')}
      subtitle={
        newCount === 0
          ? t('stay.noneNew')
          : newCount === undefined
            ? null
            : t('stay.newCount', { count: newCount })
      }
      onPress={() =>
        navigation.navigate('HotelStays', { businessId: business.id })
      }
    />
  );
}

export function CatalogRow({ business }: RowProps): ReactElement {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  const { data: items } = useCatalog(business.id);
  const kind = getCatalogKind(business, items);
  return (
    <ListRow
      icon={CATALOG_ICONS[kind]}
      title={t(`catalog.titles.${kind}`)}
      subtitle={items && t('catalog.itemCount', { count: items.length })}
      onPress={() =>
        navigation.navigate('Catalog', { businessId: business.id })
      }
    />
  );
}

export function NewsRow({ business }: RowProps): ReactElement {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  const { data } = useBusiness(business.id);
  return (
    <ListRow
      icon="megaphone-outline"
      title={t('news.compose')}
      subtitle={data && t('followerCount', { count: data.followerCount })}
      onPress={() =>
        navigation.navigate('NewsComposer', { businessId: business.id })
      }
    />
  );
}

export function EditPageRow({ business }: RowProps): ReactElement {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="create-outline"
      title={t('editor.editTitle')}
      subtitle={t('dashboard.editHint')}
      onPress={() =>
        navigation.navigate('BusinessEditor', { businessId: business.id })
      }
    />
  );
}

export function PageBuilderRow({ business }: RowProps): ReactElement {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="layers-outline"
      title={t('dashboard.blocks')}
      subtitle={t('dashboard.blocksHint')}
      onPress={() =>
        navigation.navigate('PageBuilder', {
          ownerKind: 'business',
          ownerId: business.id,
        })
      }
    />
  );
}

export function AcceptPointsRow({ business }: RowProps): ReactElement {
  const { t } = useTranslation('business');
  return (
    <SwitchRow
      icon="star-outline"
      title={t('dashboard.acceptPoints')}
      subtitle={t('dashboard.acceptPointsHint')}
      value={business.acceptsPoints}
      onChange={useSetAcceptsPoints(business.id)}
    />
  );
}
