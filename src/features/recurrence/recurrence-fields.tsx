import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/chip';
import { DateRow } from '@/components/date-row';
import { RowGroup } from '@/components/row-group';
import { SwitchRow } from '@/components/switch-row';
import { Text } from '@/components/text';
import type { RecurrenceOptions } from '@/database/recurrence-rules';
import { useSettings } from '@/features/data/settings-context';
import { formatShortDate } from '@/lib/dates/format-date';
import type { LocalDate } from '@/lib/dates/local-date';
import { getOccurrenceAfter, RECURRENCE_FREQUENCIES } from '@/lib/recurrence/recurrence-schedule';
import { useRegion } from '@/services/region-provider';
import { useToday } from '@/services/today-provider';

import { FREQUENCY_LABELS } from './frequency-labels';

interface RecurrenceFieldsProps {
  anchorDate: LocalDate;
  value: RecurrenceOptions | null;
  /** Hides "Never", and the hint: a stored rule for the 31st does not follow from 28 February. */
  isStoredRule: boolean;
  onChange: (value: RecurrenceOptions | null) => void;
}

export function RecurrenceFields({
  anchorDate,
  value,
  isStoredRule,
  onChange,
}: RecurrenceFieldsProps): ReactNode {
  const { weekStart } = useSettings();
  const defaultEndDate = getOccurrenceAfter({ frequency: 'yearly', anchorDate }, anchorDate);

  return (
    <>
      <Text role="heading" variant="emphasis" className="mt-1">
        Repeat
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {!isStoredRule && (
          <Chip label="Never" isSelected={value === null} onPress={() => onChange(null)} />
        )}
        {RECURRENCE_FREQUENCIES.map((frequency) => (
          <Chip
            key={frequency}
            label={FREQUENCY_LABELS[frequency]}
            isSelected={value?.frequency === frequency}
            onPress={() => onChange({ frequency, endDate: value?.endDate ?? null })}
          />
        ))}
      </View>
      {value && (
        <>
          <RowGroup inset="icon">
            <SwitchRow
              icon={CalendarOff}
              label="Stop on a date"
              value={value.endDate !== null}
              onChange={(hasEndDate) =>
                onChange({ ...value, endDate: hasEndDate ? defaultEndDate : null })
              }
            />
            {value.endDate !== null && (
              <DateRow
                label="Last day"
                value={value.endDate}
                allowedRange={{ start: anchorDate }}
                weekStart={weekStart}
                onChange={(endDate) => onChange({ ...value, endDate })}
              />
            )}
          </RowGroup>
          {!isStoredRule && <NextOccurrenceHint anchorDate={anchorDate} options={value} />}
        </>
      )}
    </>
  );
}

function NextOccurrenceHint({
  anchorDate,
  options,
}: {
  anchorDate: LocalDate;
  options: RecurrenceOptions;
}): ReactNode {
  const region = useRegion();
  const today = useToday();
  const nextDate = getOccurrenceAfter({ frequency: options.frequency, anchorDate }, anchorDate);
  if (options.endDate !== null && nextDate > options.endDate) return null;

  return (
    <Text variant="secondary" color={nextDate <= today ? 'warning-content' : 'content-muted'}>
      Then on {formatShortDate(nextDate, today, region)}.
      {nextDate <= today && ' Every entry from that day until today is added when you save.'}
    </Text>
  );
}
