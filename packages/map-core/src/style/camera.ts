// Camera arithmetic in Web Mercator, so that every map library frames a target in the same way.
import {
  computeDistanceM,
  EARTH_RADIUS_M,
  projectToMercator,
  RADIANS_PER_DEGREE,
  unprojectFromMercator,
  wrapDegrees,
  type Bbox,
  type LatLng,
} from '../geo';

export const MINIMUM_MAP_ZOOM = 1;
export const MAXIMUM_MAP_ZOOM = 19;

const WORLD_SIZE_AT_ZOOM_0 = 512;
const DEFAULT_MAXIMUM_FIT_ZOOM = 17;
/** Room for a marker that stands on the edge of a fitted box, in points. */
const FIT_MARGIN = { x: 32, y: 48 };
const MINIMUM_FIT_SIZE = 48;
/** An animation over more than this shows only tiles that have not loaded. */
const MAXIMUM_ANIMATION = { zoomLevels: 6, points: 3000 };

export interface MapCamera {
  /** The point in the middle of the area inside the padding. */
  center: LatLng;
  /** The world is 512 points wide at zoom 0. */
  zoom: number;
  /** Degrees clockwise from north. */
  bearing: number;
  /** Degrees from looking straight down. */
  pitch: number;
}

/** The edges of the map that other views cover, in points. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapSize {
  width: number;
  height: number;
}

/** What a camera leaves out stays as it is. A box is shown north up. */
export type CameraTarget =
  | (Partial<MapCamera> & { center: LatLng })
  | { bbox: Bbox; maximumZoom?: number };

export function getWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

export function getMetresPerPoint(lat: number, zoom: number): number {
  return (
    (2 * Math.PI * EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE)) /
    getWorldSize(zoom)
  );
}

function clampZoom(zoom: number, maximumZoom = MAXIMUM_MAP_ZOOM): number {
  return Math.max(MINIMUM_MAP_ZOOM, Math.min(maximumZoom, zoom));
}

function projectBbox([west, south, east, north]: Bbox): MapSize & {
  x: number;
  y: number;
} {
  const northWest = projectToMercator({ lat: north, lng: west });
  const southEast = projectToMercator({
    lat: south,
    lng: west <= east ? east : east + 360,
  });
  return {
    ...northWest,
    width: southEast.x - northWest.x,
    height: southEast.y - northWest.y,
  };
}

/** Wraps the longitudes of a map library's bounds, which run past ±180 near the antimeridian. */
export function normalizeBbox([west, south, east, north]: Bbox): Bbox {
  if (east - west >= 360) {
    return [-180, south, 180, north];
  }
  return [wrapDegrees(west), south, -wrapDegrees(-east), north];
}

function unprojectBbox(
  left: number,
  top: number,
  right: number,
  bottom: number,
): Bbox {
  const northWest = unprojectFromMercator(left, top);
  const southEast = unprojectFromMercator(right, bottom);
  return normalizeBbox([
    northWest.lng,
    southEast.lat,
    southEast.lng,
    northWest.lat,
  ]);
}

export function resolveCameraTarget(
  target: CameraTarget,
  current: Omit<MapCamera, 'center'>,
  size: MapSize,
  padding: MapPadding,
): MapCamera {
  if ('center' in target) {
    return {
      center: { lat: target.center.lat, lng: target.center.lng },
      zoom: clampZoom(target.zoom ?? current.zoom),
      bearing: target.bearing ?? current.bearing,
      pitch: target.pitch ?? current.pitch,
    };
  }
  const box = projectBbox(target.bbox);
  const width = size.width - padding.left - padding.right - 2 * FIT_MARGIN.x;
  const height = size.height - padding.top - padding.bottom - 2 * FIT_MARGIN.y;
  const worldSize = Math.min(
    Math.max(width, MINIMUM_FIT_SIZE) / box.width,
    Math.max(height, MINIMUM_FIT_SIZE) / box.height,
  );
  const center = unprojectFromMercator(
    box.x + box.width / 2,
    box.y + box.height / 2,
  );
  return {
    center: { lat: center.lat, lng: wrapDegrees(center.lng) },
    zoom: clampZoom(
      Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0),
      target.maximumZoom ?? DEFAULT_MAXIMUM_FIT_ZOOM,
    ),
    bearing: 0,
    pitch: 0,
  };
}

export function isDistantCamera(from: MapCamera, to: MapCamera): boolean {
  const metresPerPoint = getMetresPerPoint(
    to.center.lat,
    Math.min(from.zoom, to.zoom),
  );
  return (
    Math.abs(from.zoom - to.zoom) > MAXIMUM_ANIMATION.zoomLevels ||
    computeDistanceM(from.center, to.center) / metresPerPoint >
      MAXIMUM_ANIMATION.points
  );
}

/** The bounds of the whole view. Pitch is ignored. */
export function computeViewBbox(
  { center, zoom, bearing }: MapCamera,
  size: MapSize,
  padding: MapPadding,
): Bbox {
  const origin = projectToMercator(center);
  const left = -(size.width + padding.left - padding.right) / 2;
  const top = -(size.height + padding.top - padding.bottom) / 2;
  const cosine = Math.cos(bearing * RADIANS_PER_DEGREE) / getWorldSize(zoom);
  const sine = Math.sin(bearing * RADIANS_PER_DEGREE) / getWorldSize(zoom);
  const corners = [left, left + size.width].flatMap(x =>
    [top, top + size.height].map(y => ({ x, y })),
  );
  const xs = corners.map(({ x, y }) => origin.x + x * cosine - y * sine);
  const ys = corners.map(({ x, y }) => origin.y + x * sine + y * cosine);
  return unprojectBbox(
    Math.min(...xs),
    Math.min(...ys),
    Math.max(...xs),
    Math.max(...ys),
  );
}

/** The part of a north-up view's `bbox` that lies inside `padding`. */
export function insetBbox(
  bbox: Bbox,
  size: MapSize,
  padding: MapPadding,
): Bbox {
  const { x, y, width, height } = projectBbox(bbox);
  return unprojectBbox(
    x + (width * padding.left) / size.width,
    y + (height * padding.top) / size.height,
    x + width * (1 - padding.right / size.width),
    y + height * (1 - padding.bottom / size.height),
  );
}
