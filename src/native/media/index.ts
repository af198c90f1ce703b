import type { MediaAdapters } from '../../platform/media';

export function createNativeMediaAdapters(): MediaAdapters {
  return {};
}
