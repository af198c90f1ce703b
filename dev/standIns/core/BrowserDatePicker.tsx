import moment from 'moment';
import type { ReactElement } from 'react';
import type { DatePickerProps } from '../../../src/platform';

export function BrowserDatePicker({
  mode,
  value,
  minimum,
  colorScheme,
  onChange,
}: DatePickerProps): ReactElement {
  const format =
    mode === 'date' ? moment.HTML5_FMT.DATE : moment.HTML5_FMT.DATETIME_LOCAL;
  const style = {
    colorScheme,
    margin: 24,
    padding: 12,
    borderRadius: 12,
    border: '1px solid gray',
    font: '20px Inter-Regular',
  };
  return (
    <input
      aria-label="Date picker"
      type={mode === 'date' ? 'date' : 'datetime-local'}
      defaultValue={moment(value).format(format)}
      min={minimum && moment(minimum).format(format)}
      onChange={event =>
        event.target.value && onChange(moment(event.target.value).toDate())
      }
      style={style}
    />
  );
}
