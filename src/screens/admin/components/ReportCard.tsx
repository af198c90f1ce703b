import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReportQueueItem, ResolutionAction } from '../../../api/admin';
import { AppText, Badge, Button, Card } from '../../../components/common';
import { MediaGallery } from '../../../components/media';
import { PersonRow } from '../../../components/social';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../styles';
import { useShowOnMap } from '../../map/useShowOnMap';

interface ReportCardProps {
  item: ReportQueueItem;
  onResolve(action: ResolutionAction): void;
}

function ReportReasons({
  reports,
}: Pick<ReportQueueItem, 'reports'>): ReactElement {
  const { t } = useTranslation('feed');
  return (
    <View style={styles.reasons}>
      {[...new Set(reports.map(report => report.reason))].map(reason => {
        const matchingReports = reports.filter(
          report => report.reason === reason,
        );
        return (
          <View key={reason}>
            <AppText
              variant="captionStrong"
              color="error"
            >{`${t(`report.reasons.${reason}`)} · ${matchingReports.length}`}</AppText>
            {matchingReports.map(({ comment }, index) =>
              comment ? (
                <AppText key={index} variant="caption" color="onSurfaceVariant">
                  {comment}
                </AppText>
              ) : null,
            )}
          </View>
        );
      })}
    </View>
  );
}

export function ReportCard({ item, onResolve }: ReportCardProps): ReactElement {
  const { t } = useTranslation('admin');
  const { formatRelativeTime } = useFormatters();
  const showOnMap = useShowOnMap();
  const { content } = item;
  const location = content?.location;
  return (
    <Card variant="outlined" style={styles.card}>
      <View style={styles.row}>
        <Badge label={t(`targets.${item.targetKind}`)} />
        <Badge
          tone="error"
          icon="flag"
          label={t('reports.count', { count: item.reportCount })}
        />
        {content?.isHidden && (
          <Badge tone="warning" icon="eye-off" label={t('reports.hidden')} />
        )}
      </View>
      {content?.author && (
        <PersonRow person={content.author} hasDivider={false} />
      )}
      {content ? (
        <AppText selectable>{content.text}</AppText>
      ) : (
        <AppText color="onSurfaceVariant">{t('reports.missing')}</AppText>
      )}
      {content && <MediaGallery key={content.id} media={content.media} />}
      {location && (
        <Button
          label={t('reports.showOnMap')}
          icon="map-outline"
          variant="secondary"
          isCompact
          onPress={() => showOnMap({ kind: 'point', location })}
          style={styles.mapButton}
        />
      )}
      <ReportReasons reports={item.reports} />
      <AppText variant="caption" color="onSurfaceVariant">
        {t('reports.firstReported', {
          time: formatRelativeTime(item.firstReportedAt),
        })}
      </AppText>
      <View style={styles.row}>
        <Button
          label={t('reports.restore.action')}
          variant="secondary"
          onPress={() => onResolve('restore')}
          style={styles.action}
        />
        <Button
          label={t('reports.remove.action')}
          variant="destructive"
          onPress={() => onResolve('remove')}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginTop: spacing.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  reasons: { gap: spacing.sm },
  mapButton: { alignSelf: 'flex-start' },
  action: { flexGrow: 1, minWidth: '40%' },
});
