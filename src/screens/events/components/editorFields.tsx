import { EVENT_CATEGORIES } from '@okolo/map-core/events';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOwnBusinesses } from '../../../api/businesses';
import { useAccount } from '../../../auth/sessionStore';
import {
  AppText,
  DateField,
  OptionSheet,
  PickerField,
  type IconName,
  type SheetOption,
} from '../../../components/common';
import { spacing } from '../../../styles';
import { CATEGORY_APPEARANCES } from '../eventAppearance';
import type { EventFormOutput, EventFormValues } from '../eventForm';
import { addMinutes, getMinutesBetween } from '../eventTimes';

interface FieldProps {
  control: Control<EventFormValues, unknown, EventFormOutput>;
}

function OptionField({
  label,
  options,
}: {
  label: string;
  options: (SheetOption & { icon: IconName })[];
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.isSelected);
  return (
    <>
      <PickerField
        label={label}
        text={selectedOption?.label ?? null}
        icon={selectedOption?.icon}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={label}
        options={options}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function CategoryField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation('events');
  const { field } = useController({ control, name: 'category' });
  const options = EVENT_CATEGORIES.map(category => ({
    label: t(`categories.${category}`),
    icon: CATEGORY_APPEARANCES[category].icon,
    isSelected: category === field.value,
    onSelect: () => field.onChange(category),
  }));
  return <OptionField label={t('filters.category')} options={options} />;
}

/** Shown only to the owner of a business. */
export function HostField({ control }: FieldProps): ReactElement | null {
  const { t } = useTranslation('events');
  const { displayName } = useAccount();
  const { data: businesses = [] } = useOwnBusinesses();
  const { field } = useController({ control, name: 'businessId' });
  const options = [{ id: null, name: displayName }, ...businesses].map(
    ({ id, name }) => ({
      label: name,
      icon: id ? ('storefront-outline' as const) : ('person-outline' as const),
      isSelected: id === field.value,
      onSelect: () => field.onChange(id),
    }),
  );
  return businesses.length > 0 ? (
    <OptionField label={t('host')} options={options} />
  ) : null;
}

export function ScheduleFields({ control }: FieldProps): ReactElement {
  const { t } = useTranslation('events');
  const { field: start } = useController({ control, name: 'localStartsAt' });
  const { field: end, fieldState: endState } = useController({
    control,
    name: 'localEndsAt',
  });

  /** The end moves with the start, which keeps the duration. */
  function changeStart(wallClock: string): void {
    start.onChange(wallClock);
    end.onChange(
      addMinutes(end.value, getMinutesBetween(start.value, wallClock)),
    );
  }

  return (
    <View style={styles.schedule}>
      <DateField
        mode="datetime"
        label={t('editor.start')}
        value={start.value}
        onChange={changeStart}
      />
      <DateField
        mode="datetime"
        label={t('editor.end')}
        value={end.value}
        minimum={start.value}
        error={endState.error?.message}
        onChange={end.onChange}
      />
      <AppText variant="caption" color="onSurfaceVariant">
        {t('editor.timeZoneHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ schedule: { gap: spacing.md } });
