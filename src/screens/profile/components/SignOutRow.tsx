import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../../auth/session';
import { confirmAction, ListRow } from '../../../components/common';
import { useOutboxCount } from '../../../offline/outbox';
import { usePlatform } from '../../../platform';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('profile');
  const platform = usePlatform();
  const unsentCount = useOutboxCount();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('signOut.title'),
      message:
        unsentCount > 0
          ? t('signOut.unsent', { count: unsentCount })
          : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOut(platform);
    }
  }

  return (
    <ListRow
      icon="log-out-outline"
      title={t('signOut.action')}
      isDestructive
      trailingIcon={null}
      hasDivider={false}
      onPress={confirmSignOut}
    />
  );
}
