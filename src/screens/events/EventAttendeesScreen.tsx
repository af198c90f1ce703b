import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttendees } from '../../api/events';
import { PagedList } from '../../components/common';
import { Screen } from '../../components/layout';
import { PersonRow } from '../../components/social';
import type { ScreenProps } from '../../navigation/types';

export function EventAttendeesScreen({
  navigation,
  route,
}: ScreenProps<'EventAttendees'>): ReactElement {
  const { t } = useTranslation('events');
  const query = useAttendees(route.params.eventId);
  return (
    <Screen title={t('attendees.title')}>
      <PagedList
        query={query}
        getKey={person => person.id}
        renderItem={person => (
          <PersonRow
            person={person}
            onPress={() =>
              navigation.push('Person', { username: person.username })
            }
          />
        )}
        emptyState={{ icon: 'people-outline', title: t('attendees.empty') }}
      />
    </Screen>
  );
}
