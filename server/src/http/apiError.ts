import { z } from 'zod';

export const errorResponseSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z
      .array(z.object({ path: z.string(), message: z.string() }))
      .optional(),
    retryAfterS: z.int().optional(),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** A refusal with a stable `code`, which the app translates, and a technical `message`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Pick<ErrorResponse, 'fields' | 'retryAfterS'> = {},
  ) {
    super(message);
  }
}

/** Also the response for an entity that the caller may not see, so that its existence stays private. */
export function createNotFoundError(entityName: string, id: string): ApiError {
  return new ApiError(404, 'not_found', `${entityName} ${id} was not found`);
}

export function createForbiddenError(message: string): ApiError {
  return new ApiError(403, 'forbidden', message);
}

export function createValidationError(
  fields: { path: string; message: string }[],
): ApiError {
  const message = fields
    .map(field => `${field.path}: ${field.message}`)
    .join('; ');
  return new ApiError(400, 'validation_failed', message, { fields });
}
