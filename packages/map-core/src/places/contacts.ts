import type { PlaceDetail } from './types';

const SOCIAL_NETWORK_HOSTS = {
  instagram: 'instagram.com',
  facebook: 'facebook.com',
  telegram: 't.me',
  whatsapp: 'wa.me',
  vk: 'vk.com',
};

type SocialNetwork = keyof typeof SOCIAL_NETWORK_HOSTS;
export type PlaceContactKind =
  'phone' | 'website' | 'email' | 'wikipedia' | SocialNetwork;

export interface PlaceContact {
  kind: PlaceContactKind;
  text: string;
  /** Always `tel:`, `mailto:`, `http:` or `https:`, whatever a mapper entered. */
  url: string;
}

type Link = Omit<PlaceContact, 'kind'>;

const SOCIAL_NETWORKS = Object.keys(SOCIAL_NETWORK_HOSTS) as SocialNetwork[];
/** The keys of `facts` that `listPlaceContacts` reads. */
export const CONTACT_FACT_KEYS = [
  'wikipedia',
  ...SOCIAL_NETWORKS.map(network => `contact:${network}`),
];

function parsePhone(text: string): Link | null {
  const number = /\+?\(?\d[\d\s().\-–/]+\d/
    .exec(text)?.[0]
    .replace(/^(\+\d+)\s*\(0\)/, '$1');
  return number ? { text, url: `tel:${number.replace(/[^+\d]/g, '')}` } : null;
}

function parseEmail(text: string): Link | null {
  const address = /^(?:mailto:)?([\w.+'-]+@[^\s@?&]+)$/i.exec(text)?.[1];
  return address ? { text: address, url: `mailto:${address}` } : null;
}

function parseWebsite(text: string): Link | null {
  const match =
    /^(https?:\/\/)?([^\s/:?#@\\]+\.[^\s/:?#@\\]+(?::\d+)?)([/?#]\S*)?$/i.exec(
      text,
    );
  if (!match) {
    return null;
  }
  const [, scheme = 'https://', host, path = ''] = match;
  return {
    text: host.replace(/^www\./i, '') + path.replace(/\/?([?#].*)?$/, ''),
    url: scheme.toLowerCase() + host + path,
  };
}

function parseProfile(text: string, network: SocialNetwork): Link | null {
  if (text.includes('/')) {
    return parseWebsite(text);
  }
  const handle =
    network === 'whatsapp' ? text.replace(/\D/g, '') : text.replace(/^@/, '');
  return handle
    ? {
        text,
        url: `https://${SOCIAL_NETWORK_HOSTS[network]}/${encodeURIComponent(handle)}`,
      }
    : null;
}

function parseWikipedia(text: string): Link | null {
  const match = /^([a-z-]{2,12}):([^/].*)$/.exec(text);
  return (
    match && {
      text: match[2],
      url: `https://${match[1]}.wikipedia.org/wiki/${encodeURIComponent(match[2].replace(/ /g, '_'))}`,
    }
  );
}

function parseValues(
  kind: PlaceContactKind,
  values: string | null | undefined,
  parse: (text: string) => Link | null,
): PlaceContact[] {
  return [
    ...new Set(
      values?.split(kind === 'phone' ? /[;,]/ : ';').map(text => text.trim()),
    ),
  ]
    .map(parse)
    .filter(link => link !== null)
    .map(link => ({ kind, ...link }));
}

/** Returns the contacts that can be opened. Malformed values are left out. */
export function listPlaceContacts({
  phone,
  website,
  email,
  facts,
}: Pick<PlaceDetail, 'phone' | 'website' | 'email' | 'facts'>): PlaceContact[] {
  return [
    ...parseValues('phone', phone, parsePhone),
    ...parseValues('website', website, parseWebsite),
    ...parseValues('email', email, parseEmail),
    ...SOCIAL_NETWORKS.flatMap(network =>
      parseValues(network, facts[`contact:${network}`], text =>
        parseProfile(text, network),
      ),
    ),
    ...parseValues('wikipedia', facts.wikipedia, parseWikipedia),
  ];
}
