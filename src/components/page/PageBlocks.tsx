import type { Audience } from '@okolo/map-core/pages';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/apiError';
import { usePageBlocks, type PageBlock, type PageOwner } from '../../api/pages';
import { radius, spacing } from '../../styles';
import { AppText, Banner, isAccessError, Skeleton } from '../common';
import { MediaGallery } from '../media';
import { ContactRows, LinkRows, ServiceRows } from './BlockRows';

interface PageBlocksProps {
  owner: PageOwner;
  /** Shows the owner what that audience sees. */
  previewAudience?: Audience;
  /** Shown for a page without blocks. */
  emptyContent?: ReactNode;
  /** Runs when a contact or a link is opened. */
  onLinkPress?(): void;
}

function renderContent(
  block: PageBlock,
  onLinkPress?: () => void,
): ReactElement {
  switch (block.kind) {
    case 'text':
      return <AppText selectable>{block.text}</AppText>;
    case 'gallery':
      return <MediaGallery media={block.media} />;
    case 'services':
      return <ServiceRows block={block} />;
    case 'contacts':
      return <ContactRows block={block} onLinkPress={onLinkPress} />;
    case 'links':
      return <LinkRows block={block} onLinkPress={onLinkPress} />;
  }
}

/** Loads and shows a page's blocks. Its parent scrolls, and supplies the screen margin. */
export function PageBlocks({
  owner,
  previewAudience,
  emptyContent = null,
  onLinkPress,
}: PageBlocksProps): ReactNode {
  const { t } = useTranslation('people');
  const { data, error, isFetching, refetch } = usePageBlocks(
    owner,
    previewAudience,
  );

  function getHeading({ kind, title }: PageBlock): string {
    return (
      title ||
      (kind === 'text' || kind === 'gallery' ? '' : t(`blocks.${kind}.name`))
    );
  }

  if (!data || isAccessError(error)) {
    return error && !isFetching ? (
      <Banner
        tone="warning"
        icon="refresh"
        title={t('blocksUnavailable')}
        message={getErrorMessage(error)}
        onPress={refetch}
      />
    ) : (
      <Skeleton height={120} borderRadius={radius.card} />
    );
  }
  if (data.items.length === 0) {
    return emptyContent;
  }
  return (
    <View style={styles.blocks}>
      {data.items.map(block => (
        <View key={block.id} style={styles.block}>
          {getHeading(block) ? (
            <AppText role="heading" variant="heading">
              {getHeading(block)}
            </AppText>
          ) : null}
          {renderContent(block, onLinkPress)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.xxl, paddingTop: spacing.sm },
  block: { gap: spacing.sm },
});
