import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { ApiError } from '../../http/apiError';
import type { Channel } from './schemas';

/** Returns a lower-case e-mail address or an E.164 phone number. */
export function normalizeAddress(channel: Channel, address: string): string {
  if (channel === 'email') {
    const result = z.email().safeParse(address.trim().toLowerCase());
    if (!result.success) {
      throw new ApiError(
        400,
        'invalid_email',
        'address must be an e-mail address',
      );
    }
    return result.data;
  }
  const phoneNumber = parsePhoneNumberFromString(
    address.trim().replace(/^00/, '+'),
  );
  if (!phoneNumber?.isValid()) {
    throw new ApiError(
      400,
      'invalid_phone',
      'address must be a phone number with its country code',
    );
  }
  return phoneNumber.number;
}
