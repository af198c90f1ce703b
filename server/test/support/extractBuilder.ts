import { offsetPoint, type LatLng } from '@okolo/map-core/geo';
import type { OsmTags } from '@okolo/map-core/osm';
import type { OsmElements } from '../../dev/osm/writePbf';

/** Metres east and north of the builder's origin. */
export type Offset = [eastM: number, northM: number];

/** Inland, and far from any world city. */
export const INLAND_ORIGIN = { lat: 42.6, lng: 43.5 };

export function createSquare([eastM, northM]: Offset, sizeM: number): Offset[] {
  return [
    [eastM, northM],
    [eastM + sizeM, northM],
    [eastM + sizeM, northM + sizeM],
    [eastM, northM + sizeM],
    [eastM, northM],
  ];
}

/** Builds elements for `importElements`. Ways share a node where they share an offset. */
export class ExtractBuilder implements OsmElements {
  nodes: NonNullable<OsmElements['nodes']> = [];
  ways: NonNullable<OsmElements['ways']> = [];
  relations: NonNullable<OsmElements['relations']> = [];
  private readonly vertexIds = new Map<string, number>();

  constructor(private readonly origin: LatLng = INLAND_ORIGIN) {}

  addNode(id: number, offset: Offset, tags: OsmTags) {
    this.nodes.push({ id, ...offsetPoint(this.origin, ...offset), tags });
    return this;
  }

  addWay(id: number, offsets: Offset[], tags: OsmTags = {}) {
    this.ways.push({
      id,
      nodeIds: offsets.map(offset => this.getVertexId(offset)),
      tags,
    });
    return this;
  }

  addMultipolygon(
    id: number,
    { outer, inner = [] }: { outer: number[]; inner?: number[] },
    tags: OsmTags,
  ) {
    const members = Object.entries({ outer, inner }).flatMap(([role, wayIds]) =>
      wayIds.map(wayId => ({ type: 'way' as const, id: wayId, role })),
    );
    this.relations.push({
      id,
      members,
      tags: { type: 'multipolygon', ...tags },
    });
    return this;
  }

  /** Removes a node that ways refer to, as clipping does. */
  removeVertex(offset: Offset) {
    this.nodes = this.nodes.filter(
      node => node.id !== this.vertexIds.get(String(offset)),
    );
    return this;
  }

  private getVertexId(offset: Offset) {
    if (!this.vertexIds.has(String(offset))) {
      const id = 1_000_000 + this.vertexIds.size;
      this.vertexIds.set(String(offset), id);
      this.addNode(id, offset, {});
    }
    return this.vertexIds.get(String(offset))!;
  }
}
