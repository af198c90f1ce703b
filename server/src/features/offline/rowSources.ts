import { searchRowSources } from '../search/chunkRows';
import { placeRowSource } from '../places/chunkRows';
import type { ChunkRowSource } from './chunkRowSource';

export const chunkRowSources: ChunkRowSource[] = [
  placeRowSource,
  ...searchRowSources,
];
