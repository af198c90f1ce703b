import type { RoadClass } from '../tiles';
import {
  hasClass,
  interpolateByZoom,
  matchClass,
  selectTileLayer,
  type Expression,
  type Layer,
} from './expressions';
import type { MapPalette, RoadColors } from './palette';

const WIDTH_ZOOMS = [6, 10, 13, 15, 18, 20];
const CASING_WIDTHS = [0, 0.4, 0.9, 1.4, 2, 3];
const LINK_WIDTH_RATIO = 0.6;

interface StreetStyle {
  color: keyof RoadColors;
  /** In points, at each of WIDTH_ZOOMS. */
  widths: number[];
}

/** In drawing order. */
// prettier-ignore
const STREET_STYLES = {
  service:    { color: 'street',     widths: [0,   0,   0.3, 1.8, 8,  22] },
  pedestrian: { color: 'pedestrian', widths: [0,   0,   0.6, 3,   13, 36] },
  minor:      { color: 'street',     widths: [0,   0.2, 1.1, 4.2, 17, 48] },
  tertiary:   { color: 'street',     widths: [0,   0.6, 2.2, 6,   21, 58] },
  secondary:  { color: 'main',       widths: [0.2, 1,   2.8, 6.5, 23, 64] },
  primary:    { color: 'main',       widths: [0.5, 1.4, 3.4, 7.5, 25, 70] },
  trunk:      { color: 'motorway',   widths: [0.8, 1.8, 3.6, 7.5, 26, 72] },
  motorway:   { color: 'motorway',   widths: [1,   2.2, 4,   8,   28, 78] },
} satisfies Partial<Record<RoadClass, StreetStyle>>;

export const STREET_CLASSES = Object.keys(STREET_STYLES);

type Structure = 'tunnel' | 'ground' | 'bridge';

function matchStreet(
  getValue: (style: StreetStyle, index: number) => string | number,
  fallback: string | number,
): Expression {
  return matchClass(
    Object.fromEntries(
      Object.entries(STREET_STYLES).map(([roadClass, style], index) => [
        roadClass,
        getValue(style, index),
      ]),
    ),
    fallback,
  );
}

function createStreetWidth(hasCasing: boolean): Expression {
  const stops = WIDTH_ZOOMS.map((zoom, index): [number, Expression] => [
    zoom,
    [
      '+',
      hasCasing ? CASING_WIDTHS[index] : 0,
      [
        '*',
        matchStreet(style => style.widths[index], 0),
        ['case', ['has', 'link'], LINK_WIDTH_RATIO, 1],
      ],
    ],
  ]);
  return interpolateByZoom(Object.fromEntries(stops), 1.4);
}

function hasStructure(structure: Structure): Expression {
  return ['==', ['coalesce', ['get', 'structure'], 'ground'], structure];
}

function createStreetLayers(
  palette: MapPalette,
  structure: Structure,
): Layer[] {
  return [true, false].map((isCasing): Layer => {
    const colors = isCasing ? palette.roadCasing : palette.road;
    // A round cap on a bridge's casing would be drawn across the road that it joins.
    const hasRoundCap =
      structure === 'ground' || (structure === 'bridge' && !isCasing);
    return {
      id: `street-${structure}${isCasing ? '-casing' : ''}`,
      type: 'line',
      ...selectTileLayer('road'),
      filter: ['all', hasClass(STREET_CLASSES), hasStructure(structure)],
      layout: {
        'line-cap': hasRoundCap ? 'round' : 'butt',
        'line-join': 'round',
        'line-sort-key': matchStreet((_, index) => index, 0),
      },
      paint: {
        'line-color': matchStreet(style => colors[style.color], colors.street),
        'line-width': createStreetWidth(isCasing),
        'line-opacity': structure === 'tunnel' ? 0.3 : 1,
      },
    };
  });
}

function createLineLayer(
  id: string,
  classes: RoadClass[],
  minzoom: number,
  paint: Extract<Layer, { type: 'line' }>['paint'],
): Layer {
  return {
    id,
    type: 'line',
    ...selectTileLayer('road'),
    minzoom,
    filter: ['all', hasClass(classes), ['!', hasStructure('tunnel')]],
    layout: { 'line-join': 'round' },
    paint,
  };
}

export function createRoadLayers(palette: MapPalette): Layer[] {
  return [
    ...createStreetLayers(palette, 'tunnel'),
    createLineLayer('ferry', ['ferry'], 8, {
      'line-color': palette.ferry,
      'line-width': 1,
      'line-dasharray': [4, 3],
    }),
    createLineLayer('runway', ['runway'], 10, {
      'line-color': palette.runway,
      'line-width': interpolateByZoom({ 10: 1, 14: 8, 18: 60 }, 1.6),
    }),
    createLineLayer('pier', ['pier'], 13, {
      'line-color': palette.pavement,
      'line-width': interpolateByZoom({ 13: 0.5, 15: 2, 19: 18 }, 1.6),
    }),
    createLineLayer('path', ['path', 'track', 'cycleway'], 14, {
      'line-color': matchClass({ cycleway: palette.cycleway }, palette.path),
      'line-width': interpolateByZoom({ 14: 0.5, 16: 0.9, 19: 2.2 }, 1.3),
      'line-opacity': interpolateByZoom({ 14: 0.3, 17: 0.9 }),
      'line-dasharray': [2.5, 1.5],
    }),
    createLineLayer('steps', ['steps'], 15, {
      'line-color': palette.path,
      'line-width': interpolateByZoom({ 15: 1.5, 19: 8 }, 1.4),
      'line-dasharray': [0.3, 0.35],
    }),
    ...createStreetLayers(palette, 'ground'),
    createLineLayer('rail', ['rail', 'tram', 'aerialway'], 10, {
      'line-color': palette.rail,
      'line-width': interpolateByZoom({
        10: matchClass({ rail: 0.6 }, 0),
        18: matchClass({ rail: 1.8 }, 1),
      }),
    }),
    createLineLayer('rail-ties', ['rail'], 14, {
      'line-color': palette.rail,
      'line-width': interpolateByZoom({ 14: 3, 18: 7 }),
      'line-dasharray': [0.2, 3],
    }),
    ...createStreetLayers(palette, 'bridge'),
  ];
}
