import { computeDistanceM } from '@okolo/map-core/geo';
import { useTranslation } from 'react-i18next';
import type { Post } from '../../api/posts';
import { useFormatters } from '../../hooks/useFormatters';
import { useCoarseLocation } from '../../hooks/useUserLocation';

/** A snapped location is up to 177 m from the real one, so a shorter distance says nothing. */
const CLOSE_DISTANCE_M = 200;
const DISTANCE_STEP_M = 100;

/** "300 m away", or null when either location is unknown. */
export function usePostDistance({ location }: Post): string | null {
  const { t } = useTranslation('feed');
  const { formatDistance } = useFormatters();
  const userLocation = useCoarseLocation();
  if (!location || !userLocation) {
    return null;
  }
  const distanceM = computeDistanceM(userLocation, location);
  return distanceM < CLOSE_DISTANCE_M
    ? t('post.closeBy')
    : t('post.distance', {
        distance: formatDistance(
          Math.round(distanceM / DISTANCE_STEP_M) * DISTANCE_STEP_M,
        ),
      });
}
