import {
  detectScript,
  listReadableScripts,
  splitLocalName,
  type NamedFeature,
} from '@okolo/map-core/names';
import { countries } from 'countries-list';

const COUNTRIES: Record<string, { languages: string[] } | undefined> =
  countries;

/** "How do I get to this place?" */
export const DIRECTIONS_REQUESTS: Record<string, string | undefined> = {
  ar: 'كيف أصل إلى هذا المكان؟',
  az: 'Bu yerə necə gedə bilərəm?',
  bg: 'Как да стигна до това място?',
  ca: 'Com puc arribar a aquest lloc?',
  cs: 'Jak se dostanu na toto místo?',
  de: 'Wie komme ich zu diesem Ort?',
  el: 'Πώς μπορώ να πάω σε αυτό το μέρος;',
  en: 'How do I get to this place?',
  es: '¿Cómo llego a este lugar?',
  fi: 'Miten pääsen tähän paikkaan?',
  fr: 'Comment aller à cet endroit ?',
  he: 'איך מגיעים למקום הזה?',
  hi: 'इस जगह तक कैसे पहुँचें?',
  hy: 'Ինչպե՞ս հասնել այս վայրը։',
  id: 'Bagaimana cara ke tempat ini?',
  it: 'Come arrivo in questo posto?',
  ja: 'ここへはどう行けばいいですか？',
  ka: 'როგორ მივიდე ამ ადგილას?',
  ko: '여기에 어떻게 가나요?',
  nl: 'Hoe kom ik op deze plek?',
  pl: 'Jak dotrzeć do tego miejsca?',
  pt: 'Como chego a este lugar?',
  ru: 'Как добраться до этого места?',
  sr: 'Како да стигнем до овог места?',
  sv: 'Hur kommer jag till den här platsen?',
  th: 'ไปที่นี่ได้อย่างไร',
  tr: 'Buraya nasıl gidebilirim?',
  uk: 'Як дістатися до цього місця?',
  vi: 'Làm sao để đến nơi này?',
  zh: '请问这个地方怎么走？',
};

/**
 * Returns the language that is spoken where `features` are, from the languages of the country. Each
 * feature, most telling first, narrows them by its script and by a translation that equals its local name.
 */
export function findLocalLanguage(
  countryCode: string | null,
  features: (NamedFeature | null)[],
): string | null {
  let candidates = COUNTRIES[countryCode ?? '']?.languages ?? [];
  const narrowCandidates = (isMatch: (language: string) => boolean): void => {
    candidates = candidates.some(isMatch)
      ? candidates.filter(isMatch)
      : candidates;
  };
  for (const feature of features) {
    if (feature?.nameLocal) {
      const { main } = splitLocalName(feature.nameLocal, feature.names);
      narrowCandidates(language =>
        listReadableScripts(language).includes(detectScript(main)),
      );
      narrowCandidates(language => feature.names[language] === main);
    }
  }
  return candidates[0] ?? null;
}
