import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/common';
import { ThemedMap } from '../../../components/map';
import { useAppNavigation } from '../../../navigation/types';
import type { InstalledChunk } from '../../../offline/storage/types';
import { defineStyles, radius } from '../../../styles';
import { createCoveragePolygons, getCoverageBbox } from '../areaGeometry';

/** Opens the picker, whose map shows the same coverage and can be moved. */
export function CoverageMap({
  chunks,
}: {
  chunks: InstalledChunk[];
}): ReactElement {
  const { t } = useTranslation('offline');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const polygons = useMemo(
    () => createCoveragePolygons(chunks, 'green'),
    [chunks],
  );
  const bbox = useMemo(() => getCoverageBbox(chunks), [chunks]);
  return (
    <Touchable
      label={t('sections.coverage')}
      style={styles.frame}
      onPress={() => navigation.navigate('OfflineAreaPicker', { bbox })}
    >
      <ThemedMap
        key={bbox.join()}
        initialCamera={{ bbox }}
        polygons={polygons}
        isInteractive={false}
      />
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  frame: {
    height: 190,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
  },
}));
