import { formatWebUrl, getContactUrl } from '../pages';

const CONTACT_KINDS = {
  phone: 'phone',
  email: 'email',
  website: 'site',
} as const;
type ContactField = keyof typeof CONTACT_KINDS;

export interface BusinessContact {
  field: ContactField;
  text: string;
  url: string;
}

export function listBusinessContacts(
  business: Record<ContactField, string | null>,
): BusinessContact[] {
  return (['phone', 'website', 'email'] as const).flatMap(field => {
    const value = business[field];
    const url = value && getContactUrl({ kind: CONTACT_KINDS[field], value });
    return value && url ? [{ field, text: formatWebUrl(value), url }] : [];
  });
}
