import type { TravelMode } from '@okolo/map-core/routing';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Icon } from '../../../components/common';
import { useTheme, type ColorName } from '../../../styles';

const IONICONS = { car: 'car', bicycle: 'bicycle', foot: 'walk' } as const;

interface ModeIconProps {
  mode: TravelMode;
  size?: number;
  color?: ColorName;
}

export function ModeIcon({
  mode,
  size = 20,
  color = 'onSurface',
}: ModeIconProps): ReactElement {
  const tint = useTheme().colors[color];
  if (mode !== 'motorbike') {
    return <Icon name={IONICONS[mode]} size={size} color={color} />;
  }
  // Ionicons has no motorbike.
  return (
    <Svg width={size * 1.2} height={size} viewBox="0 2 24 20" aria-hidden>
      <G
        fill="none"
        stroke={tint}
        strokeWidth={1.9}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={4.6} cy={16} r={3.3} />
        <Circle cx={19.4} cy={16} r={3.3} />
        <Path d="M19.4 16 15.3 5.5h-2.8M4.6 16H10" />
      </G>
      <Path
        fill={tint}
        d="M1.5 8.6 7.8 9.7q1.7-2 4.7-2l4.3.6 2.4-1v3.2q-4.6 1-5 6.4H9.6q-.3-4.8-5-5.7L1.5 10z"
      />
    </Svg>
  );
}
