import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, type AppTextProps } from '../../../components/common';
import { spacing } from '../../../styles';

interface PriceTextProps extends Pick<AppTextProps, 'variant'> {
  price: string;
  /** The approximate amount in the user's currency. */
  estimate: string | null;
}

export function PriceText({
  price,
  estimate,
  variant = 'heading',
}: PriceTextProps): ReactElement {
  return (
    <View style={styles.line}>
      <AppText variant={variant} style={styles.price}>
        {price}
      </AppText>
      {estimate ? (
        <AppText variant="caption" color="onSurfaceVariant">
          {estimate}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  price: { flexShrink: 1 },
});
