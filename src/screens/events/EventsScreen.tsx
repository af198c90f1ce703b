import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, PagedList } from '../../components/common';
import { BrowseScreen } from '../located';
import type { ScreenProps } from '../../navigation/types';
import { useExploreCenter } from '../explore/exploreArea';
import { EventFilterChips } from './components/EventFilterChips';
import { EventRow } from './components/EventRow';
import { OwnEventsRow } from './components/OwnEventsRow';
import { useEventFilterStore } from './eventFilterStore';
import { useFilteredEvents } from './hooks/useFilteredEvents';

export function EventsScreen({
  navigation,
}: ScreenProps<'Events'>): ReactElement {
  const { t } = useTranslation('events');
  const center = useExploreCenter();
  const searchText = useEventFilterStore(state => state.searchText);
  const listProps = useFilteredEvents(center);
  return (
    <BrowseScreen
      title={t('title')}
      layerId="events"
      searchPlaceholder={t('search')}
      searchText={searchText}
      onSearchTextChange={text =>
        useEventFilterStore.setState({ searchText: text })
      }
      filters={<EventFilterChips />}
      footer={
        <Button
          label={t('create')}
          icon="add"
          onPress={() => navigation.navigate('NewEvent')}
        />
      }
    >
      <PagedList
        {...listProps}
        header={<OwnEventsRow />}
        extraData={center}
        getKey={event => event.id}
        renderItem={event => <EventRow event={event} center={center} />}
      />
    </BrowseScreen>
  );
}
