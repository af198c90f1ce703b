import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../config/settings';
import { useFormatters } from '../../hooks/useFormatters';
import { usePlatform } from '../../platform';
import { useTheme } from '../../styles';
import { Button } from './Button';
import { PickerField, type PickerFieldProps } from './PickerField';
import { Sheet } from './Sheet';

const FORMATS = {
  date: moment.HTML5_FMT.DATE,
  datetime: moment.HTML5_FMT.DATETIME_LOCAL,
};

/** Values are wall-clock text without a time zone: `2027-03-23`, or `2027-03-23T14:00` in `datetime` mode. */
interface DateFieldProps extends Pick<
  PickerFieldProps,
  'label' | 'error' | 'style'
> {
  mode: keyof typeof FORMATS;
  value: string | null;
  minimum?: string;
  onChange(value: string): void;
}

export function DateField({
  mode,
  value,
  minimum,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker, clock } = usePlatform();
  const { formatDate, formatTime } = useFormatters();
  const language = useLanguage();
  const { scheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState(() => new Date(clock.now()));

  function openPicker(): void {
    setDraft(moment(value ?? minimum ?? clock.now()).toDate());
    setIsOpen(true);
  }

  function confirmDraft(): void {
    setIsOpen(false);
    onChange(moment(draft).format(FORMATS[mode]));
  }

  const text =
    value &&
    (mode === 'date'
      ? formatDate(value)
      : `${formatDate(value)}, ${formatTime(value)}`);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        text={text}
        onPress={openPicker}
      />
      <Sheet
        isVisible={isOpen}
        isScrollDisabled
        title={fieldProps.label}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('done')} onPress={confirmDraft} />}
      >
        <View style={styles.picker}>
          <DatePicker
            mode={mode}
            value={draft}
            minimum={minimum ? moment(minimum).toDate() : undefined}
            language={language}
            colorScheme={scheme}
            onChange={setDraft}
          />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });
