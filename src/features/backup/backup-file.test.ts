import { readdirSync, readFileSync } from 'node:fs';

import { SCHEMA_VERSION } from '@/database/migrate-database';
import { FORMAT_VERSION } from '@/lib/backup/manifest';
import { createTarEntry, END_OF_ARCHIVE } from '@/lib/backup/tar';
import {
  addBackupSample,
  addReceiptTransaction,
  createFreshInstall,
  createInstall,
  interceptCalls,
  readLocalData,
  readRestoredData,
  runRestore,
} from '@test/backup';
import { listStoredTransactions } from '@test/database';

import { openBackupFile, writeBackupFile } from './backup-file';

const fixtureNames = readdirSync('test/fixtures').filter((name) => name.startsWith('backup-'));

let install;

beforeEach(async () => {
  install = await createInstall();
  await addBackupSample(install);
});

async function createArchiveBytes() {
  return install.fileStorage.readFile(await writeBackupFile(install));
}

async function openArchiveBytes(bytes: Uint8Array) {
  await install.fileStorage.writeFile('cache/picked.tar', bytes);
  return openBackupFile(install.fileStorage, 'cache/picked.tar');
}

test('a backup file restores equal tables and identical images on a fresh install', async () => {
  const source = await openArchiveBytes(await createArchiveBytes());

  expect(await readRestoredData(source)).toEqual(await readLocalData(install));
});

test('saving appends each image before it reads the next', async () => {
  await addReceiptTransaction(install, 'second.jpg');
  const calls = [];
  const fileStorage = interceptCalls(install.fileStorage, (methodName) => {
    if (methodName === 'readFile' || methodName === 'appendFile') calls.push(methodName);
  });

  await writeBackupFile({ ...install, fileStorage });

  expect(calls.slice(0, 4)).toEqual(['readFile', 'appendFile', 'readFile', 'appendFile']);
});

test('restoring stages each image before it reads the next', async () => {
  await addReceiptTransaction(install, 'second.jpg');
  const source = await openArchiveBytes(await createArchiveBytes());
  const freshInstall = await createFreshInstall();
  const calls = [];
  const recordCall = (methodName) =>
    /^(read|write)File$/.test(methodName) && calls.push(methodName);

  await runRestore(
    { ...freshInstall, fileStorage: interceptCalls(freshInstall.fileStorage, recordCall) },
    interceptCalls(source, recordCall),
  );

  expect(calls.slice(-4)).toEqual(['readFile', 'writeFile', 'readFile', 'writeFile']);
});

test('a failed save leaves no partial file', async () => {
  let appendCount = 0;
  const fileStorage = interceptCalls(install.fileStorage, (methodName) => {
    if (methodName === 'appendFile' && ++appendCount === 2) throw new Error('disk full');
  });

  await expect(writeBackupFile({ ...install, fileStorage })).rejects.toThrow('disk full');

  expect(await install.fileStorage.listDirectory('cache/backup-file')).toEqual([]);
});

test('an archive truncated anywhere before its end marker is rejected as damaged', async () => {
  const bytes = await createArchiveBytes();

  for (let size = 512; size <= bytes.length - END_OF_ARCHIVE.length; size += 128)
    await expect(openArchiveBytes(bytes.slice(0, size))).rejects.toMatchObject({
      problem: 'damaged',
    });
});

test.each([
  ['an empty file', new Uint8Array()],
  ['a CSV file', Buffer.from('date,amount\n2027-03-18,4.50\n'.repeat(50))],
  ['another archive', Buffer.concat([createTarEntry('a.txt', Buffer.from('a')), END_OF_ARCHIVE])],
])('%s is rejected as foreign', async (_description, bytes) => {
  await expect(openArchiveBytes(bytes)).rejects.toMatchObject({ problem: 'foreign' });
});

test.each(['../SQLite/tallyslip.db', 'receipts/../../a.jpg', '/a.jpg', 'receipts\\..\\a.jpg'])(
  'an archive with an entry named %s is rejected',
  async (path) => {
    const bytes = Buffer.concat([
      createTarEntry(path, Buffer.from('a')),
      await createArchiveBytes(),
    ]);

    await expect(openArchiveBytes(bytes)).rejects.toMatchObject({ problem: 'unsafe-name' });
  },
);

test('an archive with an entry above 20 MB is rejected', async () => {
  const header = createTarEntry('receipts/a.jpg', new Uint8Array(20_000_001)).slice(0, 512);

  await expect(openArchiveBytes(header)).rejects.toMatchObject({ problem: 'too-large' });
});

test('the current format and schema versions have a fixture', () => {
  expect(fixtureNames).toContain(`backup-format-${FORMAT_VERSION}-schema-${SCHEMA_VERSION}.tar`);
});

test.each(fixtureNames)('the fixture %s restores', async (fixtureName) => {
  const freshInstall = await createFreshInstall();
  const source = await openArchiveBytes(readFileSync(`test/fixtures/${fixtureName}`));

  await runRestore(freshInstall, source);

  expect(await listStoredTransactions(freshInstall.database)).toMatchObject([
    { amountMinor: 8500, note: 'Café "Zoë"\n寿司 🍣', tagNames: ['trip', 'work'] },
    { amountMinor: 1000, currency: 'USD', baseAmountMinor: 920, archived: true },
    { amountMinor: 265_000, type: 'income' },
  ]);
  expect((await readLocalData(freshInstall)).images).toEqual({
    'market.jpg': '\xff\xd8\0\xff\xd9',
  });
});
