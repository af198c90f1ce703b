import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAcceptInvitation } from '../../api/points';
import { ErrorState, showToast, SkeletonList } from '../../components/common';
import { Screen } from '../../components/layout';
import type { ScreenProps } from '../../navigation/types';

/** Credits the inviter, and then shows their page. */
export function InvitationScreen({
  navigation,
  route,
}: ScreenProps<'Invitation'>): ReactElement {
  const { t } = useTranslation('points');
  const { username } = route.params;
  const { mutate, error } = useAcceptInvitation();

  function acceptInvitation(): void {
    mutate(username, {
      onSuccess({ isCredited }) {
        if (isCredited) {
          showToast(t('invite.credited', { name: `@${username}` }));
        }
        navigation.replace('Person', { username });
      },
    });
  }

  const acceptOnOpen = useEffectEvent(acceptInvitation);
  useEffect(() => acceptOnOpen(), [username]);

  return (
    <Screen>
      {error ? (
        <ErrorState error={error} onRetry={acceptInvitation} />
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}
