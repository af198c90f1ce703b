import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOwnEvents, type OwnEventList } from '../../api/events';
import { Button, Chip, ChipRow, PagedList } from '../../components/common';
import { Screen } from '../../components/layout';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles';
import { EventRow } from './components/EventRow';

const LISTS: OwnEventList[] = ['going', 'invitations', 'hosting', 'past'];

export function OwnEventsScreen({
  navigation,
  route,
}: ScreenProps<'OwnEvents'>): ReactElement {
  const { t } = useTranslation('events');
  const [selectedList, setSelectedList] = useState(
    route.params?.list ?? 'going',
  );
  const query = useOwnEvents(selectedList);
  const browseAction = {
    label: t('own.browse'),
    onPress: () => navigation.navigate('Events', undefined, { pop: true }),
  };
  return (
    <Screen
      title={t('own.title')}
      footer={
        selectedList === 'hosting' && (
          <Button
            label={t('create')}
            icon="add"
            onPress={() => navigation.navigate('NewEvent')}
          />
        )
      }
    >
      <ChipRow style={styles.lists}>
        {LISTS.map(list => (
          <Chip
            key={list}
            label={t(`own.lists.${list}`)}
            isSelected={list === selectedList}
            onPress={() => setSelectedList(list)}
          />
        ))}
      </ChipRow>
      <PagedList
        key={selectedList}
        query={query}
        getKey={event => event.id}
        renderItem={event => <EventRow event={event} />}
        emptyState={{
          icon: 'calendar-outline',
          accent: 'pink',
          title: t(`own.empty.${selectedList}`),
          action: selectedList === 'hosting' ? undefined : browseAction,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ lists: { marginTop: spacing.xs } });
