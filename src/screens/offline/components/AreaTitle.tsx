import type { DisplayName } from '@okolo/map-core/names';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NameText } from '../../../components/place';
import { spacing } from '../../../styles';

/** Both names on one line, or on two when they do not fit. */
export function AreaTitle({ name }: { name: DisplayName }): ReactElement {
  return (
    <View style={styles.title}>
      <NameText variant="bodyStrong" numberOfLines={2} style={styles.name}>
        {name.primary}
      </NameText>
      {name.secondary !== null && (
        <NameText
          color="onSurfaceVariant"
          numberOfLines={1}
          style={styles.name}
        >
          {name.secondary}
        </NameText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs + 2,
  },
  name: { maxWidth: '100%' },
});
