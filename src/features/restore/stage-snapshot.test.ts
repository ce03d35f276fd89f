import { gunzipSync, gzipSync } from 'node:zlib';

import { initializeDatabase } from '@/database/initialize-database';
import { SCHEMA_VERSION } from '@/database/migrate-database';
import { insertSettings } from '@/database/settings';
import { readTablePages } from '@/database/table-pages';
import { runBackup } from '@/features/backup/cloud-backup';
import { joinPages } from '@/lib/backup/database-parts';
import { parseManifest, serializeManifest } from '@/lib/backup/manifest';
import {
  addReceiptTransaction,
  createInstall,
  listSources,
  readLocalData,
  readRestoredData,
  runRestore,
} from '@test/backup';

let install;
let source;

beforeEach(async () => {
  const otherInstall = await createInstall();
  await addReceiptTransaction(otherInstall, 'remote.jpg');
  await runBackup(otherInstall);
  [source] = await listSources(otherInstall.backupStore);

  install = await createInstall();
  for (const name of ['1.jpg', '2.jpg', '3.jpg']) await addReceiptTransaction(install, name);
});

/** Returns source with another database part, and a manifest that has its correct hash. */
async function replacePart(content: Uint8Array | string, manifestChanges = {}) {
  const bytes = gzipSync(content);
  const sha256 = await install.cryptography.computeSha256(bytes);
  const part = { path: 'database-1.jsonl.gz', size: bytes.length, sha256 };
  return {
    manifest: { ...source.manifest, databaseParts: [part], ...manifestChanges },
    readFile: async (file) => (file === part ? bytes : source.readFile(file)),
  };
}

async function editPage(tableName: string, edit: (page) => void) {
  const text = gunzipSync(await source.readFile(source.manifest.databaseParts[0])).toString();
  const pages = text
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  edit(pages.find((page) => page.table === tableName));
  return replacePart(pages.map((page) => JSON.stringify(page)).join('\n'));
}

async function expectRejection(invalidSource, problem: string) {
  const expectedData = await readLocalData(install);

  await expect(runRestore(install, invalidSource)).rejects.toMatchObject({ problem });

  expect(await readLocalData(install)).toEqual(expectedData);
}

test.each([
  ['truncated to half its length', (bytes) => bytes.slice(0, bytes.length / 2), 'damaged'],
  ['with one flipped bit', (bytes) => bytes.with(40, bytes[40] ^ 1), 'damaged'],
  ['that is missing', () => null, 'incomplete'],
])('a database part %s is rejected, changing nothing', (_description, transform, problem) =>
  expectRejection(
    { ...source, readFile: async (file) => transform(await source.readFile(file)) },
    problem,
  ),
);

test('a newer schema version is rejected, changing nothing', () =>
  expectRejection(
    { ...source, manifest: { ...source.manifest, schemaVersion: SCHEMA_VERSION + 1 } },
    'newer',
  ));

test('a part that inflates past 16 MB is rejected, changing nothing', async () =>
  expectRejection(await replacePart(Buffer.alloc(16_000_001)), 'too-large'));

test('a part that is not JSON is rejected, changing nothing', async () =>
  expectRejection(await replacePart('SQLite format 3'), 'damaged'));

test.each([
  ['an unknown table', 'tags', (page) => (page.table = 'tags"; DROP TABLE settings; --')],
  ['rows for the schema table', 'tags', (page) => (page.table = 'sqlite_schema')],
  ['an unknown column', 'tags', (page) => page.columns.push('extra')],
  ['no settings', 'settings', (page) => page.rows.pop()],
  ['no revision', 'backupState', (page) => page.rows.pop()],
  ['fewer transactions than its manifest', 'transactions', (page) => page.rows.pop()],
])('a database with %s is rejected, changing nothing', async (_description, tableName, edit) =>
  expectRejection(await editPage(tableName, edit), 'damaged'),
);

test.each([
  ['transactions', 'amountMinor', -1, 'damaged'],
  ['transactions', 'amountMinor', 'ten', 'damaged'],
  ['transactions', 'categoryId', 'unknown', 'damaged'],
  ['transactions', 'receiptImagePath', '../SQLite/tallyslip.db', 'damaged'],
  ['transactions', 'receiptImagePath', '..', 'unsafe-name'],
  ['settings', 'baseCurrency', 'ZZZ', 'damaged'],
])('%s.%s = %p is rejected, changing nothing', async (tableName, columnName, value, problem) => {
  const editedSource = await editPage(tableName, ({ columns, rows }) => {
    rows[0][columns.indexOf(columnName)] = value;
  });

  await expectRejection(editedSource, problem);
});

test.each([
  [{ format: 'another-app' }, 'foreign'],
  [{ formatVersion: 2, databaseParts: 'changed' }, 'newer'],
  [{ createdAt: 'yesterday' }, 'damaged'],
  [{ images: [{ path: 'receipts/../a.jpg', size: 1, sha256: 'a'.repeat(64) }] }, 'unsafe-name'],
])('a manifest with %j is rejected as %s', (changes, problem) => {
  const bytes = serializeManifest({ ...source.manifest, ...changes });

  expect(() => parseManifest(bytes)).toThrow(expect.objectContaining({ problem }));
});

test('a snapshot of an earlier schema version is migrated', async () => {
  const oldDatabase = await initializeDatabase(await install.openMemoryDatabase(), 1);
  await insertSettings(oldDatabase, { baseCurrency: 'JPY', weekStart: 7, notificationsOn: false });
  const pages = [];
  await readTablePages(oldDatabase, (page) => void pages.push(page));
  const oldSource = await replacePart(joinPages(pages), { schemaVersion: 1, transactionCount: 0 });

  const { tables } = await readRestoredData(oldSource);

  expect(tables).toMatchObject({ settings: [{ baseCurrency: 'JPY' }], backupState: [{ id: 1 }] });
});
