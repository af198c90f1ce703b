/** ISO 15924 codes. `Jpan` is any text with kana, and `Zzzz` any script that is not listed. */
export type Script =
  | 'Latn'
  | 'Cyrl'
  | 'Grek'
  | 'Armn'
  | 'Geor'
  | 'Hebr'
  | 'Arab'
  | 'Thaa'
  | 'Deva'
  | 'Beng'
  | 'Guru'
  | 'Gujr'
  | 'Orya'
  | 'Taml'
  | 'Telu'
  | 'Knda'
  | 'Mlym'
  | 'Sinh'
  | 'Thai'
  | 'Laoo'
  | 'Tibt'
  | 'Mymr'
  | 'Ethi'
  | 'Khmr'
  | 'Hang'
  | 'Hani'
  | 'Jpan'
  | 'Zzzz';

/** Inclusive UTF-16 ranges. The first match wins. */
const SCRIPT_RANGES: [first: number, last: number, script: Script][] = [
  [0x0370, 0x03ff, 'Grek'],
  [0x0400, 0x052f, 'Cyrl'],
  [0x0531, 0x0588, 'Armn'],
  [0x0590, 0x05ff, 'Hebr'],
  [0x0600, 0x06ff, 'Arab'],
  [0x0750, 0x077f, 'Arab'],
  [0x0780, 0x07bf, 'Thaa'],
  [0x0900, 0x097f, 'Deva'],
  [0x0980, 0x09ff, 'Beng'],
  [0x0a00, 0x0a7f, 'Guru'],
  [0x0a80, 0x0aff, 'Gujr'],
  [0x0b00, 0x0b7f, 'Orya'],
  [0x0b80, 0x0bff, 'Taml'],
  [0x0c00, 0x0c7f, 'Telu'],
  [0x0c80, 0x0cff, 'Knda'],
  [0x0d00, 0x0d7f, 'Mlym'],
  [0x0d80, 0x0dff, 'Sinh'],
  [0x0e01, 0x0e7f, 'Thai'],
  [0x0e80, 0x0eff, 'Laoo'],
  [0x0f00, 0x0fff, 'Tibt'],
  [0x1000, 0x109f, 'Mymr'],
  [0x10a0, 0x10ff, 'Geor'],
  [0x1100, 0x11ff, 'Hang'],
  [0x1200, 0x139f, 'Ethi'],
  [0x1780, 0x17ff, 'Khmr'],
  [0x1c90, 0x1cbf, 'Geor'],
  [0x0700, 0x18ff, 'Zzzz'],
  [0x1f00, 0x1fff, 'Grek'],
  [0x2d30, 0x2d7f, 'Zzzz'],
  [0x3041, 0x30fa, 'Jpan'],
  [0x3400, 0x9fff, 'Hani'],
  [0xac00, 0xd7a3, 'Hang'],
  [0xf900, 0xfaff, 'Hani'],
  [0xfb1d, 0xfb4f, 'Hebr'],
  [0xfb50, 0xfdff, 'Arab'],
  [0xfe70, 0xfefc, 'Arab'],
  [0xff66, 0xff9f, 'Jpan'],
];

const FIRST_NON_LATIN_CODE = 0x0370;
const RIGHT_TO_LEFT_SCRIPTS: Script[] = ['Hebr', 'Arab', 'Thaa'];

/** Returns the scripts other than Latin that `text` uses, in order of first appearance. */
export function listNonLatinScripts(text: string): Script[] {
  const scripts: Script[] = [];
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    if (code < FIRST_NON_LATIN_CODE) {
      continue;
    }
    const range = SCRIPT_RANGES.find(
      ([first, last]) => code >= first && code <= last,
    );
    if (range && !scripts.includes(range[2])) {
      scripts.push(range[2]);
    }
  }
  return scripts;
}

/**
 * Returns the script that a reader must know to read `text`. Names in every script embed Latin
 * brands and numerals, so `Latn` means that no other script occurs.
 */
export function detectScript(text: string): Script {
  const scripts = listNonLatinScripts(text);
  if (scripts[0] === 'Hani') {
    return (
      scripts.find(script => script === 'Jpan' || script === 'Hang') ?? 'Hani'
    );
  }
  return scripts[0] ?? 'Latn';
}

export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_SCRIPTS.includes(detectScript(text));
}
