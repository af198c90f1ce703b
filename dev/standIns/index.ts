import type { PlatformAdapters } from '../../src/platform';
import type { SimulatedDevice } from '../simulatedDevice';
import { createCoreStandIns } from './core';

export function createStandIns(device: SimulatedDevice, apiUrl: string): PlatformAdapters {
  return {
    ...createCoreStandIns(device, apiUrl),
  };
}
