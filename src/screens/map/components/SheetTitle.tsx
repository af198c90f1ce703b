import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components/common';
import { MINIMUM_TOUCH_SIZE, spacing } from '../../../styles';
import { useMapStore } from '../mapStore';

/** The browse sheet's title, which also raises and lowers the sheet for those who cannot drag it. */
export function SheetTitle({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation('map');
  const { snapToIndex } = useBottomSheet();
  const isExpanded = useMapStore(state => state.browseSheetIndex > 0);
  return (
    <View style={styles.row}>
      <Touchable
        label={`${title}. ${t(isExpanded ? 'sheet.collapse' : 'sheet.expand')}`}
        aria-expanded={isExpanded}
        onPress={() => snapToIndex(isExpanded ? 0 : 1)}
        style={styles.toggle}
      >
        <AppText variant="title" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <Icon
          name={isExpanded ? 'chevron-down' : 'chevron-up'}
          size={18}
          color="onSurfaceVariant"
        />
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  toggle: {
    flex: 1,
    minHeight: MINIMUM_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
