import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';

import type { SelectionOption } from '@/components/selection';
import { useSettings } from '@/features/data/settings-context';
import { useOperation } from '@/features/data/use-operation';
import { getToday } from '@/lib/dates/local-date';
import type { Weekday } from '@/lib/dates/periods';

import { changeWeekStart } from './change-week-start';
import { SelectRow } from './select-row';

const WEEKDAY_OPTIONS: readonly SelectionOption<Weekday>[] = [
  { value: 1, label: 'Monday' },
  { value: 2, label: 'Tuesday' },
  { value: 3, label: 'Wednesday' },
  { value: 4, label: 'Thursday' },
  { value: 5, label: 'Friday' },
  { value: 6, label: 'Saturday' },
  { value: 7, label: 'Sunday' },
];

export function WeekStartRow(): ReactNode {
  const settings = useSettings();
  const weekStartChange = useOperation({
    operation: ({ database }, weekStart: Weekday) =>
      changeWeekStart(database, weekStart, getToday()),
    errorMessage: "Couldn't change the start of the week. Try again.",
  });

  return (
    <SelectRow
      icon={Calendar}
      label="Week starts on"
      options={WEEKDAY_OPTIONS}
      value={settings.weekStart}
      onChange={weekStartChange.run}
    />
  );
}
