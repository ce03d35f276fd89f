import type { DatePickerProps } from '@/services/date-picker';

export function createDatePickerProps(overrides: Partial<DatePickerProps> = {}) {
  return {
    mode: 'date',
    value: new Date('2027-03-18T17:42'),
    uses24HourClock: true,
    colorScheme: 'light',
    accentColor: 'green',
    onChange: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
}
