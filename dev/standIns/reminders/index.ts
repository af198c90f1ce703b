import type { RemindersAdapters } from '../../../src/platform/reminders';
import type { SimulatedDevice } from '../../simulatedDevice';

export function createRemindersStandIns(
  _device: SimulatedDevice,
): RemindersAdapters {
  return {};
}
