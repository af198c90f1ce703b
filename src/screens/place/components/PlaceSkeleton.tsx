import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonList } from '../../../components/common';
import { radius, spacing } from '../../../styles';

export function PlaceSkeleton(): ReactElement {
  return (
    <View>
      <View style={styles.heading}>
        <Skeleton height={130} borderRadius={radius.card} />
        <Skeleton width="28%" height={14} />
        <Skeleton width="72%" height={28} />
        <Skeleton width="52%" height={18} />
        <Skeleton height={50} borderRadius={radius.control} />
      </View>
      <SkeletonList rowCount={3} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md, padding: spacing.lg },
});
