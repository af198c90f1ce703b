import {
  AUDIENCES,
  CONTACT_KINDS,
  isValidContact,
  PAGE_LIMITS,
  parseWebUrl,
  type ContactKind,
} from '@okolo/map-core/pages';
import * as v from 'valibot';
import type { Media } from '../../api/media';
import type { BlockKind } from '../../api/pages';
import { i18n } from '../../i18n';
import {
  createRequiredTextSchema,
  createTextSchema,
  getRequiredMessage,
} from '../../utils/textSchemas';

const MAXIMUM_NAME_LENGTH = 60;
const MAXIMUM_BIO_LENGTH = 300;

export const profileFormSchema = v.object({
  displayName: createRequiredTextSchema(MAXIMUM_NAME_LENGTH),
  bio: createTextSchema(MAXIMUM_BIO_LENGTH),
});

const serviceSchema = v.object({
  title: createRequiredTextSchema(PAGE_LIMITS.titleLength),
  description: createTextSchema(PAGE_LIMITS.descriptionLength),
  priceLabel: createTextSchema(PAGE_LIMITS.priceLength),
});

const contactSchema = v.pipe(
  v.object({
    kind: v.picklist(CONTACT_KINDS),
    value: createRequiredTextSchema(PAGE_LIMITS.addressLength),
    visibility: v.picklist(AUDIENCES),
  }),
  v.forward(
    v.check(
      contact => isValidContact(contact),
      issue =>
        i18n.t(`people:contacts.invalid.${issue.input.kind as ContactKind}`),
    ),
    ['value'],
  ),
);

const linkSchema = v.object({
  title: createTextSchema(PAGE_LIMITS.titleLength),
  url: v.pipe(
    createRequiredTextSchema(PAGE_LIMITS.addressLength),
    v.check(
      url => parseWebUrl(url) !== null,
      () => i18n.t('people:contacts.invalid.site'),
    ),
  ),
});

/** One form serves every kind of block. The fields of the other kinds stay empty. */
export const blockFormSchema = v.pipe(
  v.object({
    kind: v.custom<BlockKind>(kind => typeof kind === 'string'),
    title: createTextSchema(PAGE_LIMITS.titleLength),
    text: createTextSchema(PAGE_LIMITS.textLength),
    media: v.custom<Media[]>(Array.isArray),
    services: v.array(serviceSchema),
    contacts: v.array(contactSchema),
    links: v.array(linkSchema),
  }),
  v.forward(
    v.check(
      ({ kind, text }) => kind !== 'text' || text !== '',
      getRequiredMessage,
    ),
    ['text'],
  ),
  v.forward(
    v.check(
      ({ kind, media }) => kind !== 'gallery' || media.length > 0,
      () => i18n.t('people:editor.photoRequired'),
    ),
    ['media'],
  ),
);

export type BlockFormValues = v.InferOutput<typeof blockFormSchema>;
