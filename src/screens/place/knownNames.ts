import {
  INTERNATIONAL_NAME_KEY,
  listLanguageFallbacks,
} from '@okolo/map-core/names';
import type { PlaceDetail } from '@okolo/map-core/places';
import { i18n, type InterfaceLanguage } from '../../i18n';
import { getLanguageLabel } from './languages';

export interface KnownName {
  name: string;
  /** What kind of name it is, or its languages. */
  label: string;
}

/** Lists each distinct name once: the local one, the reader's languages, alternative names, and then the other languages. */
export function listKnownNames(
  {
    nameLocal,
    names,
    alternativeNames,
  }: Pick<PlaceDetail, 'nameLocal' | 'names' | 'alternativeNames'>,
  nameLanguage: string,
  language: InterfaceLanguage,
): KnownName[] {
  const t = i18n.getFixedT(language, 'place');
  const describeTranslation = (tag: string): KnownName => ({
    name: names[tag],
    label:
      tag === INTERNATIONAL_NAME_KEY
        ? t('names.international')
        : getLanguageLabel(tag, language),
  });
  const preferredTags = [
    ...listLanguageFallbacks(nameLanguage),
    language,
    'en',
    INTERNATIONAL_NAME_KEY,
  ];
  const collator = new Intl.Collator(language);
  const candidates = [
    ...(nameLocal === null
      ? []
      : [{ name: nameLocal, label: t('names.local') }]),
    ...preferredTags.filter(tag => tag in names).map(describeTranslation),
    ...alternativeNames.map(name => ({ name, label: t('names.alternative') })),
    ...Object.keys(names)
      .map(describeTranslation)
      .sort((left, right) => collator.compare(left.label, right.label)),
  ];
  return candidates.filter(
    ({ name }, index) =>
      candidates.findIndex(other => other.name === name) === index,
  );
}
