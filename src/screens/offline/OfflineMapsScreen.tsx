import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SkeletonList } from '../../components/common';
import { Screen } from '../../components/layout/Screen';

export function OfflineMapsScreen(): ReactElement {
  const { t } = useTranslation('offline');
  return (
    <Screen title={t('title')}>
      <SkeletonList />
    </Screen>
  );
}
