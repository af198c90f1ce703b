import { valibotResolver } from '@hookform/resolvers/valibot';
import { formatAmountInput } from '@okolo/map-core/money';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { Button, Chip, FormTextField, Sheet } from '../../../components/common';
import { optionalAmountSchema, PriceField } from '../../../components/money';
import { useCurrencyCode, useLanguage } from '../../../config/settings';
import { spacing } from '../../../styles';
import { getRangeMessage, isAscending } from '../formFields';
import { useMarketText } from '../useMarketText';
import { ButtonRow } from './ButtonRow';

const rangeSchema = v.pipe(
  v.object({
    minimum: optionalAmountSchema,
    maximum: optionalAmountSchema,
    currency: v.string(),
  }),
  v.forward(
    v.check(
      ({ minimum, maximum }) => isAscending(minimum, maximum),
      getRangeMessage,
    ),
    ['maximum'],
  ),
);

interface AmountFilter {
  minimum?: string;
  maximum?: string;
  currency?: string;
}

interface AmountFilterProps {
  title: string;
  minimumLabel: string;
  /** Without it there is no upper bound. */
  maximumLabel?: string;
  value: AmountFilter;
  onChange(value: AmountFilter): void;
}

function AmountFilterSheet({
  title,
  minimumLabel,
  maximumLabel,
  value,
  onChange,
  onClose,
}: AmountFilterProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const language = useLanguage();
  const ownCurrency = useCurrencyCode();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(rangeSchema),
    defaultValues: {
      minimum: formatAmountInput(value.minimum ?? '', language),
      maximum: formatAmountInput(value.maximum ?? '', language),
      currency: value.currency ?? ownCurrency,
    },
  });

  function applyFilter(filter: AmountFilter): void {
    onChange(filter);
    onClose();
  }

  const submitForm = handleSubmit(({ minimum, maximum, currency }) =>
    applyFilter(
      minimum || maximum
        ? {
            minimum: minimum ?? undefined,
            maximum: maximum ?? undefined,
            currency,
          }
        : {},
    ),
  );
  const footer = (
    <ButtonRow>
      <Button
        label={t('common:clear')}
        variant="secondary"
        onPress={() => applyFilter({})}
      />
      <Button label={t('filters.apply')} onPress={submitForm} />
    </ButtonRow>
  );
  return (
    <Sheet isVisible title={title} onClose={onClose} footer={footer}>
      <View style={styles.fields}>
        <PriceField
          control={control}
          label={minimumLabel}
          amountName="minimum"
          currencyName="currency"
        />
        {maximumLabel ? (
          <FormTextField
            control={control}
            name="maximum"
            label={maximumLabel}
            inputMode="decimal"
          />
        ) : null}
      </View>
    </Sheet>
  );
}

export function AmountFilterChip(props: AmountFilterProps): ReactElement {
  const { formatRange } = useMarketText();
  const [isOpen, setIsOpen] = useState(false);
  const { currency } = props.value;
  const rangeText = currency ? formatRange({ ...props.value, currency }) : null;
  return (
    <>
      <Chip
        label={rangeText ?? props.title}
        trailingIcon="chevron-down"
        isSelected={rangeText !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AmountFilterSheet {...props} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
