import type { OsmTags } from '@okolo/map-core/osm';
import type { OsmElements } from '../../osm/writePbf';
import { getTownPoint } from '../sampleTown';

/** Metres east and north of the town centre. */
export type Point = [eastM: number, northM: number];
/** Georgian, English and Russian. */
export type Name = readonly [local: string, en: string, ru: string];

/** OpenStreetMap's ids are below 10^11. */
const FIRST_ID = 10 ** 15;
const OCCUPANCY_CELL_M = 2;

export function createNameTags([local, en, ru]: Name): OsmTags {
  return { name: local, 'name:ka': local, 'name:en': en, 'name:ru': ru };
}

export function measureDistanceM(
  [firstEast, firstNorth]: Point,
  [secondEast, secondNorth]: Point,
): number {
  return Math.hypot(secondEast - firstEast, secondNorth - firstNorth);
}

export function interpolatePoint(
  from: Point,
  to: Point,
  fraction: number,
): Point {
  return [
    from[0] + (to[0] - from[0]) * fraction,
    from[1] + (to[1] - from[1]) * fraction,
  ];
}

/** Points on an ellipse, counterclockwise from the east. `roughness` makes the outline irregular. */
export function createRing(
  [east, north]: Point,
  eastRadiusM: number,
  northRadiusM = eastRadiusM,
  roughness = 0,
): Point[] {
  return Array.from({ length: 32 }, (_, index) => {
    const angle = (index / 32) * 2 * Math.PI;
    const scale =
      1 +
      roughness *
        (Math.sin(3 * angle + east) + 0.5 * Math.sin(5 * angle + north));
    return [
      east + Math.cos(angle) * eastRadiusM * scale,
      north + Math.sin(angle) * northRadiusM * scale,
    ];
  });
}

function isInsideRing([east, north]: Point, ring: Point[]): boolean {
  const crossings = ring.filter((from, index) => {
    const to = ring[(index + 1) % ring.length];
    return (
      from[1] > north !== to[1] > north &&
      east <
        from[0] + ((north - from[1]) / (to[1] - from[1])) * (to[0] - from[0])
    );
  });
  return crossings.length % 2 === 1;
}

/** Collects the elements, and tracks which ground is occupied. */
export class TownBuilder {
  readonly elements: Required<Omit<OsmElements, 'relations'>> = {
    nodes: [],
    ways: [],
  };
  private readonly nodeIdByPosition = new Map<string, number>();
  private readonly occupiedCells = new Set<number>();
  private randomState = 7;

  /** A seeded value in [0, 1), from the Park-Miller generator. */
  getRandom(): number {
    this.randomState = (this.randomState * 48271) % 2147483647;
    return this.randomState / 2147483647;
  }

  selectRandom<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.getRandom() * items.length)];
  }

  /** Ways that pass through the same point share its node, which makes it a junction. */
  addNode(point: Point, tags?: OsmTags): number {
    const position = point
      .map(coordinate => Math.round(coordinate * 10))
      .join();
    const id =
      this.nodeIdByPosition.get(position) ??
      FIRST_ID + this.elements.nodes.length;
    const index = id - FIRST_ID;
    this.nodeIdByPosition.set(position, id);
    this.elements.nodes[index] = {
      id,
      ...getTownPoint(...point),
      tags: tags ?? this.elements.nodes[index]?.tags,
    };
    return id;
  }

  addWay(points: Point[], tags: OsmTags): void {
    this.elements.ways.push({
      id: FIRST_ID + this.elements.ways.length,
      nodeIds: points.map(point => this.addNode(point)),
      tags,
    });
  }

  addArea(ring: Point[], tags: OsmTags): void {
    this.addWay([...ring, ring[0]], tags);
  }

  occupyArea(ring: Point[]): void {
    this.listCells(ring).forEach(cell => this.occupiedCells.add(cell));
  }

  occupyLine(points: Point[], halfWidthM: number): void {
    for (const [index, to] of points.slice(1).entries()) {
      const from = points[index];
      const scale = halfWidthM / measureDistanceM(from, to);
      const [east, north] = [
        (from[1] - to[1]) * scale,
        (to[0] - from[0]) * scale,
      ];
      this.occupyArea([
        [from[0] + east, from[1] + north],
        [to[0] + east, to[1] + north],
        [to[0] - east, to[1] - north],
        [from[0] - east, from[1] - north],
      ]);
    }
  }

  isAreaFree(ring: Point[]): boolean {
    return !this.listCells(ring).some(cell => this.occupiedCells.has(cell));
  }

  private listCells(ring: Point[]): number[] {
    const columns = ring.map(([east]) => Math.round(east / OCCUPANCY_CELL_M));
    const rows = ring.map(([, north]) => Math.round(north / OCCUPANCY_CELL_M));
    const [lastColumn, firstRow, lastRow] = [
      Math.max(...columns),
      Math.min(...rows),
      Math.max(...rows),
    ];
    const cells: number[] = [];
    for (let column = Math.min(...columns); column <= lastColumn; column++) {
      for (let row = firstRow; row <= lastRow; row++) {
        if (
          isInsideRing(
            [column * OCCUPANCY_CELL_M, row * OCCUPANCY_CELL_M],
            ring,
          )
        ) {
          cells.push(column * 10_000 + row);
        }
      }
    }
    return cells;
  }
}
