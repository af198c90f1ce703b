import * as v from 'valibot';
import { i18n } from '../i18n';

export const getRequiredMessage = (): string => i18n.t('validation.required');

export function createTextSchema(maximum: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(maximum, () => i18n.t('validation.tooLong', { maximum })),
  );
}

export function createRequiredTextSchema(
  maximum: number,
): v.GenericSchema<string> {
  return v.pipe(createTextSchema(maximum), v.nonEmpty(getRequiredMessage));
}
