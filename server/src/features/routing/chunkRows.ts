import { getBboxCenter, getTileBbox } from '@okolo/map-core/geo';
import { getCellId, ROAD_CELLS_TABLE } from '@okolo/map-core/routing';
import type { ChunkRowSource } from '../offline/chunkRowSource';
import { listRoadCells } from './service';

export const roadCellRowSource: ChunkRowSource = {
  table: ROAD_CELLS_TABLE,
  layer: 'base',
  async readRows(context, bbox) {
    const cells = await listRoadCells(context, bbox);
    return cells.map(({ tile, graph }) => ({
      ...getBboxCenter(getTileBbox(tile)),
      values: [getCellId(tile), graph],
    }));
  },
};
