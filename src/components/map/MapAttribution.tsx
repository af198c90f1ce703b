import type { MapPadding } from '@okolo/map-core/style';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSystemActions } from '../../hooks/useSystemActions';
import { defineStyles, radius, spacing } from '../../styles';
import { AppText, Touchable } from '../common';

const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

/** It stands at the right, because Google's logo takes the left corner. */
export function MapAttribution({
  padding,
  isLink,
}: {
  padding: MapPadding;
  isLink: boolean;
}): ReactElement {
  const { t } = useTranslation('map');
  const { openUrl } = useSystemActions();
  const styles = useStyles();
  const style = [
    styles.backing,
    { right: padding.right + spacing.sm, bottom: padding.bottom + spacing.xs },
  ];
  const text = (
    <AppText
      variant="label"
      color="onSurfaceVariant"
      allowFontScaling={false}
      style={styles.text}
    >
      {t('attribution')}
    </AppText>
  );
  return isLink ? (
    <Touchable
      role="link"
      label={t('attribution')}
      hitSlop={spacing.md}
      onPress={() => openUrl(COPYRIGHT_URL)}
      style={style}
    >
      {text}
    </Touchable>
  ) : (
    <View style={style}>{text}</View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  backing: {
    position: 'absolute',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    opacity: 0.9,
  },
  text: { fontSize: 10 },
}));
