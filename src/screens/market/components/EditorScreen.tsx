import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, FormError } from '../../../components/common';
import { Screen, ScreenScroll } from '../../../components/layout';

interface EditorScreenProps {
  title: string;
  submitLabel: string;
  mutation: { error: Error | null; isPending: boolean };
  /** The form's field errors. They can be scrolled out of view, so the footer mentions them. */
  errors: object;
  isDisabled?: boolean;
  onSubmit(): void;
  children: ReactNode;
}

export function EditorScreen({
  title,
  submitLabel,
  mutation,
  errors,
  isDisabled,
  onSubmit,
  children,
}: EditorScreenProps): ReactElement {
  const { t } = useTranslation('market');
  const footer = (
    <>
      {Object.keys(errors).length > 0 ? (
        <AppText variant="caption" color="error" isCentered>
          {t('validation.summary')}
        </AppText>
      ) : (
        <FormError error={mutation.error} />
      )}
      <Button
        label={submitLabel}
        isDisabled={isDisabled}
        isPending={mutation.isPending}
        onPress={onSubmit}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <ScreenScroll>{children}</ScreenScroll>
    </Screen>
  );
}
