import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePostDraftStore, type DraftCommunity } from '../../../api/postDraft';
import { IconButton, ListRow } from '../../../components/common';

/** Names the community that the draft goes to, and who will see it. */
export function CommunityField({
  community,
}: {
  community: DraftCommunity;
}): ReactElement {
  const { t } = useTranslation('communities');
  return (
    <ListRow
      icon={community.joinMode === 'request' ? 'lock-closed' : 'people'}
      accent="purple"
      title={community.name}
      subtitle={t(`composer.audience.${community.joinMode}`)}
      trailing={
        <IconButton
          icon="close"
          color="onSurfaceVariant"
          label={t('composer.remove')}
          onPress={() => usePostDraftStore.setState({ community: null })}
        />
      }
    />
  );
}
