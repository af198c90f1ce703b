import { createExpression } from '@maplibre/maplibre-gl-style-spec';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  createLabelExpressions,
  createTileNameProperties,
  getDisplayName,
  listDisplayableNames,
} from '.';

function evaluateLabel(feature, language) {
  const properties = createTileNameProperties(feature);
  const [primary, secondary] = Object.values(
    createLabelExpressions(language),
  ).map(expression => {
    const compiled = createExpression(expression, 'text-field');
    expect(compiled.result).toBe('success');
    return compiled.value.evaluateWithoutErrorHandling(
      { zoom: 14 },
      { type: 'Point', properties },
    );
  });
  return { primary, secondary: secondary || null };
}

const name = fc.constantFrom(
  'Batumi',
  'BATUMI',
  'Port',
  'ბათუმი',
  'Батуми',
  'Київ',
  '香港',
  'とうきょう',
  'נתניה',
  'ბათუმი / Batumi',
  'ბათუმი (Батуми)',
  '香港 Port',
  'Batumi - Port',
);
const KEYS = [
  'en',
  'en-GB',
  'ru',
  'ka',
  'de',
  'zh',
  'zh-Hant',
  'zh-Hans',
  'ja',
  'ja-Latn',
  'sr',
  'sr-Latn',
  'no',
  'nb',
  'nn',
  'int',
];
const feature = fc.record({
  nameLocal: name,
  names: fc.dictionary(fc.constantFrom(...KEYS), name, { maxKeys: 5 }),
  countryCode: fc.constantFrom(null, 'UA', 'GE'),
});
const language = fc.constantFrom(
  'en',
  'en-GB',
  'ru',
  'uk',
  'ka',
  'de-CH',
  'zh',
  'zh-TW',
  'ja',
  'sr',
  'sr-Latn',
  'no',
  'nb',
  'he',
);

it('labels Bangkok with both names', () => {
  expect(
    evaluateLabel({ nameLocal: 'บางกอก', names: { en: 'Bangkok' } }, 'en'),
  ).toEqual({ primary: 'Bangkok', secondary: 'บางกอก' });
});

it('stores only the name when the translations repeat it', () => {
  expect(
    createTileNameProperties({
      nameLocal: 'Am Wall',
      names: { de: 'Am Wall', en: 'Am Wall' },
    }),
  ).toEqual({ name: 'Am Wall' });
});

it('agrees with getDisplayName for any names and language', () => {
  fc.assert(
    fc.property(feature, language, (namedFeature, tag) => {
      expect(evaluateLabel(namedFeature, tag)).toEqual(
        getDisplayName(namedFeature, tag),
      );
    }),
    { seed: 1, numRuns: 5000 },
  );
});

it('displays only names that listDisplayableNames returns', () => {
  fc.assert(
    fc.property(feature, language, (namedFeature, tag) => {
      const { primary, secondary } = getDisplayName(namedFeature, tag);
      expect(listDisplayableNames(namedFeature)).toEqual(
        expect.arrayContaining([primary, secondary ?? primary]),
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});
