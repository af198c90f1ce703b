import {
  computeBbox,
  getBboxCenter,
  type Bbox,
  type LatLng,
} from '@okolo/map-core/geo';
import type {
  OsmNode,
  OsmRelation,
  OsmTags,
  OsmWay,
} from '@okolo/map-core/osm';
import polylabel from 'polylabel';
import type { ElementStore } from '../pbf/elementStore';
import {
  computePolygonAreaM2,
  isInsideRing,
  toLatLng,
  type Line,
  type Polygon,
  type Position,
} from './measure';
import { closeRing, joinWays, nestRings } from './rings';

/** An element with its geometry. A closed way has both `lines` and `polygons`, and its tags decide which applies. */
export interface OsmShape {
  sourceRef: string;
  tags: OsmTags;
  /** The location of a node, or any one vertex. */
  position: Position;
  /** A way, split where the extract lacks its nodes. */
  lines: Line[];
  /** Largest first. */
  polygons: Polygon[];
  isClipped: boolean;
}

const UNITS_PER_DEGREE = 1e7;
const LABEL_PRECISION_RATIO = 0.02;

function splitAtMissingNodes(coordinates: Float64Array): Line[] {
  const lines: Line[] = [[]];
  for (let index = 0; index < coordinates.length; index += 2) {
    if (Number.isNaN(coordinates[index])) {
      lines.push([]);
    } else {
      lines[lines.length - 1].push([
        coordinates[index],
        coordinates[index + 1],
      ]);
    }
  }
  return lines;
}

export function createNodeShape({ id, lat, lng, tags }: OsmNode): OsmShape {
  return {
    sourceRef: `node/${id}`,
    tags,
    position: [lng, lat],
    lines: [],
    polygons: [],
    isClipped: false,
  };
}

/** Null when the extract has none of the way's nodes. */
export function createWayShape({
  id,
  nodeIds,
  coordinates,
  tags,
}: OsmWay): OsmShape | null {
  const parts = splitAtMissingNodes(coordinates);
  const isClipped = parts.length > 1;
  const positions = isClipped ? parts.flat() : parts[0];
  if (positions.length === 0) {
    return null;
  }
  const ring =
    nodeIds[0] === nodeIds[nodeIds.length - 1] ? closeRing(positions) : null;
  return {
    sourceRef: `way/${id}`,
    tags,
    position: positions[0],
    lines: parts.filter(part => part.length > 1),
    polygons: ring ? [[ring]] : [],
    isClipped,
  };
}

/** Null unless the relation is an area of which the extract has enough to draw. */
export function createRelationShape(
  { id, members, tags }: OsmRelation,
  store: ElementStore,
): OsmShape | null {
  if (tags.type !== 'multipolygon' && tags.type !== 'boundary') {
    return null;
  }
  const wayMembers = members.filter(({ type }) => type === 'way');
  const ways = [...new Set(wayMembers.map(member => member.id))].map(wayId =>
    store.findWayNodeIds(wayId),
  );
  const chains = joinWays(
    ways.flatMap(way => (way && way.length > 1 ? [way] : [])),
  );
  const chainParts = chains.map(nodeIds =>
    splitAtMissingNodes(store.getCoordinates(nodeIds)),
  );
  const rings = chainParts
    .map(parts => closeRing(parts.flat()))
    .filter(ring => ring !== null);
  const isClipped =
    ways.includes(null) || chainParts.some(parts => parts.length > 1);

  // Without its outer ring, a hole would be drawn as the area itself.
  const holeNodeIds = new Set(
    wayMembers
      .filter(({ role }) => isClipped && role === 'inner')
      .flatMap(member => store.findWayNodeIds(member.id) ?? []),
  );
  const holePositions = new Set(
    splitAtMissingNodes(store.getCoordinates([...holeNodeIds]))
      .flat()
      .map(String),
  );
  const polygons = nestRings(rings).filter(
    ([outerRing]) =>
      !outerRing.every(position => holePositions.has(String(position))),
  );
  if (polygons.length === 0) {
    return null;
  }
  return {
    sourceRef: `relation/${id}`,
    tags,
    position: polygons[0][0][0],
    lines: [],
    polygons,
    isClipped,
  };
}

export function computeShapeAreaM2({ polygons }: OsmShape): number {
  return polygons.reduce(
    (areaM2, polygon) => areaM2 + computePolygonAreaM2(polygon),
    0,
  );
}

export function computePolygonBbox([outerRing]: Polygon): Bbox {
  return computeBbox(outerRing.map(toLatLng));
}

/** The centre of the polygon's bounds, or the point farthest from its edges when that centre is outside. */
export function computeInteriorPoint(polygon: Polygon): LatLng {
  const bbox = computePolygonBbox(polygon);
  const center = getBboxCenter(bbox);
  const [outerRing, ...holes] = polygon;
  const isInside = (ring: Line): boolean =>
    isInsideRing([center.lng, center.lat], ring);
  if (isInside(outerRing) && !holes.some(isInside)) {
    return center;
  }
  const size = Math.max(bbox[2] - bbox[0], bbox[3] - bbox[1]);
  const [lng, lat] = polylabel(
    polygon,
    Math.max(size * LABEL_PRECISION_RATIO, 1 / UNITS_PER_DEGREE),
  );
  return { lat, lng };
}

/** The point that stands for the shape, at OpenStreetMap's precision. */
export function computeShapePoint({
  position,
  lines,
  polygons,
}: OsmShape): LatLng {
  const { lat, lng } =
    polygons.length > 0
      ? computeInteriorPoint(polygons[0])
      : toLatLng(
          lines.length > 0
            ? lines[0][Math.floor(lines[0].length / 2)]
            : position,
        );
  return {
    lat: Math.round(lat * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
    lng: Math.round(lng * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
  };
}
