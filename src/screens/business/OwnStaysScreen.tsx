import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnStays } from '../../api/stays';
import { PagedList } from '../../components/common';
import { Screen } from '../../components/layout';
import type { ScreenProps } from '../../navigation/types';
import { StayCard } from './components/StayCard';

export function OwnStaysScreen({
  navigation,
}: ScreenProps<'OwnStays'>): ReactElement {
  const { t } = useTranslation('business');
  const query = useOwnStays();
  return (
    <Screen title={t('stay.ownTitle')}>
      <PagedList
        query={query}
        getKey={request => request.id}
        renderItem={request => <StayCard request={request} side="guest" />}
        emptyState={{
          icon: 'bed-outline',
          title: t('stay.empty'),
          message: t('stay.guestEmptyMessage'),
          action: {
            label: t('stay.findHotel'),
            icon: 'search',
            onPress: () =>
              navigation.navigate('Search', { query: t('stay.hotelQuery') }),
          },
        }}
      />
    </Screen>
  );
}
