import type { ChunkRowSource } from './chunkRowSource';

export const chunkRowSources: ChunkRowSource[] = [];
