import {
  detectScript,
  getDisplayName,
  isolateDirection,
  type DisplayName,
  type NamedFeature,
} from '../names';
import type { PlaceAddress } from './types';

/** Countries that write the house number before the street. */
const NUMBER_FIRST_COUNTRIES = new Set(
  'AU CA DZ FR GB IE IN LK LU MA MC MY NZ PH PK SG TH TN US VN ZA'.split(' '),
);

function formatStreetLine(
  street: string,
  houseNumber: string | null,
  isNumberFirst: boolean,
): string {
  if (houseNumber === null) {
    return street;
  }
  if (isNumberFirst) {
    return `${houseNumber} ${street}`;
  }
  return detectScript(street) === 'Cyrl'
    ? `${street}, ${houseNumber}`
    : `${street} ${houseNumber}`;
}

function joinAddress(parts: (string | null | undefined)[]): string {
  const presentParts = parts.filter(part => typeof part === 'string');
  // An address in one right-to-left script must stay one run, or its parts would be read in reverse.
  const isOneScript = new Set(presentParts.map(detectScript)).size === 1;
  return (isOneScript ? presentParts : presentParts.map(isolateDirection)).join(
    ', ',
  );
}

/** Returns the street, number and settlement as written locally, or null when none is known. */
export function formatLocalAddress(
  { street, houseNumber, locality }: PlaceAddress,
  countryCode: string | null,
): string | null {
  const streetLine =
    street?.nameLocal &&
    formatStreetLine(
      street.nameLocal,
      houseNumber,
      NUMBER_FIRST_COUNTRIES.has(countryCode ?? ''),
    );
  return joinAddress([streetLine, locality?.nameLocal]) || null;
}

/** Returns the address in the form that a reader of `language` can read, with the local form beside it. */
export function getAddressDisplayName(
  address: PlaceAddress,
  countryCode: string | null,
  language: string,
): DisplayName | null {
  const localAddress = formatLocalAddress(address, countryCode);
  if (localAddress === null) {
    return null;
  }
  const getReadableName = (feature: NamedFeature | null): string | null => {
    const name =
      feature && getDisplayName({ ...feature, countryCode }, language);
    const isReadingAid = name?.secondary && name.primary === feature?.nameLocal;
    return name && (isReadingAid ? name.secondary : name.primary);
  };
  const street = getReadableName(address.street);
  const locality = getReadableName(address.locality);
  const isStreetLocal = street === (address.street?.nameLocal ?? null);
  const isNumberFirst = isStreetLocal
    ? NUMBER_FIRST_COUNTRIES.has(countryCode ?? '')
    : /^(en|fr)\b/.test(language) && !/^\d/.test(street ?? '');
  const primary = joinAddress([
    street && formatStreetLine(street, address.houseNumber, isNumberFirst),
    locality,
  ]);
  // A second line is not worth it when it would repeat the street and differ only in the settlement.
  const repeatsPrimary =
    primary === localAddress || (street !== null && isStreetLocal);
  return { primary, secondary: repeatsPrimary ? null : localAddress };
}
