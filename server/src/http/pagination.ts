import { z } from 'zod';
import { createValidationError } from './apiError';
import { createQueryNumberSchema } from './commonSchemas';
import { parseInput } from './validation';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface PageQuery {
  cursor?: string;
  limit: number;
}

export const pageQueryShape = {
  cursor: z.string().max(500).optional(),
  limit: createQueryNumberSchema(z.int().min(1).max(100)).default(20),
};

/** The sort key of a list that is ordered by a timestamp and then by id. */
export const timeCursorSchema = z.tuple([
  z.iso.datetime().transform(text => new Date(text)),
  z.uuid(),
]);
export type TimeCursor = z.output<typeof timeCursorSchema>;

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

/** Returns the sort key that `createPage` encoded, or null for the first page. */
export function decodeCursor<Schema extends z.ZodType>(
  schema: Schema,
  cursor?: string,
): z.output<Schema> | null {
  if (!cursor) {
    return null;
  }
  try {
    return parseInput(
      schema,
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw createValidationError([
      { path: 'cursor', message: 'must be a nextCursor value of this list' },
    ]);
  }
}

/** `rows` is the result of a query for `limit + 1` rows. The extra row shows that another page exists. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown[],
): Page<Row> {
  const items = rows.slice(0, limit);
  const nextCursor =
    rows.length > limit
      ? Buffer.from(JSON.stringify(getSortKey(items[limit - 1]))).toString(
          'base64url',
        )
      : null;
  return { items, nextCursor };
}
