import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useMarkNotificationsRead,
  useNotifications,
} from '../../api/notifications';
import { listPagedItems } from '../../api/paging';
import { PagedList } from '../../components/common';
import { Screen } from '../../components/layout';
import { useIsForeground } from '../../hooks/useIsForeground';
import { NotificationRow } from './components/NotificationRow';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation('people');
  const query = useNotifications();
  const { mutate: markRead } = useMarkNotificationsRead();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const newestUnreadTime = listPagedItems(query.data).find(
    notification => !notification.isRead,
  )?.createdAt;
  const isSeen = isFocused && isForeground && !query.isFetching;

  useEffect(() => {
    if (isSeen && newestUnreadTime) {
      markRead(newestUnreadTime);
    }
  }, [isSeen, newestUnreadTime, markRead]);

  return (
    <Screen title={t('notifications.title')}>
      <PagedList
        query={query}
        isFullWidth
        getKey={notification => notification.id}
        renderItem={notification => (
          <NotificationRow notification={notification} />
        )}
        emptyState={{
          icon: 'notifications-outline',
          title: t('notifications.empty'),
          message: t('notifications.emptyMessage'),
        }}
      />
    </Screen>
  );
}
