import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { AppText, Icon, type IconName } from '../../../components/common';
import {
  defineStyles,
  floatingShadow,
  radius,
  spacing,
  useTheme,
  type AccentName,
} from '../../../styles';

const STREETS =
  'M-20 92L400 20M-20 178L400 112M60 -10L118 290M168 -10L214 290M268 -10L300 200M-20 250L230 214';
const ROUTE = 'M108 232L93 160L192 145L178 58L274 42';
const COAST = 'M400 130C330 150 318 196 262 216C222 230 214 262 196 300H400Z';

interface PinProps {
  icon: IconName;
  accent: AccentName;
  left: `${number}%`;
  top: `${number}%`;
}

function Pin({ icon, accent, left, top }: PinProps): ReactElement {
  const styles = useStyles();
  const { accents } = useTheme();
  return (
    <View
      style={[
        styles.pin,
        { left, top, backgroundColor: accents[accent].solid },
      ]}
    >
      <Icon name={icon} size={16} color="onMedia" />
    </View>
  );
}

/** A drawn street map with a route, and one place under both of its names. */
export function WelcomeIllustration({
  placeName,
}: {
  placeName: string;
}): ReactElement {
  const styles = useStyles();
  const { colors, accents } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 280"
        preserveAspectRatio="xMidYMid slice"
        style={styles.drawing}
      >
        <Rect width={360} height={280} fill={colors.inverseSurface} />
        <Path
          d="M84 84L170 70L181 137L97 150Z"
          fill={accents.green.solid}
          opacity={0.55}
        />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={STREETS}
            stroke={colors.onInverseSurface}
            strokeWidth={9}
            opacity={0.11}
          />
          <Path d={COAST} fill={colors.inverseSurface} />
          <Path d={COAST} fill={accents.blue.solid} opacity={0.45} />
          <Path d={ROUTE} stroke={colors.inversePrimary} strokeWidth={6} />
        </G>
        <Circle
          cx={108}
          cy={232}
          r={19}
          fill={colors.onInverseSurface}
          opacity={0.18}
        />
        <Circle
          cx={108}
          cy={232}
          r={8}
          fill={accents.blue.solid}
          stroke={colors.onInverseSurface}
          strokeWidth={3}
        />
        <Circle
          cx={274}
          cy={42}
          r={8}
          fill={colors.inversePrimary}
          stroke={colors.onInverseSurface}
          strokeWidth={3}
        />
      </Svg>
      <Pin icon="leaf" accent="green" left="31%" top="33%" />
      <Pin icon="color-palette" accent="purple" left="8%" top="14%" />
      <Pin icon="boat" accent="teal" left="80%" top="76%" />
      <View style={styles.callout}>
        <Icon name="cafe" tint={accents.amber.content} />
        <View>
          <AppText variant="captionStrong" allowFontScaling={false}>
            {placeName}
          </AppText>
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            allowFontScaling={false}
          >
            კაფე ტალღა
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  frame: {
    flexGrow: 1,
    minHeight: 150,
    maxHeight: 340,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  drawing: { position: 'absolute' },
  pin: {
    position: 'absolute',
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.onMedia,
  },
  callout: {
    position: 'absolute',
    top: '24%',
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
}));
