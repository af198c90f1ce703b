import {
  BUSINESS_LIMITS,
  CATALOG_ITEM_KINDS,
  countNights,
  type WeeklyHours,
} from '@okolo/map-core/business';
import { isCategory } from '@okolo/map-core/categories';
import { isValidContact, type ContactKind } from '@okolo/map-core/pages';
import * as v from 'valibot';
import type { Media } from '../../api/media';
import { amountSchema } from '../../components/money';
import { i18n } from '../../i18n';
import { createTextSchema } from '../../utils/textSchemas';

function createContactSchema(
  kind: Exclude<ContactKind, 'messenger'>,
): v.GenericSchema<string, string | null> {
  return v.pipe(
    createTextSchema(BUSINESS_LIMITS.contactLength),
    v.check(
      value => !value || isValidContact({ kind, value }),
      () => i18n.t(`business:editor.invalid.${kind}`),
    ),
    v.transform(value => value || null),
  );
}

const nameSchema = v.pipe(
  createTextSchema(BUSINESS_LIMITS.nameLength),
  v.nonEmpty(() => i18n.t('validation.required')),
);
const photosSchema = v.custom<Media[]>(Array.isArray);

export const businessFormSchema = v.object({
  name: nameSchema,
  category: v.pipe(
    v.string(),
    v.guard(isCategory, () => i18n.t('business:editor.categoryRequired')),
  ),
  description: createTextSchema(BUSINESS_LIMITS.descriptionLength),
  photos: photosSchema,
  weeklyHours: v.nullable(v.custom<WeeklyHours>(Array.isArray)),
  phone: createContactSchema('phone'),
  email: createContactSchema('email'),
  website: createContactSchema('site'),
  isHotel: v.boolean(),
});

export const catalogItemFormSchema = v.object({
  kind: v.picklist(CATALOG_ITEM_KINDS),
  title: nameSchema,
  section: createTextSchema(BUSINESS_LIMITS.nameLength),
  description: createTextSchema(BUSINESS_LIMITS.itemDescriptionLength),
  amount: amountSchema,
  currency: v.string(),
  photos: photosSchema,
});

/** `businessId` is null for a business that the claim creates. */
export const claimFormSchema = v.object({
  businessId: v.nullable(v.string()),
  name: nameSchema,
  evidence: v.pipe(
    createTextSchema(BUSINESS_LIMITS.evidenceLength),
    v.minLength(BUSINESS_LIMITS.minimumEvidenceLength, () =>
      i18n.t('business:claim.evidenceRequired'),
    ),
  ),
  photos: photosSchema,
});

const stayDateSchema = v.pipe(
  v.string(),
  v.nonEmpty(() => i18n.t('business:stay.dateRequired')),
);

export const stayFormSchema = v.pipe(
  v.object({
    checkIn: stayDateSchema,
    checkOut: stayDateSchema,
    guestCount: v.pipe(
      v.number(),
      v.minValue(1),
      v.maxValue(BUSINESS_LIMITS.guestCount),
    ),
    note: createTextSchema(BUSINESS_LIMITS.stayNoteLength),
  }),
  v.forward(
    v.check(
      ({ checkIn, checkOut }) => checkOut > checkIn,
      () => i18n.t('business:stay.checkOutTooEarly'),
    ),
    ['checkOut'],
  ),
  v.forward(
    v.check(
      ({ checkIn, checkOut }) =>
        !checkIn ||
        countNights(checkIn, checkOut) <= BUSINESS_LIMITS.nightCount,
      () => i18n.t('business:stay.tooLong'),
    ),
    ['checkOut'],
  ),
);
