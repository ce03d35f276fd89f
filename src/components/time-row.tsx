import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';

import { formatTime } from '@/lib/dates/format-date';
import type { LocalDate } from '@/lib/dates/local-date';
import { formatOffsetDateTime, getTimePart, type LocalTime } from '@/lib/dates/offset-date-time';
import { useRegion } from '@/services/region-provider';

import { PickerRow } from './picker-row';

interface TimeRowProps {
  date: LocalDate;
  value: LocalTime;
  onChange: (time: LocalTime) => void;
}

export function TimeRow({ date, value, onChange }: TimeRowProps): ReactNode {
  const region = useRegion();
  return (
    <PickerRow
      mode="time"
      label="Time"
      value={parseISO(`${date}T${value}`)}
      valueText={formatTime(value, region)}
      onChange={(instant) => onChange(getTimePart(formatOffsetDateTime(instant)))}
    />
  );
}
