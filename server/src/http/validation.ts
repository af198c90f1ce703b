import type { z } from 'zod';
import { createValidationError } from './apiError';

// PostgreSQL rejects NUL in text and unpaired surrogates in jsonb.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

function findUnstorableText(value: unknown, path: string): string | undefined {
  if (typeof value === 'string') {
    return UNSTORABLE_CHARACTER.test(value) ? path : undefined;
  }
  if (typeof value !== 'object' || value === null) {
    return undefined;
  }
  for (const [key, child] of Object.entries(value)) {
    const childPath =
      findUnstorableText(key, path) ??
      findUnstorableText(child, path ? `${path}.${key}` : key);
    if (childPath !== undefined) {
      return childPath;
    }
  }
  return undefined;
}

/** Parses untrusted input, or throws a 400 that names each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw createValidationError(
      result.error.issues.map(issue => ({
        path: issue.path.join('.') || 'body',
        message: issue.message,
      })),
    );
  }
  const invalidPath = findUnstorableText(result.data, '');
  if (invalidPath !== undefined) {
    throw createValidationError([
      {
        path: invalidPath,
        message: 'must not contain NUL or an unpaired surrogate',
      },
    ]);
  }
  return result.data;
}
