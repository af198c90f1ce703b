import { useEffect, useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  defineStyles,
  floatingShadow,
  MINIMUM_TOUCH_SIZE,
  radius,
  spacing,
} from '../../styles';
import { AppText } from './AppText';
import { Button } from './Button';
import {
  answerConfirmation,
  useOverlayStore,
  type Confirmation,
  type Toast,
} from './overlayStore';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 4500;

function hideToast(): void {
  useOverlayStore.setState({ toast: null });
}

function ToastView({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message, action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  // At the top, neither the keyboard nor a screen's main action is in the way.
  return (
    <View role="status" style={[styles.toast, { top: insets.top + 60 }]}>
      <AppText color="onInverseSurface" style={styles.toastMessage}>
        {message}
      </AppText>
      {action && (
        <Touchable
          label={action.label}
          style={styles.toastAction}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <AppText variant="bodyStrong" color="inversePrimary">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
}: Confirmation): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const cancel = (): void => answerConfirmation(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={cancel}
      aria-label={title}
    >
      <View style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={cancel}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.dialog}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {message ? (
            <AppText color="onSurfaceVariant">{message}</AppText>
          ) : null}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => answerConfirmation(true)}
            style={styles.confirmButton}
          />
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="secondary"
            onPress={cancel}
          />
        </View>
      </View>
    </Modal>
  );
}

/**
 * Renders toasts and confirmation dialogs. The app has one, and so does each Modal, because a
 * Modal covers the app's views and iOS presents a second Modal only from within the first.
 */
export function OverlayHost(): ReactElement | null {
  const hostId = useId();
  const { toast, confirmation, hostIds } = useOverlayStore();

  useEffect(() => {
    useOverlayStore.setState(state => ({
      hostIds: [...state.hostIds, hostId],
    }));
    return () =>
      useOverlayStore.setState(state => ({
        hostIds: state.hostIds.filter(id => id !== hostId),
      }));
  }, [hostId]);

  if (hostIds[hostIds.length - 1] !== hostId) {
    return null;
  }
  return (
    <>
      {toast && <ToastView toast={toast} />}
      {confirmation && <ConfirmationDialog {...confirmation} />}
    </>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    pointerEvents: 'box-none',
    alignSelf: 'center',
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.inverseSurface,
    ...floatingShadow,
  },
  toastMessage: {
    flexShrink: 1,
    paddingVertical: spacing.md,
    pointerEvents: 'none',
  },
  toastAction: { minHeight: MINIMUM_TOUCH_SIZE, justifyContent: 'center' },
  scrim: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  confirmButton: { marginTop: spacing.md },
}));
