import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';

import type { DatePickerProps } from '@/services/date-picker';
import { useRegion } from '@/services/region-provider';
import { useServices } from '@/services/services-context';
import { useTheme } from '@/theme/theme-provider';

import { NavigationRow } from './navigation-row';

interface PickerRowProps extends Pick<
  DatePickerProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate' | 'weekStart' | 'onChange'
> {
  label: string;
  valueText: string;
}

/** A row that toggles the platform's date or time picker. DateRow and TimeRow wrap it. */
export function PickerRow({ label, valueText, ...pickerProps }: PickerRowProps): ReactNode {
  const { DatePicker } = useServices();
  const { uses24HourClock } = useRegion();
  const { colorScheme, colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <NavigationRow
        icon={pickerProps.mode === 'date' ? Calendar : Clock}
        label={label}
        value={valueText}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <DatePicker
          {...pickerProps}
          uses24HourClock={uses24HourClock}
          colorScheme={colorScheme}
          accentColor={colors['success-content']}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
