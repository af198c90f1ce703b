/**
 * The Revised Romanization of Korean, and the Kontsevich system for Cyrillic. Both write what is
 * pronounced: each syllable is decomposed into initial, vowel and final, and the sound changes
 * between a final and the next initial are applied before the sounds are spelled.
 */
const FIRST_SYLLABLE_CODE = 0xac00;

// In Unicode order. Consonants are named by their romanisation as an initial.
const INITIALS = 'g,kk,n,d,tt,r,m,b,pp,s,ss,,j,jj,ch,k,t,p,h'.split(',');
const VOWELS =
  'a,ae,ya,yae,eo,e,yeo,ye,o,wa,wae,oe,yo,u,wo,we,wi,yu,eu,ui,i'.split(',');
/** A final's sound before a consonant or at the end of a word. */
const FINALS = ',k,k,k,n,n,n,t,l,k,m,l,l,l,p,l,m,p,p,t,t,ng,t,t,k,t,p,t'.split(
  ',',
);
/** A final before a vowel, as `what stays|what starts the next syllable`. */
const LINKED_FINALS =
  '|,|g,|kk,k|s,|n,n|j,|n,|d,|r,l|g,l|m,l|b,l|s,l|t,l|p,|r,|m,|b,p|s,|s,|ss,ng|,|j,|ch,|k,|t,|p,|'.split(
    ',',
  );
const NASAL_BY_STOP: Record<string, string | undefined> = {
  k: 'ng',
  t: 'n',
  p: 'm',
};

const CYRILLIC_INITIALS = 'к,кк,н,т,тт,р,м,п,пп,с,сс,,ч,чч,чх,кх,тх,пх,х'.split(
  ',',
);
const CYRILLIC_VOWELS =
  'а,э,я,е,о,е,ё,е,о,ва,вэ,ве,ё,у,во,ве,ви,ю,ы,ый,и'.split(',');
const CYRILLIC_VOICED_INITIALS: Record<string, string | undefined> = {
  g: 'г',
  d: 'д',
  b: 'б',
  j: 'дж',
  l: 'л',
};
const CYRILLIC_FINALS: Record<string, string | undefined> = {
  k: 'к',
  n: 'н',
  t: 'т',
  l: 'ль',
  m: 'м',
  p: 'п',
  ng: 'н',
};

interface Syllable {
  initial: string;
  vowelIndex: number;
  final: string;
}

function assimilateConsonants(
  final: string,
  initial: string,
): [final: string, initial: string] {
  if (
    (initial === 'r' && (final === 'l' || final === 'n')) ||
    (initial === 'n' && final === 'l')
  ) {
    return ['l', 'l'];
  }
  if (final !== '' && (initial === 'r' || initial === 'n' || initial === 'm')) {
    return [NASAL_BY_STOP[final] ?? final, initial === 'r' ? 'n' : initial];
  }
  return [final, initial];
}

function pronounceWord(word: string): Syllable[] {
  const syllables: Syllable[] = [];
  let previousFinalIndex = 0;
  for (const character of word) {
    const offset = character.charCodeAt(0) - FIRST_SYLLABLE_CODE;
    const finalIndex = offset % FINALS.length;
    const openSyllableIndex = Math.floor(offset / FINALS.length);
    const syllable = {
      initial: INITIALS[Math.floor(openSyllableIndex / VOWELS.length)],
      vowelIndex: openSyllableIndex % VOWELS.length,
      final: FINALS[finalIndex],
    };
    const previous = syllables[syllables.length - 1];
    if (previous) {
      [previous.final, syllable.initial] =
        syllable.initial === ''
          ? LINKED_FINALS[previousFinalIndex].split('|')
          : assimilateConsonants(previous.final, syllable.initial);
    }
    syllables.push(syllable);
    previousFinalIndex = finalIndex;
  }
  return syllables;
}

export function convertKoreanToLatin(word: string): string {
  return pronounceWord(word)
    .map(
      ({ initial, vowelIndex, final }) => initial + VOWELS[vowelIndex] + final,
    )
    .join('');
}

export function convertKoreanToCyrillic(word: string): string {
  return pronounceWord(word)
    .map(({ initial, vowelIndex, final }, index, syllables) => {
      const followsVoicedSound =
        index > 0 && !NASAL_BY_STOP[syllables[index - 1].final];
      const voicedInitial = followsVoicedSound
        ? CYRILLIC_VOICED_INITIALS[initial]
        : undefined;
      return (
        (voicedInitial ?? CYRILLIC_INITIALS[INITIALS.indexOf(initial)]) +
        CYRILLIC_VOWELS[vowelIndex] +
        (CYRILLIC_FINALS[final] ?? '')
      );
    })
    .join('')
    .replace(/льл/g, 'лл');
}
