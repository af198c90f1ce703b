import { FONT_STACKS, GLYPH_RANGES } from '@okolo/map-core/style';
import { z } from 'zod';
import { createNotFoundError } from '../../http/apiError';
import { defineRawRoute, defineRoute, type Route } from '../../http/route';
import { getGlyphBundle, getGlyphs } from './service';

export const mapAssetRoutes: Route[] = [
  defineRawRoute({
    operationId: 'getGlyphs',
    summary: 'Returns 256 glyphs of a map font',
    method: 'get',
    path: '/map/glyphs/{fontStack}/{range}.pbf',
    access: 'public',
    params: z.object({ fontStack: z.enum(FONT_STACKS), range: z.string() }),
    contentType: 'application/x-protobuf',
    errors: { 404: ['not_found'] },
    async handle({ params, response }) {
      const range = GLYPH_RANGES.find(({ name }) => name === params.range);
      if (!range) {
        throw createNotFoundError('glyph range', params.range);
      }
      const glyphs = await getGlyphs(params.fontStack, range);
      response
        .type('application/x-protobuf')
        .set('Cache-Control', 'public, max-age=2592000')
        .send(glyphs);
    },
  }),
  defineRoute({
    operationId: 'describeGlyphBundle',
    summary: 'Describes the archive of all glyphs, which offline maps need',
    method: 'get',
    path: '/map/glyph-bundle',
    access: 'public',
    response: z
      .object({
        url: z.string(),
        sha256: z.string(),
        sizeBytes: z.int(),
        unpackedSizeBytes: z.int(),
      })
      .meta({ id: 'GlyphBundle' }),
    async handle({ context }) {
      const { content, sha256, unpackedSizeBytes } = await getGlyphBundle();
      return {
        url: `${context.config.PUBLIC_URL}/map/glyph-bundles/${sha256}.zip`,
        sha256,
        sizeBytes: content.length,
        unpackedSizeBytes,
      };
    },
  }),
  defineRawRoute({
    operationId: 'getGlyphBundle',
    summary: 'Returns the archive of all glyphs',
    method: 'get',
    path: '/map/glyph-bundles/{sha256}.zip',
    access: 'public',
    params: z.object({ sha256: z.hash('sha256') }),
    contentType: 'application/zip',
    errors: { 404: ['not_found'] },
    async handle({ params, response }) {
      const { content, sha256 } = await getGlyphBundle();
      if (params.sha256 !== sha256) {
        throw createNotFoundError('glyph bundle', params.sha256);
      }
      response
        .type('application/zip')
        .set('Cache-Control', 'public, max-age=31536000, immutable')
        .send(content);
    },
  }),
];
