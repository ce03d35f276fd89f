import { cpSync } from 'node:fs';

import { sql } from 'kysely';

import { initializeDatabase } from '@/database/initialize-database';
import { runBackup } from '@/features/backup/cloud-backup';
import { openLocalSnapshot } from '@/features/backup/local-snapshots';
import {
  addReceiptTransaction,
  createInstall,
  interceptCalls,
  listSources,
  readLocalData,
  runRestore,
} from '@test/backup';
import {
  addTransaction,
  createTemporaryDirectory,
  createTestContext,
  createTestDatabase,
  createTestServices,
  interceptQueries,
} from '@test/database';

import { createNodeServices } from '../../../dev/node/node-services';

const DATABASE_PATH = 'documents/SQLite/tallyslip.db';

let install;
let source;
let sourceData;

beforeEach(async () => {
  const otherInstall = await createInstall();
  await addReceiptTransaction(otherInstall, 'remote.jpg', 'remote photo');
  await addReceiptTransaction(otherInstall, 'shared.jpg', 'remote version');
  sourceData = await readLocalData(otherInstall);
  await runBackup(otherInstall);
  [source] = await listSources(otherInstall.backupStore);

  install = await createInstall();
  await addReceiptTransaction(install, 'local.jpg', 'local photo');
});

function replaceImages(readImage) {
  return {
    ...source,
    readFile: (file) => (file.path.endsWith('.jpg') ? readImage() : source.readFile(file)),
  };
}

async function undoRestore({ undoSnapshotId }) {
  return runRestore(install, await openLocalSnapshot(install.fileStorage, undoSnapshotId));
}

async function readAfterLaunch(services) {
  const database = await initializeDatabase(await services.openDatabase());
  return readLocalData({ ...services, database }).finally(() => database.destroy());
}

test('a restore leaves exactly the rows and images of the snapshot', async () => {
  await runRestore(install, source);

  expect(await readLocalData(install)).toEqual(sourceData);
  expect(await install.fileStorage.listDirectory('documents/receipts')).toEqual([
    'remote.jpg',
    'shared.jpg',
  ]);
  expect(await install.fileStorage.listDirectory('cache/restore')).toEqual([]);
});

test('undo returns the previous rows and images', async () => {
  await addReceiptTransaction(install, 'shared.jpg', 'local version');
  const expectedData = await readLocalData(install);

  await undoRestore(await runRestore(install, source));

  expect(await readLocalData(install)).toEqual(expectedData);
});

test('undo saves what was added after the restore', async () => {
  const result = await runRestore(install, source);
  await addReceiptTransaction(install, 'later.jpg');
  const expectedData = await readLocalData(install);

  await undoRestore(await undoRestore(result));

  expect(await readLocalData(install)).toEqual(expectedData);
});

test('a write during the download is in the undo snapshot', async () => {
  const result = await runRestore(install, source, {
    confirmReplacement: () => addTransaction(install.database).then(() => true),
  });

  await undoRestore(result);

  expect((await readLocalData(install)).tables.transactions).toHaveLength(2);
});

test('an image whose name is taken by different content is restored under a new name', async () => {
  await addReceiptTransaction(install, 'shared.jpg', 'local version');

  await runRestore(install, source);

  const { images } = await readLocalData(install);
  expect(Object.values(images).sort()).toEqual(['remote photo', 'remote version']);
  expect(Object.keys(images)).not.toContain('shared.jpg');
});

test.each([
  ['absent', async () => null],
  ['damaged', async () => Buffer.from('remote ph0to')],
])('an image that is %s counts as missing unless this device has it', async (_state, readImage) => {
  await addReceiptTransaction(install, 'shared.jpg', 'remote version');
  const confirmReplacement = jest.fn(async () => true);

  const result = await runRestore(install, replaceImages(readImage), { confirmReplacement });

  expect(confirmReplacement).toHaveBeenCalledWith(1);
  expect(result.transactionCount).toBe(2);
});

test('declining to continue without missing images changes nothing', async () => {
  const expectedData = await readLocalData(install);

  const result = await runRestore(
    install,
    replaceImages(async () => null),
  );

  expect(result).toBeNull();
  expect(await readLocalData(install)).toEqual(expectedData);
});

test('a failed image download fails the restore instead of counting as missing', async () => {
  const offlineSource = replaceImages(() => Promise.reject(new Error('offline')));

  await expect(runRestore(install, offlineSource)).rejects.toThrow('offline');
});

