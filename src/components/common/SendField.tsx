import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, View } from 'react-native';
import {
  defineStyles,
  fonts,
  MINIMUM_TOUCH_SIZE,
  radius,
  spacing,
  useTheme,
} from '../../styles';
import { IconButton } from './IconButton';

interface SendFieldProps {
  label: string;
  sendLabel: string;
  value: string;
  maxLength: number;
  isPending?: boolean;
  leading?: ReactNode;
  onChangeText(text: string): void;
  onSend(): void;
  ref?: Ref<TextInput>;
}

/** A growing input with a send button, for messages and comments. */
export function SendField({
  label,
  sendLabel,
  isPending,
  leading,
  onSend,
  ...inputProps
}: SendFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <View style={styles.row}>
      {leading}
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        keyboardAppearance={scheme}
        multiline
        maxFontSizeMultiplier={1.8}
        style={[styles.input, inputProps.value === '' && styles.emptyInput]}
        {...inputProps}
      />
      <IconButton
        icon="arrow-up"
        color="onPrimary"
        label={sendLabel}
        isDisabled={!inputProps.value.trim() || isPending}
        onPress={onSend}
        style={styles.sendButton}
      />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MINIMUM_TOUCH_SIZE,
    maxHeight: 120,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radius.card,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.onSurface,
    backgroundColor: colors.surfaceVariant,
  },
  emptyInput: { height: MINIMUM_TOUCH_SIZE, paddingBottom: 0 },
  sendButton: { backgroundColor: colors.primary },
}));
