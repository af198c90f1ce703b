import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnBusinesses } from '../../api/businesses';
import { useBusinessEvents } from '../../api/events';
import { Button, PagedList } from '../../components/common';
import { Screen } from '../../components/layout';
import type { ScreenProps } from '../../navigation/types';
import { EventRow } from './components/EventRow';

export function BusinessEventsScreen({
  navigation,
  route,
}: ScreenProps<'BusinessEvents'>): ReactElement {
  const { t } = useTranslation('events');
  const { businessId } = route.params;
  const query = useBusinessEvents(businessId);
  const isOwner = useOwnBusinesses().data?.some(({ id }) => id === businessId);
  return (
    <Screen
      title={t('title')}
      footer={
        isOwner && (
          <Button
            label={t('create')}
            icon="add"
            onPress={() => navigation.navigate('NewEvent', { businessId })}
          />
        )
      }
    >
      <PagedList
        query={query}
        getKey={event => event.id}
        renderItem={event => <EventRow event={event} />}
        emptyState={{
          icon: 'calendar-outline',
          accent: 'pink',
          title: t('business.empty'),
          message: isOwner ? t('business.emptyMessage') : undefined,
        }}
      />
    </Screen>
  );
}
