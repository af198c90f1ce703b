import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useModerationQueues } from '../../../api/admin';
import { ListRow } from '../../../components/common';
import { useAppNavigation } from '../../../navigation/types';
import { countWaitingItems } from '../../admin/adminQueues';

export function ModerationRow(): ReactElement {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const waitingCount = countWaitingItems(
    useModerationQueues().data?.items ?? [],
  );
  return (
    <ListRow
      icon="shield-checkmark-outline"
      accent="purple"
      title={t('title')}
      subtitle={
        waitingCount > 0 ? t('waitingCount', { count: waitingCount }) : null
      }
      hasDivider={false}
      onPress={() => navigation.navigate('AdminHome')}
    />
  );
}
