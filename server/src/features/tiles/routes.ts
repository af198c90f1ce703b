import { MAXIMUM_TILE_ZOOM } from '@okolo/map-core/tiles';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { z } from 'zod';
import { createValidationError } from '../../http/apiError';
import { createQueryNumberSchema } from '../../http/commonSchemas';
import { defineRawRoute, type Route } from '../../http/route';
import { getCompressedTile } from './service';

const CONTENT_TYPE = 'application/vnd.mapbox-vector-tile';
const MAXIMUM_AGE_S = 300;

const tileIndexSchema = createQueryNumberSchema(z.int().min(0));

export const tileRoutes: Route[] = [
  defineRawRoute({
    operationId: 'getTile',
    summary:
      'Returns a vector tile, which is empty where there is only unmapped land',
    method: 'get',
    path: '/tiles/{z}/{x}/{y}.pbf',
    access: 'public',
    params: z.object({
      z: createQueryNumberSchema(z.int().min(0).max(MAXIMUM_TILE_ZOOM)),
      x: tileIndexSchema,
      y: tileIndexSchema,
    }),
    contentType: CONTENT_TYPE,
    async handle({ context, params: tile, request, response }) {
      const invalidAxes = (['x', 'y'] as const).filter(
        axis => tile[axis] >= 2 ** tile.z,
      );
      if (invalidAxes.length > 0) {
        throw createValidationError(
          invalidAxes.map(axis => ({
            path: axis,
            message: `must be below ${2 ** tile.z} at zoom ${tile.z}, received ${tile[axis]}`,
          })),
        );
      }
      const { gzippedData, etag } = await getCompressedTile(context, tile);
      response
        .type(CONTENT_TYPE)
        .vary('Accept-Encoding')
        .set({
          'Cache-Control': `public, max-age=${MAXIMUM_AGE_S}`,
          ETag: etag,
        });
      if (request.acceptsEncodings('gzip')) {
        response.set('Content-Encoding', 'gzip').send(gzippedData);
      } else {
        response.send(await promisify(gunzip)(gzippedData));
      }
    },
  }),
];
