import { runWithTimeout, TimeoutError } from './run-with-timeout';

test('resolves with the result of an operation that settles in time', async () => {
  await expect(runWithTimeout(async () => 'done', 1000)).resolves.toBe('done');
});

test('rejects with TimeoutError when the operation does not settle', async () => {
  await expect(runWithTimeout(() => new Promise(() => {}), 1)).rejects.toThrow(TimeoutError);
});
