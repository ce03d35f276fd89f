import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { DateRow } from '@/components/date-row';
import { RowGroup } from '@/components/row-group';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { TimeRow } from '@/components/time-row';
import { useSettings } from '@/features/data/settings-context';
import { RecurrenceFields } from '@/features/recurrence/recurrence-fields';
import { formatRelativeDate } from '@/lib/dates/format-date';
import { type LocalDate, shiftDate } from '@/lib/dates/local-date';
import {
  combineDateAndTime,
  getDatePart,
  getTimePart,
  type LocalTime,
} from '@/lib/dates/offset-date-time';
import { getAllowedDateRange } from '@/lib/transactions/transaction-limits';
import { useRegion } from '@/services/region-provider';
import { useToday } from '@/services/today-provider';

import type { FormSubject } from './form-subject';
import type { FormSheetProps } from './use-transaction-form';

const SHORTCUT_DAY_OFFSETS = [0, -1, -2, -3];

export function DateSheet({
  form,
  subject,
  onClose,
}: FormSheetProps & { subject: FormSubject }): ReactNode {
  const region = useRegion();
  const today = useToday();
  const { weekStart } = useSettings();
  const date = getDatePart(form.values.occurredAt);
  const time = getTimePart(form.values.occurredAt);
  const isRule = subject === 'recurrenceRule';
  // An earlier next date would create occurrences that the rule has already created.
  const allowedRange = { ...getAllowedDateRange(today), ...(isRule && { start: today }) };

  function setDateTime(nextDate: LocalDate, nextTime: LocalTime): void {
    // An unchanged value keeps the UTC offset that it was saved with.
    if (nextDate === date && nextTime === time) return;
    form.setValues({ occurredAt: combineDateAndTime(nextDate, nextTime) });
  }

  return (
    <Sheet title={isRule ? 'Schedule' : 'When'} onClose={onClose}>
      {!isRule && (
        <ChipRow>
          {SHORTCUT_DAY_OFFSETS.map((offset) => shiftDate(today, offset)).map((shortcutDate) => (
            <Chip
              key={shortcutDate}
              label={formatRelativeDate(shortcutDate, today, region)}
              isSelected={shortcutDate === date}
              onPress={() => setDateTime(shortcutDate, time)}
            />
          ))}
        </ChipRow>
      )}
      <RowGroup inset="icon">
        <DateRow
          label={isRule ? 'Next date' : 'Date'}
          value={date}
          allowedRange={allowedRange}
          weekStart={weekStart}
          onChange={(nextDate) => setDateTime(nextDate, time)}
        />
        <TimeRow date={date} value={time} onChange={(nextTime) => setDateTime(date, nextTime)} />
      </RowGroup>
      {subject === 'occurrence' ? (
        <Text variant="secondary" color="content-muted">
          This changes only this entry. To change the next ones, open Repeating entries in Settings.
        </Text>
      ) : (
        <RecurrenceFields
          anchorDate={date}
          value={form.values.recurrence}
          isStoredRule={isRule}
          onChange={(recurrence) => form.setValues({ recurrence })}
        />
      )}
      <Button label="Done" onPress={onClose} className="mt-1" />
    </Sheet>
  );
}
