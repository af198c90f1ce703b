import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetFollowed, type PersonListItem } from '../../api/people';
import { useAccount } from '../../auth/sessionStore';
import { Button, type ButtonProps } from '../common';

interface FollowButtonProps extends Pick<ButtonProps, 'isCompact' | 'style'> {
  person: Pick<PersonListItem, 'id' | 'isFollowed'>;
}

/** Renders nothing for the signed-in user. */
export function FollowButton({
  person,
  ...buttonProps
}: FollowButtonProps): ReactElement | null {
  const { t } = useTranslation('feed');
  const { mutate: setFollowed } = useSetFollowed();
  if (useAccount().id === person.id) {
    return null;
  }
  return (
    <Button
      label={t(person.isFollowed ? 'people.following' : 'people.follow')}
      variant={person.isFollowed ? 'secondary' : 'primary'}
      onPress={() =>
        setFollowed({ userId: person.id, isFollowed: !person.isFollowed })
      }
      {...buttonProps}
    />
  );
}
