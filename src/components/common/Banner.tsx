import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing, useTheme } from '../../styles';
import { AppText } from './AppText';
import { TONES, type Tone } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  title?: string;
  message?: string;
  tone?: Tone;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'neutral',
  onPress,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { container, content } = TONES[tone];
  const bannerStyle = [
    styles.banner,
    { backgroundColor: colors[container] },
    style,
  ];
  const children = (
    <>
      <Icon name={icon} size={22} color={content} />
      <View style={styles.text}>
        {title ? (
          <AppText variant="bodyStrong" color={content}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="caption" color={content}>
            {message}
          </AppText>
        ) : null}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color={content} />}
    </>
  );
  return onPress ? (
    <Touchable
      label={[title, message].filter(Boolean).join('. ')}
      onPress={() => onPress()}
      style={bannerStyle}
    >
      {children}
    </Touchable>
  ) : (
    <View role={tone === 'error' ? 'alert' : undefined} style={bannerStyle}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  text: { flex: 1 },
});
