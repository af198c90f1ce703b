import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { describe, expect, it } from 'vitest';
import {
  createMapStyle,
  createSceneLayerGroups,
  FIRST_LABEL_LAYER_ID,
  MAP_PALETTES,
  MARKER_COLORS,
} from '.';

function createFullStyle(colorScheme, nameLanguage = 'en') {
  const style = createMapStyle({
    colorScheme,
    nameLanguage,
    tileSource: {
      tilesUrl: 'file:///maps/{z}/{x}/{y}.pbf',
      glyphsUrl: 'file:///glyphs/{fontstack}/{range}.pbf',
    },
  });
  for (const { sourceId, layers } of createSceneLayerGroups(colorScheme)) {
    style.sources[sourceId] = {
      type: 'geojson',
      data: { type: 'FeatureCollection', features: [] },
    };
    style.layers.push(...layers);
  }
  return style;
}

function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(color.slice(index, index + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first, second) {
  const [darker, lighter] = [first, second]
    .map(computeLuminance)
    .sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(['light', 'dark'])('the %s style', colorScheme => {
  it.each(['en', 'ru', 'zh-Hant'])('is valid with labels in %s', language => {
    expect(validateStyleMin(createFullStyle(colorScheme, language))).toEqual(
      [],
    );
  });

  it('gives every label a contrast of 4.5 on what it is drawn over', () => {
    const { label, land, water } = MAP_PALETTES[colorScheme];
    const { water: waterLabel, ...landLabels } = label;
    const landColors = [
      ...Object.values(landLabels),
      ...Object.values(MARKER_COLORS).map(color => color[colorScheme]),
    ];

    expect(
      landColors.filter(color => computeContrast(color, land) < 4.5),
    ).toEqual([]);
    expect(computeContrast(waterLabel, water)).toBeGreaterThanOrEqual(4.5);
  });
});

it('gives white icons a contrast of 3 on every marker colour', () => {
  expect(
    Object.values(MARKER_COLORS).filter(
      ({ fill }) => computeContrast(fill, '#FFFFFF') < 3,
    ),
  ).toEqual([]);
});

it('names one served font stack on every text layer', () => {
  const fonts = createFullStyle('light')
    .layers.filter(layer => layer.layout?.['text-field'])
    .map(layer => String(layer.layout['text-font']));

  expect(new Set(fonts)).toEqual(new Set(['OkoloRegular', 'OkoloBold']));
});

it('starts its symbol layers with the layer that routes are inserted under', () => {
  const firstSymbolLayer = createFullStyle('light').layers.find(
    layer => layer.type === 'symbol',
  );

  expect(firstSymbolLayer.id).toBe(FIRST_LABEL_LAYER_ID);
});

it('lets no name of a pin or a street overlap another label', () => {
  const overlappingLayers = createFullStyle('light').layers.filter(
    ({ id, layout }) =>
      id.endsWith('label') &&
      (layout['text-allow-overlap'] || layout['text-ignore-placement']),
  );

  expect(overlappingLayers).toEqual([]);
});
