import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ErrorState,
  IconButton,
  SkeletonList,
} from '../../components/common';
import { Screen, ScreenScroll } from '../../components/layout';
import type { ScreenProps } from '../../navigation/types';
import {
  useOfflineRuntime,
  useOfflineState,
} from '../../offline/offlineRuntime';
import { AreaList } from './components/AreaList';
import { WifiOnlyRow } from './components/WifiOnlyRow';

function OfflineMapsContent(): ReactElement {
  const { t } = useTranslation('offline');
  const { openStorage } = useOfflineRuntime();
  const library = useOfflineState(state => state.library);
  const openError = useOfflineState(state => state.openError);

  if (!library) {
    return openError ? (
      <ErrorState
        error={openError}
        onRetry={() => openStorage().catch(() => undefined)}
      />
    ) : (
      <SkeletonList rowCount={3} />
    );
  }
  if (library.areas.length === 0) {
    return (
      <ScreenScroll>
        <EmptyState
          icon="map-outline"
          accent="green"
          title={t('empty.title')}
          message={t('empty.message')}
        />
        <WifiOnlyRow />
      </ScreenScroll>
    );
  }
  return <AreaList library={library} />;
}

export function OfflineMapsScreen({
  navigation,
}: ScreenProps<'OfflineMaps'>): ReactElement {
  const { t } = useTranslation('offline');
  const openPicker = (): void => navigation.navigate('OfflineAreaPicker');
  return (
    <Screen
      title={t('title')}
      actions={
        <IconButton
          icon="add"
          label={t('actions.addShort')}
          onPress={openPicker}
        />
      }
      footer={
        <Button
          icon="download-outline"
          label={t('actions.add')}
          onPress={openPicker}
        />
      }
    >
      <OfflineMapsContent />
    </Screen>
  );
}
