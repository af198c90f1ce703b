// React Native's URL class does not parse as the standard says, so addresses are matched by pattern.

export const CONTACT_KINDS = ['phone', 'email', 'messenger', 'site'] as const;
export type ContactKind = (typeof CONTACT_KINDS)[number];

/** From the widest audience to the narrowest. */
export const AUDIENCES = ['everyone', 'followers', 'me'] as const;
export type Audience = (typeof AUDIENCES)[number];

export interface ContactAddress {
  kind: ContactKind;
  value: string;
}

/** The host has no credentials, which could disguise it, and ends in a non-numeric label. */
const WEB_URL_PATTERN =
  /^(https?:\/\/)?((?:[a-z0-9\u00a1-\uffff-]+\.)+[a-z\u00a1-\uffff][a-z0-9\u00a1-\uffff-]+(?::\d{1,5})?)([/?#]\S*)?$/i;
const EMAIL_PATTERN = /^[^\s@]+@(?:[^\s@./?]+\.)+[^\s@./?]{2,}$/;
const PHONE_PATTERN = /^\+?[\d\s().\u2010-\u2015-]+$/;
const PHONE_DIGITS_PATTERN = /^\d{3,15}$/;

/** An http or https URL for an address as people type it, or null when `text` is not one. */
export function parseWebUrl(text: string): string | null {
  const match = WEB_URL_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, scheme = 'https://', host, path = ''] = match;
  return (scheme + host).toLowerCase() + path;
}

export function formatWebUrl(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/i, '').replace(/\/$/, '');
}

/** What a tap opens. Null for an invalid value, and for a messenger handle that is not a link. */
export function getContactUrl({ kind, value }: ContactAddress): string | null {
  switch (kind) {
    case 'phone':
      return PHONE_PATTERN.test(value) &&
        PHONE_DIGITS_PATTERN.test(value.replace(/\D/g, ''))
        ? `tel:${value.replace(/[^\d+]/g, '')}`
        : null;
    case 'email':
      // Escaping keeps a value such as `a?bcc=b@example.com` from adding headers.
      return EMAIL_PATTERN.test(value)
        ? `mailto:${value.replace(/[%?&#,]/g, encodeURIComponent)}`
        : null;
    case 'messenger':
      // A handle such as `nino.beridze` looks like a host, so a link needs a path.
      return value.includes('/') ? parseWebUrl(value) : null;
    case 'site':
      return parseWebUrl(value);
  }
}

export function isValidContact(contact: ContactAddress): boolean {
  return contact.kind === 'messenger'
    ? contact.value !== ''
    : getContactUrl(contact) !== null;
}
