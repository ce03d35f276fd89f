import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { Day } from 'date-fns';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '@/services/date-picker';
import { useForegroundEffect } from '@/services/use-foreground-effect';

function IosDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  accentColor,
  onChange,
}: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      themeVariant={colorScheme}
      accentColor={accentColor}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Uses the imperative API: the library's component resets its dialog whenever a prop changes. */
function AndroidDatePicker(props: DatePickerProps): ReactNode {
  const { mode, value, minimumDate, maximumDate, weekStart, onChange, onClose } = props;

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: props.uses24HourClock,
      // The library numbers weekdays from Sunday (0).
      firstDayOfWeek: weekStart === undefined ? undefined : ((weekStart % 7) as Day),
      onValueChange: (_event, date) => {
        onClose();
        onChange(date);
      },
      onDismiss: onClose,
      onError: () => onClose(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  // The dialog is a window of its own, which would stay above the app lock.
  useForegroundEffect(onClose);

  return null;
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
