import type { LatLng } from '@okolo/map-core/geo';
import {
  encodeCell,
  NEIGHBOUR_OFFSETS,
  UNITS_PER_DEGREE,
  type CellEdge,
  type CellNode,
  type CellTurn,
} from '@okolo/map-core/routing';
import {
  computeExitBearing,
  computeLengthM,
  cutAtCellBorders,
  roundPoint,
  simplifyLine,
} from './edgeGeometry';
import { buildNetworkEdges, type NetworkEdge } from './networkEdges';
import { compileBannedPaths } from './restrictionCopies';
import { indexExits, listBannedPaths } from './restrictions';
import type { RoadSource } from './roadSource';

/** The side of the squares by which edges are ordered within a cell is 2^5 units, about 35 m. */
const ORDER_PRECISION_BITS = 5;
const ORDER_BIT_COUNT = 9;

interface CellDraft {
  id: number;
  edges: PlacedEdge[];
  bannedTurns: CellTurn[];
  nodesById: Map<number, CellNode>;
}

interface PlacedEdge extends CellEdge {
  cell: CellDraft;
  wayId: number;
}

function toUnits(points: LatLng[]): number[] {
  const coordinates: number[] = [];
  for (const { lat, lng } of points) {
    coordinates.push(
      Math.round(lat * UNITS_PER_DEGREE),
      Math.round(lng * UNITS_PER_DEGREE),
    );
  }
  return coordinates;
}

/** The position of a point on a Z-order curve, along which neighbours are mostly near each other. */
function getZOrder([lat, lng]: number[]): number {
  let order = 0;
  for (
    let bit = ORDER_PRECISION_BITS + ORDER_BIT_COUNT - 1;
    bit >= ORDER_PRECISION_BITS;
    bit--
  ) {
    order = (order << 2) | (((lat >> bit) & 1) << 1) | ((lng >> bit) & 1);
  }
  return order;
}

/** Orders ways spatially, and keeps the edges of each way together. */
function sortEdges(edges: PlacedEdge[]): PlacedEdge[] {
  let order = 0;
  return edges
    .map((edge, index) => {
      order =
        edges[index - 1]?.wayId === edge.wayId
          ? order
          : getZOrder(edge.coordinates);
      return { edge, order };
    })
    .sort((first, second) => first.order - second.order)
    .map(({ edge }) => edge);
}

class CellPartition {
  readonly cells = new Map<number, CellDraft>();
  private readonly borderCountsByPoint = new Map<string, number>();

  private getCell(id: number): CellDraft {
    const cell = this.cells.get(id) ?? {
      id,
      edges: [],
      bannedTurns: [],
      nodesById: new Map(),
    };
    this.cells.set(id, cell);
    return cell;
  }

  private getNode(cell: CellDraft, nodeId: number): CellNode {
    const node = cell.nodesById.get(nodeId) ?? {};
    cell.nodesById.set(nodeId, node);
    return node;
  }

  private takeBorderOrdinal({ lat, lng }: LatLng): number {
    const ordinal = this.borderCountsByPoint.get(`${lat},${lng}`) ?? 0;
    this.borderCountsByPoint.set(`${lat},${lng}`, ordinal + 1);
    return ordinal;
  }

  /** Returns the pieces of `edge` in its order. Controls and signs stay with the piece at their end of it. */
  addEdge(edge: NetworkEdge, originalPieces?: PlacedEdge[]): PlacedEdge[] {
    const pieces = cutAtCellBorders(simplifyLine(edge.points).map(roundPoint));
    const ordinals = pieces
      .slice(1)
      .map(piece => this.takeBorderOrdinal(piece.points[0]));
    const [startBearing, endBearing] = [0, 1].map(direction =>
      computeExitBearing(edge.points, direction),
    );
    return pieces.map(({ cellId, points }, index) => {
      const cell = this.getCell(cellId);
      const isFirst = index === 0;
      const isLast = index === pieces.length - 1;
      const createBorderNode = (otherIndex: number): CellNode => ({
        border: {
          neighbourIndex: NEIGHBOUR_OFFSETS.indexOf(
            pieces[otherIndex].cellId - cellId,
          ),
          ordinal: ordinals[Math.min(index, otherIndex)],
        },
      });
      const piece: PlacedEdge = {
        cell,
        wayId: edge.wayId,
        nodes: [
          isFirst
            ? this.getNode(cell, edge.nodeIds[0])
            : createBorderNode(index - 1),
          isLast
            ? this.getNode(cell, edge.nodeIds[1])
            : createBorderNode(index + 1),
        ],
        coordinates: toUnits(points),
        // Rounding up keeps the straight line between the nodes a lower bound.
        lengthDm: Math.ceil(computeLengthM(points) * 10),
        bearings: [startBearing, endBearing],
        roads: edge.roads,
        label: edge.label,
        controls: [
          isLast ? edge.controls[0] : undefined,
          isFirst ? edge.controls[1] : undefined,
        ],
        signs: [
          edge.signs[0] && {
            ...edge.signs[0],
            lanes: isLast ? edge.signs[0].lanes : undefined,
          },
          edge.signs[1] && {
            ...edge.signs[1],
            lanes: isFirst ? edge.signs[1].lanes : undefined,
          },
        ],
        original: originalPieces?.[index],
      };
      cell.edges.push(piece);
      return piece;
    });
  }
}

/** Returns the encoded cells by id. Equal roads give equal bytes, whatever lies in other cells. */
export function buildCells(source: RoadSource): Map<number, Uint8Array> {
  const edges = buildNetworkEdges(source);
  const exits = indexExits(edges, source.restrictions);
  const bannedTurns = compileBannedPaths(
    listBannedPaths(source.restrictions, edges, exits),
    edges,
    exits,
  );

  const partition = new CellPartition();
  const piecesByEdge = new Map<NetworkEdge, PlacedEdge[]>();
  for (const edge of edges) {
    piecesByEdge.set(
      edge,
      partition.addEdge(edge, edge.original && piecesByEdge.get(edge.original)),
    );
  }
  const getFirstPiece = (directedEdge: number): PlacedEdge =>
    piecesByEdge.get(edges[directedEdge >> 1])!.at(directedEdge & 1 ? -1 : 0)!;
  for (const { from, to, modeMask } of bannedTurns) {
    getFirstPiece(to).cell.bannedTurns.push({
      from: getFirstPiece(from ^ 1),
      fromDirection: from & 1,
      to: getFirstPiece(to),
      toDirection: to & 1,
      modeMask,
    });
  }
  return new Map(
    [...partition.cells.values()].map(cell => [
      cell.id,
      encodeCell(sortEdges(cell.edges), cell.bannedTurns),
    ]),
  );
}
