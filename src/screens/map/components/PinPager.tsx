import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, IconButton } from '../../../components/common';
import type { MapPin } from '../../../components/map';
import { defineStyles, radius, spacing } from '../../../styles';
import { selectPin } from '../mapStore';

/** Steps through pins that share a location, such as the shops of one building. */
export function PinPager({
  pin,
  siblings,
}: {
  pin: MapPin;
  siblings: MapPin[];
}): ReactElement | null {
  const { t } = useTranslation('map');
  const styles = useStyles();
  if (siblings.length < 2) {
    return null;
  }
  const index = siblings.indexOf(pin);
  const selectSibling = (step: number): void =>
    selectPin(
      siblings[(index + step + siblings.length) % siblings.length],
      siblings,
    );
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-back"
        label={t('preview.previous')}
        onPress={() => selectSibling(-1)}
      />
      <AppText variant="captionStrong" color="onSurfaceVariant" isNumeric>
        {t('preview.position', { position: index + 1, total: siblings.length })}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label={t('preview.next')}
        onPress={() => selectSibling(1)}
      />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceVariant,
  },
}));
