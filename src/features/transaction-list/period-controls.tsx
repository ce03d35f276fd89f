import { type ReactNode, useState } from 'react';

import { PeriodStepper } from '@/components/period-stepper';
import { SegmentedControl } from '@/components/segmented-control';
import type { SelectionOption } from '@/components/selection';
import { useSettings } from '@/features/data/settings-context';
import type { LocalDate } from '@/lib/dates/local-date';
import { getPeriodRange, isDateInRange, type PeriodUnit } from '@/lib/dates/periods';
import { useRegion } from '@/services/region-provider';
import { useToday } from '@/services/today-provider';

import { DateJumpSheet } from './date-jump-sheet';
import { formatPeriod } from './format-period';
import type { ListParamsProps } from './list-params';

const UNIT_OPTIONS: readonly SelectionOption<PeriodUnit>[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

export function PeriodControls({ params, onChange }: ListParamsProps): ReactNode {
  const today = useToday();
  const region = useRegion();
  const { weekStart } = useSettings();
  const { period: unit, date = today } = params;
  const [initialUnit] = useState(unit);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Year is offered only on a list that a link opened on a year.
  const hasYearOption = initialUnit === 'year' || unit === 'year';

  function showPeriod(nextUnit: PeriodUnit, nextDate: LocalDate): void {
    // The current period is stored without a date, so that it advances at midnight.
    const isCurrent = isDateInRange(today, getPeriodRange(nextUnit, nextDate, weekStart));
    onChange({ period: nextUnit, date: isCurrent ? undefined : nextDate });
  }

  return (
    <>
      <SegmentedControl
        label="Period"
        options={UNIT_OPTIONS.filter(({ value }) => value !== 'year' || hasYearOption)}
        value={unit}
        onChange={(nextUnit) => showPeriod(nextUnit, date)}
      />
      <PeriodStepper
        unit={unit}
        label={formatPeriod(unit, getPeriodRange(unit, date, weekStart), today, region)}
        onStep={(offset) => showPeriod(unit, getPeriodRange(unit, date, weekStart, offset).start)}
        onLabelPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DateJumpSheet
          unit={unit}
          initialDate={date}
          onSelect={showPeriod}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
