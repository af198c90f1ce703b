import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles, spacing } from '../../styles';
import { FormScrollView } from '../common/FormScrollView';
import {
  ScreenHeader,
  TabHeader,
  type ScreenHeaderProps,
} from './ScreenHeader';

interface ScreenLayoutProps extends ScreenHeaderProps {
  /** A tab has a large title and no back button, and the tab bar covers the bottom inset. */
  isTab?: boolean;
  /** Replaces the standard header. Null shows none. */
  header?: ReactNode;
  /** The main action, pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Safe areas, header and keyboard avoidance. Its child is a ScreenScroll, a PagedList or a QueryView. */
export function Screen({
  isTab,
  header,
  footer,
  children,
  ...headerProps
}: ScreenLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const Header = isTab ? TabHeader : ScreenHeader;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={isTab ? 0 : -insets.bottom}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {header === undefined ? <Header {...headerProps} /> : header}
      <View style={styles.screen}>{children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      {!isTab && <View style={{ height: insets.bottom }} />}
    </KeyboardAvoidingView>
  );
}

/** Scrolling content with the screen margin and a gap between its children. */
export function ScreenScroll({
  contentContainerStyle,
  ...props
}: ScrollViewProps): ReactElement {
  const styles = useStyles();
  return (
    <FormScrollView
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));
