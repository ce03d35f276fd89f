import { act, fireEvent, screen } from '@testing-library/react-native';

import { setLastRate } from '@/database/last-rates';
import { createReceiptReader } from '@/services/receipt-reader';
import { addTransaction, createRejectingInterceptor, isDataWrite } from '@test/database';
import { advanceTime, flushUpdates, pressButton, setAppState } from '@test/interactions';
import { CAMERA_PERMISSIONS, renderAppWithDevices } from '@test/receipt-devices';
import { createLines } from '@test/receipt-lines';
import { IRELAND_REGION } from '@test/regions';

async function openScan({ text = 'Corner Bakery\nTOTAL 23.40', delayMs = 0, ...options } = {}) {
  const receiptReader = createReceiptReader(
    () => new Promise((resolve) => setTimeout(resolve, delayMs, createLines(text))),
    () => IRELAND_REGION,
  );
  return renderAppWithDevices({ url: '/scan', services: { receiptReader }, ...options });
}

async function scanReceipt(options) {
  const app = await openScan(options);
  await pressButton('Take photo');
  return app;
}

describe('the camera', () => {
  test('opens once the owner allows it', async () => {
    await openScan({ permission: 'undetermined' });

    await pressButton('Allow camera');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('opens on a return from Settings with the permission granted', async () => {
    const { devices } = await openScan({ permission: 'blocked' });

    devices.getPermission.mockResolvedValue(CAMERA_PERMISSIONS.granted);
    await setAppState('active');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('turns its torch on', async () => {
    const { devices } = await openScan();

    await pressButton('Turn torch on');

    expect(devices.cameraProps.enableTorch).toBe(true);
  });

  test('takes one photo for a double tap', async () => {
    const { devices } = await openScan();
    const shutter = screen.getByRole('button', { name: 'Take photo' });

    fireEvent.press(shutter);
    fireEvent.press(shutter);
    await flushUpdates();

    expect(devices.takePicture).toHaveBeenCalledTimes(1);
  });

  test('is not needed to scan an image from the library', async () => {
    const { devices } = await openScan();
    act(() => devices.cameraProps.onMountError({ message: 'Camera could not be started' }));
    expect(screen.getByText("Couldn't start the camera")).toBeVisible();

    await pressButton('Choose from library');

    expect(screen.getByLabelText('Amount, €23.40')).toBeVisible();
  });
});

describe('reading', () => {
  test('Cancel discards the result and every file', async () => {
    const app = await scanReceipt({ delayMs: 2000 });

    await pressButton('Cancel');
    await advanceTime(2000);

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
    expect(await app.listCachedImages()).toEqual([]);
  });

  test('a timeout asks for the total and keeps the image', async () => {
    await scanReceipt({ delayMs: 60_000 });

    await advanceTime(8000);

    expect(await screen.findByText("Couldn't read a total; enter it")).toBeVisible();
    expect(screen.getByRole('button', { name: 'View receipt' })).toBeVisible();
  });

  test('an image that cannot be encoded is reported, and its original is deleted', async () => {
    const app = await openScan();
    app.devices.saveImage.mockRejectedValue(new Error('simulated failure of saveAsync'));

    await pressButton('Choose from library');

    expect(screen.getByText("Couldn't use that photo")).toBeVisible();
    expect(await app.listCachedImages()).toEqual([]);
  });

  test('an image picked before Android destroyed the activity is scanned at launch', async () => {
    const { devices, restartApp } = await openScan();
    devices.getPendingResult.mockImplementationOnce(devices.pickImage);

    await restartApp();

    expect(await screen.findByLabelText('Amount, €23.40')).toBeVisible();
  });
});

describe('Quick Add after a scan', () => {
  test('has the total, the merchant as its note, and the current time without a date', async () => {
    const { database } = await scanReceipt({ text: 'Corner Bakery\nTOTAL 23.40' });

    await pressButton('Food');
    await pressButton('Save €23.40');

    expect(await database.selectFrom('transactions').selectAll().execute()).toMatchObject([
      {
        amountMinor: 2340,
        note: 'Corner Bakery',
        occurredAt: expect.stringMatching(/^2027-03-18T17:42/),
      },
    ]);
  });

  test('asks for a missing total, and keeps the merchant and the highlighted date', async () => {
    await scanReceipt({ text: 'Corner Bakery\n17/03/2027\nCroissant | 3.10\nRye loaf | 5.25' });

    expect(screen.getByText("Couldn't read a total; enter it")).toBeVisible();
    expect(screen.getByLabelText('Note, Corner Bakery')).toBeVisible();
    expect(screen.getByLabelText('Date, Yesterday')).toHaveStyle({ backgroundColor: '#fff1bd' });
  });

  test('swaps the total with an alternative on one tap', async () => {
    const read = async () => ({ total: '23.40', alternativeTotals: ['30.00', '9.95'] });
    await scanReceipt({ services: { receiptReader: { read } } });

    await pressButton('Use 30.00 as the amount');

    expect(screen.getByLabelText('Amount, €30.00')).toBeVisible();
    expect(screen.getByLabelText('Use 23.40 as the amount')).toBeVisible();
  });

  test("preselects the merchant's last category and says why", async () => {
    await scanReceipt({ seed: (database) => addTransaction(database, { note: 'Corner Bakery' }) });

    expect(screen.getByRole('button', { name: 'Food' })).toBeSelected();
    expect(screen.getByText('You chose Food for Corner Bakery last time')).toBeVisible();
  });

  test('preselects a stated currency with its last rate', async () => {
    await scanReceipt({
      text: 'Harbour Books\nTOTAL GBP 18.49',
      seed: (database) => setLastRate(database, 'GBP', '1.17'),
    });

    expect(screen.getByLabelText('Currency, GBP')).toBeVisible();
    expect(screen.getByLabelText('Rate, 1 GBP = 1.17 EUR')).toBeVisible();
  });

  test('asks on Save for the rate of a currency that has not been used', async () => {
    await scanReceipt({ text: 'Harbour Books\nTOTAL GBP 18.49' });

    await pressButton(/^Save/);

    expect(screen.getByRole('heading', { name: 'Exchange rate' })).toBeOnTheScreen();
  });

  test('asks before it is left unchanged, and deletes the discarded draft', async () => {
    const app = await scanReceipt();

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByText('No entries yet')).toBeVisible();
    expect(await app.listCachedImages()).toEqual([]);
  });

  test('saves the image on a retry after a failed save', async () => {
    const app = await scanReceipt();
    await pressButton('Food');
    app.setQueryInterceptor(createRejectingInterceptor(isDataWrite));
    await pressButton('Save €23.40');

    app.setQueryInterceptor(null);
    await pressButton('Save €23.40');

    expect(screen.getByLabelText('Corner Bakery, Food, −€23.40, has a receipt')).toBeVisible();
    expect(await app.listSavedImages()).toHaveLength(1);
    expect(await app.listCachedImages()).toEqual([]);
  });
});
