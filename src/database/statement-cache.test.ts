import { cacheStatements } from './statement-cache';

function createCache(execute = async (parameters) => parameters) {
  const preparedSql = [];
  const finalizedSql = [];
  const executeQuery = cacheStatements(async (sql) => {
    preparedSql.push(sql);
    return { execute, finalize: async () => finalizedSql.push(sql) };
  });
  return { executeQuery, preparedSql, finalizedSql };
}

test('a repeated query is prepared once and runs with its own parameters', async () => {
  const { executeQuery, preparedSql } = createCache();
  await executeQuery('SELECT ?', [1]);

  expect(await executeQuery('SELECT ?', [2])).toEqual([2]);
  expect(preparedSql).toEqual(['SELECT ?']);
});

test('concurrent calls do not share a statement', async () => {
  const { executeQuery, preparedSql } = createCache();
  await executeQuery('SELECT 1');

  await Promise.all([executeQuery('SELECT 1'), executeQuery('SELECT 1')]);

  expect(preparedSql).toHaveLength(2);
});

test('the least recently used statement is finalized when the cache is full', async () => {
  const { executeQuery, finalizedSql } = createCache();
  for (let index = 0; index < 100; index++) await executeQuery(`SELECT ${index}`);
  await executeQuery('SELECT 0');

  await executeQuery('SELECT 100');

  expect(finalizedSql).toEqual(['SELECT 1']);
});

test('a statement that fails is finalized', async () => {
  const { executeQuery, finalizedSql } = createCache(() =>
    Promise.reject(new Error('simulated failure')),
  );

  await expect(executeQuery('SELECT 1')).rejects.toThrow('simulated failure');

  expect(finalizedSql).toEqual(['SELECT 1']);
});
