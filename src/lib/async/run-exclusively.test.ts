import { runExclusively } from './run-exclusively';

test('an operation starts after the previous one on the same resource has finished', async () => {
  const resource = {};
  const events = [];

  void runExclusively(resource, async () => {
    await new Promise((resolve) => setTimeout(resolve, 1));
    events.push('first finished');
  });
  await runExclusively(resource, async () => events.push('second started'));

  expect(events).toEqual(['first finished', 'second started']);
});

test('a rejection does not block the next operation', async () => {
  const resource = {};
  await runExclusively(resource, () => Promise.reject(new Error('failed'))).catch(() => {});

  await expect(runExclusively(resource, async () => 'done')).resolves.toBe('done');
});

test('operations on different resources do not wait for each other', async () => {
  void runExclusively({}, () => new Promise(() => {}));

  await expect(runExclusively({}, async () => 'done')).resolves.toBe('done');
});
