// A later layer wins label collisions, so the order runs from house numbers up to countries.
import type { LabelClass, RoadClass } from '../tiles';
import {
  hasClass,
  interpolateByZoom,
  selectTileLayer,
  type Expression,
  type Layer,
} from './expressions';
import { FONT_STACKS, type FontStack } from './fonts';
import { createNameField } from './nameField';
import type { MapPalette } from './palette';
import { STREET_CLASSES } from './roadLayers';

/** Routes and polygons are drawn below this layer, so that they cover no label. */
export const FIRST_LABEL_LAYER_ID = 'one-way-arrow';

interface PointLabelStyle {
  classes: LabelClass[];
  zooms: [minimum: number, maximum: number];
  color: keyof MapPalette['label'];
  font: FontStack;
  sizes: Record<number, number | Expression>;
}

const { regular, bold } = FONT_STACKS;

function enlargeCapital(size: number): Expression {
  return ['case', ['has', 'capital'], size * 1.15, size];
}

// prettier-ignore
const POINT_LABEL_STYLES: PointLabelStyle[] = [
  { classes: ['park'], zooms: [13, 24], color: 'park', font: regular, sizes: { 13: 10.5, 17: 12.5 } },
  { classes: ['water'], zooms: [0, 24], color: 'water', font: regular, sizes: { 3: 11, 16: 13 } },
  { classes: ['neighbourhood', 'hamlet'], zooms: [13, 17], color: 'district', font: bold, sizes: { 13: 10.5, 16: 13 } },
  { classes: ['district', 'island'], zooms: [11, 16], color: 'district', font: bold, sizes: { 11: 11, 15: 14 } },
  { classes: ['village'], zooms: [10, 16], color: 'locality', font: regular, sizes: { 10: 11, 15: 15 } },
  { classes: ['town'], zooms: [6, 14.5], color: 'locality', font: bold, sizes: { 6: 10.5, 13: 16 } },
  { classes: ['city'], zooms: [3, 14], color: 'locality', font: bold, sizes: { 3: enlargeCapital(10.5), 7: enlargeCapital(13), 12: enlargeCapital(19) } },
  { classes: ['country'], zooms: [0, 8], color: 'district', font: bold, sizes: { 1: 10, 4: 13, 7: 18 } },
];

const STREET_LABEL_STYLES: { classes: RoadClass[]; minzoom: number }[] = [
  { classes: ['service', 'path', 'track', 'cycleway', 'steps'], minzoom: 17 },
  { classes: ['minor', 'pedestrian'], minzoom: 14.5 },
  { classes: ['tertiary', 'secondary'], minzoom: 13.5 },
  { classes: ['primary', 'trunk', 'motorway'], minzoom: 12.5 },
];

function createTextPaint(
  palette: MapPalette,
  color: keyof MapPalette['label'],
): Extract<Layer, { type: 'symbol' }>['paint'] {
  return {
    'text-color': palette.label[color],
    'text-halo-color': color === 'water' ? palette.water : palette.halo,
    'text-halo-width': 1.5,
    'text-halo-blur': 0.3,
  };
}

export function createLabelLayers(
  palette: MapPalette,
  nameLanguage: string,
): Layer[] {
  const createField = (color: keyof MapPalette['label']): Expression =>
    createNameField(
      nameLanguage,
      color === 'water' || color === 'park'
        ? palette.label[color]
        : palette.label.secondary,
    );

  return [
    {
      id: FIRST_LABEL_LAYER_ID,
      type: 'symbol',
      ...selectTileLayer('road'),
      minzoom: 16,
      filter: ['all', ['has', 'oneway'], hasClass(STREET_CLASSES)],
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 140,
        'icon-image': 'one-way',
        'icon-size': interpolateByZoom({ 16: 0.22, 19: 0.36 }),
      },
    },
    {
      id: 'house-number',
      type: 'symbol',
      ...selectTileLayer('housenumber'),
      minzoom: 17,
      layout: {
        'text-field': ['get', 'number'],
        'text-font': [regular],
        'text-size': interpolateByZoom({ 17: 9.5, 19: 12 }),
        'text-padding': 4,
      },
      paint: { 'text-color': palette.label.houseNumber },
    },
    {
      id: 'waterway-label',
      type: 'symbol',
      ...selectTileLayer('waterway'),
      minzoom: 12,
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 400,
        'text-field': createField('water'),
        'text-font': [regular],
        'text-size': 11.5,
        'text-letter-spacing': 0.04,
      },
      paint: createTextPaint(palette, 'water'),
    },
    {
      id: 'road-number',
      type: 'symbol',
      ...selectTileLayer('road'),
      minzoom: 9,
      maxzoom: 14,
      filter: [
        'all',
        ['has', 'ref'],
        hasClass(['motorway', 'trunk', 'primary']),
      ],
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 450,
        'text-field': ['get', 'ref'],
        'text-font': [bold],
        'text-size': 10,
        'text-rotation-alignment': 'viewport',
        'text-padding': 20,
      },
      paint: createTextPaint(palette, 'road'),
    },
    ...STREET_LABEL_STYLES.map(({ classes, minzoom }): Layer => ({
      id: `${classes[0]}-street-label`,
      type: 'symbol',
      ...selectTileLayer('road'),
      minzoom,
      filter: hasClass(classes),
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 200,
        'text-field': createField('road'),
        'text-font': [regular],
        // MapLibre tests whether a label fits its street at the size for zoom 18.
        'text-size': interpolateByZoom({ 13: 10, 16: 11, 18: 11.5, 19: 14 }),
        'text-line-height': 1.1,
        'text-max-angle': 38,
        'text-padding': 2,
        'text-pitch-alignment': 'viewport',
      },
      paint: createTextPaint(palette, 'road'),
    })),
    ...POINT_LABEL_STYLES.map(
      ({ classes, zooms, color, font, sizes }): Layer => ({
        id: `${classes[0]}-label`,
        type: 'symbol',
        ...selectTileLayer('label'),
        minzoom: zooms[0],
        maxzoom: zooms[1],
        filter: hasClass(classes),
        layout: {
          'symbol-sort-key': ['get', 'rank'],
          'text-field': createField(color),
          'text-font': [font],
          'text-size': interpolateByZoom(sizes),
          'text-max-width': 8,
          'text-line-height': 1.15,
          'text-padding': 8,
        },
        paint: createTextPaint(palette, color),
      }),
    ),
  ];
}
