// Converts a MapScene to the GeoJSON sources that sceneLayers.ts draws.
import type {
  Feature,
  FeatureCollection,
  Geometry,
  Point,
  Position,
} from 'geojson';
import { computeDistanceM, type LatLng } from '../geo';
import { getMetresPerPoint } from './camera';
import type { MapScene, MapUserMarker, MapWaypoint } from './features';
import {
  DESTINATION_MARKER,
  getPinAppearance,
  listRouteLabels,
} from './markers';

/** The zoom at which a feature's `accuracyRadius` is in points. */
export const ACCURACY_REFERENCE_ZOOM = 20;

/** The part of the scene that each source is made from. */
export const SCENE_SOURCE_INPUTS = {
  polygons: 'polygons',
  accuracy: 'userMarker',
  routes: 'routes',
  routeLabels: 'routes',
  pins: 'clusters',
  waypoints: 'waypoints',
  user: 'userMarker',
} as const satisfies Record<string, keyof MapScene>;

export type SceneSourceId = keyof typeof SCENE_SOURCE_INPUTS;

export const PRESSABLE_SOURCE_IDS: SceneSourceId[] = [
  'pins',
  'routes',
  'routeLabels',
];

export function toPosition({ lat, lng }: LatLng): [number, number] {
  return [lng, lat];
}

function createFeature(geometry: Geometry, properties: object): Feature {
  return { type: 'Feature', geometry, properties };
}

function createPoint(location: LatLng, properties: object): Feature {
  return createFeature(
    { type: 'Point', coordinates: toPosition(location) },
    properties,
  );
}

function closeRing(ring: LatLng[]): Position[] {
  return [...ring, ...ring.slice(0, 1)].map(toPosition);
}

function createWaypointFeature({
  kind,
  location,
  label = '',
}: MapWaypoint): Feature {
  return createPoint(
    location,
    kind === 'destination'
      ? { shape: 'drop', ...DESTINATION_MARKER }
      : { image: kind === 'origin' ? 'origin' : 'disc-navy', label },
  );
}

function createUserFeature({
  kind,
  location,
  heading,
  accuracyM,
}: MapUserMarker): Feature {
  return createPoint(location, {
    kind,
    heading: heading ?? 0,
    accuracyRadius:
      (accuracyM ?? 0) /
      getMetresPerPoint(location.lat, ACCURACY_REFERENCE_ZOOM),
  });
}

function listFeatures(sourceId: SceneSourceId, scene: MapScene): Feature[] {
  switch (sourceId) {
    case 'polygons':
      return scene.polygons.map(({ rings, color }) =>
        createFeature(
          { type: 'Polygon', coordinates: rings.map(closeRing) },
          { color },
        ),
      );
    case 'routes':
      // MapLibre Native rejects the whole source when a line has fewer than two points.
      return scene.routes
        .filter(route => route.points.length > 1)
        .map(({ id, points, isAlternative = false }) =>
          createFeature(
            { type: 'LineString', coordinates: points.map(toPosition) },
            { routeId: id, isAlternative },
          ),
        );
    case 'routeLabels':
      return listRouteLabels(scene.routes).map(({ location, ...properties }) =>
        createPoint(location, { shape: 'pill', ...properties }),
      );
    case 'pins':
      return scene.clusters.map((cluster, order) =>
        createPoint(cluster.pin.location, {
          pinId: cluster.pin.id,
          order,
          ...getPinAppearance(cluster),
        }),
      );
    case 'waypoints':
      return scene.waypoints.map(createWaypointFeature);
    case 'accuracy':
    case 'user':
      return scene.userMarker ? [createUserFeature(scene.userMarker)] : [];
  }
}

export function createSceneData(
  sourceId: SceneSourceId,
  scene: MapScene,
): FeatureCollection {
  return { type: 'FeatureCollection', features: listFeatures(sourceId, scene) };
}

export type PressTarget = { kind: 'pin' | 'route'; id: string };

/** Of the features under a finger: the pin nearest to `location`, otherwise a route, an alternative first. */
export function findPressTarget(
  features: Feature[],
  location: LatLng,
): PressTarget | null {
  const getDistanceM = ({ geometry }: Feature): number => {
    const [lng, lat] = (geometry as Point).coordinates;
    return computeDistanceM(location, { lat, lng });
  };
  const [pin] = features
    .filter(feature => feature.properties?.pinId)
    .sort((first, second) => getDistanceM(first) - getDistanceM(second));
  if (pin) {
    return { kind: 'pin', id: pin.properties?.pinId };
  }
  const routes = features.filter(feature => feature.properties?.routeId);
  const route =
    routes.find(feature => feature.properties?.isAlternative !== false) ??
    routes[0];
  return route ? { kind: 'route', id: route.properties?.routeId } : null;
}
