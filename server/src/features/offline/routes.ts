import type { Request, Response } from 'express';
import { z } from 'zod';
import { ApiError } from '../../http/apiError';
import { queryBboxSchema } from '../../http/commonSchemas';
import { defineRawRoute, defineRoute, type Route } from '../../http/route';
import { areaSchema, chunkParamsSchema, manifestSchema } from './schemas';
import { getChunkContent, getManifest } from './service';

const UNSATISFIABLE_RANGE = -1;

/** Sends one byte range when the request names one, and otherwise all of `content`. */
function sendImmutableContent(
  request: Request,
  response: Response,
  content: Buffer,
  etag: string,
): void {
  const isRangeCurrent = (request.get('If-Range') ?? etag) === etag;
  const ranges = isRangeCurrent
    ? request.range(content.length, { combine: true })
    : undefined;
  if (ranges === UNSATISFIABLE_RANGE) {
    response.set('Content-Range', `bytes */${content.length}`);
    throw new ApiError(
      416,
      'range_not_satisfiable',
      `Range must start below ${content.length}`,
    );
  }
  response.type('application/zip').set({
    'Accept-Ranges': 'bytes',
    'Cache-Control': 'public, max-age=31536000, immutable',
    ETag: etag,
  });
  if (Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1) {
    const [{ start, end }] = ranges;
    response
      .status(206)
      .set('Content-Range', `bytes ${start}-${end}/${content.length}`)
      .send(content.subarray(start, end + 1));
    return;
  }
  response.send(content);
}

export const offlineRoutes: Route[] = [
  defineRoute({
    operationId: 'getOfflineManifest',
    summary: 'Lists the chunks of a rectangular area',
    method: 'get',
    path: '/offline/manifest',
    access: 'public',
    query: z.object({ bbox: queryBboxSchema }),
    response: manifestSchema,
    errors: { 422: ['area_too_large'] },
    handle: ({ context, query }) => getManifest(context, [query.bbox]),
  }),
  defineRoute({
    operationId: 'queryOfflineManifest',
    summary:
      'Lists the chunks of an area of several boxes, such as a route corridor',
    method: 'post',
    path: '/offline/manifest',
    access: 'public',
    body: areaSchema,
    response: manifestSchema,
    errors: { 422: ['area_too_large'] },
    handle: ({ context, body }) => getManifest(context, body.bboxes),
  }),
  defineRawRoute({
    operationId: 'getOfflineChunk',
    summary: 'Returns a chunk, whole or by byte range',
    method: 'get',
    path: '/offline/chunks/{sha256}.zip',
    access: 'public',
    params: chunkParamsSchema,
    contentType: 'application/zip',
    errors: { 404: ['not_found'], 416: ['range_not_satisfiable'] },
    async handle({ context, params, request, response }) {
      const content = await getChunkContent(context, params.sha256);
      sendImmutableContent(request, response, content, `"${params.sha256}"`);
    },
  }),
];
