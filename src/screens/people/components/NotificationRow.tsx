import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Notification } from '../../../api/notifications';
import { AppText, Icon, IconTile, Touchable } from '../../../components/common';
import { PersonAvatar } from '../../../components/social';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppNavigation } from '../../../navigation/types';
import { defineStyles, radius, spacing, useTheme } from '../../../styles';
import { NOTIFICATION_KINDS, SUBJECT_OPENERS } from '../notificationKinds';

export function NotificationRow({
  notification,
}: {
  notification: Notification;
}): ReactElement {
  const { t } = useTranslation('people');
  const styles = useStyles();
  const { accents } = useTheme();
  const navigation = useAppNavigation();
  const { formatRelativeTime } = useFormatters();
  const { kind, subject, actor, preview, isRead, createdAt } = notification;
  const { icon, accent } = NOTIFICATION_KINDS[kind];
  const openSubject = SUBJECT_OPENERS[subject.kind];
  const text = t(`notifications.kinds.${kind}`, {
    name: actor?.displayName ?? t('notifications.unknownActor'),
  });
  const time = formatRelativeTime(createdAt);
  return (
    <Touchable
      label={[text, preview, time, !isRead && t('notifications.unread')]
        .filter(Boolean)
        .join('. ')}
      disabled={!openSubject}
      onPress={() => openSubject?.(navigation, notification)}
      style={[styles.row, !isRead && styles.unreadRow]}
    >
      {actor ? (
        <View>
          <PersonAvatar person={actor} />
          <View
            style={[
              styles.kindBadge,
              { backgroundColor: accents[accent].solid },
            ]}
          >
            <Icon name={icon} size={11} color="onMedia" />
          </View>
        </View>
      ) : (
        <IconTile name={icon} accent={accent} size={44} />
      )}
      <View style={styles.text}>
        <AppText variant={isRead ? 'body' : 'bodyStrong'}>{text}</AppText>
        {preview ? (
          <AppText color="onSurfaceVariant" numberOfLines={2}>
            {preview}
          </AppText>
        ) : null}
        <AppText variant="caption" color="onSurfaceVariant">
          {time}
        </AppText>
      </View>
      {!isRead && <View style={styles.unreadDot} />}
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 14,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  unreadRow: { backgroundColor: colors.surfaceVariant },
  kindBadge: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  text: { flex: 1, gap: 2 },
  unreadDot: {
    width: 8,
    height: 8,
    marginTop: 7,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
