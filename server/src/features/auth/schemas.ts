import { z } from 'zod';
import {
  interfaceLanguageSchema,
  timestampSchema,
} from '../../http/commonSchemas';

export const channelSchema = z
  .enum(['email', 'phone'])
  .meta({ id: 'SignInChannel' });
export type Channel = z.infer<typeof channelSchema>;

const recipientShape = {
  channel: channelSchema,
  address: z
    .string()
    .max(254)
    .describe('An e-mail address, or a phone number with its country code'),
};

export const codeRequestSchema = z.object({
  ...recipientShape,
  language: interfaceLanguageSchema.default('en'),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeVerificationSchema = z.object({
  ...recipientShape,
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'must be 6 digits'),
  deviceName: z.string().trim().max(100).optional(),
});
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const deviceSessionSchema = z
  .object({
    id: z.uuid(),
    deviceName: z.string().nullable(),
    isCurrent: z.boolean(),
    createdAt: timestampSchema,
    lastUsedAt: timestampSchema.describe('Accurate to an hour'),
  })
  .meta({ id: 'DeviceSession' });
export type DeviceSession = z.input<typeof deviceSessionSchema>;
