import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction, IconButton } from '../../../components/common';
import { useAppNavigation } from '../../../navigation/types';

interface DeleteButtonProps {
  kind: 'listing' | 'vacancy' | 'resume';
  mutation: UseMutationResult<void, Error, void>;
}

/** Asks, deletes, and leaves the detail screen. */
export function DeleteButton({
  kind,
  mutation,
}: DeleteButtonProps): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const navigation = useAppNavigation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`${kind}.deleteTitle`),
      message: t(`${kind}.deleteMessage`),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutation.mutate(undefined, { onSuccess: () => navigation.goBack() });
    }
  }

  return (
    <IconButton
      icon="trash-outline"
      label={t('common:delete')}
      isDisabled={mutation.isPending}
      onPress={confirmDeletion}
    />
  );
}