describe('at each step of a restore', () => {
  /** onStep runs before each download, file operation and statement on the live database. */
  async function createObservedInstall() {
    const directory = createTemporaryDirectory();
    const services = createNodeServices(directory);
    let stepListener = null;
    const notifyStep = (name) => stepListener?.(name);
    const connection = interceptQueries(await services.openDatabase(), notifyStep);
    const context = {
      ...services,
      fileStorage: interceptCalls(services.fileStorage, notifyStep),
      database: await createTestDatabase({}, connection),
    };
    await addReceiptTransaction(context, 'local.jpg');

    async function runObservedRestore(onStep) {
      stepListener = onStep;
      return runRestore(context, interceptCalls(source, notifyStep)).finally(() => {
        stepListener = null;
      });
    }
    return { directory, context, runObservedRestore, oldData: await readLocalData(context) };
  }

  test('a failure leaves all of the old data', async () => {
    const { context, runObservedRestore, oldData } = await createObservedInstall();

    let failedIndex = 0;
    while (true) {
      let stepIndex = 0;
      const result = await runObservedRestore(() => {
        if (stepIndex++ === failedIndex) throw new Error('simulated failure');
      }).catch(() => null);
      if (result) break;
      expect(await readLocalData(context)).toEqual(oldData);
      // Every attempt must have the same steps.
      await context.fileStorage.deletePath('documents/snapshots');
      failedIndex += 1;
    }

    expect(failedIndex).toBeGreaterThan(100);
    expect(await readLocalData(context)).toEqual(sourceData);
  });

  test('termination leaves all of the old data or all of the new', async () => {
    const { directory, runObservedRestore, oldData } = await createObservedInstall();
    const diskCopies = [];

    await runObservedRestore((stepName) => {
      // These statements leave the disk as the previous step did.
      if (/^\s*(select|drop trigger|create trigger)/i.test(stepName)) return;
      diskCopies.push(createTemporaryDirectory());
      cpSync(directory, diskCopies.at(-1), { recursive: true });
    });

    const outcomes = new Set();
    for (const diskCopy of diskCopies)
      outcomes.add(JSON.stringify(await readAfterLaunch(createNodeServices(diskCopy))));
    expect([...outcomes].map((outcome) => JSON.parse(outcome))).toEqual([oldData, sourceData]);
  });
});

describe('over an unreadable database', () => {
  async function createUnreadableInstall() {
    const services = createTestServices();
    await services.fileStorage.writeFile(DATABASE_PATH, Buffer.from('unreadable'));
    await services.fileStorage.writeFile(`${DATABASE_PATH}-wal`, Buffer.from('log'));
    await services.fileStorage.writeFile('documents/receipts/local.jpg', Buffer.from('photo'));
    return { ...services, database: null };
  }

  async function readFiles({ fileStorage }, directory: string, prefix = '') {
    const names = (await fileStorage.listDirectory(directory)).filter((n) => n.startsWith(prefix));
    const files = await Promise.all(names.map((n) => fileStorage.readFile(`${directory}/${n}`)));
    return files.map((bytes) => Buffer.from(bytes).toString());
  }

  test('the next launch opens the restored data', async () => {
    const context = await createUnreadableInstall();

    await runRestore(context, source);

    expect(await readAfterLaunch(context)).toEqual(sourceData);
  });

  test('the unreadable file, its log and its images are kept', async () => {
    const context = await createUnreadableInstall();

    await runRestore(context, source);

    expect(await readFiles(context, 'documents/unreadable-databases')).toEqual([
      'unreadable',
      'log',
    ]);
    expect(await readFiles(context, 'documents/receipts', 'local')).toEqual(['photo']);
  });

  test('a failure to move the new file in puts the unreadable files back', async () => {
    const context = await createUnreadableInstall();
    const { moveFromUri } = context.fileStorage;
    context.fileStorage.moveFromUri = (uri, path) =>
      uri.endsWith('replacement.db') ? Promise.reject(new Error('EIO')) : moveFromUri(uri, path);

    await expect(runRestore(context, source)).rejects.toThrow('EIO');

    expect(await readFiles(context, 'documents/SQLite', 'tallyslip')).toEqual([
      'unreadable',
      'log',
    ]);
  });

  test('a database that opens but has a corrupt table is replaced too', async () => {
    const context = await createTestContext();
    const { rows } =
      await sql`SELECT rootpage FROM sqlite_schema WHERE name = 'transactions'`.execute(
        context.database,
      );
    await context.database.destroy();
    const bytes = await context.fileStorage.readFile(DATABASE_PATH);
    const pageEnd = rows[0].rootpage * 4096;
    await context.fileStorage.writeFile(DATABASE_PATH, bytes.fill(255, pageEnd - 4096, pageEnd));
    const database = await initializeDatabase(await context.openDatabase());
    const onDatabaseClose = jest.fn();

    await runRestore({ ...context, database }, source, { onDatabaseClose });

    expect(onDatabaseClose).toHaveBeenCalled();
    expect(await readAfterLaunch(context)).toEqual(sourceData);
  });
});
