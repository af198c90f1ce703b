import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetFollowed, type PersonListItem } from '../../../api/people';
import { useAccount } from '../../../auth/sessionStore';
import { IconButton } from '../../../components/common';

/** The Follow control of a row. A labelled button would leave no room for the name on a narrow screen. */
export function FollowToggle({
  person,
}: {
  person: PersonListItem;
}): ReactElement | null {
  const { t } = useTranslation('feed');
  const { mutate: setFollowed } = useSetFollowed();
  const { id: userId, displayName, isFollowed } = person;
  if (useAccount().id === userId) {
    return null;
  }
  return (
    <IconButton
      variant="filled"
      icon={isFollowed ? 'checkmark' : 'person-add'}
      color={isFollowed ? 'onSurfaceVariant' : 'primary'}
      label={`${t(isFollowed ? 'people.following' : 'people.follow')}: ${displayName}`}
      onPress={() => setFollowed({ userId, isFollowed: !isFollowed })}
    />
  );
}
