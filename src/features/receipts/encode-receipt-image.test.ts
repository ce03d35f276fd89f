import { ImageManipulator } from 'expo-image-manipulator';

import { encodeReceiptImage } from './encode-receipt-image';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockSourceImage(width, height) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///encoded.jpg' }));
  const context = {
    resize: jest.fn(),
    renderAsync: jest.fn(async () => ({ width, height, saveAsync, release() {} })),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { ...context, saveAsync };
}

test.each([
  { width: 3000, height: 4000, expectedSizes: [{ height: 1600 }] },
  { width: 1601, height: 900, expectedSizes: [{ width: 1600 }] },
  { width: 1600, height: 1600, expectedSizes: [] },
  { width: 300, height: 800, expectedSizes: [] },
])(
  'limits the long edge of $width × $height without enlarging it',
  async ({ width, height, expectedSizes }) => {
    const { resize } = mockSourceImage(width, height);

    await encodeReceiptImage('file:///original.heic');

    expect(resize.mock.calls.flat()).toEqual(expectedSizes);
  },
);

test('encodes a small JPEG again, to remove its metadata', async () => {
  const { saveAsync } = mockSourceImage(300, 800);

  expect(await encodeReceiptImage('file:///original.jpg')).toBe('file:///encoded.jpg');
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('releases the native context when decoding fails', async () => {
  const { renderAsync, release } = mockSourceImage(300, 800);
  renderAsync.mockRejectedValue(new Error('simulated decoding failure'));

  await expect(encodeReceiptImage('file:///corrupt.jpg')).rejects.toThrow('decoding failure');

  expect(release).toHaveBeenCalledTimes(1);
});
