import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import type { Media } from '../../../api/media';
import { MediaField } from '../../../components/media';

interface FormPhotosFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Media[]>;
  label: string;
  maximumCount: number;
  onPendingChange(isPending: boolean): void;
}

export function FormPhotosField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormPhotosFieldProps<Values, Output>): ReactElement {
  const { field } = useController({ control, name });
  return (
    <MediaField value={field.value} onChange={field.onChange} {...fieldProps} />
  );
}
