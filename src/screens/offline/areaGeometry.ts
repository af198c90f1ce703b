import {
  Coverage,
  parseChunkId,
  traceCellOutlines,
} from '@okolo/map-core/chunks';
import {
  computeBbox,
  getTileBbox,
  type Bbox,
  type Tile,
} from '@okolo/map-core/geo';
import type { MapPolygon } from '../../components/map';
import { listChunksInCoverage } from '../../offline/storage/installPlan';
import type { InstalledChunk, OfflineArea } from '../../offline/storage/types';

function listCells(chunks: { id: string }[]): Tile[] {
  return chunks
    .map(({ id }) => parseChunkId(id))
    .flatMap(({ layer, tile }) => (layer === 'base' ? [tile] : []));
}

export function createCoveragePolygons(
  chunks: { id: string }[],
  color: MapPolygon['color'],
): MapPolygon[] {
  return traceCellOutlines(listCells(chunks)).map((ring, index) => ({
    id: `${color}-${index}`,
    rings: [ring],
    color,
  }));
}

export function mergeBboxes(bboxes: Bbox[]): Bbox {
  return computeBbox(
    bboxes.flatMap(([west, south, east, north]) => [
      { lat: south, lng: west },
      { lat: north, lng: east },
    ]),
  );
}

/** The bounds of the cells of `chunks`, which must include one. */
export function getCoverageBbox(chunks: { id: string }[]): Bbox {
  return mergeBboxes(listCells(chunks).map(getTileBbox));
}

export function listAreaChunks(
  chunks: InstalledChunk[],
  area: OfflineArea,
): InstalledChunk[] {
  return listChunksInCoverage(chunks, new Coverage(area.bboxes));
}

/** The tile with the densest places, which is usually a town centre, or else the cell with the most data. */
export function findBusiestTile(chunks: InstalledChunk[]): Tile | null {
  const keys = chunks
    .map(({ id, unpackedSizeBytes }) => ({
      ...parseChunkId(id),
      unpackedSizeBytes,
    }))
    .sort(
      (first, second) =>
        second.tile.z - first.tile.z ||
        second.unpackedSizeBytes - first.unpackedSizeBytes,
    );
  return (
    (
      keys.find(({ layer }) => layer === 'places') ??
      keys.find(({ layer }) => layer === 'base')
    )?.tile ?? null
  );
}
