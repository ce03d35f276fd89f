import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './interactions';

/** Runs one of a row's accessibility actions, as a screen reader does. */
export async function runRowAction(rowName: string | RegExp, actionLabel: string) {
  const row = await screen.findByRole('button', { name: rowName });
  const { name } = row.props.accessibilityActions.find(({ label }) => label === actionLabel);
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: name } });
  await flushUpdates();
}
