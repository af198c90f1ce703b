import { formatWebUrl } from '@okolo/map-core/pages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDeleteBlock,
  useReorderBlocks,
  type PageBlock,
  type PageOwner,
} from '../../../api/pages';
import { confirmAction } from '../../../components/common';
import { BLOCK_ICONS } from '../../../components/page';
import { SortableList } from '../../../components/sortable/SortableList';
import { i18n } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/types';

function getBlockTitle(block: PageBlock): string {
  return block.title || i18n.t(`people:blocks.${block.kind}.name`);
}

function getBlockSummary(block: PageBlock): string {
  switch (block.kind) {
    case 'text':
      return block.text;
    case 'gallery':
      return i18n.t('people:builder.photoCount', { count: block.media.length });
    case 'services':
      return block.services.map(service => service.title).join(', ');
    case 'contacts':
      return block.contacts
        .map(contact => i18n.t(`people:contacts.kinds.${contact.kind}`))
        .join(', ');
    case 'links':
      return block.links
        .map(link => link.title || formatWebUrl(link.url))
        .join(', ');
  }
}

interface BlockListProps {
  owner: PageOwner;
  savedBlocks: PageBlock[];
  header: ReactElement | null;
}

export function BlockList({
  owner,
  savedBlocks,
  header,
}: BlockListProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const navigation = useAppNavigation();
  const { mutate: reorderBlocks } = useReorderBlocks(owner);
  const { mutate: deleteBlock } = useDeleteBlock(owner);

  async function confirmDeletion(block: PageBlock): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('builder.deleteTitle', { title: getBlockTitle(block) }),
      message: t('builder.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteBlock(block.id);
    }
  }

  return (
    <SortableList
      savedItems={savedBlocks}
      getContent={block => ({
        ...BLOCK_ICONS[block.kind],
        title: getBlockTitle(block),
        summary: getBlockSummary(block),
      })}
      saveOrder={reorderBlocks}
      onEdit={block =>
        navigation.navigate('BlockEditor', { owner, kind: block.kind, block })
      }
      onDelete={confirmDeletion}
      header={header}
      emptyState={{
        icon: 'grid-outline',
        title: t('builder.empty'),
        message: t('builder.emptyMessage'),
      }}
      dragHint={t('builder.dragHint')}
    />
  );
}
