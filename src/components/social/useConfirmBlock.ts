import { useTranslation } from 'react-i18next';
import { useSetBlocked, type PersonSummary } from '../../api/people';
import { confirmAction, showToast } from '../common';

/** Returns a function that blocks a person after a confirmation, and then calls `onBlocked`. */
export function useConfirmBlock(): (
  person: PersonSummary,
  onBlocked?: () => void,
) => Promise<void> {
  const { t } = useTranslation('feed');
  const { mutate: setBlocked } = useSetBlocked();
  return async ({ id, displayName: name }, onBlocked) => {
    const isConfirmed = await confirmAction({
      title: t('people.blockTitle', { name }),
      message: t('people.blockMessage'),
      confirmLabel: t('people.blockConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setBlocked(
        { userId: id, isBlocked: true },
        {
          onSuccess() {
            showToast(t('people.blocked', { name }));
            onBlocked?.();
          },
        },
      );
    }
  };
}
