import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../../components/common';
import { ScreenScroll } from '../../../components/layout';
import type { MapLibraryState } from '../../../offline/storage/types';
import { spacing, useTheme } from '../../../styles';
import { useAreaCommands } from '../hooks/useAreaCommands';
import { useAreaUpdates } from '../hooks/useAreaUpdates';
import { AreaRow } from './AreaRow';
import { CoverageMap } from './CoverageMap';
import { DownloadCard } from './DownloadCard';
import { StorageCard } from './StorageCard';
import { WifiOnlyRow } from './WifiOnlyRow';

export function AreaList({
  library,
}: {
  library: MapLibraryState;
}): ReactElement {
  const { t } = useTranslation('offline');
  const { colors } = useTheme();
  const { startDownload } = useAreaCommands();
  const { getUpdate, checkAgain } = useAreaUpdates(library);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const installedAreas = library.areas
    .filter(area => area.installedAtMs !== null)
    .map(area => ({ area, update: getUpdate(area.id) }));
  const outdatedAreas = installedAreas.flatMap(({ area, update }) =>
    update.status === 'available'
      ? [{ id: area.id, sizeBytes: update.sizeBytes }]
      : [],
  );
  const updateAllAction = {
    label: t('actions.updateAll'),
    onPress: () =>
      outdatedAreas.forEach(({ id, sizeBytes }) =>
        startDownload(id, sizeBytes),
      ),
  };

  async function refreshAreas(): Promise<void> {
    setIsRefreshing(true);
    await checkAgain();
    setIsRefreshing(false);
  }

  return (
    <ScreenScroll
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          tintColor={colors.primary}
          onRefresh={refreshAreas}
        />
      }
    >
      <StorageCard library={library} />
      {library.areas.some(area => area.download) && (
        <View style={styles.section}>
          <SectionHeader title={t('sections.downloading')} />
          {library.areas.map(
            area =>
              area.download && (
                <DownloadCard
                  key={area.id}
                  area={area}
                  download={area.download}
                />
              ),
          )}
        </View>
      )}
      {installedAreas.length > 0 && (
        <>
          <View>
            <SectionHeader
              title={t('sections.areas')}
              action={outdatedAreas.length > 1 ? updateAllAction : undefined}
            />
            {installedAreas.map(({ area, update }) => (
              <AreaRow
                key={area.id}
                area={area}
                library={library}
                update={update}
              />
            ))}
          </View>
          <View style={styles.section}>
            <SectionHeader title={t('sections.coverage')} />
            <CoverageMap chunks={library.chunks} />
          </View>
        </>
      )}
      <WifiOnlyRow />
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
