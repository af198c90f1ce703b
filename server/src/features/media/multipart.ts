import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import path from 'node:path';
import { promisify } from 'node:util';
import { ApiError, createValidationError } from '../../http/apiError';
import { MAXIMUM_UPLOAD_SIZE_BYTES } from './schemas';

const MULTIPART_OVERHEAD_BYTES = 10_000;
const STALL_TIMEOUT_MS = 60_000;

function createTooLargeError(): ApiError {
  return new ApiError(
    413,
    'media_too_large',
    `file must not exceed ${MAXIMUM_UPLOAD_SIZE_BYTES} bytes`,
  );
}

function convertMultipartError(error: NodeJS.ErrnoException): Error {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return createTooLargeError();
  }
  return error.syscall
    ? error
    : createValidationError([{ path: 'file', message: error.message }]);
}

/** Streams the request's `file` part to `outputPath`. */
export async function receiveFilePart(
  request: Request,
  response: Response,
  outputPath: string,
): Promise<void> {
  if (
    Number(request.headers['content-length']) >
    MAXIMUM_UPLOAD_SIZE_BYTES + MULTIPART_OVERHEAD_BYTES
  ) {
    throw createTooLargeError();
  }
  request.setTimeout(STALL_TIMEOUT_MS);
  const readBody = multer({
    storage: multer.diskStorage({
      destination: path.dirname(outputPath),
      filename: (_request, _file, callback) =>
        callback(null, path.basename(outputPath)),
    }),
    limits: { fileSize: MAXIMUM_UPLOAD_SIZE_BYTES, files: 1, fields: 0 },
  }).single('file');
  await promisify(readBody)(request, response).catch(error => {
    throw convertMultipartError(error);
  });
  if (!request.file) {
    throw createValidationError([
      { path: 'file', message: 'is required as a multipart/form-data part' },
    ]);
  }
}
