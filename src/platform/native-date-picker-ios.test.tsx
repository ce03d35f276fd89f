import { fireEvent, render, screen } from '@testing-library/react-native';

import { createDatePickerProps } from '@test/date-picker-props';

import { NativeDatePicker } from './native-date-picker';

/** Returns the props of the native UIDatePicker view. */
function renderNativeView(overrides) {
  render(<NativeDatePicker {...createDatePickerProps(overrides)} />);
  return screen.root.props;
}

test.each([
  ['date', 'inline'],
  ['time', 'spinner'],
])('mode "%s" uses the %s style', (mode, displayIOS) => {
  expect(renderNativeView({ mode })).toMatchObject({ mode, displayIOS });
});

test('the view receives value and the allowed range as timestamps', () => {
  const dates = { value: new Date(20), minimumDate: new Date(10), maximumDate: new Date(30) };

  expect(renderNativeView(dates)).toMatchObject({ date: 20, minimumDate: 10, maximumDate: 30 });
});

test("the view follows the app's theme, not the system's", () => {
  expect(renderNativeView({ colorScheme: 'dark' }).themeVariant).toBe('dark');
});

test('a change reports the date and keeps the picker open', () => {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  renderNativeView(handlers);

  fireEvent(screen.root, 'change', { nativeEvent: { timestamp: 5000, utcOffset: 0 } });

  expect(handlers.onChange.mock.calls).toEqual([[new Date(5000)]]);
  expect(handlers.onClose).not.toHaveBeenCalled();
});
