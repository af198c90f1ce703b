import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { defineStyles, radius, spacing } from '../../styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface PickerFieldProps {
  label: string;
  /** The chosen value as text, or null before a choice. */
  text: string | null;
  icon?: IconName;
  error?: string | null;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** A form field whose value is picked instead of typed: a date, a location, a currency. */
export function PickerField({
  label,
  text,
  icon,
  error,
  onPress,
  style,
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const shownText = text ?? t('choose');
  return (
    <View style={[styles.field, style]}>
      <AppText variant="captionStrong" color="onSurfaceVariant" aria-hidden>
        {label}
      </AppText>
      <Touchable
        label={`${label}: ${shownText}`}
        onPress={() => onPress()}
        style={[styles.box, Boolean(error) && styles.invalid]}
      >
        {icon && <Icon name={icon} size={18} color="onSurfaceVariant" />}
        <AppText
          color={text ? 'onSurface' : 'onSurfaceVariant'}
          numberOfLines={2}
          style={styles.text}
        >
          {shownText}
        </AppText>
        <Icon name="chevron-down" size={16} color="onSurfaceVariant" />
      </Touchable>
      {error ? (
        <AppText variant="caption" color="error" role="alert">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    minHeight: 51,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  invalid: { borderColor: colors.error },
  text: { flex: 1, fontSize: 16 },
}));
