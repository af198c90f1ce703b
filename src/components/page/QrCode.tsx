import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { defineStyles, radius, spacing, useTheme } from '../../styles';

/** Black on white in both schemes, because many scanners cannot read an inverted code. */
export function QrCode({
  value,
  size = 184,
}: {
  value: string;
  size?: number;
}): ReactElement {
  const { t } = useTranslation('people');
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('share.qrCode')}
      style={styles.quietZone}
    >
      <QRCode
        value={value}
        size={size}
        color={colors.media}
        backgroundColor={colors.onMedia}
      />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  quietZone: {
    alignSelf: 'center',
    padding: spacing.xxl,
    borderRadius: radius.image,
    backgroundColor: colors.onMedia,
  },
}));
