import type { LatLng } from '@okolo/map-core/geo';
import type { OsmRelation, OsmWay } from '@okolo/map-core/osm';
import {
  decodePolyline,
  type Route,
  type TravelMode,
} from '@okolo/map-core/routing';
import type { RoadSource } from '../../src/osm/roadNetwork/roadSource';
import { listWayPoints } from '../../src/osm/roadNetwork/wayPoints';

interface WayNode {
  way: OsmWay;
  index: number;
}

/** A stretch of a route along one way. */
interface Move {
  way: OsmWay;
  isForward: boolean;
  endNodeId: number;
}

function getPointKey({ lat, lng }: LatLng) {
  return `${Math.round(lat * 1e5)},${Math.round(lng * 1e5)}`;
}

function isAgainstOneWay({ way: { tags }, isForward }: Move, mode: TravelMode) {
  const hasException = Object.entries(tags).some(([key, value]) =>
    mode === 'bicycle'
      ? key === 'oneway:bicycle' ||
        /^cycleway.*oneway$/.test(key) ||
        value?.startsWith('opposite')
      : /^oneway:(motor|vehicle)/.test(key),
  );
  const oneway =
    tags.oneway ??
    (tags.junction === 'roundabout' || tags.highway === 'motorway'
      ? 'yes'
      : 'no');
  return !hasException && oneway === (isForward ? '-1' : 'yes');
}

/** Whether the moves from `start` on break `relation`, whose `from` way is that of the first. */
function breaksRestriction(
  { tags, members }: OsmRelation,
  moves: (Move | null)[],
  start: number,
) {
  const via = members.filter(member => member.role === 'via');
  const viaWayIds = via
    .filter(member => member.type === 'way')
    .map(member => member.id);
  const toWayId = members.find(member => member.role === 'to')?.id;
  let index = start + 1;
  while (viaWayIds.includes(moves[index]?.way.id ?? 0)) {
    index++;
  }
  const travelledIds = moves.slice(start, index).map(move => move?.way.id);
  const hasFollowedVia =
    viaWayIds.length > 0
      ? viaWayIds.every(id => travelledIds.includes(id))
      : moves[start]?.endNodeId === via[0]?.id;
  const next = moves[index];
  return (
    hasFollowedVia &&
    next &&
    (next.way.id === toWayId) === tags.restriction?.startsWith('no_')
  );
}

/**
 * Matches a route's polyline to the raw OpenStreetMap ways and lists the one-ways and restrictions
 * that it breaks. It shares no rule with the importer.
 */
export class TrafficRuleChecker {
  private readonly nodesByPoint = new Map<string, WayNode[]>();
  private readonly restrictionsByFromWay = new Map<number, OsmRelation[]>();

  constructor({ ways, restrictions }: RoadSource) {
    for (const way of ways) {
      listWayPoints(way).forEach((point, index) => {
        const key = getPointKey(point);
        this.nodesByPoint.set(key, [
          ...(this.nodesByPoint.get(key) ?? []),
          { way, index },
        ]);
      });
    }
    // A way shorter than the polyline's precision cannot be seen in a route.
    const wayIds = new Set(
      ways
        .filter(way => new Set(listWayPoints(way).map(getPointKey)).size > 1)
        .map(way => way.id),
    );
    for (const relation of restrictions) {
      const from = relation.members.find(member => member.role === 'from');
      const isComplete = relation.members.every(
        member => member.type !== 'way' || wayIds.has(member.id),
      );
      if (
        from &&
        isComplete &&
        relation.tags.type === 'restriction' &&
        relation.tags.restriction
      ) {
        this.restrictionsByFromWay.set(from.id, [
          ...(this.restrictionsByFromWay.get(from.id) ?? []),
          relation,
        ]);
      }
    }
  }

  /** Null where the points match no way or several. */
  private listMoves(route: Route): (Move | null)[] {
    const nodeLists = decodePolyline(route.polyline)
      .slice(1, -1)
      .map(point => this.nodesByPoint.get(getPointKey(point)) ?? []);
    return nodeLists.slice(1).map((ends, index) => {
      const moves = nodeLists[index].flatMap(start =>
        ends
          .filter(end => end.way === start.way)
          .map(({ way, index: endIndex }) => ({
            way,
            isForward: endIndex > start.index,
            endNodeId: way.nodeIds[endIndex],
          })),
      );
      return moves.length === 1 &&
        moves[0].way.nodeIds[0] !== moves[0].way.nodeIds.at(-1)
        ? moves[0]
        : null;
    });
  }

  listViolations(route: Route, mode: TravelMode): string[] {
    const moves = this.listMoves(route);
    return moves.flatMap((move, index) => {
      const restrictions = (
        this.restrictionsByFromWay.get(move?.way.id ?? 0) ?? []
      ).filter(
        ({ tags }) =>
          !tags.except?.includes(
            { car: 'motorcar', motorbike: 'motorcycle' }[mode as string] ??
              mode,
          ),
      );
      return [
        ...(move && isAgainstOneWay(move, mode) ? [`way/${move.way.id}`] : []),
        ...restrictions
          .filter(relation => breaksRestriction(relation, moves, index))
          .map(({ id }) => `relation/${id}`),
      ];
    });
  }
}
