import {
  AUDIENCES,
  CONTACT_KINDS,
  isValidContact,
  PAGE_LIMITS,
  parseWebUrl,
} from '@okolo/map-core/pages';
import { z } from 'zod';
import { mediaSchema, createMediaIdsSchema } from '../media/schemas';

/** Each kind has an entry in `ownerRules.ts`. */
const pageOwnerKindSchema = z
  .enum(['user', 'business'])
  .meta({ id: 'PageOwnerKind' });
export type PageOwnerKind = z.infer<typeof pageOwnerKindSchema>;

export const pageOwnerSchema = z.object({
  ownerKind: pageOwnerKindSchema,
  ownerId: z.uuid().toLowerCase(),
});
export type PageOwner = z.infer<typeof pageOwnerSchema>;

export const audienceSchema = z.enum(AUDIENCES).meta({ id: 'Audience' });

function createTextSchema(maximumLength: number): z.ZodString {
  return z.string().trim().max(maximumLength, { abort: true });
}

function createItemsSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodArray<Item> {
  return z.array(item).min(1).max(PAGE_LIMITS.itemCount);
}

const titleSchema = createTextSchema(PAGE_LIMITS.titleLength).default('');
const addressSchema = createTextSchema(PAGE_LIMITS.addressLength);

const textContentSchema = z.object({
  kind: z.literal('text'),
  title: titleSchema,
  text: createTextSchema(PAGE_LIMITS.textLength).min(1),
});

const galleryBaseSchema = z.object({
  kind: z.literal('gallery'),
  title: titleSchema,
});

const servicesContentSchema = z.object({
  kind: z.literal('services'),
  title: titleSchema,
  services: createItemsSchema(
    z.object({
      title: createTextSchema(PAGE_LIMITS.titleLength).min(1),
      description: createTextSchema(PAGE_LIMITS.descriptionLength).default(''),
      priceLabel: createTextSchema(PAGE_LIMITS.priceLength)
        .default('')
        .describe('Free text, such as "from 40 GEL an hour"'),
    }),
  ),
});

const contactsContentSchema = z.object({
  kind: z.literal('contacts'),
  title: titleSchema,
  contacts: createItemsSchema(
    z
      .object({
        kind: z.enum(CONTACT_KINDS),
        value: addressSchema,
        visibility: z.enum(AUDIENCES).default('me'),
      })
      .refine(isValidContact, {
        path: ['value'],
        message: 'must be an address of the given kind',
      }),
  ),
});

const linksContentSchema = z.object({
  kind: z.literal('links'),
  title: titleSchema,
  links: createItemsSchema(
    z.object({
      title: titleSchema,
      url: addressSchema.refine(
        url => parseWebUrl(url) !== null,
        'must be an http or https address',
      ),
    }),
  ),
});

export const blockContentSchema = z.discriminatedUnion('kind', [
  textContentSchema,
  galleryBaseSchema.extend({
    mediaIds: createMediaIdsSchema(PAGE_LIMITS.itemCount).refine(
      ids => ids.length > 0,
      'must not be empty',
    ),
  }),
  servicesContentSchema,
  contactsContentSchema,
  linksContentSchema,
]);
export type BlockContent = z.infer<typeof blockContentSchema>;

const idShape = { id: z.uuid() };

export const pageBlockSchema = z
  .discriminatedUnion('kind', [
    textContentSchema.extend(idShape),
    galleryBaseSchema.extend({ ...idShape, media: z.array(mediaSchema) }),
    servicesContentSchema.extend(idShape),
    contactsContentSchema.extend(idShape),
    linksContentSchema.extend(idShape),
  ])
  .meta({ id: 'PageBlock' });
export type PageBlock = z.infer<typeof pageBlockSchema>;
