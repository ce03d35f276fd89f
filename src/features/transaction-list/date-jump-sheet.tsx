import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button';
import { DateRow } from '@/components/date-row';
import { RowGroup } from '@/components/row-group';
import { Sheet } from '@/components/sheet';
import { useSettings } from '@/features/data/settings-context';
import { formatShortDate } from '@/lib/dates/format-date';
import type { LocalDate } from '@/lib/dates/local-date';
import { getPeriodRange, type PeriodUnit } from '@/lib/dates/periods';
import { getAllowedDateRange } from '@/lib/transactions/transaction-limits';
import { useRegion } from '@/services/region-provider';
import { useToday } from '@/services/today-provider';

import { formatPeriod } from './format-period';

interface DateJumpSheetProps {
  unit: PeriodUnit;
  initialDate: LocalDate;
  onSelect: (unit: PeriodUnit, date: LocalDate) => void;
  onClose: () => void;
}

export function DateJumpSheet({
  unit,
  initialDate,
  onSelect,
  onClose,
}: DateJumpSheetProps): ReactNode {
  const today = useToday();
  const region = useRegion();
  const { weekStart } = useSettings();
  // iOS reports a date at every turn of the month wheel, so a button confirms the choice.
  const [date, setDate] = useState(initialDate);
  const dayText = formatShortDate(date, today, region);
  const range = getPeriodRange(unit, date, weekStart);

  function selectPeriod(selectedUnit: PeriodUnit, selectedDate: LocalDate): void {
    onClose();
    onSelect(selectedUnit, selectedDate);
  }

  return (
    <Sheet title="Go to a date" onClose={onClose}>
      <RowGroup inset="icon">
        <DateRow
          label="Date"
          value={date}
          allowedRange={getAllowedDateRange(today)}
          weekStart={weekStart}
          onChange={setDate}
        />
      </RowGroup>
      <Button
        label={`Show ${unit === 'day' ? dayText : formatPeriod(unit, range, today, region)}`}
        onPress={() => selectPeriod(unit, date)}
      />
      {unit !== 'day' && (
        <Button
          label={`Show only ${dayText}`}
          variant="secondary"
          onPress={() => selectPeriod('day', date)}
        />
      )}
      {initialDate !== today && (
        <Button label="Back to today" variant="text" onPress={() => selectPeriod(unit, today)} />
      )}
    </Sheet>
  );
}
