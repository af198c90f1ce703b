import type { MediaAdapters } from '../../../src/platform/media';
import type { SimulatedDevice } from '../../simulatedDevice';
import type { InMemoryFileStore } from '../offline/InMemoryFileStore';

export function createMediaStandIns(
  _device: SimulatedDevice,
  _fileStore: InMemoryFileStore,
): MediaAdapters {
  return {};
}
