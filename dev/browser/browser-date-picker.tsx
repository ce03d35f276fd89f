import type { DatePickerProps } from '@/services/date-picker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactNode } from 'react';

export function BrowserDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  onChange,
}: DatePickerProps): ReactNode {
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm';
  return (
    <input
      type={mode}
      aria-label={mode === 'date' ? 'Date picker' : 'Time picker'}
      defaultValue={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      required
      style={{ margin: '0 16px 12px', padding: 10, fontSize: 16, colorScheme }}
      onChange={({ target }) => {
        if (target.validity.valid) onChange(parse(target.value, pattern, value));
      }}
    />
  );
}
