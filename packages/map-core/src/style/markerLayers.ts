// The scene's symbol layers. They lie above the base map's labels, so MapLibre places them first
// and drops any street label that would collide with them.
import { matchMarkerColor, type Expression, type Layer } from './expressions';
import { FONT_STACKS } from './fonts';
import { MARKER_COLORS, type ColorScheme } from './markerColors';
import {
  BADGE,
  DISC,
  DROP,
  ICON_IMAGE_PIXELS,
  MARKER_IMAGE_SCALE,
  PILL,
  PIN_LABEL,
} from './markerGeometry';
import { formatTwoNames } from './nameField';
import { MAP_PALETTES, MARKER_WHITE } from './palette';

type SymbolLayer = Extract<Layer, { type: 'symbol' }>;

const IMAGE_LAYOUT: SymbolLayer['layout'] = {
  'icon-size': 1 / MARKER_IMAGE_SCALE,
  'icon-allow-overlap': true,
  'icon-padding': 0,
};

const TEXT_LAYOUT: SymbolLayer['layout'] = {
  'text-font': [FONT_STACKS.bold],
  'text-allow-overlap': true,
};

function hasShape(shape: string): Expression {
  return ['==', ['get', 'shape'], shape];
}

/** A coloured body with a white icon whose centre is `elevation` points above the location. */
export function createBodyLayers(
  source: string,
  shape: 'disc' | 'drop',
): Layer[] {
  const isDrop = shape === 'drop';
  const iconScale = (isDrop ? DROP : DISC).iconSize / ICON_IMAGE_PIXELS;
  const common = { type: 'symbol', source, filter: hasShape(shape) } as const;
  // `icon-offset` is in pixels of the image.
  return [
    {
      ...common,
      id: `${source}-${shape}`,
      layout: {
        ...IMAGE_LAYOUT,
        'icon-image': ['concat', `${shape}-`, ['get', 'color']],
        'icon-anchor': isDrop ? 'bottom' : 'center',
        'icon-offset': [0, isDrop ? DROP.tipInset * MARKER_IMAGE_SCALE : 0],
      },
    },
    {
      ...common,
      id: `${source}-${shape}-icon`,
      layout: {
        ...IMAGE_LAYOUT,
        'icon-image': ['get', 'icon'],
        'icon-size': iconScale,
        'icon-offset': [0, isDrop ? -DROP.headElevation / iconScale : 0],
      },
    },
  ];
}

export function createPillLayer(source: string, isRequired: boolean): Layer {
  return {
    id: `${source}-pill`,
    type: 'symbol',
    source,
    filter: hasShape('pill'),
    layout: {
      ...TEXT_LAYOUT,
      'text-field': ['get', 'label'],
      'text-size': PILL.fontSize,
      'text-max-width': 20,
      'text-allow-overlap': isRequired,
      'icon-allow-overlap': isRequired,
      'icon-image': ['concat', 'pill-', ['get', 'pillColor']],
      'icon-text-fit': 'both',
      'icon-text-fit-padding': [8, PILL.paddingX + 3, 8, PILL.paddingX + 3],
    },
    paint: {
      'text-color': [
        'match',
        ['get', 'pillColor'],
        'white',
        MARKER_COLORS.navy.light,
        MARKER_WHITE,
      ],
    },
  };
}

export function createBadgeLayer(source: string): Layer {
  const imageOffset = BADGE.offset * MARKER_IMAGE_SCALE;
  const textOffset = BADGE.offset / BADGE.fontSize;
  return {
    id: `${source}-badge`,
    type: 'symbol',
    source,
    filter: ['has', 'count'],
    layout: {
      ...IMAGE_LAYOUT,
      ...TEXT_LAYOUT,
      'icon-image': 'badge',
      'icon-offset': [imageOffset, -imageOffset],
      'icon-ignore-placement': true,
      'text-field': ['get', 'count'],
      'text-size': BADGE.fontSize,
      'text-offset': [textOffset, -textOffset],
      'text-ignore-placement': true,
    },
    paint: { 'text-color': MARKER_WHITE },
  };
}

export function createPinLabelLayers(colorScheme: ColorScheme): Layer[] {
  const palette = MAP_PALETTES[colorScheme];
  const layout: SymbolLayer['layout'] = {
    'text-field': formatTwoNames(
      ['get', 'title'],
      ['get', 'subtitle'],
      palette.label.secondary,
    ),
    'text-font': [FONT_STACKS.bold],
    'text-size': PIN_LABEL.fontSize,
    'text-max-width': PIN_LABEL.maximumWidth / PIN_LABEL.fontSize,
    'text-line-height': 1.15,
    'text-padding': 1,
  };
  const paint: SymbolLayer['paint'] = {
    'text-color': matchMarkerColor(colorScheme),
    'text-halo-color': palette.halo,
    'text-halo-width': 1.5,
  };
  const common = { type: 'symbol', source: 'pins', paint } as const;
  return [
    {
      ...common,
      id: 'pins-disc-label',
      filter: hasShape('disc'),
      layout: {
        ...layout,
        'symbol-sort-key': ['get', 'order'],
        'text-variable-anchor': ['left', 'right', 'top', 'bottom'],
        'text-radial-offset': (DISC.imageSize / 2 + 2) / PIN_LABEL.fontSize,
        'text-justify': 'auto',
      },
    },
    {
      ...common,
      id: 'pins-drop-label',
      filter: hasShape('drop'),
      layout: {
        ...layout,
        'text-anchor': 'top',
        'text-offset': [0, 0.65],
        'text-size': PIN_LABEL.fontSize + 1,
      },
    },
  ];
}

export const USER_LAYERS: Layer[] = [
  {
    id: 'user-marker',
    type: 'symbol',
    source: 'user',
    layout: {
      ...IMAGE_LAYOUT,
      'icon-image': ['get', 'kind'],
      'icon-rotate': ['get', 'heading'],
      'icon-rotation-alignment': 'map',
    },
  },
];

export const WAYPOINT_LAYERS: Layer[] = [
  {
    id: 'waypoints-point',
    type: 'symbol',
    source: 'waypoints',
    filter: ['has', 'image'],
    layout: {
      ...IMAGE_LAYOUT,
      ...TEXT_LAYOUT,
      'icon-image': ['get', 'image'],
      'text-field': ['get', 'label'],
      'text-size': PILL.fontSize,
    },
    paint: { 'text-color': MARKER_WHITE },
  },
  ...createBodyLayers('waypoints', 'drop'),
];
