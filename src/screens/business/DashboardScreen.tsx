import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';
import {
  useBusiness,
  useDeleteBusiness,
  type Business,
} from '../../api/businesses';
import { useAccount } from '../../auth/sessionStore';
import {
  confirmAction,
  EmptyState,
  IconButton,
  isAccessError,
  OptionSheet,
  StaleDataNotice,
} from '../../components/common';
import { Screen, ScreenScroll } from '../../components/layout';
import { ShareLinkSheet } from '../../components/page';
import { useAppNavigation, type ScreenProps } from '../../navigation/types';
import { useTheme } from '../../styles';
import { ClaimStatus } from './components/ClaimStatus';
import { PendingScreen } from './components/PendingScreen';
import { StatisticsCards } from './components/StatisticsCards';
import { DASHBOARD_ROWS } from './extensions';

function DashboardMenu({ business }: { business: Business }): ReactElement {
  const { t } = useTranslation(['business', 'common']);
  const navigation = useAppNavigation();
  const deleteBusiness = useDeleteBusiness(business.id);
  const [openSheet, setOpenSheet] = useState<'menu' | 'share' | null>(null);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('dashboard.deleteTitle', { name: business.name }),
      message: t('dashboard.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteBusiness.mutate(undefined, {
        onSuccess: () => navigation.goBack(),
      });
    }
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:more')}
        onPress={() => setOpenSheet('menu')}
      />
      <OptionSheet
        isVisible={openSheet === 'menu'}
        title={business.name}
        onClose={() => setOpenSheet(null)}
        options={[
          {
            label: t('dashboard.viewPage'),
            icon: 'eye-outline',
            onSelect: () =>
              navigation.push('Business', { businessId: business.id }),
          },
          {
            label: t('common:share'),
            icon: 'qr-code-outline',
            onSelect: () => setOpenSheet('share'),
          },
          {
            label: t('dashboard.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onSelect: confirmDeletion,
          },
        ]}
      />
      {openSheet === 'share' && (
        <ShareLinkSheet
          title={business.name}
          url={business.pageUrl}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

export function DashboardScreen({
  route,
}: ScreenProps<'BusinessDashboard'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const queryClient = useQueryClient();
  const account = useAccount();
  const query = useBusiness(route.params.businessId);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const business = query.data;

  if (!business || isAccessError(query.error)) {
    return <PendingScreen query={query} />;
  }
  if (business.ownerId !== account.id) {
    return (
      <Screen>
        <EmptyState
          icon="eye-off-outline"
          accent="slate"
          title={t('unavailableTitle')}
          message={t('errors.forbidden')}
        />
      </Screen>
    );
  }

  async function refreshDashboard(): Promise<void> {
    setIsRefreshing(true);
    // Each row loads its own data, and the id is part of every such key.
    await queryClient.invalidateQueries({
      predicate: ({ queryKey }) => queryKey.includes(route.params.businessId),
    });
    setIsRefreshing(false);
  }

  return (
    <Screen
      title={business.name}
      actions={<DashboardMenu business={business} />}
    >
      <StaleDataNotice error={query.error} />
      <ScreenScroll
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshDashboard}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        }
      >
        {!business.placeId && <ClaimStatus businessId={business.id} />}
        <StatisticsCards businessId={business.id} />
        <View>
          {DASHBOARD_ROWS.map((Row, index) => (
            <Row key={index} business={business} />
          ))}
        </View>
      </ScreenScroll>
    </Screen>
  );
}
