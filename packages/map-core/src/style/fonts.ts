/** Names of the font stacks. They are path segments of glyph URLs, so they have no spaces. */
export const FONT_STACKS = {
  regular: 'OkoloRegular',
  bold: 'OkoloBold',
} as const;

export type FontStack = (typeof FONT_STACKS)[keyof typeof FONT_STACKS];

const GLYPHS_PER_RANGE = 256;

/** `0-255` to `65280-65535`. MapLibre Native drops a whole tile when one of its ranges is missing. */
export const GLYPH_RANGES = Array.from({ length: 256 }, (_, index) => {
  const start = index * GLYPHS_PER_RANGE;
  const end = start + GLYPHS_PER_RANGE - 1;
  return { name: `${start}-${end}`, start, end };
});

export type GlyphRange = (typeof GLYPH_RANGES)[number];
