import type {
  ExpressionSpecification,
  LayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { TileLayer } from '../tiles';
import { MARKER_COLORS, type ColorScheme } from './markerColors';

export type Expression = ExpressionSpecification;
export type Layer = LayerSpecification;

export const TILE_SOURCE_ID = 'okolo';

export function selectTileLayer(tileLayer: TileLayer): {
  source: string;
  'source-layer': TileLayer;
} {
  return { source: TILE_SOURCE_ID, 'source-layer': tileLayer };
}

export function hasClass(classes: readonly string[]): Expression {
  return ['match', ['get', 'class'], [...classes], true, false];
}

/** The value that `valuesByClass` gives to the feature's class. */
export function matchClass(
  valuesByClass: Partial<Record<string, string | number>>,
  fallback: string | number,
): Expression {
  return [
    'match',
    ['get', 'class'],
    ...Object.entries(valuesByClass).flat(),
    fallback,
  ] as unknown as Expression;
}

/** Interpolates between values keyed by whole zoom levels. A `base` over 1 suits widths, which double per level. */
export function interpolateByZoom(
  valuesByZoom: Record<number, number | Expression>,
  base = 1,
): Expression {
  return [
    'interpolate',
    ['exponential', base],
    ['zoom'],
    ...Object.entries(valuesByZoom).flatMap(([zoom, value]) => [
      Number(zoom),
      value,
    ]),
  ] as Expression;
}

/** One variant of the marker colour that the feature's `color` names. */
export function matchMarkerColor(variant: ColorScheme | 'fill'): Expression {
  return [
    'match',
    ['get', 'color'],
    ...Object.entries(MARKER_COLORS).flatMap(([name, values]) => [
      name,
      values[variant],
    ]),
    MARKER_COLORS.slate[variant],
  ] as unknown as Expression;
}
