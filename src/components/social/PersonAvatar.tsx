import type { ReactElement } from 'react';
import { usePublicMediaUri } from '../../api/media';
import type { PersonSummary } from '../../api/people';
import { Avatar } from '../common';

interface PersonAvatarProps {
  person: Pick<PersonSummary, 'displayName' | 'avatarUrl'>;
  size?: number;
}

export function PersonAvatar({
  person,
  size,
}: PersonAvatarProps): ReactElement {
  const uri = usePublicMediaUri(person.avatarUrl);
  return (
    <Avatar
      key={uri}
      name={person.displayName}
      source={uri ? { uri } : null}
      size={size}
    />
  );
}
