import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, ProgressBar } from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { useOfflineState } from '../../../offline/offlineRuntime';
import type { MapLibraryState } from '../../../offline/storage/types';
import { spacing } from '../../../styles';
import { useFreeSpaceBytes } from '../hooks/useFreeSpaceBytes';

/** A few megabytes are an invisible share of a phone's storage. */
const MINIMUM_VISIBLE_SHARE = 0.02;

export function StorageCard({
  library,
}: {
  library: MapLibraryState;
}): ReactElement {
  const { t } = useTranslation('offline');
  const { formatFileSize } = useFormatters();
  const freeBytes = useFreeSpaceBytes();
  const active = useOfflineState(state => state.activeDownload);
  const usedBytes = library.areas.reduce(
    (sum, { id, download }) =>
      sum +
      (download && active?.areaId === id
        ? active.downloadedBytes
        : (download?.downloadedBytes ?? 0)),
    library.usedBytes,
  );
  const share =
    usedBytes &&
    Math.max(
      MINIMUM_VISIBLE_SHARE,
      usedBytes / (usedBytes + (freeBytes ?? Infinity)),
    );
  return (
    <Card variant="hero">
      <View>
        <AppText variant="caption" color="onInverseSurfaceVariant">
          {t('storage.title')}
        </AppText>
        <View style={styles.amounts}>
          <AppText variant="display" color="onInverseSurface" isNumeric>
            {formatFileSize(usedBytes)}
          </AppText>
          {freeBytes !== undefined && (
            <AppText
              variant="caption"
              color="onInverseSurfaceVariant"
              isNumeric
            >
              {t('storage.free', { size: formatFileSize(freeBytes) })}
            </AppText>
          )}
        </View>
      </View>
      <ProgressBar
        progress={share}
        label={t('storage.share')}
        color="inversePrimary"
        trackColor="inverseOutline"
      />
      <AppText variant="caption" color="onInverseSurfaceVariant">
        {t('storage.benefit')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
