import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../auth/sessionStore';
import { AppText, Avatar, Card, ListRow } from '../../components/common';
import { Screen, ScreenScroll } from '../../components/layout';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/types';
import { spacing } from '../../styles';
import { SignOutRow } from './components/SignOutRow';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation([
    'profile',
    'common',
    'place',
    'offline',
    'route',
  ]);
  const navigation = useAppNavigation();
  const account = useAccount();
  const { formatNumber } = useFormatters();

  return (
    <Screen isTab title={t('common:tabs.profile')}>
      <ScreenScroll>
        <View style={styles.identity}>
          <Avatar name={account.displayName} size={64} />
          <View style={styles.names}>
            <AppText variant="title" numberOfLines={2}>
              {account.displayName}
            </AppText>
            <AppText color="onSurfaceVariant">@{account.username}</AppText>
          </View>
        </View>
        <Card variant="hero">
          <AppText variant="caption" color="onInverseSurfaceVariant">
            {t('points')}
          </AppText>
          <AppText variant="display" color="onInverseSurface" isNumeric>
            {formatNumber(account.points)}
          </AppText>
          <AppText variant="caption" color="onInverseSurfaceVariant">
            {t('pointsHint')}
          </AppText>
        </Card>
        <View>
          <ListRow
            icon="bookmark-outline"
            title={t('place:saved.title')}
            onPress={() => navigation.navigate('SavedPlaces')}
          />
          <ListRow
            icon="cloud-download-outline"
            title={t('offline:title')}
            onPress={() => navigation.navigate('OfflineMaps')}
          />
          <ListRow
            icon="trail-sign-outline"
            title={t('route:history.title')}
            onPress={() => navigation.navigate('TripHistory')}
          />
          <ListRow
            icon="settings-outline"
            title={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
          <SignOutRow />
        </View>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  names: { flex: 1 },
});
