import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useCommunitySearch,
  useOwnCommunities,
  type CommunityKind,
  type CommunityListItem,
} from '../../api/communities';
import {
  Chip,
  ChipRow,
  IconButton,
  PagedList,
  SegmentedControl,
} from '../../components/common';
import { Screen } from '../../components/layout';
import { useAppNavigation, type ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles';
import { COMMUNITY_KINDS } from './communityKinds';
import { CommunityRow } from './components/CommunityRow';
import { QueryField } from './components/QueryField';

const TABS = ['discover', 'own'] as const;

const rowProps = {
  getKey: (community: CommunityListItem) => community.id,
  renderItem: (community: CommunityListItem) => (
    <CommunityRow community={community} />
  ),
};

function DiscoveryList(): ReactElement {
  const { t } = useTranslation('communities');
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<CommunityKind>();
  return (
    <>
      <QueryField placeholder={t('list.search')} onChange={setQuery} />
      <ChipRow>
        {[undefined, ...COMMUNITY_KINDS].map(option => (
          <Chip
            key={option ?? 'all'}
            label={t(`list.kinds.${option ?? 'all'}`)}
            isSelected={option === kind}
            onPress={() => setKind(option)}
          />
        ))}
      </ChipRow>
      <PagedList
        {...rowProps}
        query={useCommunitySearch(query, kind)}
        emptyState={{
          icon: 'people-outline',
          accent: 'purple',
          title: t(query || kind ? 'list.noMatches' : 'list.empty'),
          message: t('list.emptyMessage'),
          action: {
            label: t('list.create'),
            onPress: () => navigation.navigate('CommunityEditor'),
          },
        }}
      />
    </>
  );
}

function OwnList({ onDiscover }: { onDiscover(): void }): ReactElement {
  const { t } = useTranslation('communities');
  return (
    <PagedList
      {...rowProps}
      query={useOwnCommunities()}
      emptyState={{
        icon: 'people-outline',
        accent: 'purple',
        title: t('list.noOwn'),
        message: t('list.noOwnMessage'),
        action: { label: t('list.browse'), onPress: onDiscover },
      }}
    />
  );
}

export function CommunitiesScreen({
  navigation,
  route,
}: ScreenProps<'Communities'>): ReactElement {
  const { t } = useTranslation('communities');
  const tab = route.params?.tab ?? 'discover';
  const selectTab = (newTab: typeof tab): void =>
    navigation.setParams({ tab: newTab });
  return (
    <Screen title={t('title')}>
      <View style={styles.tabs}>
        <SegmentedControl
          options={TABS.map(value => ({
            value,
            label: t(`list.tabs.${value}`),
          }))}
          value={tab}
          onChange={selectTab}
        />
      </View>
      {tab === 'own' ? (
        <OwnList onDiscover={() => selectTab('discover')} />
      ) : (
        <DiscoveryList />
      )}
      <IconButton
        icon="add"
        variant="action"
        label={t('editor.createTitle')}
        onPress={() => navigation.navigate('CommunityEditor')}
        style={styles.createButton}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  createButton: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});
