import { z } from 'zod';

export const INTERFACE_LANGUAGES = ['en', 'ru'] as const;
export const interfaceLanguageSchema = z
  .enum(INTERFACE_LANGUAGES)
  .meta({ id: 'InterfaceLanguage' });
export type InterfaceLanguage = z.infer<typeof interfaceLanguageSchema>;

/** A BCP 47 tag, for place names. */
export const languageTagSchema = z
  .string()
  .max(35)
  .regex(
    /^[a-z]{2,3}([-_][a-z0-9]+)*$/i,
    'must be a language tag such as en or pt-BR',
  );

/** PostgreSQL raises an underflow error for a product of much smaller numbers. */
const MINIMUM_NONZERO_DEGREES = 1e-12;

function flushToZero(degrees: number): number {
  return Math.abs(degrees) < MINIMUM_NONZERO_DEGREES ? 0 : degrees;
}

export const latitudeSchema = z
  .number()
  .min(-90)
  .max(90)
  .overwrite(flushToZero);
export const longitudeSchema = z
  .number()
  .min(-180)
  .max(180)
  .overwrite(flushToZero);
export const latLngSchema = z
  .object({ lat: latitudeSchema, lng: longitudeSchema })
  .meta({ id: 'LatLng' });

/** Accepts a number in a query string. Unlike `z.coerce`, it rejects an empty value. */
export function createQueryNumberSchema<Schema extends z.ZodType<number>>(
  schema: Schema,
): z.ZodType<number> {
  return z.preprocess(
    value =>
      typeof value === 'string' && value.trim() ? Number(value) : value,
    schema,
  );
}

export const queryLatLngShape = {
  lat: createQueryNumberSchema(latitudeSchema),
  lng: createQueryNumberSchema(longitudeSchema),
};

/** `west,south,east,north`. West is greater than east across the antimeridian. */
export const queryBboxSchema = z
  .string()
  .transform(text =>
    text.split(',').map(part => (part.trim() ? Number(part) : NaN)),
  )
  .pipe(
    z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]),
  )
  .refine(
    ([, south, , north]) => south <= north,
    'south must not exceed north',
  );

/** A response field: handlers return a Date, and clients receive ISO 8601 text. */
export const timestampSchema = z
  .date()
  .transform(date => date.toISOString())
  .pipe(z.string().meta({ format: 'date-time' }));
