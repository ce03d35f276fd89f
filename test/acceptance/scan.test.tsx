import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton } from '@test/interactions';
import { renderAppWithDevices } from '@test/receipt-devices';

test.each(['denied', 'blocked'])(
  'acceptance 10: with the camera permission %s, Scan offers the library and a Settings link',
  async (permission) => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockClear();
    await renderAppWithDevices({ permission });

    await pressButton('Scan a receipt');
    await pressButton('Open Settings');

    expect(screen.getByRole('button', { name: 'Choose from library' })).toBeVisible();
    expect(openSettings).toHaveBeenCalledTimes(1);
  },
);

test('acceptance 11: scanning a 23.40 receipt opens Quick Add with that amount and the image', async () => {
  await renderAppWithDevices();

  await pressButton('Scan a receipt');
  await pressButton('Take photo');

  expect(screen.getByLabelText('Amount, €23.40')).toBeVisible();
  expect(screen.getByRole('button', { name: 'View receipt' })).toContainElement(
    screen.getByTestId('receipt-image', { includeHiddenElements: true }),
  );
});
