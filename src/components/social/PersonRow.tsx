import type { ReactElement } from 'react';
import type { PersonSummary } from '../../api/people';
import { useAppNavigation } from '../../navigation/types';
import { ListRow, type ListRowProps } from '../common';
import { PersonAvatar } from './PersonAvatar';

interface PersonRowProps extends Pick<
  ListRowProps,
  'subtitle' | 'trailing' | 'onPress' | 'hasDivider'
> {
  person: PersonSummary;
}

/** By default it shows the username and opens the person's page. */
export function PersonRow({
  person,
  ...rowProps
}: PersonRowProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={person.displayName}
      subtitle={`@${person.username}`}
      leading={<PersonAvatar person={person} />}
      onPress={() => navigation.push('Person', { username: person.username })}
      {...rowProps}
    />
  );
}
