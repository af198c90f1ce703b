import type { DayHours, WeeklyHours } from '@okolo/map-core/business';
import { MINUTES_PER_DAY } from '@okolo/map-core/hours';
import { capitalizeText } from '@okolo/map-core/names';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Chip,
  ListRow,
  PickerField,
  Sheet,
  SwitchRow,
} from '../../../components/common';
import { useHoursFormatters } from '../../../components/place';
import { spacing } from '../../../styles';

const DEFAULT_DAY: DayHours = {
  opensAtMinute: 9 * 60,
  closesAtMinute: 18 * 60,
};
const TIME_STEP_MINUTES = 30;
/** The list of times starts in the morning and wraps around midnight. */
const FIRST_LISTED_MINUTE = 6 * 60;
const LISTED_MINUTES = Array.from(
  { length: MINUTES_PER_DAY / TIME_STEP_MINUTES },
  (_, index) =>
    (FIRST_LISTED_MINUTE + index * TIME_STEP_MINUTES) % MINUTES_PER_DAY,
);

function TimeField({
  label,
  minute,
  onChange,
}: {
  label: string;
  minute: number;
  onChange(minute: number): void;
}): ReactElement {
  const { formatMinuteOfDay } = useHoursFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        text={formatMinuteOfDay(minute)}
        onPress={() => setIsOpen(true)}
        style={styles.time}
      />
      <Sheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <View style={styles.chips}>
          {LISTED_MINUTES.map(option => (
            <Chip
              key={option}
              label={formatMinuteOfDay(option)}
              isSelected={option === minute}
              onPress={() => {
                onChange(option);
                setIsOpen(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

interface DayEditorProps {
  day: DayHours | null;
  onChange(day: DayHours | null): void;
  onCopy(): void;
}

function DayEditor({ day, onChange, onCopy }: DayEditorProps): ReactElement {
  const { t } = useTranslation('business');
  return (
    <View style={styles.editor}>
      <SwitchRow
        title={t('hours.isOpen')}
        hasDivider={false}
        value={day !== null}
        onChange={isOpen => onChange(isOpen ? DEFAULT_DAY : null)}
      />
      {day && (
        <>
          <View style={styles.times}>
            <TimeField
              label={t('hours.opens')}
              minute={day.opensAtMinute}
              onChange={opensAtMinute => onChange({ ...day, opensAtMinute })}
            />
            <TimeField
              label={t('hours.closes')}
              minute={day.closesAtMinute}
              onChange={closesAtMinute => onChange({ ...day, closesAtMinute })}
            />
          </View>
          <Button
            variant="text"
            isCompact
            icon="copy-outline"
            label={t('hours.copy')}
            onPress={onCopy}
          />
        </>
      )}
    </View>
  );
}

interface WeeklyHoursFieldProps {
  value: WeeklyHours | null;
  onChange(value: WeeklyHours | null): void;
}

export function WeeklyHoursField({
  value,
  onChange,
}: WeeklyHoursFieldProps): ReactElement {
  const { t } = useTranslation(['business', 'place']);
  const { formatMinuteOfDay, formatWeekday } = useHoursFormatters();
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);

  function getDayName(index: number): string {
    return capitalizeText(formatWeekday((index + 1) % 7, 'dddd'));
  }

  function describeDay(day: DayHours | null): string {
    if (!day) {
      return t('place:hours.closed');
    }
    return day.opensAtMinute === day.closesAtMinute
      ? t('place:hours.allDay')
      : `${formatMinuteOfDay(day.opensAtMinute)} – ${formatMinuteOfDay(day.closesAtMinute)}`;
  }

  return (
    <View>
      <SwitchRow
        icon="time-outline"
        title={t('hours.title')}
        value={value !== null}
        onChange={hasHours =>
          onChange(hasHours ? Array(7).fill(DEFAULT_DAY) : null)
        }
      />
      {value?.map((day, index) => (
        <View key={index}>
          <ListRow
            title={getDayName(index)}
            subtitle={describeDay(day)}
            trailingIcon={
              index === expandedIndex ? 'chevron-up' : 'chevron-down'
            }
            onPress={() =>
              setExpandedIndex(index === expandedIndex ? null : index)
            }
          />
          {index === expandedIndex && (
            <DayEditor
              day={day}
              onChange={newDay =>
                onChange(
                  value.map((otherDay, otherIndex) =>
                    otherIndex === index ? newDay : otherDay,
                  ),
                )
              }
              onCopy={() => onChange(value.map(otherDay => otherDay && day))}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: {
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingBottom: spacing.sm,
  },
  times: { flexDirection: 'row', gap: spacing.md },
  time: { flex: 1 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
