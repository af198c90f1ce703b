import type { PlaceHours } from '@okolo/map-core/hours';
import type { ReactElement } from 'react';
import { AppText } from '../common';
import { useOpeningStatusLabel } from './useOpeningStatusLabel';

interface OpeningStatusTextProps {
  place: PlaceHours;
  variant?: 'caption' | 'bodyStrong';
  /** Shown only when there is a status. */
  prefix?: string;
}

/** "Open until 19:00", or nothing when the status is unknown. It can be nested in other text. */
export function OpeningStatusText({
  place,
  variant = 'caption',
  prefix,
}: OpeningStatusTextProps): ReactElement | null {
  const label = useOpeningStatusLabel(place);
  const isCaption = variant === 'caption';
  return (
    label && (
      <AppText
        variant={variant}
        color={isCaption ? 'onSurfaceVariant' : 'onSurface'}
      >
        {prefix}
        <AppText
          variant={isCaption ? 'captionStrong' : variant}
          color={label.color}
        >
          {label.state}
        </AppText>
        {label.detail}
      </AppText>
    )
  );
}
