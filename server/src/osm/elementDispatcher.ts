import type { OsmElementType, OsmRelation, OsmTags } from '@okolo/map-core/osm';
import {
  createNodeShape,
  createRelationShape,
  createWayShape,
  type OsmShape,
} from './geometry/shape';
import type { ImportStage } from './importStage';
import { ElementStore } from './pbf/elementStore';
import { InvalidExtractError } from './pbf/invalidExtractError';
import type { PbfElement } from './pbf/readElementBlocks';

export type ElementConsumer = Pick<
  ImportStage,
  'addNode' | 'addWay' | 'addRelation' | 'addShape'
>;

const TYPE_ORDER: Record<OsmElementType, number> = {
  node: 0,
  way: 1,
  relation: 2,
};

/** Fewer untagged nodes than this are too small a sample to detect truncation. */
const MINIMUM_SAMPLE_SIZE = 1000;

/** PostgreSQL cannot store U+0000, and OpenStreetMap does not allow it. */
function removeNullCharacters(tags: OsmTags): OsmTags {
  for (const key in tags) {
    if (key.includes('\0') || tags[key]?.includes('\0')) {
      delete tags[key];
    }
  }
  return tags;
}

/** Validates the elements of an extract, resolves their geometry and passes them to the consumers. */
export class ElementDispatcher {
  private readonly store = new ElementStore();
  private previousType: OsmElementType = 'node';
  private previousId = 0;
  private untaggedNodeCount = 0;
  private nodeReferenceCount = 0;

  constructor(private readonly consumers: ElementConsumer[]) {}

  dispatchElements(elements: PbfElement[]): void {
    for (const element of elements) {
      this.assertOrdered(element);
      const tags = element.tags && removeNullCharacters(element.tags);
      if (element.type === 'node') {
        this.dispatchNode(element.id, element.lat, element.lon, tags);
      } else if (element.type === 'way') {
        this.dispatchWay(element.id, element.refs, tags);
      } else {
        const members = element.members.map(({ type, ref, role }) => ({
          type,
          id: ref,
          role,
        }));
        this.dispatchRelation({ id: element.id, members, tags: tags ?? {} });
      }
    }
  }

  assertComplete(): void {
    // The format has no end marker, so a file cut between two blocks shows only by its unused nodes.
    if (
      this.untaggedNodeCount >= MINIMUM_SAMPLE_SIZE &&
      this.nodeReferenceCount < this.untaggedNodeCount
    ) {
      throw new InvalidExtractError(
        `the file is truncated: it has ${this.untaggedNodeCount} untagged nodes, and its ways use at most ${this.nodeReferenceCount}`,
      );
    }
  }

  private assertOrdered({ type, id }: PbfElement): void {
    if (id <= 0 || !Number.isSafeInteger(id)) {
      throw new InvalidExtractError(
        `${type} id must be between 1 and 2^53, received ${id}; run "osmium renumber"`,
      );
    }
    const isOrdered =
      type === this.previousType
        ? id > this.previousId
        : TYPE_ORDER[type] > TYPE_ORDER[this.previousType];
    if (!isOrdered) {
      throw new InvalidExtractError(
        `${type}/${id} follows ${this.previousType}/${this.previousId}; run "osmium sort"`,
      );
    }
    this.previousType = type;
    this.previousId = id;
  }

  private dispatchNode(
    id: number,
    lat: number,
    lng: number,
    tags?: OsmTags,
  ): void {
    if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) {
      throw new InvalidExtractError(
        `node/${id} has the invalid location ${lat}, ${lng}`,
      );
    }
    this.store.addNode(id, lat, lng);
    if (!tags) {
      this.untaggedNodeCount++;
      return;
    }
    const node = { id, lat, lng, tags };
    this.consumers.forEach(consumer => consumer.addNode?.(node));
    this.dispatchShape(createNodeShape(node));
  }

  private dispatchWay(id: number, nodeIds: number[], tags?: OsmTags): void {
    this.store.addWay(id, nodeIds);
    this.nodeReferenceCount += nodeIds.length;
    const way = {
      id,
      nodeIds,
      coordinates: this.store.getCoordinates(nodeIds),
      tags: tags ?? {},
    };
    this.consumers.forEach(consumer => consumer.addWay?.(way));
    this.dispatchShape(tags ? createWayShape(way) : null);
  }

  private dispatchRelation(relation: OsmRelation): void {
    this.consumers.forEach(consumer => consumer.addRelation?.(relation));
    this.dispatchShape(createRelationShape(relation, this.store));
  }

  private dispatchShape(shape: OsmShape | null): void {
    if (shape) {
      this.consumers.forEach(consumer => consumer.addShape?.(shape));
    }
  }
}
