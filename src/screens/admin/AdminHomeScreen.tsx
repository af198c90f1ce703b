import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useModerationQueues } from '../../api/admin';
import {
  AppText,
  Card,
  ListRow,
  QueryView,
  SectionHeader,
} from '../../components/common';
import { Screen, ScreenScroll } from '../../components/layout';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/types';
import { ADMIN_QUEUES, countWaitingItems } from './adminQueues';

export function AdminHomeScreen(): ReactElement {
  const { t } = useTranslation('admin');
  const { formatNumber } = useFormatters();
  const navigation = useAppNavigation();
  const query = useModerationQueues();
  return (
    <Screen title={t('title')}>
      <QueryView query={query}>
        {({ items: queues }) => (
          <ScreenScroll>
            <Card variant="hero">
              <AppText variant="caption" color="onInverseSurfaceVariant">
                {t('waitingTotal')}
              </AppText>
              <AppText variant="display" color="onInverseSurface" isNumeric>
                {formatNumber(countWaitingItems(queues))}
              </AppText>
            </Card>
            <View>
              <SectionHeader title={t('queuesTitle')} />
              {queues.map(({ kind, waitingCount }) => {
                const { icon, accent, open } = ADMIN_QUEUES[kind];
                return (
                  <ListRow
                    key={kind}
                    icon={icon}
                    accent={accent}
                    title={t(`queues.${kind}`)}
                    subtitle={
                      waitingCount > 0
                        ? t('waitingCount', { count: waitingCount })
                        : t('nothingWaiting')
                    }
                    onPress={() => open(navigation)}
                  />
                );
              })}
            </View>
            <View>
              <SectionHeader title={t('toolsTitle')} />
              <ListRow
                icon="receipt-outline"
                title={t('audit.title')}
                subtitle={t('audit.description')}
                onPress={() => navigation.navigate('AuditLog')}
              />
            </View>
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}
