// Renders signed-distance-field glyphs for map labels from the font packages. A font stack is
// Inter followed by one Noto font per further script; the first font that has a code point wins.
import {
  FONT_STACKS,
  type FontStack,
  type GlyphRange,
} from '@okolo/map-core/style';
import fontnik from 'fontnik';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { PbfReader } from 'pbf';

const FONT_SUBSETS = {
  inter: [
    'latin',
    'latin-ext',
    'cyrillic',
    'cyrillic-ext',
    'greek',
    'vietnamese',
  ],
  'noto-sans-armenian': ['armenian'],
  'noto-sans-georgian': ['georgian'],
  'noto-sans-hebrew': ['hebrew'],
  'noto-sans-arabic': ['arabic'],
  'noto-sans-thai': ['thai'],
};

const FONT_WEIGHTS: Record<FontStack, number> = {
  [FONT_STACKS.regular]: 400,
  [FONT_STACKS.bold]: 600,
};

// Blocks that names on a map do not use: Arabic supplements, ecclesiastical Georgian, and the
// Arabic word ligatures, which MapLibre's shaping never produces.
const UNUSED_BLOCKS = [
  { start: 0x0700, end: 0x08ff },
  { start: 0x2d00, end: 0x2dff },
  { start: 0xfc00, end: 0xfdff },
];

// A distance has 32 levels per pixel at size 24. Rounding to this step moves the outline of a
// 12-point label by at most 1/16 point, and halves the compressed size.
const DISTANCE_STEP = 8;

/** Field numbers of glyphs.proto. */
const FIELDS = { stacks: 1, glyphs: 3, bitmap: 2 };

export interface Font {
  data: Buffer;
  codePoints: number[];
}

const require = createRequire(import.meta.url);
const loadFaces = promisify(fontnik.load);
const renderRange = promisify(fontnik.range);
const compositeRanges = promisify(fontnik.composite);

async function loadFont(modulePath: string): Promise<Font> {
  const data = await readFile(require.resolve(modulePath));
  const codePoints = (await loadFaces(data))
    .flatMap(face => face.points)
    .filter(
      codePoint =>
        !UNUSED_BLOCKS.some(
          ({ start, end }) => codePoint >= start && codePoint <= end,
        ),
    );
  return { data, codePoints };
}

export function loadFonts(fontStack: FontStack): Promise<Font[]> {
  return Promise.all(
    Object.entries(FONT_SUBSETS).flatMap(([family, subsets]) =>
      subsets.map(subset =>
        loadFont(
          `@fontsource/${family}/files/${family}-${subset}-${FONT_WEIGHTS[fontStack]}-normal.woff`,
        ),
      ),
    ),
  );
}

/** Rounds the bitmaps of a glyph message in place. */
function quantizeDistances(message: Buffer): Buffer {
  const reader = new PbfReader(message);
  const readGlyphField = (field: number): void => {
    if (field === FIELDS.bitmap) {
      reader.readBytes().forEach((distance, index, bitmap) => {
        bitmap[index] = Math.min(
          255,
          Math.round(distance / DISTANCE_STEP) * DISTANCE_STEP,
        );
      });
    }
  };
  const readStackField = (field: number): void => {
    if (field === FIELDS.glyphs) {
      reader.readMessage(readGlyphField, null);
    }
  };
  reader.readFields(field => {
    if (field === FIELDS.stacks) {
      reader.readMessage(readStackField, null);
    }
  }, null);
  return message;
}

/** Returns a valid message with no glyphs for a range that no font covers. */
export async function renderGlyphRange(
  fonts: Font[],
  { start, end }: GlyphRange,
): Promise<Buffer> {
  const coveringFonts = fonts.filter(font =>
    font.codePoints.some(codePoint => codePoint >= start && codePoint <= end),
  );
  if (coveringFonts.length === 0) {
    return renderRange({ font: fonts[0]!.data, start, end });
  }
  const messages = await Promise.all(
    coveringFonts.map(font => renderRange({ font: font.data, start, end })),
  );
  return quantizeDistances(await compositeRanges(messages));
}
