import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFollowList } from '../../api/peopleLists';
import { PagedList, SegmentedControl } from '../../components/common';
import { Screen } from '../../components/layout';
import { PersonRow } from '../../components/social';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles';
import { FollowToggle } from './components/FollowToggle';

const RELATIONS = ['followers', 'following'] as const;

export function FollowListScreen({
  route,
  navigation,
}: ScreenProps<'FollowList'>): ReactElement {
  const { t } = useTranslation('people');
  const { userId, displayName, relation } = route.params;
  const query = useFollowList(userId, relation);
  return (
    <Screen title={displayName}>
      <View style={styles.relations}>
        <SegmentedControl
          options={RELATIONS.map(value => ({
            value,
            label: t(`relations.${value}.title`),
          }))}
          value={relation}
          onChange={value => navigation.setParams({ relation: value })}
        />
      </View>
      <PagedList
        key={relation}
        query={query}
        getKey={person => person.id}
        renderItem={person => (
          <PersonRow
            person={person}
            trailing={<FollowToggle person={person} />}
          />
        )}
        emptyState={{
          icon: 'people-outline',
          title: t(`relations.${relation}.empty`),
          action: {
            label: t('relations.findPeople'),
            icon: 'search-outline',
            onPress: () => navigation.navigate('Search', {}),
          },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  relations: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
