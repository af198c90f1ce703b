import moment from 'moment';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common';
import { defineStyles, radius } from '../../../styles';
import { useEventFormatters } from '../../../hooks/useEventFormatters';

const MAXIMUM_FONT_SCALE = 1.15;

export function DateTile({ wallClock }: { wallClock: string }): ReactElement {
  const styles = useStyles();
  const { formatWeekday } = useEventFormatters();
  return (
    <View style={styles.tile}>
      <AppText
        variant="label"
        color="primary"
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      >
        {formatWeekday(wallClock).toUpperCase()}
      </AppText>
      <AppText
        variant="title"
        isNumeric
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      >
        {moment.utc(wallClock).date()}
      </AppText>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  tile: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceVariant,
  },
}));
