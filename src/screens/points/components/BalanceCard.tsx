import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePointsSummary } from '../../../api/points';
import { useAccount } from '../../../auth/sessionStore';
import { AppText, Card, Icon, ProgressBar } from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../styles';

/** The balance, with the rank and the progress to the next one once they have loaded. */
export function BalanceCard(): ReactElement {
  const { t } = useTranslation('points');
  const { formatNumber } = useFormatters();
  const account = useAccount();
  const { data: summary } = usePointsSummary();

  function renderProgress(): ReactElement | null {
    if (!summary) {
      return null;
    }
    const { lifetimePoints, rank, nextRank } = summary;
    const label = nextRank
      ? t('toNextRank', {
          amount: t('amount', {
            count: nextRank.minimumPoints - lifetimePoints,
          }),
          rank: t(`ranks.${nextRank.code}`),
        })
      : t('highestRank');
    const progress = nextRank
      ? (lifetimePoints - rank.minimumPoints) /
        (nextRank.minimumPoints - rank.minimumPoints)
      : 1;
    return (
      <>
        <ProgressBar
          progress={progress}
          label={label}
          color="inversePrimary"
          trackColor="inverseOutline"
        />
        <AppText variant="caption" color="onInverseSurfaceVariant">
          {label}
        </AppText>
      </>
    );
  }

  return (
    <Card variant="hero">
      <View style={styles.row}>
        <View>
          <AppText variant="caption" color="onInverseSurfaceVariant">
            {t('balance')}
          </AppText>
          <AppText variant="display" color="onInverseSurface" isNumeric>
            {formatNumber(summary?.balance ?? account.points)}
          </AppText>
        </View>
        {summary && (
          <View style={styles.rank}>
            <Icon name="ribbon" size={18} color="inversePrimary" />
            <AppText variant="bodyStrong" color="onInverseSurface">
              {t(`ranks.${summary.rank.code}`)}
            </AppText>
          </View>
        )}
      </View>
      {renderProgress()}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  rank: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
