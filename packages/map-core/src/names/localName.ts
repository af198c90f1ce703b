import { detectScript } from './script';
import type { Names } from './types';

/** A `name` value, with its second language separated when it holds two. */
export interface LocalName {
  main: string;
  second: string | null;
}

const SEPARATED_NAME = /^(.+?)(?: [-–—|] | ?[/;] ?)(.+)$/;
const PARENTHESISED_NAME = /^(.+?) ?\((.+)\)$/;
// Excludes branch codes and abbreviations such as `(B2)` and `(ATM)`.
const LATIN_WORD = /[a-zà-ɏ]{2}|[A-Z]{4}/;

function toComparableForm(name: string): string {
  return name
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\s.,'’‘`"“”„«»\-–—]/g, '');
}

/** Whether two names differ at most in case, spacing and punctuation. */
export function areNamesEqual(left: string, right: string): boolean {
  return left === right || toComparableForm(left) === toComparableForm(right);
}

function isInTwoScripts(parts: string[]): boolean {
  const scripts = parts.map(detectScript);
  const isJapanese = scripts.includes('Jpan') && scripts.includes('Hani');
  return (
    scripts[0] !== scripts[1] &&
    !isJapanese &&
    parts.every(
      (part, index) => scripts[index] !== 'Latn' || LATIN_WORD.test(part),
    )
  );
}

/** Splits `香港 Hong Kong`, which has no separator, where one of `translations` ends or begins. */
function splitAtTranslation(
  nameLocal: string,
  translations: string[],
): string[] | undefined {
  for (const translation of translations) {
    if (nameLocal.startsWith(`${translation} `)) {
      return [translation, nameLocal.slice(translation.length + 1)];
    }
    if (nameLocal.endsWith(` ${translation}`)) {
      return [nameLocal.slice(0, -translation.length - 1), translation];
    }
  }
  return undefined;
}

/**
 * Separates `Bruxelles - Brussel` or `ბათუმი (Batumi)`. A separator alone proves nothing
 * (`Shell - Airport`), so the halves must be in two scripts or both be among `names`. The half that
 * is not Latin is `main`.
 */
export function splitLocalName(nameLocal: string, names: Names): LocalName {
  const translations = Object.values(names);
  const parts =
    (
      SEPARATED_NAME.exec(nameLocal) ?? PARENTHESISED_NAME.exec(nameLocal)
    )?.slice(1) ??
    (translations.includes(nameLocal)
      ? undefined
      : splitAtTranslation(nameLocal, translations));
  if (!parts || areNamesEqual(parts[0], parts[1])) {
    return { main: nameLocal, second: null };
  }
  if (isInTwoScripts(parts)) {
    const [main, second] =
      detectScript(parts[0]) === 'Latn' ? parts.reverse() : parts;
    return { main, second };
  }
  return parts.every(part => translations.includes(part))
    ? { main: parts[0], second: parts[1] }
    : { main: nameLocal, second: null };
}
