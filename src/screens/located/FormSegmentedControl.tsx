import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText, SegmentedControl } from '../../components/common';

interface FormSegmentedControlProps<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  values: readonly Value[];
  getLabel(value: Value): string;
}

export function FormSegmentedControl<
  Values extends FieldValues,
  Output,
  Value extends string,
>({
  control,
  name,
  label,
  values,
  getLabel,
}: FormSegmentedControlProps<Values, Output, Value>): ReactElement {
  const { field } = useController({ control, name });
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="onSurfaceVariant">
        {label}
      </AppText>
      <SegmentedControl<Value>
        options={values.map(value => ({ value, label: getLabel(value) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
