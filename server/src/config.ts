import path from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operatorError';

const countSchema = z.coerce.number().int().positive();
const httpUrlSchema = z.url({ protocol: /^https?$/ });
/** Comma-separated SHA-256 fingerprints in keytool's format. */
const fingerprintListSchema = z
  .string()
  .transform(list =>
    list
      .trim()
      .toUpperCase()
      .split(/\s*,\s*/),
  )
  .pipe(z.array(z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/)));

/** Variables that the commands need. The server needs `serverConfigSchema`. */
export const storageConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATA_DIRECTORY: z.string().transform(directory => path.resolve(directory)),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

export const serverConfigSchema = storageConfigSchema.extend({
  PORT: z.coerce.number().int().min(0).max(65535),
  HOST: z.string().optional(),
  PUBLIC_URL: httpUrlSchema.transform(url => url.replace(/\/+$/, '')),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().optional(),
  SMS_GATEWAY_URL: httpUrlSchema.optional(),
  SMS_GATEWAY_TOKEN: z.string().optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/)
    .optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: fingerprintListSchema.optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  RATE_LIMIT_PER_MINUTE: countSchema.default(3000),
  WRITE_LIMIT_PER_MINUTE: countSchema.default(120),
  SIGN_IN_CODE_LIMIT_PER_HOUR: countSchema.default(30),
});

export type StorageConfig = z.output<typeof storageConfigSchema>;
export type Config = z.output<typeof serverConfigSchema>;

/** Validates `environment`. An empty variable counts as unset, and values are never printed. */
export function parseConfig<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim()),
  );
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return name in variables
      ? `  ${name}: ${issue.message}`
      : `  ${name} is required`;
  });
  throw new OperatorError(['Invalid configuration:', ...problems].join('\n'));
}
