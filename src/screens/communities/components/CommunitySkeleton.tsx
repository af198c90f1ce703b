import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../components/common';
import { radius, spacing } from '../../../styles';

export function CommunitySkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
      <Skeleton height={168} borderRadius={radius.image} />
      <Skeleton width="60%" height={28} />
      <Skeleton height={14} />
      <Skeleton width="80%" height={14} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, padding: spacing.lg },
});
