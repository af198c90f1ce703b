import { formatDisplayName } from '@okolo/map-core/names';
import moment from 'moment';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  AppText,
  Button,
  Icon,
  OptionSheet,
  type SheetOption,
} from '../../../components/common';
import { ContentRow } from '../../../components/place';
import { useFormatters } from '../../../hooks/useFormatters';
import { getAreaSizeBytes } from '../../../offline/storage/installPlan';
import type {
  MapLibraryState,
  OfflineArea,
} from '../../../offline/storage/types';
import { usePlatform } from '../../../platform';
import { spacing } from '../../../styles';
import { useShowOnMap } from '../../map/useShowOnMap';
import {
  findBusiestTile,
  getCoverageBbox,
  listAreaChunks,
} from '../areaGeometry';
import { useAreaCommands } from '../hooks/useAreaCommands';
import { useAreaName } from '../hooks/useAreaName';
import type { AreaUpdate } from '../hooks/useAreaUpdates';
import { AreaThumbnail } from './AreaThumbnail';
import { AreaTitle } from './AreaTitle';
import { RenameAreaSheet } from './RenameAreaSheet';

/** Below this width, in points at the normal font size, the update button shows an icon instead of the word. */
const WIDE_ROW_WIDTH = 380;

interface AreaRowProps {
  area: OfflineArea;
  library: MapLibraryState;
  update: AreaUpdate;
}

export function AreaRow({ area, library, update }: AreaRowProps): ReactElement {
  const { t } = useTranslation(['offline', 'common']);
  const { clock } = usePlatform();
  const { width, fontScale } = useWindowDimensions();
  const { formatFileSize, formatDate } = useFormatters();
  const { startDownload, deleteArea } = useAreaCommands();
  const showOnMap = useShowOnMap();
  const name = useAreaName(area);
  const [openSheet, setOpenSheet] = useState<'actions' | 'rename' | null>(null);
  const chunks = useMemo(
    () => listAreaChunks(library.chunks, area),
    [library.chunks, area],
  );

  const installedAtMs = area.installedAtMs ?? clock.now();
  const summary = t('area.summary', {
    size: formatFileSize(getAreaSizeBytes(library, area)),
    date: moment(installedAtMs).isSame(clock.now(), 'day')
      ? t('area.today')
      : formatDate(installedAtMs),
  });
  const options: SheetOption[] = [
    {
      label: t('actions.showOnMap'),
      icon: 'map-outline',
      onSelect: () =>
        showOnMap({ kind: 'area', bbox: getCoverageBbox(chunks) }),
    },
    {
      label: t('actions.rename'),
      icon: 'pencil-outline',
      onSelect: () => setOpenSheet('rename'),
    },
    {
      label: t('common:delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onSelect: () => deleteArea(area.id, name.primary),
    },
  ];

  function renderStatus(): ReactElement | null {
    if (update.status === 'available') {
      const size = formatFileSize(update.sizeBytes);
      const isWide = width / fontScale >= WIDE_ROW_WIDTH;
      return (
        <Button
          variant="tonal"
          isCompact
          icon={isWide ? undefined : 'refresh'}
          label={isWide ? t('actions.updateWithSize', { size }) : size}
          style={styles.update}
          onPress={() => startDownload(area.id, update.sizeBytes)}
        />
      );
    }
    return update.status === 'current' ? (
      <View role="img" aria-label={t('area.upToDate')} style={styles.status}>
        <Icon name="checkmark-circle" size={24} color="success" />
      </View>
    ) : null;
  }

  return (
    <>
      <ContentRow
        label={`${formatDisplayName(name)}, ${summary}`}
        leading={<AreaThumbnail tile={findBusiestTile(chunks)} />}
        trailing={renderStatus()}
        onPress={() => setOpenSheet('actions')}
      >
        <AreaTitle name={name} />
        <AppText variant="caption" color="onSurfaceVariant" isNumeric>
          {summary}
        </AppText>
      </ContentRow>
      <OptionSheet
        isVisible={openSheet === 'actions'}
        title={name.primary}
        options={options}
        onClose={() => setOpenSheet(null)}
      />
      {openSheet === 'rename' && (
        <RenameAreaSheet area={area} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  update: { marginLeft: spacing.sm, paddingHorizontal: spacing.md },
  status: { marginLeft: spacing.sm },
});
