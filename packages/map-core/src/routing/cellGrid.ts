import type { Tile } from '../geo';

/** A cell of the road graph is a Web Mercator tile of this zoom: 4.9 km wide at the equator. */
export const ROUTING_CELL_ZOOM = 13;
export const CELLS_PER_AXIS = 2 ** ROUTING_CELL_ZOOM;

export function getCellId({ x, y }: Pick<Tile, 'x' | 'y'>): number {
  return y * CELLS_PER_AXIS + x;
}

export function getCellTile(cellId: number): Tile {
  return {
    z: ROUTING_CELL_ZOOM,
    x: cellId % CELLS_PER_AXIS,
    y: Math.floor(cellId / CELLS_PER_AXIS),
  };
}
