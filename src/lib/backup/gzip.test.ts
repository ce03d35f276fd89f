import { gunzipSync, gzipSync } from 'node:zlib';

import fc from 'fast-check';

import { compressGzip, decompressGzip } from './gzip';

afterEach(() => jest.restoreAllMocks());

const repeatedBytes = fc
  .tuple(
    fc.uint8Array({ minLength: 1, maxLength: 70_000, size: 'max' }),
    fc.oneof(
      fc.integer({ min: 1, max: 300_000 }),
      fc.constantFrom(16_384, 65_535, 65_536, 131_072),
    ),
  )
  .map(([pattern, size]) => Buffer.alloc(size, pattern));

test.each([0, 1] as const)('zlib and decompressGzip both read the output of level %i', (level) =>
  fc.assert(
    fc.asyncProperty(repeatedBytes, async (bytes) => {
      const compressed = await compressGzip(bytes, level);

      expect(bytes.equals(gunzipSync(compressed))).toBe(true);
      expect(bytes.equals(await decompressGzip(compressed, bytes.length))).toBe(true);
    }),
    { numRuns: 30, endOnFailure: true },
  ),
);

test('output above maxSize is rejected', async () => {
  await expect(decompressGzip(gzipSync(Buffer.alloc(1001)), 1000)).rejects.toMatchObject({
    problem: 'too-large',
  });
});

test('a slow compression lets timers run', async () => {
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 10));
  const onTimer = jest.fn();
  setTimeout(onTimer, 0);

  await compressGzip(new Uint8Array(100_000), 1);

  expect(onTimer).toHaveBeenCalled();
});
