import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { flushUpdates, pressButton, typeAmount } from '@test/interactions';
import { renderApp } from '@test/render-app';

async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}

test('Back closes an open sheet and stays on the screen', async () => {
  await renderApp({ url: '/transaction/new' });
  await pressButton('Date, Today');

  await pressAndroidBack();

  expect(screen.getByRole('button', { name: 'Save' })).toBeVisible();
});

test('Back asks before leaving a changed form', async () => {
  await renderApp({ url: '/transaction/new' });
  await typeAmount('7');

  await pressAndroidBack();

  expect(screen.getByText('Discard changes?')).toBeVisible();
});
