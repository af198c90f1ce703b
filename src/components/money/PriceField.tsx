import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import { FormTextField } from '../common';
import { CurrencyField } from './CurrencyField';

interface PriceFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  label: string;
  /** A field that is validated by `amountSchema`. */
  amountName: FieldPathByValue<Values, string>;
  currencyName: FieldPathByValue<Values, string>;
}

export function PriceField<Values extends FieldValues, Output>({
  control,
  label,
  amountName,
  currencyName,
}: PriceFieldProps<Values, Output>): ReactElement {
  const { field } = useController({ control, name: currencyName });
  return (
    <View style={styles.row}>
      <FormTextField
        control={control}
        name={amountName}
        label={label}
        inputMode="decimal"
        style={styles.amount}
      />
      <CurrencyField
        value={field.value}
        onChange={field.onChange}
        style={styles.currency}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  amount: { flex: 1 },
  currency: { minWidth: 112 },
});
