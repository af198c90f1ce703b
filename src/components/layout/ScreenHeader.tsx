import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { defineStyles, MINIMUM_TOUCH_SIZE, spacing } from '../../styles';
import { AppText, IconButton } from '../common';

export interface ScreenHeaderProps {
  title?: string;
  /** IconButtons at the end of the header. */
  actions?: ReactNode;
  /** Replaces going back. */
  onBack?(): void;
}

export function ScreenHeader({
  title,
  actions,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, Boolean(title) && styles.divider]}>
      <IconButton
        icon="chevron-back"
        label={t('back')}
        onPress={onBack ?? navigation.goBack}
      />
      <AppText
        role={title ? 'heading' : undefined}
        variant="heading"
        isCentered
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

/** The large title of a tab. */
export function TabHeader({ title, actions }: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <AppText
        role="heading"
        variant="display"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  tabHeader: { paddingLeft: spacing.lg, paddingRight: spacing.sm },
  divider: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
  title: { flex: 1 },
  actions: {
    minWidth: MINIMUM_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
}));
