import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getErrorMessage,
  hasErrorCode,
  isConnectionError,
} from '../../api/apiError';
import { spacing, type AccentName } from '../../styles';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button, type ButtonProps } from './Button';
import { IconTile, type IconName } from './Icon';

export interface EmptyStateProps {
  icon: IconName;
  accent?: AccentName;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'isPending'>;
}

export function EmptyState({
  icon,
  accent = 'coral',
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconTile name={icon} size={72} accent={accent} />
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      {message ? (
        <AppText color="onSurfaceVariant" isCentered>
          {message}
        </AppText>
      ) : null}
      {action && (
        <Button variant="tonal" isCompact style={styles.action} {...action} />
      )}
    </View>
  );
}

export function isAccessError(error: unknown): boolean {
  return hasErrorCode(error, 'not_found', 'forbidden');
}

/** The error, offline and not-found states of a screen. */
export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}): ReactElement {
  const { t } = useTranslation();
  const message = getErrorMessage(error);
  const action = {
    label: t('retry'),
    icon: 'refresh' as const,
    onPress: onRetry,
  };
  if (isAccessError(error)) {
    return (
      <EmptyState
        icon="eye-off-outline"
        accent="slate"
        title={t('unavailableTitle')}
        message={message}
      />
    );
  }
  if (isConnectionError(error)) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        accent="amber"
        title={t('offlineTitle')}
        message={message}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('loadFailed')}
      message={message}
      action={action}
    />
  );
}

/** A failed submission, shown above the form's button. */
export function FormError({ error }: { error: unknown }): ReactElement | null {
  return error ? (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      message={getErrorMessage(error)}
    />
  ) : null;
}

/** Marks cached data that could not be refreshed. */
export function StaleDataNotice({
  error,
}: {
  error: unknown;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!error) {
    return null;
  }
  return isConnectionError(error) ? (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={t('showingSavedData')}
      style={styles.notice}
    />
  ) : (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      message={getErrorMessage(error)}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxxl,
  },
  title: { marginTop: spacing.sm },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
  notice: {
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
