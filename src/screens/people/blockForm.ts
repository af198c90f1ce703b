import type { BlockContent, BlockKind, PageBlock } from '../../api/pages';
import type { BlockFormValues } from './formSchemas';

export const NEW_SERVICE = { title: '', description: '', priceLabel: '' };
export const NEW_CONTACT = {
  kind: 'phone',
  value: '',
  visibility: 'me',
} as const;
export const NEW_LINK = { title: '', url: '' };

export function createFormValues(
  kind: BlockKind,
  block?: PageBlock,
): BlockFormValues {
  return {
    kind,
    title: '',
    text: '',
    media: [],
    services: kind === 'services' ? [NEW_SERVICE] : [],
    contacts: kind === 'contacts' ? [NEW_CONTACT] : [],
    links: kind === 'links' ? [NEW_LINK] : [],
    ...block,
  };
}

export function createBlockContent({
  kind,
  title,
  ...values
}: BlockFormValues): BlockContent {
  switch (kind) {
    case 'text':
      return { kind, title, text: values.text };
    case 'gallery':
      return { kind, title, mediaIds: values.media.map(media => media.id) };
    case 'services':
      return { kind, title, services: values.services };
    case 'contacts':
      return { kind, title, contacts: values.contacts };
    case 'links':
      return { kind, title, links: values.links };
  }
}
