import * as v from 'valibot';
import { i18n } from '../../i18n';

export const emailFormSchema = v.object({
  address: v.pipe(
    v.string(),
    v.trim(),
    v.rfcEmail(() => i18n.t('auth:errors.invalid_email')),
  ),
});

export const phoneFormSchema = v.object({
  address: v.pipe(
    v.string(),
    v.trim(),
    v.regex(/^(\+|00)\s*\d/, () => i18n.t('auth:errors.invalid_phone')),
  ),
});

export const usernameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.regex(/^[a-z0-9-]{3,30}$/, () => i18n.t('auth:signUp.usernameHint')),
);

export const signUpFormSchema = v.object({
  username: usernameSchema,
  displayName: v.pipe(v.string(), v.trim()),
});
