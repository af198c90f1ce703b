import { findLatinName, findTranslation, getTargetScript } from './displayName';
import { listReadableScripts } from './language';
import { splitLocalName } from './localName';
import { detectScript } from './script';
import { transliterateText } from './transliteration/transliterate';
import type { NamedFeature } from './types';

/**
 * Returns a name that a speech synthesiser for `voiceLanguage` can read, or null when there is none.
 * A voice reads its own script best and Latin tolerably, and skips or spells out any other.
 */
export function getPronounceableName(
  { nameLocal, names, countryCode }: NamedFeature,
  voiceLanguage: string,
): string | null {
  if (nameLocal === null) {
    return null;
  }
  const localName = splitLocalName(nameLocal, names);
  const voiceScripts = listReadableScripts(voiceLanguage);
  const writtenNames = [
    findTranslation(names, voiceLanguage),
    localName.main,
    localName.second,
  ];
  const latinName =
    writtenNames.find(name => name && detectScript(name) === 'Latn') ??
    findLatinName(names, localName);
  const transliteration = transliterateText(
    localName.main,
    getTargetScript(voiceLanguage),
    countryCode,
  );
  return (
    [...writtenNames, latinName, transliteration].find(
      name => name && voiceScripts.includes(detectScript(name)),
    ) ??
    latinName ??
    transliteration
  );
}
