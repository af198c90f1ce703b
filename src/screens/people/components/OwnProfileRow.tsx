import type { ReactElement } from 'react';
import { usePerson } from '../../../api/people';
import { useAccount } from '../../../auth/sessionStore';
import { ListRow } from '../../../components/common';
import { PersonAvatar } from '../../../components/social';

interface OwnProfileRowProps {
  subtitle: string;
  avatarSize: number;
  onPress(): void;
}

export function OwnProfileRow({
  subtitle,
  avatarSize,
  onPress,
}: OwnProfileRowProps): ReactElement {
  const { username, displayName } = useAccount();
  const avatarUrl = usePerson(username).data?.avatarUrl ?? null;
  return (
    <ListRow
      leading={
        <PersonAvatar person={{ displayName, avatarUrl }} size={avatarSize} />
      }
      title={displayName}
      subtitle={subtitle}
      hasDivider={false}
      onPress={onPress}
    />
  );
}
