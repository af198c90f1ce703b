import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusinessReceipts } from '../../api/points';
import { AppText, ListRow, PagedList } from '../../components/common';
import { Screen } from '../../components/layout';
import { PersonAvatar } from '../../components/social';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/types';

export function BusinessReceiptsScreen({
  navigation,
  route,
}: ScreenProps<'BusinessReceipts'>): ReactElement {
  const { t } = useTranslation('points');
  const { formatNumber, formatRelativeTime } = useFormatters();
  const receipts = useBusinessReceipts(route.params.businessId);
  return (
    <Screen title={t('receipt.listTitle')}>
      <PagedList
        query={receipts}
        getKey={receipt => receipt.id}
        renderItem={({ id, number, customer, points, createdAt }) => (
          <ListRow
            icon="person-outline"
            leading={customer && <PersonAvatar person={customer} size={40} />}
            title={customer?.displayName ?? t('receipt.unknownCustomer')}
            subtitle={`${number} · ${formatRelativeTime(createdAt)}`}
            trailing={
              <AppText variant="heading" isNumeric>
                {formatNumber(points)}
              </AppText>
            }
            onPress={() => navigation.navigate('Receipt', { redemptionId: id })}
          />
        )}
        emptyState={{
          icon: 'receipt-outline',
          title: t('receipt.listEmptyTitle'),
          message: t('receipt.listEmptyMessage'),
        }}
      />
    </Screen>
  );
}
