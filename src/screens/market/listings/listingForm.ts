import { formatAmountInput } from '@okolo/map-core/money';
import * as v from 'valibot';
import type { Listing, ListingInput, ListingKind } from '../../../api/listings';
import type { Media } from '../../../api/media';
import { amountSchema } from '../../../components/money';
import {
  createIntegerSchema,
  locationSchema,
  requiredTextSchema,
} from '../formFields';

export const MAXIMUM_PHOTO_COUNT = 10;
export const OFFERS = ['sale', 'month', 'day'] as const;

const itemFieldsSchema = v.object({
  kind: v.literal('item'),
  media: v.custom<Media[]>(Array.isArray),
  title: requiredTextSchema,
  offer: v.picklist(OFFERS),
  amount: amountSchema,
  currency: v.string(),
  roomCount: createIntegerSchema(1, 99),
  areaM2: createIntegerSchema(1, 99_999),
  location: locationSchema,
  address: v.string(),
  description: v.string(),
});

const homeFieldsSchema = v.object({
  ...itemFieldsSchema.entries,
  kind: v.literal('home'),
  address: requiredTextSchema,
});

export const listingFormSchema = v.pipe(
  v.variant('kind', [itemFieldsSchema, homeFieldsSchema]),
  v.transform(
    ({ media, offer, amount, currency, ...fields }): ListingInput => ({
      ...fields,
      price: { amount, currency },
      rentPeriod: offer === 'sale' ? null : offer,
      mediaIds: media.map(({ id }) => id),
    }),
  ),
);

export type ListingFormValues = v.InferInput<typeof listingFormSchema>;

export function createEmptyValues(
  kind: ListingKind,
  currency: string,
): ListingFormValues {
  return {
    kind,
    currency,
    offer: kind === 'home' ? 'month' : 'sale',
    media: [],
    title: '',
    amount: '',
    roomCount: '',
    areaM2: '',
    location: null,
    address: '',
    description: '',
  };
}

export function getListingValues(
  listing: Listing,
  language: string,
): ListingFormValues {
  const { kind, media, title, location, description, price } = listing;
  return {
    kind,
    media,
    title,
    location,
    description,
    offer: listing.rentPeriod ?? 'sale',
    amount: formatAmountInput(price.amount, language),
    currency: price.currency,
    roomCount: String(listing.roomCount ?? ''),
    areaM2: String(listing.areaM2 ?? ''),
    address: listing.address ?? '',
  };
}
