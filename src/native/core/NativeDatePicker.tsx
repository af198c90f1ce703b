import type { ReactElement } from 'react';
import DatePicker from 'react-native-date-picker';
import type { DatePickerProps } from '../../platform';

/** The inline picker. The library's modal passes callbacks that its own TurboModule spec omits. */
export function NativeDatePicker({
  mode,
  value,
  minimum,
  language,
  colorScheme,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <DatePicker
      mode={mode}
      date={value}
      minimumDate={minimum}
      locale={language}
      theme={colorScheme}
      minuteInterval={5}
      is24hourSource="device"
      onDateChange={onChange}
    />
  );
}
