import {
  formatWebUrl,
  getContactUrl,
  parseWebUrl,
} from '@okolo/map-core/pages';
import type { VNode } from 'preact';
import type { InterfaceLanguage } from '../../http/commonSchemas';
import { Gallery } from '../../web/Gallery';
import type { PageBlock } from './schemas';

const LABELS = {
  en: {
    blocks: {
      text: '',
      gallery: '',
      services: 'Services',
      contacts: 'Contacts',
      links: 'Links',
    },
    contacts: {
      phone: 'Phone',
      email: 'E-mail',
      messenger: 'Messenger',
      site: 'Website',
    },
  },
  ru: {
    blocks: {
      text: '',
      gallery: '',
      services: 'Услуги',
      contacts: 'Контакты',
      links: 'Ссылки',
    },
    contacts: {
      phone: 'Телефон',
      email: 'Эл. почта',
      messenger: 'Мессенджер',
      site: 'Сайт',
    },
  },
};

/** For the `styles` of a `PageLayout` that holds `BlockSections`. */
export const BLOCK_STYLES = `
.entry { justify-content: space-between; }
.entry strong { font-weight: 600; }
.entry .price { flex: none; max-width: 40%; color: var(--primary); text-align: end; }
a.entry::after {
  content: ''; flex: none; width: 8px; height: 8px; rotate: 45deg;
  border: solid var(--on-surface-variant); border-width: 2px 2px 0 0;
}
a.entry:hover { background: var(--primary-container); }
`;

interface EntryProps {
  title: string;
  detail: string;
  priceLabel?: string;
  url?: string | null;
}

function Entry({ title, detail, priceLabel, url }: EntryProps): VNode {
  const content = (
    <>
      <div dir="auto">
        <strong>{title}</strong>
        {detail && <p class="secondary text">{detail}</p>}
      </div>
      {priceLabel && <strong class="price">{priceLabel}</strong>}
    </>
  );
  return url ? (
    <a class="tile row entry" href={url} rel="nofollow ugc noopener">
      {content}
    </a>
  ) : (
    <div class="tile row entry">{content}</div>
  );
}

function renderContent(
  block: PageBlock,
  language: InterfaceLanguage,
): VNode | VNode[] {
  switch (block.kind) {
    case 'text':
      return (
        <p class="text" dir="auto">
          {block.text}
        </p>
      );
    case 'gallery':
      return <Gallery media={block.media} />;
    case 'services':
      return block.services.map(service => (
        <Entry {...service} detail={service.description} />
      ));
    case 'contacts':
      return block.contacts.map(contact => (
        <Entry
          title={formatWebUrl(contact.value)}
          detail={LABELS[language].contacts[contact.kind]}
          url={getContactUrl(contact)}
        />
      ));
    case 'links':
      return block.links.map(({ title, url }) => (
        <Entry
          title={title || formatWebUrl(url)}
          detail={title && formatWebUrl(url)}
          url={parseWebUrl(url)}
        />
      ));
  }
}

/** `blocks` come from `listPageBlocks` with a null viewer. */
export function BlockSections({
  blocks,
  language,
}: {
  blocks: PageBlock[];
  language: InterfaceLanguage;
}): VNode {
  return (
    <>
      {blocks.map(block => {
        const title = block.title || LABELS[language].blocks[block.kind];
        return (
          <section class="card">
            {title && <h2 dir="auto">{title}</h2>}
            {renderContent(block, language)}
          </section>
        );
      })}
    </>
  );
}
