import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { AppText, IconTile, Touchable } from '../../components/common';
import { Screen, ScreenScroll } from '../../components/layout';
import { useAppNavigation } from '../../navigation/types';
import { spacing, useTheme } from '../../styles';
import { AreaChip } from './components/AreaChip';
import {
  EXPLORE_BANNERS,
  EXPLORE_SECTIONS,
  EXPLORE_SHORTCUTS,
} from './exploreContent';

export function ExploreScreen(): ReactElement {
  const { t } = useTranslation(['explore', 'common']);
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshSections(): Promise<void> {
    setIsRefreshing(true);
    await queryClient.refetchQueries({ type: 'active', stale: true });
    setIsRefreshing(false);
  }

  return (
    <Screen isTab title={t('common:tabs.explore')} actions={<AreaChip />}>
      <ScreenScroll
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshSections}
            tintColor={colors.primary}
            colors={[colors.primary]}
          />
        }
      >
        {EXPLORE_BANNERS.map((Banner, index) => (
          <Banner key={index} />
        ))}
        <View style={styles.shortcuts}>
          {EXPLORE_SHORTCUTS.map(({ labelKey, icon, accent, openScreen }) => (
            <Touchable
              key={labelKey}
              label={t(labelKey)}
              onPress={() => openScreen(navigation)}
              style={styles.shortcut}
            >
              <IconTile name={icon} accent={accent} size={58} />
              <AppText
                variant="captionStrong"
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
              >
                {t(labelKey)}
              </AppText>
            </Touchable>
          ))}
        </View>
        {EXPLORE_SECTIONS.map((Section, index) => (
          <Section key={index} />
        ))}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.lg,
    marginHorizontal: -spacing.sm,
  },
  shortcut: { width: '25%', alignItems: 'center', gap: 6 },
});
