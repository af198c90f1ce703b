import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useEndSessions,
  useSessions,
  type DeviceSession,
} from '../../api/sessions';
import {
  AppText,
  Button,
  confirmAction,
  IconButton,
  ListRow,
  QueryView,
} from '../../components/common';
import { Screen, ScreenScroll } from '../../components/layout';
import { useFormatters } from '../../hooks/useFormatters';

export function SessionsScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const { formatDate, formatRelativeTime } = useFormatters();
  const query = useSessions();
  const { mutate: endSessions, isPending } = useEndSessions();
  const hasOtherSessions = query.data?.items.some(
    session => !session.isCurrent,
  );

  async function confirmEnding(sessionId?: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(sessionId ? 'sessions.endTitle' : 'sessions.endOthersTitle'),
      message: t('sessions.endMessage'),
      confirmLabel: t('sessions.end'),
      isDestructive: true,
    });
    if (isConfirmed) {
      endSessions({ sessionId });
    }
  }

  function renderSession({
    id,
    deviceName,
    isCurrent,
    createdAt,
    lastUsedAt,
  }: DeviceSession): ReactElement {
    const title = deviceName || t('sessions.unknownDevice');
    const activity = isCurrent
      ? t('sessions.current')
      : t('sessions.lastActive', { time: formatRelativeTime(lastUsedAt) });
    return (
      <ListRow
        key={id}
        icon="phone-portrait-outline"
        accent={isCurrent ? 'green' : undefined}
        title={title}
        subtitle={`${activity}\n${t('sessions.signedIn', { date: formatDate(createdAt) })}`}
        trailing={
          !isCurrent && (
            <IconButton
              icon="log-out-outline"
              color="error"
              label={`${t('sessions.end')}: ${title}`}
              onPress={() => confirmEnding(id)}
            />
          )
        }
      />
    );
  }

  return (
    <Screen
      title={t('sessions.title')}
      footer={
        hasOtherSessions && (
          <Button
            label={t('sessions.endOthers')}
            variant="destructive"
            isPending={isPending}
            onPress={() => confirmEnding()}
          />
        )
      }
    >
      <QueryView query={query}>
        {({ items }) => (
          <ScreenScroll>
            <View>{items.map(renderSession)}</View>
            <AppText variant="caption" color="onSurfaceVariant">
              {t(hasOtherSessions ? 'sessions.hint' : 'sessions.noOthers')}
            </AppText>
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}
