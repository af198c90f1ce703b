import type { DisplayName } from '@okolo/map-core/names';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../../../api/apiError';
import {
  AppText,
  Banner,
  Button,
  Skeleton,
  type ButtonProps,
} from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { defineStyles, radius, spacing } from '../../../styles';
import type { AreaEstimate, MeasuredArea } from '../hooks/useAreaEstimate';
import { useGetFailureMessage } from '../hooks/useGetFailureMessage';
import { AreaTitle } from './AreaTitle';

const DETAILS_HEIGHT = 66;

function SizeFigures({ estimate }: { estimate: MeasuredArea }): ReactElement {
  const { t } = useTranslation('offline');
  const styles = useStyles();
  const { formatFileSize } = useFormatters();
  const figures = [
    {
      label: t('picker.downloadSize'),
      size: formatFileSize(estimate.downloadBytes),
    },
    {
      label: t('picker.installedSize'),
      size: `~${formatFileSize(estimate.installedBytes)}`,
    },
    { label: t('picker.freeSpace'), size: formatFileSize(estimate.freeBytes) },
  ];
  return (
    <View style={styles.figures}>
      {figures.map(({ label, size }) => (
        <View key={label} accessible style={styles.figure}>
          <AppText variant="bodyStrong" isNumeric numberOfLines={1}>
            {size}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function EstimateDetails({
  estimate,
}: {
  estimate: AreaEstimate;
}): ReactElement {
  const { t } = useTranslation('offline');
  const styles = useStyles();
  const { formatFileSize } = useFormatters();
  const getFailureMessage = useGetFailureMessage();
  switch (estimate.status) {
    case 'measuring':
      return <Skeleton height={DETAILS_HEIGHT} borderRadius={radius.control} />;
    case 'offline':
      return (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={t('picker.offline')}
          style={styles.banner}
        />
      );
    case 'refused':
      return (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          message={getFailureMessage(estimate.reason)}
          style={styles.banner}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={getErrorMessage(estimate.error)}
          style={styles.banner}
        />
      );
  }
  if (estimate.downloadBytes === 0) {
    return (
      <Banner
        tone="success"
        icon="checkmark-circle-outline"
        message={t('picker.alreadyDownloaded')}
        style={styles.banner}
      />
    );
  }
  if (estimate.requiredBytes > estimate.freeBytes) {
    const message = t('picker.needsSpace', {
      size: formatFileSize(estimate.requiredBytes),
      free: formatFileSize(estimate.freeBytes),
    });
    return (
      <Banner
        tone="error"
        icon="alert-circle-outline"
        message={message}
        style={styles.banner}
      />
    );
  }
  return <SizeFigures estimate={estimate} />;
}

interface SelectionPanelProps {
  name: DisplayName;
  hint: string;
  estimate: AreaEstimate;
  isPending: boolean;
  onDownload(): void;
}

export function SelectionPanel({
  name,
  hint,
  estimate,
  isPending,
  onDownload,
}: SelectionPanelProps): ReactElement {
  const { t } = useTranslation(['offline', 'common']);
  const styles = useStyles();
  const { formatFileSize } = useFormatters();
  // The panel never shrinks: each change of its height resizes the frame, which changes the estimate again.
  const [minHeight, setMinHeight] = useState(0);

  function getAction(): Partial<ButtonProps> {
    switch (estimate.status) {
      case 'offline':
        return { label: t('picker.downloadLater') };
      case 'failed':
        return {
          label: t('common:retry'),
          icon: 'refresh',
          onPress: estimate.retry,
        };
      case 'measured':
        return estimate.downloadBytes === 0
          ? { label: t('picker.saveArea'), icon: 'checkmark' }
          : {
              label: t('picker.download', {
                size: formatFileSize(estimate.downloadBytes),
              }),
              isDisabled: estimate.requiredBytes > estimate.freeBytes,
            };
      default:
        return { isDisabled: true };
    }
  }

  return (
    <View
      style={[styles.panel, { minHeight }]}
      onLayout={({ nativeEvent }) =>
        setMinHeight(Math.floor(nativeEvent.layout.height))
      }
    >
      <View>
        <AreaTitle name={name} />
        <AppText variant="caption" color="onSurfaceVariant">
          {hint}
        </AppText>
      </View>
      <EstimateDetails estimate={estimate} />
      <Button
        icon="download-outline"
        label={t('picker.downloadWithoutSize')}
        isPending={isPending}
        onPress={onDownload}
        {...getAction()}
      />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  panel: {
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  banner: { minHeight: DETAILS_HEIGHT },
  figures: {
    minHeight: DETAILS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  figure: { flexShrink: 1, alignItems: 'center' },
}));
