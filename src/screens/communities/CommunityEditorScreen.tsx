import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../api/communities';
import { QueryView } from '../../components/common';
import { Screen } from '../../components/layout';
import type { ScreenProps } from '../../navigation/types';
import { CommunityForm } from './components/CommunityForm';

function ExistingCommunityForm({
  communityId,
}: {
  communityId: string;
}): ReactElement {
  const { t } = useTranslation('communities');
  const query = useCommunity(communityId);
  return query.data ? (
    <CommunityForm community={query.data} />
  ) : (
    <Screen title={t('editor.editTitle')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

export function CommunityEditorScreen({
  route,
}: ScreenProps<'CommunityEditor'>): ReactElement {
  const communityId = route.params?.communityId;
  return communityId ? (
    <ExistingCommunityForm communityId={communityId} />
  ) : (
    <CommunityForm />
  );
}
