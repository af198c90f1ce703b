// The scene's lines and areas, which lie under the base map's labels.
import { interpolateByZoom, matchMarkerColor, type Layer } from './expressions';
import type { ColorScheme } from './markerColors';
import { ACCURACY_OPACITY, POLYGON_STYLE, ROUTE_WIDTH } from './markerGeometry';
import { MAP_PALETTES, MARKER_BLUE } from './palette';
import { ACCURACY_REFERENCE_ZOOM } from './sceneData';

export function createRouteLayers(colorScheme: ColorScheme): Layer[] {
  const palette = MAP_PALETTES[colorScheme];
  const casing = ROUTE_WIDTH.casing - ROUTE_WIDTH.line;
  const lines = [
    {
      name: 'alternative-casing',
      isAlternative: true,
      color: palette.alternativeRouteCasing,
      extraWidth: casing - 1.5,
    },
    {
      name: 'alternative',
      isAlternative: true,
      color: palette.alternativeRoute,
      extraWidth: -1,
    },
    {
      name: 'casing',
      isAlternative: false,
      color: palette.routeCasing,
      extraWidth: casing,
    },
    { name: 'line', isAlternative: false, color: palette.route, extraWidth: 0 },
  ];
  return lines.map(({ name, isAlternative, color, extraWidth }) => ({
    id: `routes-${name}`,
    type: 'line',
    source: 'routes',
    filter: ['==', ['get', 'isAlternative'], isAlternative],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': interpolateByZoom(
        {
          12: ROUTE_WIDTH.overviewLine + extraWidth,
          15: ROUTE_WIDTH.line + extraWidth,
          17: ROUTE_WIDTH.navigationLine + extraWidth,
        },
        1.4,
      ),
    },
  }));
}

export const POLYGON_LAYERS: Layer[] = [
  {
    id: 'polygons-fill',
    type: 'fill',
    source: 'polygons',
    paint: {
      'fill-color': matchMarkerColor('fill'),
      'fill-opacity': POLYGON_STYLE.fillOpacity,
    },
  },
  {
    id: 'polygons-outline',
    type: 'line',
    source: 'polygons',
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': matchMarkerColor('fill'),
      'line-width': POLYGON_STYLE.outlineWidth,
    },
  },
];

export const ACCURACY_LAYERS: Layer[] = [
  {
    id: 'accuracy',
    type: 'circle',
    source: 'accuracy',
    paint: {
      'circle-color': MARKER_BLUE,
      'circle-opacity': ACCURACY_OPACITY,
      'circle-pitch-alignment': 'map',
      'circle-radius': interpolateByZoom(
        { 0: 0, [ACCURACY_REFERENCE_ZOOM]: ['get', 'accuracyRadius'] },
        2,
      ),
    },
  },
];
