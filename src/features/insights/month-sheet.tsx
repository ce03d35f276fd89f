import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { PeriodStepper } from '@/components/period-stepper';
import { Sheet } from '@/components/sheet';
import { useIsLargeText } from '@/components/use-is-large-text';
import { formatMonthAndYear, formatShortMonthName } from '@/lib/dates/format-date';
import type { LocalDate } from '@/lib/dates/local-date';
import { getMonthRange } from '@/lib/dates/periods';
import { useToday } from '@/services/today-provider';

const MONTHS_PER_YEAR = 12;

interface MonthSheetProps {
  selectedMonthStart: LocalDate;
  /** Receives a date in the chosen month. */
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
}

export function MonthSheet({ selectedMonthStart, onSelect, onClose }: MonthSheetProps): ReactNode {
  const isLargeText = useIsLargeText();
  const today = useToday();
  const [yearStart, setYearStart] = useState(`${selectedMonthStart.slice(0, 4)}-01-01`);
  const monthStarts = Array.from(
    { length: MONTHS_PER_YEAR },
    (_, index) => getMonthRange(yearStart, index).start,
  );

  function selectMonth(date: LocalDate): void {
    onClose();
    onSelect(date);
  }

  return (
    <Sheet title="Choose a month" onClose={onClose}>
      <PeriodStepper
        unit="year"
        label={yearStart.slice(0, 4)}
        onStep={(yearOffset) =>
          setYearStart(getMonthRange(yearStart, yearOffset * MONTHS_PER_YEAR).start)
        }
      />
      <View className="flex-row flex-wrap gap-2">
        {monthStarts.map((monthStart) => (
          <View
            key={monthStart}
            className={`flex-1 ${isLargeText ? 'min-w-[45%]' : 'min-w-[28%]'}`}
          >
            <Chip
              label={formatShortMonthName(monthStart)}
              accessibilityLabel={formatMonthAndYear(monthStart)}
              isSelected={monthStart === selectedMonthStart}
              onPress={() => selectMonth(monthStart)}
            />
          </View>
        ))}
      </View>
      <Button label="This month" variant="secondary" onPress={() => selectMonth(today)} />
    </Sheet>
  );
}
