import type { CoreAdapters } from './core';
import type { MapAdapters } from './map';
import type { OfflineAdapters } from './offline';
import type { TripAdapters } from './trip';
import type { MediaAdapters } from './media';
import type { RemindersAdapters } from './reminders';

export type PlatformAdapters = CoreAdapters &
  MapAdapters &
  OfflineAdapters &
  TripAdapters &
  MediaAdapters &
  RemindersAdapters;
