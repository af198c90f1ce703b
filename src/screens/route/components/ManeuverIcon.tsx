import type { ManeuverType, RouteStep } from '@okolo/map-core/routing';
import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { Icon, type IconName } from '../../../components/common';
import { useTheme, type ColorName } from '../../../styles';
import { getManeuverShape, type ArrowShape } from './maneuverShapes';

const STROKE_WIDTH = 5.5;
const ARROWHEAD_PATH = 'M-8.5 1 0-10l8.5 11z';
export const INACTIVE_OPACITY = 0.35;

const SYMBOL_ICONS: Partial<Record<ManeuverType, IconName>> = {
  depart: 'navigate',
  stop: 'location',
  arrive: 'flag',
  boardFerry: 'boat',
  leaveFerry: 'boat',
};

/** An arrow inside an Svg whose viewBox is 48 by 48. */
export function Arrow({
  shape,
  color,
}: {
  shape: ArrowShape;
  color: ColorName;
}): ReactElement {
  const tint = useTheme().colors[color];
  const [headX, headY, headAngle] = shape.head;
  return (
    <G
      fill="none"
      stroke={tint}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
      transform={shape.isMirrored ? 'translate(48 0) scale(-1 1)' : undefined}
    >
      {shape.backgroundPath ? (
        <Path d={shape.backgroundPath} opacity={INACTIVE_OPACITY} />
      ) : null}
      <Path d={shape.path} />
      <Path
        d={ARROWHEAD_PATH}
        fill={tint}
        strokeWidth={2}
        transform={`translate(${headX} ${headY}) rotate(${headAngle}) scale(${shape.headScale ?? 1})`}
      />
    </G>
  );
}

interface ManeuverIconProps {
  step: RouteStep;
  size: number;
  color?: ColorName;
}

export function ManeuverIcon({
  step: { maneuver, drivingSide },
  size,
  color = 'onSurface',
}: ManeuverIconProps): ReactElement {
  const symbol =
    maneuver.direction === 'uturn' ? undefined : SYMBOL_ICONS[maneuver.type];
  if (symbol) {
    return <Icon name={symbol} size={Math.round(size * 0.8)} color={color} />;
  }
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Arrow shape={getManeuverShape(maneuver, drivingSide)} color={color} />
    </Svg>
  );
}
