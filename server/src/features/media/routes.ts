import { z } from 'zod';
import { consumeRateLimit, defineRateLimit } from '../../http/rateLimit';
import { defineRawRoute, defineRoute, type Route } from '../../http/route';
import {
  createMediaToken,
  getMediaFilePath,
  getViewerOfToken,
} from './downloadService';
import { receiveFilePart } from './multipart';
import { mediaSchema } from './schemas';
import { createMedia } from './uploadService';

const UPLOADS_PER_HOUR = 300;
const uploadRateLimit = defineRateLimit('upload', 3600, () => UPLOADS_PER_HOUR);

const FILE_HEADERS = {
  // Shared caches must not keep a file whose access can be withdrawn.
  'Cache-Control': 'private, max-age=86400',
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

function defineDownloadRoute(
  operationId: string,
  path: string,
  variant: 'full' | 'thumbnail',
): Route {
  return defineRawRoute({
    operationId,
    summary: `Sends the ${variant} file to a viewer who may see what it is attached to. Supports Range`,
    method: 'get',
    path,
    access: 'optional',
    params: z.object({ mediaId: z.uuid() }),
    query: z.object({ token: z.string().max(200).optional() }),
    contentType: 'application/octet-stream',
    async handle({ context, session, params, query, response }) {
      const viewer = session ?? (await getViewerOfToken(context, query.token));
      const filePath = await getMediaFilePath(
        context,
        viewer,
        params.mediaId,
        variant,
      );
      response.sendFile(filePath, { dotfiles: 'allow', headers: FILE_HEADERS });
    },
  });
}

export const mediaRoutes: Route[] = [
  defineRoute({
    operationId: 'uploadMedia',
    summary: 'Stores a photo or video of up to 100 MB, without its metadata',
    method: 'post',
    path: '/media',
    access: 'user',
    multipartBody: z.object({ file: z.file() }),
    response: mediaSchema,
    errors: { 413: ['media_too_large'], 415: ['media_unsupported'] },
    async handle({ context, userId, request, response }) {
      await consumeRateLimit(context, uploadRateLimit, userId);
      return createMedia(context, userId, inputPath =>
        receiveFilePart(request, response, inputPath),
      );
    },
  }),
  defineRoute({
    operationId: 'getMediaToken',
    summary: "Returns the session's token for the query string of media URLs",
    method: 'get',
    path: '/media/token',
    access: 'user',
    response: z.object({ token: z.string() }),
    handle: async ({ context, session }) => ({
      token: await createMediaToken(context, session.id),
    }),
  }),
  defineDownloadRoute('downloadMedia', '/media/{mediaId}', 'full'),
  defineDownloadRoute(
    'downloadThumbnail',
    '/media/{mediaId}/thumbnail',
    'thumbnail',
  ),
];
