import { groupCatalogItems } from '@okolo/map-core/business';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { useBusiness } from '../../api/businesses';
import { useCatalog } from '../../api/catalog';
import { useAccount } from '../../auth/sessionStore';
import {
  Button,
  EmptyState,
  QueryView,
  SectionHeader,
} from '../../components/common';
import { Screen } from '../../components/layout';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles';
import { CATALOG_ICONS, getCatalogKind } from './catalogKinds';
import { CatalogItemRow } from './components/CatalogItemRow';
import { PendingScreen } from './components/PendingScreen';

/** For the owner, each row opens its editor. */
export function CatalogScreen({
  route,
  navigation,
}: ScreenProps<'Catalog'>): ReactElement {
  const { t } = useTranslation('business');
  const { businessId } = route.params;
  const account = useAccount();
  const business = useBusiness(businessId);
  const catalog = useCatalog(businessId);
  if (!business.data) {
    return <PendingScreen query={business} />;
  }
  const isOwner = business.data.ownerId === account.id;
  const kind = getCatalogKind(business.data, catalog.data);
  const openEditor = (itemId?: string): void =>
    navigation.navigate('CatalogItem', { businessId, itemId });

  return (
    <Screen
      title={t(`catalog.titles.${kind}`)}
      footer={
        isOwner && (
          <Button label={t('catalog.add')} icon="add" onPress={openEditor} />
        )
      }
    >
      <QueryView query={catalog}>
        {items => (
          <SectionList
            sections={groupCatalogItems(items).map(section => ({
              title: section.name || t(`catalog.titles.${section.kind}`),
              data: section.items,
            }))}
            keyExtractor={item => item.id}
            stickySectionHeadersEnabled={false}
            contentContainerStyle={styles.list}
            renderSectionHeader={({ section }) => (
              <SectionHeader title={section.title} style={styles.header} />
            )}
            renderItem={({ item }) => (
              <CatalogItemRow
                item={item}
                onPress={isOwner ? () => openEditor(item.id) : undefined}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon={CATALOG_ICONS[kind]}
                title={t('catalog.empty')}
                message={isOwner ? t('catalog.emptyMessage') : undefined}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  header: { marginTop: spacing.md },
});
