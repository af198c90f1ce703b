import {
  FONT_STACKS,
  GLYPH_RANGES,
  type FontStack,
  type GlyphRange,
} from '@okolo/map-core/style';
import { createZipArchive, type ZipArchive } from '../../zipArchive';
import { loadFonts, renderGlyphRange, type Font } from './glyphs';

// Glyphs depend only on the installed fonts, so each is rendered once per process.
const fontsByStack = new Map<FontStack, Promise<Font[]>>();
const glyphsByPath = new Map<string, Promise<Buffer>>();
let glyphBundle: Promise<ZipArchive> | undefined;

function getFonts(fontStack: FontStack): Promise<Font[]> {
  const fonts = fontsByStack.get(fontStack) ?? loadFonts(fontStack);
  fontsByStack.set(fontStack, fonts);
  return fonts;
}

function getGlyphPath(fontStack: FontStack, range: GlyphRange): string {
  return `${fontStack}/${range.name}.pbf`;
}

export function getGlyphs(
  fontStack: FontStack,
  range: GlyphRange,
): Promise<Buffer> {
  const glyphPath = getGlyphPath(fontStack, range);
  const glyphs =
    glyphsByPath.get(glyphPath) ??
    getFonts(fontStack).then(fonts => renderGlyphRange(fonts, range));
  glyphsByPath.set(glyphPath, glyphs);
  return glyphs;
}

async function buildGlyphBundle(): Promise<ZipArchive> {
  const files = new Map<string, Buffer>();
  // One range at a time, which leaves the thread pool free for file reads.
  for (const fontStack of Object.values(FONT_STACKS)) {
    for (const range of GLYPH_RANGES) {
      files.set(
        getGlyphPath(fontStack, range),
        await getGlyphs(fontStack, range),
      );
    }
  }
  return createZipArchive(files);
}

/** A zip of `<fontstack>/<range>.pbf` for every range of every font stack, for offline use. */
export function getGlyphBundle(): Promise<ZipArchive> {
  glyphBundle ??= buildGlyphBundle();
  return glyphBundle;
}
