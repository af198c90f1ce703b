import {
  computeDistanceM,
  getTileAt,
  getTileBbox,
  offsetPoint,
  type LatLng,
} from '@okolo/map-core/geo';
import type { OsmTags } from '@okolo/map-core/osm';
import {
  decodePolyline,
  ROUTING_CELL_ZOOM,
  type Route,
  type RouteRequest,
  type RouteStep,
  type TravelMode,
} from '@okolo/map-core/routing';
import { beforeAll, it } from 'vitest';
import { importElements } from '../../dev/osm/importElements';
import type { OsmElements } from '../../dev/osm/writePbf';
import { startTestServer, type TestServer } from '../support/testServer';

const NODE_RADIUS_M = 2;
const IDS_PER_MAP = 1000;
const MAPS_PER_ROW = 8;

export const GEORGIA = { lat: 42.3, lng: 43.3 };
export const ENGLAND = { lat: 52.5, lng: -1.5 };

/**
 * Each letter or digit of `grid` is a node, and other characters are decoration. A way is named by
 * its nodes, and is a residential street unless its tags have `highway` or `route`.
 */
export interface MapDefinition {
  grid: string;
  ways: Record<string, OsmTags>;
  nodes?: Record<string, OsmTags>;
  /** `via` is one node or a list of ways. */
  restrictions?: {
    from: string;
    via: string | string[];
    to: string;
    tags: OsmTags;
  }[];
  /** The width of a character. A line is twice as high. */
  columnM?: number;
  location?: LatLng;
}

type RouteOptions = Omit<RouteRequest, 'mode' | 'waypoints'> & {
  heading?: number;
};

function formatStep({ maneuver, street }: RouteStep) {
  const detail =
    maneuver.roundaboutExit ??
    (maneuver.direction === 'straight' ? null : maneuver.direction);
  return [maneuver.type, detail, street?.nameLocal].filter(Boolean).join(' ');
}

export class AsciiMap {
  readonly points: Record<string, LatLng> = {};

  constructor(
    private readonly server: TestServer,
    private readonly definition: MapDefinition,
    private readonly index = 0,
  ) {
    const { grid, columnM = 50, location = GEORGIA } = definition;
    const { z, x, y } = getTileAt(location, ROUTING_CELL_ZOOM);
    const [west, , , north] = getTileBbox({
      z,
      x: x + 2 * (index % MAPS_PER_ROW),
      y: y + 2 * Math.floor(index / MAPS_PER_ROW),
    });
    const lines = grid.split('\n').filter(line => line.trim());
    const indent = Math.min(...lines.map(line => line.search(/\S/)));
    lines.forEach((line, row) => {
      for (const match of line.matchAll(/\w/g)) {
        // Every map lies across the corner of four cells, so that every test also crosses their borders.
        const column = match.index - indent - 3.3;
        this.points[match[0]] = offsetPoint(
          { lat: north, lng: west },
          column * columnM,
          (0.6 - row) * 2 * columnM,
        );
      }
    });
  }

  getElements(): Required<OsmElements> {
    const { ways, nodes = {}, restrictions = [] } = this.definition;
    const firstId = this.index * IDS_PER_MAP + 1;
    const getNodeId = (name: string) => firstId + name.charCodeAt(0);
    const getWayId = (name: string) =>
      firstId + Object.keys(ways).indexOf(name);
    const createWayMember = (name: string, role: string) => ({
      type: 'way' as const,
      id: getWayId(name),
      role,
    });
    return {
      nodes: Object.entries(this.points).map(([name, point]) => ({
        ...point,
        id: getNodeId(name),
        tags: nodes[name],
      })),
      ways: Object.entries(ways).map(([name, tags]) => ({
        id: getWayId(name),
        nodeIds: [...name].map(getNodeId),
        tags: tags.route ? tags : { highway: 'residential', ...tags },
      })),
      relations: restrictions.map(({ from, via, to, tags }, index) => ({
        id: firstId + index,
        tags: { type: 'restriction', ...tags },
        members: [
          createWayMember(from, 'from'),
          ...(typeof via === 'string'
            ? [{ type: 'node' as const, id: getNodeId(via), role: 'via' }]
            : via.map(name => createWayMember(name, 'via'))),
          createWayMember(to, 'to'),
        ],
      })),
    };
  }

  /** Each character of `waypoints` names a node. */
  requestRoutes(
    mode: TravelMode,
    waypoints: string,
    { heading, ...options }: RouteOptions = {},
  ) {
    const [origin, ...rest] = [...waypoints].map(name => this.points[name]);
    return this.server.api
      .post('/routes')
      .send({ mode, waypoints: [{ ...origin, heading }, ...rest], ...options });
  }

  async getRoute(
    mode: TravelMode,
    waypoints: string,
    options?: RouteOptions,
  ): Promise<Route> {
    return (await this.requestRoutes(mode, waypoints, options).expect(200)).body
      .routes[0];
  }

  /** The names of the nodes that the route passes, or the error code. */
  async getPath(
    mode: TravelMode,
    waypoints: string,
    options?: RouteOptions,
  ): Promise<string> {
    const { body } = await this.requestRoutes(mode, waypoints, options);
    return body.code ?? this.formatPath(body.routes[0]);
  }

  /** For example `turn left High Street` or `roundabout 2`. */
  async getSteps(mode: TravelMode, waypoints: string, options?: RouteOptions) {
    return (await this.getRoute(mode, waypoints, options)).steps.map(
      formatStep,
    );
  }

  formatPath(route: Route) {
    const line = decodePolyline(route.polyline);
    const names = line.slice(1).flatMap((end, index) => {
      const start = line[index];
      const lengthM = computeDistanceM(start, end);
      return Object.entries(this.points)
        .map(([name, point]) => ({
          name,
          fromStartM: computeDistanceM(start, point),
          toEndM: computeDistanceM(point, end),
        }))
        .filter(
          ({ fromStartM, toEndM }) =>
            Math.min(fromStartM, toEndM) < NODE_RADIUS_M ||
            fromStartM + toEndM - lengthM < 0.1,
        )
        .sort((first, second) => first.fromStartM - second.fromStartM)
        .map(({ name }) => name);
    });
    return names.filter((name, index) => name !== names[index - 1]).join('');
  }
}

/** Returns a function that declares a test on a map. All maps of a file pass through the importer as one extract. */
export async function createMapTester() {
  const server = await startTestServer();
  const maps: AsciiMap[] = [];
  beforeAll(async () => {
    const elements = maps.map(map => map.getElements());
    await importElements(server.context, {
      nodes: elements.flatMap(({ nodes }) => nodes),
      ways: elements.flatMap(({ ways }) => ways),
      relations: elements.flatMap(({ relations }) => relations),
    });
  });
  return (
    name: string,
    definition: MapDefinition,
    runTest: (map: AsciiMap) => Promise<void>,
  ) => {
    const map = new AsciiMap(server, definition, maps.length);
    maps.push(map);
    it(name, () => runTest(map));
  };
}
