import type { PlatformAdapters } from '../../src/platform';
import type { SimulatedDevice } from '../simulatedDevice';
import { createCoreStandIns } from './core';
import { createBrowserMapAdapters } from './map';
import { createMediaStandIns } from './media';
import { createOfflineStandIns } from './offline';
import { createTripStandIns } from './trip';
import { createRemindersStandIns } from './reminders';

export function createStandIns(
  device: SimulatedDevice,
  apiUrl: string,
): PlatformAdapters {
  const offlineStandIns = createOfflineStandIns(device);
  const { fileStore } = offlineStandIns;
  return {
    ...createCoreStandIns(device, apiUrl),
    ...offlineStandIns,
    ...createBrowserMapAdapters(path => fileStore.readBytes(path)),
    ...createTripStandIns(),
    ...createMediaStandIns(),
    ...createRemindersStandIns(device),
  };
}
