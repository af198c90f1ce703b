import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetBlocked, type PersonSummary } from '../../api/people';
import { useBlockedPeople } from '../../api/peopleLists';
import { confirmAction, IconButton, PagedList } from '../../components/common';
import { Screen } from '../../components/layout';
import { PersonRow } from '../../components/social';

export function BlockedPeopleScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const query = useBlockedPeople();
  const { mutate: setBlocked } = useSetBlocked();

  async function confirmUnblock({
    id,
    displayName,
  }: PersonSummary): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('blocked.unblockTitle', { name: displayName }),
      message: t('blocked.unblockMessage'),
      confirmLabel: t('blocked.unblock'),
    });
    if (isConfirmed) {
      setBlocked({ userId: id, isBlocked: false });
    }
  }

  return (
    <Screen title={t('blocked.title')}>
      <PagedList
        query={query}
        getKey={person => person.id}
        renderItem={person => (
          <PersonRow
            person={person}
            onPress={() => confirmUnblock(person)}
            trailing={
              <IconButton
                variant="filled"
                icon="lock-open-outline"
                label={`${t('blocked.unblock')}: ${person.displayName}`}
                onPress={() => confirmUnblock(person)}
              />
            }
          />
        )}
        emptyState={{
          icon: 'ban-outline',
          accent: 'slate',
          title: t('blocked.empty'),
          message: t('blocked.emptyMessage'),
        }}
      />
    </Screen>
  );
}
