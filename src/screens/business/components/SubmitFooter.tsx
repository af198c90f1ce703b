import type { ReactElement } from 'react';
import { Button, FormError } from '../../../components/common';

interface SubmitFooterProps {
  label: string;
  mutation: { error: unknown; isPending: boolean };
  isDisabled?: boolean;
  onSubmit(): void;
}

export function SubmitFooter({
  label,
  mutation,
  isDisabled,
  onSubmit,
}: SubmitFooterProps): ReactElement {
  return (
    <>
      <FormError error={mutation.error} />
      <Button
        label={label}
        isPending={mutation.isPending}
        isDisabled={isDisabled}
        onPress={onSubmit}
      />
    </>
  );
}
