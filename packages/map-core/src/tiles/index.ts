// The schema of the vector tiles. Land is the background, and the sea is `water` of class `ocean`.

/** Clients overzoom beyond this level. */
export const MAXIMUM_TILE_ZOOM = 14;

export type WaterClass = 'ocean' | 'lake' | 'river' | 'pool';
export type WaterwayClass = 'river' | 'canal' | 'stream';

/** In drawing order, which is also the order of the features in a tile. */
export const LANDCOVER_CLASSES = [
  'residential',
  'commercial',
  'industrial',
  'airport',
  'farmland',
  'school',
  'hospital',
  'park',
  'cemetery',
  'grass',
  'scrub',
  'forest',
  'wetland',
  'rock',
  'ice',
  'sand',
  'sport',
  'parking',
] as const;
export type LandcoverClass = (typeof LANDCOVER_CLASSES)[number];

export type RoadClass =
  | 'motorway'
  | 'trunk'
  | 'primary'
  | 'secondary'
  | 'tertiary'
  | 'minor'
  | 'service'
  | 'pedestrian'
  | 'track'
  | 'cycleway'
  | 'path'
  | 'steps'
  | 'rail'
  | 'tram'
  | 'ferry'
  | 'aerialway'
  | 'runway'
  | 'pier';

export const LOCALITY_KINDS = [
  'country',
  'city',
  'town',
  'village',
  'hamlet',
  'district',
  'neighbourhood',
  'island',
] as const;
export type LocalityKind = (typeof LOCALITY_KINDS)[number];

export type LabelClass = LocalityKind | 'water' | 'park';

/** Properties by layer. Named features of `road`, `waterway` and `label` also have those of `createTileNameProperties`. */
export interface TileLayerProperties {
  /** Polygons. */
  landcover: { class: LandcoverClass };
  /** Polygons, drawn above `landcover`. */
  water: { class: WaterClass };
  /** Lines. */
  waterway: { class: WaterwayClass };
  /** Polygons, drawn above `water` and below `road`. */
  pavement: { class: 'pedestrian' | 'pier' | 'bridge' | 'runway' };
  /** Polygons, at MAXIMUM_TILE_ZOOM only. */
  building: Record<string, never>;
  /** Lines. A one-way road runs in the direction of its geometry. `ref` is the road number. */
  road: {
    class: RoadClass;
    link?: true;
    structure?: 'bridge' | 'tunnel';
    oneway?: true;
    ref?: string;
  };
  /** Lines: borders between countries. */
  boundary: Record<string, never>;
  /** Points. `rank` runs from 0 to 100, and a lower rank takes precedence. */
  label: { class: LabelClass; rank: number; capital?: true };
  /** Points, at MAXIMUM_TILE_ZOOM only. */
  housenumber: { number: string };
}

export type TileLayer = keyof TileLayerProperties;

export const TILE_LAYERS = [
  'landcover',
  'water',
  'waterway',
  'pavement',
  'building',
  'road',
  'boundary',
  'label',
  'housenumber',
] as const satisfies TileLayer[];
