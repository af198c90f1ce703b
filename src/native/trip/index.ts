import type { TripAdapters } from '../../platform/trip';

export function createNativeTripAdapters(): TripAdapters {
  return {};
}
