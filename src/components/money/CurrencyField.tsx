import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { PickerField } from '../common';
import { CurrencySheet } from './CurrencySheet';

interface CurrencyFieldProps {
  value: string;
  onChange(code: string): void;
  style?: StyleProp<ViewStyle>;
}

export function CurrencyField({
  value,
  onChange,
  style,
}: CurrencyFieldProps): ReactElement {
  const { t } = useTranslation('money');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('currency')}
        text={value}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && (
        <CurrencySheet
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
