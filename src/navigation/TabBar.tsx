import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText, CountBadge, Icon, Touchable } from '../components/common';
import { defineStyles, spacing } from '../styles';

const TABS = {
  Map: { labelKey: 'tabs.map', icon: 'map' },
  Feed: { labelKey: 'tabs.feed', icon: 'newspaper' },
  Explore: { labelKey: 'tabs.explore', icon: 'compass' },
  Messages: { labelKey: 'tabs.messages', icon: 'chatbubbles' },
  Profile: { labelKey: 'tabs.profile', icon: 'person-circle' },
} as const;

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // The home indicator leaves the top of its inset free. Android's navigation buttons fill theirs.
  const insetOverlap = Platform.OS === 'android' ? 0 : spacing.sm;

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom - insetOverlap, spacing.xs) },
      ]}
    >
      {state.routes.map((route, index) => {
        const { labelKey, icon } = TABS[route.name as keyof typeof TABS];
        const isSelected = state.index === index;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        const selectTab = (): void => {
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          navigation.navigate(route.name);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={t(labelKey)}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <View>
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                size={24}
                color={color}
              />
              <CountBadge
                count={Number(descriptors[route.key].options.tabBarBadge ?? 0)}
                style={styles.badge}
              />
            </View>
            <AppText
              variant="label"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 3,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  badge: { position: 'absolute', top: -4, left: 15 },
}));
