import type { LatLng } from '@okolo/map-core/geo';
import * as v from 'valibot';
import { i18n } from '../../i18n';

export const MAXIMUM_TITLE_LENGTH = 100;
export const MAXIMUM_ADDRESS_LENGTH = 200;
export const MAXIMUM_DESCRIPTION_LENGTH = 4000;

export const getRequiredMessage = (): string => i18n.t('validation.required');

export const requiredTextSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty(getRequiredMessage),
);

export const locationSchema = v.pipe(
  v.nullable(v.object({ lat: v.number(), lng: v.number() })),
  v.check(
    location => location !== null,
    () => i18n.t('market:validation.location'),
  ),
  v.transform(location => location as LatLng),
);

/** Typed digits in, a number out, or null for an empty field. */
export function createIntegerSchema(
  minimum: number,
  maximum: number,
): v.GenericSchema<string, number | null> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check(
      text =>
        !text ||
        (/^\d+$/.test(text) &&
          Number(text) >= minimum &&
          Number(text) <= maximum),
      () => i18n.t('market:validation.integer', { minimum, maximum }),
    ),
    v.transform(text => (text ? Number(text) : null)),
  );
}

export const getRangeMessage = (): string => i18n.t('market:validation.range');

/** True unless both ends are present and reversed. */
export function isAscending(
  minimum: string | number | null,
  maximum: string | number | null,
): boolean {
  return !minimum || !maximum || Number(minimum) <= Number(maximum);
}
