import {
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles, radius, spacing } from '../../styles';
import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { OverlayHost } from './OverlayHost';

export interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose(): void;
  /** Runs once the sheet has gone. iOS cannot present a picker or another sheet before that. */
  onDismissed?(): void;
  /** A fixed, tall sheet whose child is a list that scrolls itself. */
  isTall?: boolean;
  /** For content with its own vertical gestures, such as a picker wheel. */
  isScrollDisabled?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal sheet at the bottom of the screen, clear of the keyboard. */
export function Sheet({
  isVisible,
  title,
  onClose,
  onDismissed,
  isTall,
  isScrollDisabled,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  // Android's Modal has no onDismiss event.
  const wasVisible = useRef(false);
  const notifyDismissed = useEffectEvent(() => onDismissed?.());
  useEffect(() => {
    if (Platform.OS === 'android' && wasVisible.current && !isVisible) {
      notifyDismissed();
    }
    wasVisible.current = isVisible;
  }, [isVisible]);

  return (
    <Modal
      visible={isVisible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onDismiss={onDismissed}
      aria-label={title}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + spacing.xxl }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.sheet,
            isTall && styles.tall,
            { paddingBottom: Math.max(insets.bottom, spacing.lg) },
          ]}
        >
          <View style={styles.header}>
            <AppText
              role="heading"
              variant="title"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton
              icon="close"
              variant="filled"
              label={t('close')}
              onPress={onClose}
            />
          </View>
          {isTall ? (
            <View style={styles.tall}>{children}</View>
          ) : (
            <FormScrollView
              scrollEnabled={!isScrollDisabled}
              contentContainerStyle={styles.content}
            >
              {children}
            </FormScrollView>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
      {isVisible && <OverlayHost />}
    </Modal>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  tall: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
}));
