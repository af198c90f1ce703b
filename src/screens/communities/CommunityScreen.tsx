import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { CommunityView } from './components/CommunityView';

export function CommunityScreen({
  route,
}: ScreenProps<'Community'>): ReactElement {
  return <CommunityView communityId={route.params.communityId} />;
}
