import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFollowedBusinesses, useOwnBusinesses } from '../../api/businesses';
import { BusinessRow } from '../../components/business';
import {
  Button,
  EmptyState,
  PagedList,
  QueryView,
  SegmentedControl,
} from '../../components/common';
import { Screen, ScreenScroll } from '../../components/layout';
import { useAppNavigation, type ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles';

const TABS = ['own', 'followed'] as const;
type Tab = (typeof TABS)[number];

function OwnList(): ReactElement {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  return (
    <QueryView query={useOwnBusinesses()}>
      {businesses =>
        businesses.length === 0 ? (
          <EmptyState
            icon="storefront-outline"
            title={t('list.ownEmpty')}
            message={t('list.ownEmptyMessage')}
          />
        ) : (
          <ScreenScroll contentContainerStyle={styles.rows}>
            {businesses.map(business => (
              <BusinessRow
                key={business.id}
                business={business}
                onPress={() =>
                  navigation.navigate('BusinessDashboard', {
                    businessId: business.id,
                  })
                }
              />
            ))}
          </ScreenScroll>
        )
      }
    </QueryView>
  );
}

function FollowedList(): ReactElement {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  return (
    <PagedList
      query={useFollowedBusinesses()}
      getKey={business => business.id}
      renderItem={business => (
        <BusinessRow
          business={business}
          onPress={() =>
            navigation.navigate('Business', {
              businessId: business.id,
              source: 'feed',
            })
          }
        />
      )}
      emptyState={{
        icon: 'heart-outline',
        title: t('list.followedEmpty'),
        message: t('list.followedEmptyMessage'),
      }}
    />
  );
}

export function OwnBusinessesScreen({
  navigation,
}: ScreenProps<'OwnBusinesses'>): ReactElement {
  const { t } = useTranslation('business');
  const [tab, setTab] = useState<Tab>('own');
  return (
    <Screen
      title={t('list.title')}
      footer={
        tab === 'own' && (
          <Button
            label={t('list.create')}
            icon="add"
            onPress={() => navigation.navigate('BusinessEditor')}
          />
        )
      }
    >
      <View style={styles.tabs}>
        <SegmentedControl<Tab>
          options={TABS.map(value => ({ value, label: t(`list.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'own' ? <OwnList /> : <FollowedList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { padding: spacing.lg, paddingBottom: spacing.sm },
  rows: { gap: 0, paddingTop: 0 },
});
