export type OsmTags = Record<string, string | undefined>;
export type OsmElementType = 'node' | 'way' | 'relation';

export interface OsmNode {
  id: number;
  lat: number;
  lng: number;
  tags: OsmTags;
}

export interface OsmWay {
  id: number;
  nodeIds: number[];
  /** `lng, lat` pairs in the order of `nodeIds`. Both are NaN for a node that the extract lacks. */
  coordinates: Float64Array;
  tags: OsmTags;
}

export interface OsmRelationMember {
  type: OsmElementType;
  id: number;
  role: string;
}

export interface OsmRelation {
  id: number;
  members: OsmRelationMember[];
  tags: OsmTags;
}
