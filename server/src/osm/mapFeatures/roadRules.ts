import type { OsmTags } from '@okolo/map-core/osm';
import { MAXIMUM_TILE_ZOOM, type RoadClass } from '@okolo/map-core/tiles';
import { encodeLines, MERCATOR_SRID } from '../geometry/ewkb';
import { toLatLng } from '../geometry/measure';
import type { OsmShape } from '../geometry/shape';
import { createValueLookup, splitValues } from '../tagValues';
import {
  createNameProperties,
  isUnderground,
  type MapFeature,
} from './mapFeature';

const CLASSES_BY_HIGHWAY = createValueLookup<RoadClass>({
  motorway: ['motorway', 'motorway_link'],
  trunk: ['trunk', 'trunk_link'],
  primary: ['primary', 'primary_link'],
  secondary: ['secondary', 'secondary_link'],
  tertiary: ['tertiary', 'tertiary_link'],
  minor: ['residential', 'unclassified', 'living_street', 'road'],
  service: ['service', 'busway', 'raceway'],
  pedestrian: ['pedestrian'],
  track: ['track'],
  cycleway: ['cycleway'],
  path: ['path', 'footway', 'bridleway'],
  steps: ['steps'],
});

const CLASSES_BY_TAG = {
  railway: createValueLookup<RoadClass>({
    rail: ['rail', 'narrow_gauge'],
    tram: ['tram', 'light_rail', 'subway', 'monorail', 'funicular'],
  }),
  route: createValueLookup<RoadClass>({ ferry: ['ferry'] }),
  aerialway: createValueLookup<RoadClass>({
    aerialway: ['cable_car', 'gondola', 'chair_lift', 'mixed_lift'],
  }),
  aeroway: createValueLookup<RoadClass>({
    runway: ['runway'],
    service: ['taxiway'],
  }),
  man_made: createValueLookup<RoadClass>({
    pier: ['pier', 'breakwater', 'groyne'],
  }),
};

/** In drawing order. */
const MIN_ZOOMS: Record<RoadClass, number> = {
  ferry: 10,
  pier: 14,
  runway: 11,
  path: 14,
  steps: 14,
  cycleway: 14,
  track: 13,
  service: 14,
  pedestrian: 13,
  minor: 12,
  tertiary: 10,
  secondary: 9,
  primary: 8,
  trunk: 6,
  motorway: 6,
  tram: 13,
  rail: 10,
  aerialway: 12,
};
const DRAWING_ORDER = Object.keys(MIN_ZOOMS);
const MAJOR_CLASSES: RoadClass[] = [
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
];
const ONEWAY_CLASSES: RoadClass[] = [...MAJOR_CLASSES, 'minor', 'service'];
const MAJOR_DETAIL_ZOOM = 13;
const LINK_MIN_ZOOM = 11;

export function findHighwayClass(tags: OsmTags): RoadClass | undefined {
  return CLASSES_BY_HIGHWAY.get(tags.highway);
}

function findRoadClass(tags: OsmTags): RoadClass | undefined {
  return (
    findHighwayClass(tags) ??
    CLASSES_BY_TAG.railway.get(tags.railway) ??
    CLASSES_BY_TAG.route.get(tags.route) ??
    CLASSES_BY_TAG.aerialway.get(tags.aerialway) ??
    CLASSES_BY_TAG.aeroway.get(tags.aeroway) ??
    CLASSES_BY_TAG.man_made.get(tags.man_made)
  );
}

function findStructure(tags: OsmTags): 'bridge' | 'tunnel' | undefined {
  if (isUnderground(tags) && tags.tunnel !== 'building_passage') {
    return 'tunnel';
  }
  return tags.bridge && tags.bridge !== 'no' ? 'bridge' : undefined;
}

function isOneway(tags: OsmTags): boolean {
  return (
    ['yes', '1', 'true', '-1'].includes(tags.oneway ?? '') ||
    (tags.junction === 'roundabout' && tags.oneway !== 'no')
  );
}

export function createRoadFeature({
  tags,
  lines,
  polygons,
  position,
}: OsmShape): MapFeature | null {
  const roadClass = lines.length > 0 && findRoadClass(tags);
  if (
    !roadClass ||
    tags.area === 'yes' ||
    tags.indoor === 'yes' ||
    (roadClass === 'pier' && polygons.length > 0)
  ) {
    return null;
  }
  const structure = findStructure(tags);
  if (roadClass === 'tram' && structure === 'tunnel') {
    return null;
  }
  const isMajor = MAJOR_CLASSES.includes(roadClass);
  const isLink = tags.highway?.endsWith('_link');
  const isSiding = roadClass === 'rail' && tags.service !== undefined;
  return {
    layer: 'road',
    minZoom: isSiding
      ? MAXIMUM_TILE_ZOOM
      : Math.max(MIN_ZOOMS[roadClass], isLink ? LINK_MIN_ZOOM : 0),
    sortKey: DRAWING_ORDER.indexOf(roadClass),
    properties: {
      class: roadClass,
      link: isLink || undefined,
      structure: structure === 'tunnel' ? structure : undefined,
      ref: isMajor && !isLink ? splitValues(tags.ref)[0] : undefined,
    },
    details: {
      minZoom: isMajor ? MAJOR_DETAIL_ZOOM : MAXIMUM_TILE_ZOOM,
      properties: {
        structure,
        oneway:
          (ONEWAY_CLASSES.includes(roadClass) && isOneway(tags)) || undefined,
        // The name of a railway is that of its line, which would label every track.
        ...(tags.railway && !tags.highway
          ? {}
          : createNameProperties(tags, toLatLng(position))),
      },
    },
    geometry: encodeLines(
      tags.oneway === '-1' ? lines.map(line => [...line].reverse()) : lines,
      MERCATOR_SRID,
    ),
  };
}
