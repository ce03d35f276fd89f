import { endOfDay } from 'date-fns/endOfDay';
import type { ReactNode } from 'react';

import { formatFullDate } from '@/lib/dates/format-date';
import { formatLocalDate, type LocalDate, parseLocalDate } from '@/lib/dates/local-date';
import type { DateRange, Weekday } from '@/lib/dates/periods';
import { useRegion } from '@/services/region-provider';

import { PickerRow } from './picker-row';

interface DateRowProps {
  label: string;
  value: LocalDate;
  allowedRange?: Partial<DateRange>;
  weekStart: Weekday;
  onChange: (date: LocalDate) => void;
}

export function DateRow({
  label,
  value,
  allowedRange = {},
  weekStart,
  onChange,
}: DateRowProps): ReactNode {
  const region = useRegion();
  return (
    <PickerRow
      mode="date"
      label={label}
      value={parseLocalDate(value)}
      valueText={formatFullDate(value, region)}
      minimumDate={allowedRange.start ? parseLocalDate(allowedRange.start) : undefined}
      maximumDate={allowedRange.end ? endOfDay(parseLocalDate(allowedRange.end)) : undefined}
      weekStart={weekStart}
      onChange={(date) => onChange(formatLocalDate(date))}
    />
  );
}
