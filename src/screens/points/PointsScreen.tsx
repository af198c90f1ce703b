import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePointsEntries, usePointsSummary } from '../../api/points';
import { useAccount } from '../../auth/sessionStore';
import {
  AppText,
  ListRow,
  PagedList,
  SectionHeader,
} from '../../components/common';
import { Screen } from '../../components/layout';
import { ShareLinkSheet } from '../../components/page';
import { useSystemActions } from '../../hooks/useSystemActions';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles';
import { BalanceCard } from './components/BalanceCard';
import { MedalRow } from './components/MedalRow';
import { PointsEntryRow } from './components/PointsEntryRow';

export function PointsScreen({
  navigation,
}: ScreenProps<'Points'>): ReactElement {
  const { t } = useTranslation('points');
  const { username } = useAccount();
  const { getPublicUrl } = useSystemActions();
  const medals = usePointsSummary().data?.medals;
  const entries = usePointsEntries();
  const [isInviting, setIsInviting] = useState(false);

  const header = (
    <View style={styles.header}>
      <BalanceCard />
      {medals && (
        <View>
          <SectionHeader title={t('medalsTitle')} />
          <MedalRow medals={medals} />
        </View>
      )}
      <View>
        <SectionHeader title={t('earn')} />
        <ListRow
          icon="person-add"
          accent="purple"
          title={t('invite.title')}
          subtitle={t('invite.subtitle')}
          onPress={() => setIsInviting(true)}
        />
        <ListRow
          icon="map"
          accent="teal"
          title={t('suggestions.title')}
          subtitle={t('suggestions.subtitle')}
          hasDivider={false}
          onPress={() => navigation.navigate('Suggestions')}
        />
        <AppText variant="caption" color="onSurfaceVariant">
          {t('earnHint')}
        </AppText>
      </View>
      <SectionHeader title={t('history')} />
    </View>
  );

  return (
    <Screen title={t('title')}>
      <PagedList
        query={entries}
        header={header}
        getKey={entry => entry.id}
        renderItem={entry => <PointsEntryRow entry={entry} />}
        emptyState={{ icon: 'star-outline', title: t('historyEmpty') }}
      />
      {isInviting && (
        <ShareLinkSheet
          title={t('invite.title')}
          message={t('invite.message')}
          url={getPublicUrl(`/invite/${username}`)}
          onClose={() => setIsInviting(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, padding: spacing.lg, paddingBottom: 0 },
});
