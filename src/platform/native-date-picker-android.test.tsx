import { render, screen } from '@testing-library/react-native';

import { setClock } from '@test/clock';
import { createDatePickerProps } from '@test/date-picker-props';
import { flushUpdates, setAppState } from '@test/interactions';
import { dateDialog, timeDialog } from '@test/native-mocks/picker-dialog-mock';

import { NativeDatePicker } from './native-date-picker';

async function renderPicker(overrides = {}) {
  setClock();
  const props = createDatePickerProps(overrides);
  render(<NativeDatePicker {...props} />);
  await flushUpdates();
  return props;
}

test('the date dialog opens on value within the allowed range', async () => {
  await renderPicker({
    value: new Date(2000),
    minimumDate: new Date(1000),
    maximumDate: new Date(3000),
  });

  expect(dateDialog.open.mock.lastCall[0]).toMatchObject({
    value: 2000,
    minimumDate: 1000,
    maximumDate: 3000,
  });
});

test.each([
  [1, 1],
  [6, 6],
  [7, 0],
])('weekStart %i is firstDayOfWeek %i', async (weekStart, expectedFirstDay) => {
  await renderPicker({ weekStart });

  expect(dateDialog.open.mock.lastCall[0].firstDayOfWeek).toBe(expectedFirstDay);
});

test('the time dialog follows uses24HourClock', async () => {
  await renderPicker({ mode: 'time', uses24HourClock: false });

  expect(timeDialog.open.mock.lastCall[0].is24Hour).toBe(false);
});

test('confirming reports the date and closes', async () => {
  dateDialog.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp: 5000, utcOffset: 0 });

  const { onChange, onClose } = await renderPicker();

  expect(onChange.mock.calls).toEqual([[new Date(5000)]]);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('cancelling closes without a change', async () => {
  dateDialog.open.mockResolvedValueOnce({ action: 'dismissedAction' });

  const { onChange, onClose } = await renderPicker();

  expect(onChange).not.toHaveBeenCalled();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a dialog that cannot open closes, so the next tap opens it again', async () => {
  dateDialog.open.mockRejectedValueOnce(new Error('not attached to an Activity'));

  const { onClose } = await renderPicker();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a new render does not reset the open dialog', async () => {
  await renderPicker();

  screen.rerender(<NativeDatePicker {...createDatePickerProps()} />);

  expect(dateDialog.open).toHaveBeenCalledTimes(1);
});

test('unmounting dismisses the dialog', async () => {
  await renderPicker();

  screen.unmount();

  expect(dateDialog.dismiss).toHaveBeenCalledTimes(1);
});

test('returning to the app closes the dialog, which would cover the app lock', async () => {
  const { onClose } = await renderPicker();

  await setAppState('background');
  await setAppState('active');

  expect(onClose).toHaveBeenCalledTimes(1);
});
