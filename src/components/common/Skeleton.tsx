import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { radius, spacing, useTheme } from '../../styles';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

export function Skeleton({
  width = '100%',
  height,
  borderRadius = radius.tile,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius,
        backgroundColor: colors.surfaceVariant,
      }}
    />
  );
}

const TITLE_WIDTHS: DimensionValue[] = ['62%', '48%', '70%', '55%'];

export function SkeletonList({
  rowCount = 6,
}: {
  rowCount?: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={48} height={48} borderRadius={radius.control} />
          <View style={styles.lines}>
            <Skeleton
              width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]}
              height={14}
            />
            <Skeleton width="36%" height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg, gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
