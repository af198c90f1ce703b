import type { Tile } from '../geo';

export function getAncestorTile({ z, x, y }: Tile, zoom: number): Tile {
  return { z: zoom, x: x >> (z - zoom), y: y >> (z - zoom) };
}

export function listDescendantTiles({ z, x, y }: Tile, zoom: number): Tile[] {
  const side = 2 ** (zoom - z);
  return Array.from({ length: side * side }, (_, index) => ({
    z: zoom,
    x: x * side + (index % side),
    y: y * side + Math.floor(index / side),
  }));
}
