import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUnreadNotificationCount } from '../../api/notifications';
import { Chip, ChipRow, IconButton } from '../../components/common';
import { Screen } from '../../components/layout';
import { RadiusSheet } from '../../components/place/RadiusSheet';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/types';
import { defineStyles, spacing } from '../../styles';
import { FeedList } from './components/FeedList';
import { selectFeed, useFeedStore } from './feedStore';

export function FeedScreen(): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatDistance } = useFormatters();
  const { kind, radiusM } = useFeedStore();
  const unreadCount = useUnreadNotificationCount();
  const [isChoosingRadius, setIsChoosingRadius] = useState(false);
  const isNearby = kind === 'nearby';

  function applyRadius(newRadiusM: number): void {
    useFeedStore.setState({ radiusM: newRadiusM });
    setIsChoosingRadius(false);
  }

  const bell = (
    <IconButton
      icon="notifications-outline"
      label={
        unreadCount > 0
          ? t('unreadNotifications', { number: unreadCount })
          : t('notifications')
      }
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
  return (
    <Screen isTab title={t('common:tabs.feed')} actions={bell}>
      <ChipRow style={styles.chips}>
        <Chip
          label={t('kinds.following')}
          isSelected={kind === 'following'}
          onPress={() => selectFeed('following')}
        />
        <Chip
          label={t('kinds.nearby', { radius: formatDistance(radiusM) })}
          isSelected={isNearby}
          trailingIcon={isNearby ? 'chevron-down' : undefined}
          onPress={() =>
            isNearby ? setIsChoosingRadius(true) : selectFeed('nearby')
          }
        />
        <Chip
          label={t('kinds.hot')}
          isSelected={kind === 'hot'}
          onPress={() => selectFeed('hot')}
        />
      </ChipRow>
      <FeedList key={`${kind}/${radiusM}`} kind={kind} radiusM={radiusM} />
      <IconButton
        icon="create-outline"
        variant="action"
        label={t('newPost')}
        onPress={() => navigation.navigate('Composer')}
        style={styles.composeButton}
      />
      {isChoosingRadius && (
        <RadiusSheet
          title={t('radiusTitle')}
          initialRadiusM={radiusM}
          onClose={applyRadius}
        />
      )}
    </Screen>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  chips: {
    paddingBottom: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
  composeButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
  },
}));
