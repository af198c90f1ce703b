/**
 * Precomputes the choices of `getDisplayName` as vector tile properties, so that a style expression
 * only has to look them up. A property is omitted when its default is right.
 *
 * | Property     | Holds                                                  | Default             |
 * |--------------|--------------------------------------------------------|---------------------|
 * | `name`       | the local name, or the main half of a bilingual one    |                     |
 * | `script`     | the script of `name`                                   | `Latn`              |
 * | `name:<tag>` | a translation                                          |                     |
 * | `with:<tag>` | the name beside that translation                       | `name`, unless equal |
 * | `second`     | the name beside `name` for a reader of its script      | none                |
 * | `latin`      | the name beside `name` for a reader of another script  | `name:en`           |
 * | `cyrillic`   | the same for a reader of Cyrillic                      | `latin`             |
 *
 * An empty string overrides a default with "no name".
 */
import { selectLocalCounterpart, selectReadingAid } from './displayName';
import { getLanguageScript, listLanguageFallbacks } from './language';
import { splitLocalName } from './localName';
import { detectScript } from './script';
import { INTERNATIONAL_NAME_KEY, type NamedFeature } from './types';

/** Whether omitting `language` would let a reader fall back to another key of `keys`. */
function hasRelatedKey(language: string, keys: string[]): boolean {
  const baseLanguage = language.split('-')[0];
  const fallbacks = listLanguageFallbacks(language);
  return keys.some(
    key =>
      key !== language &&
      (fallbacks.includes(key) || key.startsWith(`${baseLanguage}-`)),
  );
}

export function createTileNameProperties(
  feature: NamedFeature,
): Record<string, string> {
  const { nameLocal, names } = feature;
  if (nameLocal === null) {
    return {};
  }
  const localName = splitLocalName(nameLocal, names);
  const { main, second } = localName;
  const script = detectScript(main);
  const properties: Record<string, string> = { name: main };
  const setProperty = (
    key: string,
    value: string | null,
    defaultValue: string,
  ): void => {
    if ((value ?? '') !== defaultValue) {
      properties[key] = value ?? '';
    }
  };

  const languages = Object.keys(names)
    .filter(key => key !== INTERNATIONAL_NAME_KEY)
    .sort();
  for (const language of languages) {
    const translation = names[language];
    const isRedundant =
      translation === main &&
      getLanguageScript(language) === script &&
      !hasRelatedKey(language, languages);
    if (!isRedundant) {
      properties[`name:${language}`] = translation;
      setProperty(
        `with:${language}`,
        selectLocalCounterpart(translation, nameLocal, localName),
        translation === main ? '' : main,
      );
    }
  }

  const latin = selectReadingAid(feature, localName, 'Latn');
  setProperty('script', script, 'Latn');
  setProperty('second', second, '');
  setProperty('latin', latin, properties['name:en'] ?? '');
  if (script !== 'Cyrl') {
    setProperty(
      'cyrillic',
      selectReadingAid(feature, localName, 'Cyrl'),
      latin ?? '',
    );
  }
  return properties;
}
