import type { PlatformAdapters } from '../platform';
import { createNativeCoreAdapters } from './core';

export function createNativeAdapters(): PlatformAdapters {
  return {
    ...createNativeCoreAdapters(),
  };
}
