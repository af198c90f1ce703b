import type { CoreAdapters } from './core';

export type PlatformAdapters = CoreAdapters;
