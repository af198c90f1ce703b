import { searchRowSources } from '../search/chunkRows';
import { placeRowSource } from '../places/chunkRows';
import { roadCellRowSource } from '../routing/chunkRows';
import type { ChunkRowSource } from './chunkRowSource';

export const chunkRowSources: ChunkRowSource[] = [
  placeRowSource,
  roadCellRowSource,
  ...searchRowSources,
];
