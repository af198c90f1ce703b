import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  CodeField,
  useClearByFocusCell,
} from 'react-native-confirmation-code-field';
import { AppText } from '../../../components/common';
import { defineStyles, radius, spacing } from '../../../styles';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  value: string;
  onChange(code: string): void;
  isInvalid: boolean;
}

export function CodeInput({
  value,
  onChange,
  isInvalid,
}: CodeInputProps): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const [focusProps, getCellLayoutHandler] = useClearByFocusCell({
    value,
    setValue: onChange,
  });
  return (
    <CodeField
      {...focusProps}
      aria-label={t('code.label')}
      value={value}
      // A pasted code may hold spaces or the text around it.
      maxLength={100}
      onChangeText={text =>
        onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
      }
      cellCount={CODE_LENGTH}
      autoFocus
      keyboardType="number-pad"
      textContentType="oneTimeCode"
      autoComplete="sms-otp"
      rootStyle={styles.cells}
      renderCell={({ index, symbol, isFocused }) => (
        <View
          key={index}
          onLayout={getCellLayoutHandler(index)}
          style={[
            styles.cell,
            isInvalid && styles.invalid,
            isFocused && styles.focused,
          ]}
        >
          <AppText variant="display" isNumeric>
            {symbol}
          </AppText>
        </View>
      )}
    />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  focused: { borderColor: colors.onSurface, backgroundColor: colors.surface },
  invalid: { borderColor: colors.error },
}));
