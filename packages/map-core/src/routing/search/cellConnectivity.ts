import { CELLS_PER_AXIS } from '../cellGrid';
import type { RoadGraph } from '../graph/RoadGraph';

export function getCellDistance(firstId: number, secondId: number): number {
  return Math.hypot(
    (firstId % CELLS_PER_AXIS) - (secondId % CELLS_PER_AXIS),
    Math.floor(firstId / CELLS_PER_AXIS) -
      Math.floor(secondId / CELLS_PER_AXIS),
  );
}

/**
 * Whether any chain of cells with roads between them joins two cells. Without landmarks this spares
 * a search of the whole network when, for example, the destination is on an island. It grows both
 * sides towards each other, so it ends as soon as the smaller side is exhausted.
 */
export async function areCellsLinked(
  roadGraph: RoadGraph,
  firstId: number,
  secondId: number,
): Promise<boolean> {
  const sides = [firstId, secondId].map(id => ({
    start: id,
    seen: new Set([id]),
    open: [id],
    missing: [] as number[],
  }));
  for (let turn = 0; ; turn++) {
    const side = sides[turn % 2];
    const other = sides[1 - (turn % 2)];
    const cellId = side.open
      .sort(
        (first, second) =>
          getCellDistance(second, other.start) -
          getCellDistance(first, other.start),
      )
      .pop();
    if (cellId === undefined) {
      side.missing.forEach(id => roadGraph.missingCellIds.add(id));
      return false;
    }
    await roadGraph.yieldIfDue();
    const linkedIds = await roadGraph.cache.loadLinkedCellIds(cellId);
    if (!linkedIds) {
      side.missing.push(cellId);
      continue;
    }
    if (other.seen.has(cellId)) {
      return true;
    }
    for (const linkedId of linkedIds.filter(id => !side.seen.has(id))) {
      side.seen.add(linkedId);
      side.open.push(linkedId);
    }
  }
}
