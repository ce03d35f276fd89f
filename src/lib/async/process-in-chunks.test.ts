import { processInChunks } from './process-in-chunks';

test('passes every item once, in order', async () => {
  const chunks = [];

  await processInChunks([1, 2, 3, 4, 5], 2, (chunk) => chunks.push(chunk));

  expect(chunks).toEqual([[1, 2], [3, 4], [5]]);
});

test('reports progress after each chunk, ending at 1', async () => {
  const onProgress = jest.fn();

  await processInChunks([1, 2, 3, 4, 5], 2, () => {}, onProgress);

  expect(onProgress.mock.calls).toEqual([[0.4], [0.8], [1]]);
});
