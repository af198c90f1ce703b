import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEventDetail } from '../../api/events';
import { QueryView } from '../../components/common';
import { Screen } from '../../components/layout';
import type { ScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform';
import { EventEditor } from './components/EventEditor';
import { createEmptyValues, createEventValues } from './eventForm';

export function NewEventScreen({
  navigation,
  route,
}: ScreenProps<'NewEvent'>): ReactElement {
  const { clock } = usePlatform();
  return (
    <EventEditor
      initialValues={createEmptyValues(
        clock.now(),
        route.params?.businessId ?? null,
      )}
      onSaved={eventId => navigation.replace('Event', { eventId })}
    />
  );
}

export function EditEventScreen({
  navigation,
  route,
}: ScreenProps<'EditEvent'>): ReactElement {
  const { t } = useTranslation('events');
  const query = useEventDetail(route.params.eventId);
  return query.data ? (
    <EventEditor
      eventId={query.data.id}
      initialValues={createEventValues(query.data)}
      onSaved={() => navigation.goBack()}
    />
  ) : (
    <Screen title={t('editor.editTitle')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
