import type { OsmTags } from '@okolo/map-core/osm';
import { RoadClass, type TravelMode } from '@okolo/map-core/routing';

export interface Highway {
  roadClass: number;
  /** The modes that may use it when no access tag says otherwise. */
  modes: TravelMode[];
  /** Average motor speeds outside and inside towns, for a road without a speed limit. */
  ruralKmh: number;
  urbanKmh: number;
  /** Cost factors. */
  motor: number;
  bicycle: number;
  foot: number;
}

const MOTOR: TravelMode[] = ['car', 'motorbike'];
const ALL: TravelMode[] = ['car', 'motorbike', 'bicycle', 'foot'];
const UNPOWERED: TravelMode[] = ['bicycle', 'foot'];
const FOOT: TravelMode[] = ['foot'];

// prettier-ignore
const HIGHWAYS = new Map<string | undefined, Highway>(Object.entries({
  motorway:       { roadClass: RoadClass.Motorway,  modes: MOTOR,     ruralKmh: 110, urbanKmh: 95, motor: 1,    bicycle: 4,    foot: 4 },
  motorway_link:  { roadClass: RoadClass.Motorway,  modes: MOTOR,     ruralKmh: 55,  urbanKmh: 50, motor: 1,    bicycle: 4,    foot: 4 },
  trunk:          { roadClass: RoadClass.Trunk,     modes: ALL,       ruralKmh: 80,  urbanKmh: 55, motor: 1,    bicycle: 2.6,  foot: 1.4 },
  trunk_link:     { roadClass: RoadClass.Trunk,     modes: ALL,       ruralKmh: 50,  urbanKmh: 40, motor: 1,    bicycle: 2.6,  foot: 1.4 },
  primary:        { roadClass: RoadClass.Primary,   modes: ALL,       ruralKmh: 68,  urbanKmh: 42, motor: 1,    bicycle: 2,    foot: 1.15 },
  primary_link:   { roadClass: RoadClass.Primary,   modes: ALL,       ruralKmh: 42,  urbanKmh: 32, motor: 1,    bicycle: 2,    foot: 1.15 },
  secondary:      { roadClass: RoadClass.Secondary, modes: ALL,       ruralKmh: 56,  urbanKmh: 38, motor: 1.08, bicycle: 1.6,  foot: 1.1 },
  secondary_link: { roadClass: RoadClass.Secondary, modes: ALL,       ruralKmh: 38,  urbanKmh: 30, motor: 1.08, bicycle: 1.6,  foot: 1.1 },
  tertiary:       { roadClass: RoadClass.Tertiary,  modes: ALL,       ruralKmh: 46,  urbanKmh: 33, motor: 1.18, bicycle: 1.3,  foot: 1.05 },
  tertiary_link:  { roadClass: RoadClass.Tertiary,  modes: ALL,       ruralKmh: 32,  urbanKmh: 26, motor: 1.18, bicycle: 1.3,  foot: 1.05 },
  unclassified:   { roadClass: RoadClass.Street,    modes: ALL,       ruralKmh: 36,  urbanKmh: 28, motor: 1.25, bicycle: 1.15, foot: 1.05 },
  road:           { roadClass: RoadClass.Street,    modes: ALL,       ruralKmh: 25,  urbanKmh: 22, motor: 1.3,  bicycle: 1.2,  foot: 1.05 },
  residential:    { roadClass: RoadClass.Street,    modes: ALL,       ruralKmh: 28,  urbanKmh: 24, motor: 1.3,  bicycle: 1.1,  foot: 1 },
  living_street:  { roadClass: RoadClass.Street,    modes: ALL,       ruralKmh: 10,  urbanKmh: 10, motor: 1.3,  bicycle: 1.15, foot: 1 },
  service:        { roadClass: RoadClass.Service,   modes: ALL,       ruralKmh: 18,  urbanKmh: 15, motor: 1.4,  bicycle: 1.2,  foot: 1.05 },
  track:          { roadClass: RoadClass.Track,     modes: ALL,       ruralKmh: 12,  urbanKmh: 10, motor: 2.5,  bicycle: 1.15, foot: 1 },
  busway:         { roadClass: RoadClass.Service,   modes: [],        ruralKmh: 30,  urbanKmh: 25, motor: 1.2,  bicycle: 1.2,  foot: 1.2 },
  cycleway:       { roadClass: RoadClass.Cycleway,  modes: UNPOWERED, ruralKmh: 10,  urbanKmh: 10, motor: 2,    bicycle: 1,    foot: 1.15 },
  path:           { roadClass: RoadClass.Path,      modes: UNPOWERED, ruralKmh: 10,  urbanKmh: 10, motor: 2,    bicycle: 1.2,  foot: 1 },
  bridleway:      { roadClass: RoadClass.Path,      modes: FOOT,      ruralKmh: 10,  urbanKmh: 10, motor: 2,    bicycle: 1.5,  foot: 1.2 },
  pedestrian:     { roadClass: RoadClass.Path,      modes: FOOT,      ruralKmh: 8,   urbanKmh: 8,  motor: 2,    bicycle: 1.3,  foot: 1 },
  footway:        { roadClass: RoadClass.Path,      modes: FOOT,      ruralKmh: 8,   urbanKmh: 8,  motor: 2,    bicycle: 1.3,  foot: 1 },
  corridor:       { roadClass: RoadClass.Path,      modes: FOOT,      ruralKmh: 5,   urbanKmh: 5,  motor: 2,    bicycle: 2,    foot: 1.2 },
  platform:       { roadClass: RoadClass.Path,      modes: FOOT,      ruralKmh: 5,   urbanKmh: 5,  motor: 2,    bicycle: 2,    foot: 1.2 },
  elevator:       { roadClass: RoadClass.Path,      modes: FOOT,      ruralKmh: 5,   urbanKmh: 5,  motor: 2,    bicycle: 2,    foot: 1.5 },
  steps:          { roadClass: RoadClass.Path,      modes: FOOT,      ruralKmh: 5,   urbanKmh: 5,  motor: 2,    bicycle: 4,    foot: 1.1 },
}));

// prettier-ignore
const FERRY: Highway = { roadClass: RoadClass.Ferry, modes: ALL, ruralKmh: 15, urbanKmh: 15, motor: 1, bicycle: 1, foot: 1 };
const DRIVEWAY_SERVICES = ['driveway', 'parking_aisle', 'drive-through'];

/** Undefined for a way that is not part of the road network, such as a proposed road. */
export function findHighway(tags: OsmTags): Highway | undefined {
  if (tags.route === 'ferry') {
    return FERRY;
  }
  const highway = HIGHWAYS.get(tags.highway);
  if (
    highway?.roadClass === RoadClass.Service &&
    DRIVEWAY_SERVICES.includes(tags.service ?? '')
  ) {
    return {
      ...highway,
      roadClass: RoadClass.Driveway,
      motor: 2,
      bicycle: 1.5,
    };
  }
  return highway;
}
