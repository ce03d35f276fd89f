import { fireEvent, render, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import Archive from 'lucide-react-native/icons/archive';
import { Text } from 'react-native';

import { setClock } from '@test/clock';
import { flushUpdates, pressButton } from '@test/interactions';

import { SwipeableRow } from './swipeable-row';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

const onArchive = jest.fn();

function TestRow({ itemKey }) {
  return (
    <SwipeableRow
      itemKey={itemKey}
      actions={[{ icon: Archive, label: 'Archive', onPress: onArchive }]}
      onOpenStart={() => {}}
    >
      {() => <Text>Row</Text>}
    </SwipeableRow>
  );
}

function startSwipe() {
  fireEvent(screen.getByText('Row'), 'swipeableOpenStartDrag');
}

beforeEach(() => {
  setClock();
  render(<TestRow itemKey="first" />);
});

test('a closed row has no button for a screen reader to stop at', () => {
  expect(screen.queryByRole('button')).toBeNull();
});

test('an action runs with light haptic feedback', async () => {
  startSwipe();

  await pressButton('Archive');

  expect(onArchive).toHaveBeenCalledTimes(1);
  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('an open row closes when it is recycled for another item', async () => {
  startSwipe();
  expect(screen.getByText('Archive')).toBeOnTheScreen();

  screen.rerender(<TestRow itemKey="second" />);
  await flushUpdates();

  expect(screen.queryByText('Archive')).toBeNull();
});
