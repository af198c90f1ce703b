import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Conversation } from '../../../api/messages';
import { useAccount } from '../../../auth/sessionStore';
import {
  AppText,
  CountBadge,
  Icon,
  IconTile,
  Touchable,
} from '../../../components/common';
import { PersonAvatar } from '../../../components/social';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppNavigation } from '../../../navigation/types';
import { defineStyles, spacing } from '../../../styles';
import { getSubjectTitle } from '../subjectTitle';

const AVATAR_SIZE = 52;

export function ConversationRow({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatRelativeTime } = useFormatters();
  const {
    id,
    peer,
    subject,
    lastMessage,
    lastMessageAt,
    unreadCount,
    peerReadSequence,
  } = conversation;
  const isOwn = lastMessage?.senderId === useAccount().id;
  const name = peer?.displayName ?? t('deletedAccount');
  const text = lastMessage
    ? lastMessage.text || t(lastMessage.hasMedia ? 'photo' : 'place')
    : '';
  const preview = isOwn ? t('ownPreview', { text }) : text;
  const label = [
    name,
    subject && getSubjectTitle(subject),
    unreadCount > 0 && t('unreadCount', { count: unreadCount }),
    preview,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      label={label}
      onPress={() => navigation.navigate('Thread', { conversationId: id })}
      style={styles.row}
    >
      {peer ? (
        <PersonAvatar person={peer} size={AVATAR_SIZE} />
      ) : (
        <IconTile name="person-outline" size={AVATAR_SIZE} />
      )}
      <View style={styles.content}>
        <View style={styles.line}>
          <AppText variant="heading" numberOfLines={1} style={styles.text}>
            {name}
          </AppText>
          <AppText
            variant="caption"
            color={unreadCount > 0 ? 'primary' : 'onSurfaceVariant'}
          >
            {lastMessageAt && formatRelativeTime(lastMessageAt)}
          </AppText>
        </View>
        {subject && (
          <View style={styles.subject}>
            <Icon
              name={subject.kind === 'listing' ? 'pricetag' : 'briefcase'}
              size={13}
              color="onSurfaceVariant"
            />
            <AppText
              variant="captionStrong"
              numberOfLines={1}
              style={styles.text}
            >
              {getSubjectTitle(subject)}
            </AppText>
          </View>
        )}
        <View style={styles.line}>
          <AppText
            color={unreadCount > 0 ? 'onSurface' : 'onSurfaceVariant'}
            numberOfLines={1}
            style={styles.text}
          >
            {preview}
          </AppText>
          {isOwn && lastMessage && (
            <Icon
              name={
                lastMessage.sequence <= peerReadSequence
                  ? 'checkmark-done'
                  : 'checkmark'
              }
              size={16}
              color="onSurfaceVariant"
            />
          )}
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: {
    flex: 1,
    gap: 2,
    paddingVertical: spacing.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  subject: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
}));
