import type { Weekday } from '@/lib/dates/periods';

/** The picker is open while it is mounted: inline on iOS, a dialog on Android. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Android only: iOS always uses the system's first day of the week. */
  weekStart?: Weekday;
  uses24HourClock: boolean;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (value: Date) => void;
  /** Called when the picker has closed itself and should be unmounted. */
  onClose: () => void;
}
