// Derives request inputs from zod schemas. A leaf schema is offered a fixed list of extreme values
// and its own bounds. The values that it accepts reach the handler, and the others test validation.
import fc from 'fast-check';
import { z } from 'zod';

/** Returns the ids of stored entities that suit a field such as `postId`. */
export type IdLookup = (fieldName: string) => string[];

const UNKNOWN_ID = 'ABCDEF00-0000-4000-8000-000000000000';

const NUMBERS = [
  ...[0, 1, -1, 2, 14, 41.9, 1000, 50_000],
  ...[90, -90, 180, -180, 179.9999999, 5e-324, 1e-200],
  ...[2 ** 15, 2 ** 31, Number.MAX_SAFE_INTEGER, -Number.MAX_VALUE],
];

const TEXTS = [
  ...['', ' ', 'cafe', 'true', 'constructor', '__proto__', 'Ёж ყავა 😀'],
  ...['%_\\\'"', "a:* & !(b) | '", '<b>{a,b}</b>', '\u0301\u200b'],
  ...['en', 'pt_BR', 'zz-1-aaaaaaaaaaaa', 'GE', 'EUR', 'Asia/Tbilisi'],
  ...['0.01', '120.50', '999999999999.99', '123456', 'ana@okolo.test'],
];

const DATES = ['0000-01-01', '2027-01-12', '2027-01-13', '9999-12-31'];

const BBOXES = [
  '-180,-90,180,90',
  '179,89,-179,90',
  '180,-90,-180,-90',
  '0,0,5e-324,5e-324',
  '41.7,41.8,41.9,42',
];

const CURSORS = [
  ['0000-01-01T00:00:00Z', UNKNOWN_ID],
  ['9999-12-31T23:59:59Z', UNKNOWN_ID],
  [Number.MAX_VALUE, UNKNOWN_ID],
  [UNKNOWN_ID, Number.MAX_SAFE_INTEGER],
  [Number.MAX_SAFE_INTEGER],
].map(sortKey => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

const EXTREME_VALUES = [
  ...NUMBERS,
  ...TEXTS,
  ...DATES,
  ...DATES.map(date => `${date}T12:00`),
  ...DATES.map(date => `${date}T12:00:00Z`),
  ...BBOXES,
  true,
  false,
];

const INVALID_VALUES = [
  ...[null, undefined, true, [], {}, [[]], { a: { b: 1 } }, ['a', 'b']],
  ...['NaN', 'Infinity', '1e999', 1.5, -1, 2 ** 63, Number.MAX_VALUE],
  ...['', '\0', 'a\0b', '\ud800', 'я'.repeat(2000), 'a'.repeat(300_000)],
];

/** Distinct 4-byte characters, which an index cannot compress. */
export function createLongText(length: number) {
  return Array.from({ length }, (_, index) =>
    String.fromCodePoint(0x20000 + ((index * 7919) % 40_000)),
  ).join('');
}

function listDeclaredValues(schema: z.ZodType): unknown[] {
  if (schema instanceof z.ZodPipe) {
    return [schema.in, schema.out].flatMap(part =>
      listDeclaredValues(part as z.ZodType),
    );
  }
  if (schema instanceof z.ZodEnum) {
    return schema.options;
  }
  if (schema instanceof z.ZodLiteral) {
    return [...schema.values];
  }
  if (schema instanceof z.ZodString) {
    return [createLongText(schema.maxLength ?? 3000)];
  }
  return schema instanceof z.ZodNumber
    ? [schema.minValue, schema.maxValue]
    : [];
}

function createLeafArbitrary(
  schema: z.ZodType,
  fieldName: string,
  listIds: IdLookup,
) {
  const isAccepted = (value: unknown) => schema.safeParse(value).success;
  if (fieldName === 'cursor') {
    return fc.constantFrom(...CURSORS);
  }
  const ids = /Ids?$/.test(fieldName) ? listIds(fieldName) : [];
  const values = [
    ...ids,
    ...listDeclaredValues(schema),
    ...EXTREME_VALUES,
    UNKNOWN_ID,
  ].filter(isAccepted);
  return values.length > 0 ? fc.constantFrom(...values) : fc.constant('a');
}

/** Generates values whose leaves pass `schema`. A rule across several fields may still reject them. */
export function createExtremeArbitrary(
  schema: z.ZodType,
  listIds: IdLookup,
  fieldName = '',
): fc.Arbitrary<unknown> {
  const createChild = (child: unknown, name = fieldName) =>
    createExtremeArbitrary(child as z.ZodType, listIds, name);

  if (schema instanceof z.ZodObject) {
    const fields = Object.entries(schema.shape).map(([name, child]) => [
      name,
      createChild(child, name),
    ]);
    return fc.record(Object.fromEntries(fields), { noNullPrototype: true });
  }
  if (schema instanceof z.ZodArray) {
    return fc.array(createChild(schema.element), { maxLength: 3 });
  }
  if (schema instanceof z.ZodTuple) {
    return fc.tuple(...schema.def.items.map(item => createChild(item)));
  }
  if (schema instanceof z.ZodRecord) {
    return fc.dictionary(
      createChild(schema.keyType).map(String),
      createChild(schema.valueType),
      { maxKeys: 2, noNullPrototype: true },
    );
  }
  if (schema instanceof z.ZodUnion) {
    return fc.oneof(...schema.options.map(option => createChild(option)));
  }
  if ('innerType' in schema.def) {
    const nil = schema instanceof z.ZodNullable ? null : undefined;
    return fc.option(createChild(schema.def.innerType), { nil, freq: 2 });
  }
  if (schema instanceof z.ZodPipe && schema.in instanceof z.ZodObject) {
    return createChild(schema.in);
  }
  return createLeafArbitrary(schema, fieldName, listIds);
}

/** Replaces one node of `value`, usually a leaf, with a value that is likely to be invalid. */
export function createMutationArbitrary(value: unknown): fc.Arbitrary<unknown> {
  const replacement = fc.constantFrom(...INVALID_VALUES);
  const entries = Object.entries(
    typeof value === 'object' && value !== null ? value : {},
  );
  if (entries.length === 0) {
    return replacement;
  }
  const childMutation = fc.constantFrom(...entries).chain(([key, child]) =>
    createMutationArbitrary(child).map(mutatedChild =>
      Object.assign(Array.isArray(value) ? [] : {}, value, {
        [key]: mutatedChild,
      }),
    ),
  );
  return fc.oneof({ arbitrary: childMutation, weight: 9 }, replacement);
}
