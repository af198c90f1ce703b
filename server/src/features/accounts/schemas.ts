import { z } from 'zod';
import {
  interfaceLanguageSchema,
  timestampSchema,
} from '../../http/commonSchemas';

export const usernameSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(
    /^[a-z0-9-]{3,30}$/,
    'must be 3 to 30 characters from a-z, 0-9 and hyphen',
  );

const displayNameSchema = z.string().trim().min(1).max(60);

export const consentKindSchema = z
  .enum(['location', 'analytics', 'marketing'])
  .meta({ id: 'ConsentKind' });
export type ConsentKind = z.infer<typeof consentKindSchema>;

export const accountSchema = z
  .object({
    id: z.uuid(),
    username: z.string(),
    displayName: z.string(),
    bio: z.string(),
    language: interfaceLanguageSchema,
    points: z.int(),
    isStaff: z.boolean(),
    consents: z.array(
      z.object({
        kind: consentKindSchema,
        granted: z.boolean(),
        changedAt: timestampSchema,
      }),
    ),
  })
  .meta({ id: 'Account' });
export type Account = z.input<typeof accountSchema>;

export const signUpSchema = z.object({
  username: usernameSchema,
  displayName: displayNameSchema
    .optional()
    .describe('Defaults to the username'),
  language: interfaceLanguageSchema,
  grantedConsents: z.array(consentKindSchema).max(3).default([]),
});
export type SignUp = z.infer<typeof signUpSchema>;

export const accountUpdateSchema = z
  .object({
    displayName: displayNameSchema,
    bio: z.string().trim().max(300),
    language: interfaceLanguageSchema,
  })
  .partial();
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;
