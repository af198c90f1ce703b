import { createWordConverter, type WordConverter } from './rules';

const DIAERESIS = '\u0308';
const ACCENTS = /[\u0300-\u0307\u0309-\u036f]/g;

/** A diaeresis survives until the letter table, because it keeps two vowels from forming a digraph. */
function ignoreAccents(convert: WordConverter): WordConverter {
  return word => convert(word.normalize('NFD').replace(ACCENTS, ''));
}

/** ELOT 743, as on Greek road signs. */
export const convertGreekToLatin = ignoreAccents(
  createWordConverter(
    `α:a β:v γ:g δ:d ε:e ζ:z η:i θ:th ι:i κ:k λ:l μ:m ν:n ξ:x ο:o π:p ρ:r σ:s ς:s τ:t υ:y φ:f χ:ch ψ:ps ω:o ${DIAERESIS}:`,
    [
      [/ου(?!\u0308)/g, 'ou'],
      [/([αεη])υ(?=[θκξπσςτφχψ]|$)/g, '$1f'],
      [/([αεη])υ(?!\u0308)/g, '$1v'],
      [/γ(?=[γξχ])/g, 'n'],
      [/^μπ|μπ$/g, 'b'],
    ],
  ),
);

export const convertGreekToCyrillic = ignoreAccents(
  createWordConverter(
    `α:а β:в γ:г δ:д ε:е ζ:з η:и θ:т ι:и κ:к λ:л μ:м ν:н ξ:кс ο:о π:п ρ:р σ:с ς:с τ:т υ:и φ:ф χ:х ψ:пс ω:о ${DIAERESIS}:`,
    [
      [/ου(?!\u0308)/g, 'у'],
      [/([αεη])υ(?=[θκξπσςτφχψ]|$)/g, '$1ф'],
      [/([αεη])υ(?!\u0308)/g, '$1в'],
      [/[εου]ι(?!\u0308)/g, 'ι'],
      [/αι(?!\u0308)/g, 'ε'],
      [/^ε/, 'э'],
      [/([ιη])α/g, '$1я'],
      [/^μπ/, 'б'],
      [/^ντ/, 'д'],
      [/^γκ/, 'г'],
      [/μπ/g, 'мб'],
      [/ντ/g, 'нд'],
      [/γ[γκ]/g, 'нг'],
      [/τ[σς]/g, 'ц'],
      [/τζ/g, 'дз'],
    ],
  ),
);
