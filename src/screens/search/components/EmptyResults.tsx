import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, type EmptyStateProps } from '../../../components/common';
import type { SearchSession } from '../hooks/useSearchSession';

/** Names the narrowest restriction, and offers to lift it. */
export function EmptyResults({
  session,
}: {
  session: SearchSession;
}): ReactElement {
  const { t } = useTranslation('search');

  function getRemedy(): Pick<EmptyStateProps, 'message' | 'action'> {
    if (session.isOpenNow) {
      return {
        message: t('empty.openNowMessage'),
        action: {
          label: t('empty.openNowAction'),
          onPress: () => session.setIsOpenNow(false),
        },
      };
    }
    if (session.area) {
      return {
        message: t('empty.areaMessage'),
        action: {
          label: t('empty.areaAction'),
          onPress: () => session.setArea(null),
        },
      };
    }
    return {
      message: t(
        session.results.data?.isOffline
          ? 'empty.offlineMessage'
          : 'empty.message',
      ),
    };
  }

  return (
    <EmptyState
      icon="search-outline"
      title={t('empty.title')}
      {...getRemedy()}
    />
  );
}
