import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { addMilliseconds, MINUTE_MS } from '../../clock';
import type { AppContext } from '../../context';
import { ApiError } from '../../http/apiError';
import { consumeRateLimit, defineRateLimit } from '../../http/rateLimit';
import { normalizeAddress } from './address';
import { composeCodeMessage } from './codeMessages';
import { deleteCode, recordCodeAttempt, upsertCode } from './codeRepository';
import type { Channel, CodeRequest } from './schemas';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAXIMUM_ATTEMPT_COUNT = 5;

const addressRateLimit = defineRateLimit('code-address', 3600, () => 5);
const clientRateLimit = defineRateLimit(
  'code-client',
  3600,
  config => config.SIGN_IN_CODE_LIMIT_PER_HOUR,
);

// A code has only a million values, so its hash must be slow to compute.
function hashCode(code: string, salt: Buffer): Promise<Buffer> {
  return promisify<string, Buffer, number, Buffer>(scrypt)(code, salt, 32);
}

export function listChannels(context: AppContext): Channel[] {
  return context.smsSender ? ['email', 'phone'] : ['email'];
}

async function deliverCode(
  context: AppContext,
  { channel, address, language }: CodeRequest,
  code: string,
): Promise<void> {
  const { summary, details } = composeCodeMessage(code, language);
  try {
    if (channel === 'email') {
      await context.mailer.sendMail({
        to: address,
        subject: summary,
        text: details,
      });
    } else {
      await context.smsSender?.sendSms({ to: address, text: summary });
    }
  } catch (error) {
    // An SMTP error message can quote the recipient, so only its code is logged.
    const { code: errorCode, message } = error as NodeJS.ErrnoException;
    context.logger.error(
      { channel, cause: errorCode ?? message },
      'sign-in code delivery failed',
    );
    throw new ApiError(
      502,
      'delivery_failed',
      `the code could not be sent by ${channel}`,
    );
  }
}

/** Replaces any earlier code for the address, and returns the normalised address. */
export async function sendSignInCode(
  context: AppContext,
  request: CodeRequest,
  clientKey: string,
): Promise<string> {
  if (!listChannels(context).includes(request.channel)) {
    throw new ApiError(
      400,
      'channel_unavailable',
      `channel ${request.channel} is not configured`,
    );
  }
  const address = normalizeAddress(request.channel, request.address);
  await consumeRateLimit(context, clientRateLimit, clientKey);
  await consumeRateLimit(context, addressRateLimit, address);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const codeSalt = randomBytes(16);
  await upsertCode(context.database, {
    address,
    codeSalt,
    codeHash: await hashCode(code, codeSalt),
    attemptCount: 0,
    expiresAt: addMilliseconds(context.clock.now(), CODE_LIFETIME_MS),
  });
  await deliverCode(context, { ...request, address }, code);
  return address;
}

/** Uses up the code of the normalised `address`, or throws a 401. Call it outside a transaction, so that a failed attempt counts. */
export async function consumeSignInCode(
  context: AppContext,
  address: string,
  code: string,
): Promise<void> {
  const expiredError = new ApiError(
    401,
    'code_expired',
    'the code has expired, was used, or has no attempts left',
  );
  const storedCode = await recordCodeAttempt(
    context.database,
    address,
    context.clock.now(),
    MAXIMUM_ATTEMPT_COUNT,
  );
  if (!storedCode) {
    throw expiredError;
  }
  if (
    !timingSafeEqual(
      storedCode.codeHash,
      await hashCode(code, storedCode.codeSalt),
    )
  ) {
    throw new ApiError(401, 'code_incorrect', 'code does not match');
  }
  if (!(await deleteCode(context.database, address, storedCode.codeHash))) {
    throw expiredError;
  }
}
