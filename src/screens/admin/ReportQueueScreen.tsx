import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportQueue } from '../../api/admin';
import { PagedList } from '../../components/common';
import { Screen } from '../../components/layout';
import { ReportCard } from './components/ReportCard';
import {
  ResolutionSheet,
  type PendingResolution,
} from './components/ResolutionSheet';

export function ReportQueueScreen(): ReactElement {
  const { t } = useTranslation('admin');
  const query = useReportQueue();
  const [resolution, setResolution] = useState<PendingResolution | null>(null);
  return (
    <Screen title={t('queues.reports')}>
      <PagedList
        query={query}
        getKey={item => item.targetId}
        renderItem={item => (
          <ReportCard
            item={item}
            onResolve={action => setResolution({ target: item, action })}
          />
        )}
        emptyState={{
          icon: 'checkmark-done-outline',
          accent: 'green',
          title: t('reports.empty'),
          message: t('reports.emptyMessage'),
        }}
      />
      {resolution && (
        <ResolutionSheet {...resolution} onClose={() => setResolution(null)} />
      )}
    </Screen>
  );
}
