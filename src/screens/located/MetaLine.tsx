import type { ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../../components/common';

interface MetaLineProps {
  distanceM?: number;
  parts?: (string | false | null | undefined)[];
  numberOfLines?: number;
}

/** "450 m · 2 rooms · 54 m²", without the parts that are absent. */
export function MetaLine({
  distanceM,
  parts = [],
  numberOfLines = 1,
}: MetaLineProps): ReactElement | null {
  const { formatDistance } = useFormatters();
  const text = [distanceM !== undefined && formatDistance(distanceM), ...parts]
    .filter(Boolean)
    .join(' · ');
  return text ? (
    <AppText
      variant="caption"
      color="onSurfaceVariant"
      numberOfLines={numberOfLines}
    >
      {text}
    </AppText>
  ) : null;
}
