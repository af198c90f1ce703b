import type { TripAdapters } from '../../../src/platform/trip';
import type { SimulatedDevice } from '../../simulatedDevice';

export function createTripStandIns(_device: SimulatedDevice): TripAdapters {
  return {};
}
