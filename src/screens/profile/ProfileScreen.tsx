import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnreadNotificationCount } from '../../api/notifications';
import { usePerson } from '../../api/people';
import { useAccount } from '../../auth/sessionStore';
import { IconButton, ListRow, SectionHeader } from '../../components/common';
import { Screen, ScreenScroll } from '../../components/layout';
import { ShareLinkSheet } from '../../components/page';
import { useAppNavigation } from '../../navigation/types';
import { spacing } from '../../styles';
import { OwnProfileRow } from '../people/components/OwnProfileRow';
import { ModerationRow } from './components/ModerationRow';
import { PointsCard } from './components/PointsCard';
import { SignOutRow } from './components/SignOutRow';
import { PROFILE_GROUPS, PROFILE_ROWS } from './profileRows';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common', 'people']);
  const navigation = useAppNavigation();
  const { username, displayName, isStaff } = useAccount();
  const pageUrl = usePerson(username).data?.pageUrl;
  const unreadCount = useUnreadNotificationCount();
  const [isSharing, setIsSharing] = useState(false);
  const groups = PROFILE_GROUPS.filter(group =>
    PROFILE_ROWS.some(row => row.group === group),
  );

  return (
    <Screen
      isTab
      title={t('common:tabs.profile')}
      actions={
        <>
          {pageUrl && (
            <IconButton
              icon="qr-code-outline"
              label={t('people:share.title')}
              onPress={() => setIsSharing(true)}
            />
          )}
          <IconButton
            icon="notifications-outline"
            label={t('people:notifications.title')}
            badgeCount={unreadCount}
            onPress={() => navigation.navigate('Notifications')}
          />
        </>
      }
    >
      <ScreenScroll contentContainerStyle={styles.content}>
        <OwnProfileRow
          subtitle={`${t('myPage')} · @${username}`}
          avatarSize={64}
          onPress={() => navigation.navigate('Person', { username })}
        />
        <PointsCard />
        {isStaff && <ModerationRow />}
        {groups.map(group => (
          <View key={group}>
            <SectionHeader title={t(`groups.${group}`)} />
            {PROFILE_ROWS.filter(row => row.group === group).map(
              ({ icon, accent, getTitle, open }) => (
                <ListRow
                  key={getTitle()}
                  icon={icon}
                  accent={accent}
                  title={getTitle()}
                  onPress={() => open(navigation)}
                />
              ),
            )}
            {group === 'account' && <SignOutRow />}
          </View>
        ))}
      </ScreenScroll>
      {isSharing && pageUrl && (
        <ShareLinkSheet
          title={displayName}
          url={pageUrl}
          onClose={() => setIsSharing(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: 0 },
});
