import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import { getTargetScript } from './displayName';
import { listLanguageFallbacks, listReadableScripts } from './language';

/** MapLibre expressions over the properties of `createTileNameProperties`. Each yields a string. */
export interface LabelExpressions {
  /** Empty for an unnamed feature. */
  primary: ExpressionSpecification;
  /** Empty when there is no second name. */
  secondary: ExpressionSpecification;
}

function getFirstProperty(keys: string[]): ExpressionSpecification {
  return [
    'to-string',
    [
      'coalesce',
      ...keys.map((key): ExpressionSpecification => ['get', key]),
      '',
    ],
  ];
}

/** The style's counterpart of `getDisplayName`. */
export function createLabelExpressions(language: string): LabelExpressions {
  const fallbacks = listLanguageFallbacks(language);
  const readingAidKeys =
    getTargetScript(language) === 'Cyrl'
      ? ['cyrillic', 'latin', 'name:en']
      : ['latin', 'name:en'];
  const besideLocalName: ExpressionSpecification = [
    'match',
    ['to-string', ['coalesce', ['get', 'script'], 'Latn']],
    listReadableScripts(language),
    getFirstProperty(['second']),
    getFirstProperty(readingAidKeys),
  ];
  const secondary = fallbacks.reduceRight<ExpressionSpecification>(
    (otherwise, tag) => [
      'case',
      ['!', ['has', `name:${tag}`]],
      otherwise,
      ['==', ['get', `name:${tag}`], ['get', 'name']],
      getFirstProperty([`with:${tag}`]),
      getFirstProperty([`with:${tag}`, 'name']),
    ],
    besideLocalName,
  );
  return {
    primary: getFirstProperty([...fallbacks.map(tag => `name:${tag}`), 'name']),
    secondary,
  };
}
