import { splitWords } from './normalize';

/** Each entry lists the spellings of one street type, in any language. */
const STREET_TYPES = [
  'street st str strasse улица ул вулиця вул ulica ul ulitsa rue calle carrer rua via katu gatan ქუჩა ქ kucha куча փողոց փ poghots רחוב רח شارع',
  'avenue ave av avenida avinguda avda проспект просп пр пркт prospekt prospect გამზირი გამზ gamziri պողոտա պող poghota שדרות שד',
  'boulevard blvd bd bvd бульвар бул бр bulvar',
  'road rd дорога carretera ctra route rte ถนน ถ thanon',
  'lane ln переулок пер pereulok შესახვევი նրբանցք նրբ ซอย ซ soi',
  'square sq площадь пл ploshchad platz pl plaza placa piazza მოედანი հրապարակ',
  'highway hwy шоссе ш shosse խճուղի',
  'embankment emb набережная наб quai',
  'drive dr проезд прд',
  'court ct тупик туп',
];

/** Abbreviations of words that are part of a name, so that a query cannot omit them. */
const NAME_ABBREVIATIONS = [
  'saint st sankt san sant santa sainte ste святой святого св',
  'mount mt',
  'doctor doktor dr',
  'north n',
  'south s',
  'east e',
  'west w',
  'большая большой бол б',
  'малая малый мал м',
  'hauptbahnhof hbf',
  'bahnhof bf bhf',
  'and und et и',
];

const synonymsByWord = new Map<string, string[]>();
for (const group of [...STREET_TYPES, ...NAME_ABBREVIATIONS].map(splitWords)) {
  for (const word of group) {
    synonymsByWord.set(word, [...(synonymsByWord.get(word) ?? []), ...group]);
  }
}

const streetTypeWords = new Set(STREET_TYPES.flatMap(splitWords));

export function listSynonyms(word: string): string[] {
  return synonymsByWord.get(word) ?? [];
}

export function isStreetTypeWord(word: string): boolean {
  return streetTypeWords.has(word);
}

/** Joins Russian contractions such as `пр-т` and `б-р`, which would otherwise split into two words. */
export function joinContractions(text: string): string {
  return text.replace(
    /(^|[\s,])(пр|б)-(кт|т|д|р)(?=$|[\s,.])/gi,
    (_, space: string, start: string, end: string) =>
      `${space}${start}${end.toLowerCase() === 'т' ? 'кт' : end}`,
  );
}
