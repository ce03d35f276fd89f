import type { SqliteConnection } from '@/database/sqlite-connection';

import type { FileStorage, StoragePath } from './file-storage';
import { moveFile } from './move-file';

/** expo-sqlite's default directory on iOS and Android. */
export const DATABASE_DIRECTORY = 'documents/SQLite';
export const UNREADABLE_DATABASES_DIRECTORY = 'documents/unreadable-databases';

const DATABASE_NAME = 'tallyslip.db';
const REPLACEMENT_NAME = 'replacement.db';
// The main file comes last: SQLite discards a write-ahead log that it finds without one.
const FILE_SUFFIXES = ['-journal', '-shm', '-wal', ''];

export interface DatabaseServices {
  /** A function, so that the recovery screen still has the other services when it rejects. */
  openDatabase: () => Promise<SqliteConnection>;
  /** Opens an empty database that is discarded when it is closed. */
  openMemoryDatabase: () => Promise<SqliteConnection>;
  /**
   * Replaces a closed, unreadable database with a new one, and keeps the old files.
   * writeReplacement must close the connection that it receives.
   */
  replaceDatabase: (
    writeReplacement: (connection: SqliteConnection) => Promise<void>,
  ) => Promise<void>;
}

/** openConnection takes ":memory:" or the name of a file in DATABASE_DIRECTORY. */
export function createDatabaseServices(
  fileStorage: FileStorage,
  openConnection: (databaseName: string) => Promise<SqliteConnection>,
): DatabaseServices {
  return {
    openDatabase: () => openConnection(DATABASE_NAME),
    openMemoryDatabase: () => openConnection(':memory:'),

    async replaceDatabase(writeReplacement) {
      for (const suffix of FILE_SUFFIXES)
        await fileStorage.deletePath(`${DATABASE_DIRECTORY}/${REPLACEMENT_NAME}${suffix}`);
      await writeReplacement(await openConnection(REPLACEMENT_NAME));

      const databasePath = `${DATABASE_DIRECTORY}/${DATABASE_NAME}` as const;
      await moveDatabases(fileStorage, [
        { from: databasePath, to: `${UNREADABLE_DATABASES_DIRECTORY}/${Date.now()}.db` },
        { from: `${DATABASE_DIRECTORY}/${REPLACEMENT_NAME}`, to: databasePath },
      ]);
    },
  };
}

interface FileMove {
  from: StoragePath;
  to: StoragePath;
}

/** Moves each database with its journal files. After a failure, moves every file back. */
async function moveDatabases(fileStorage: FileStorage, moves: FileMove[]): Promise<void> {
  const fileMoves = moves.flatMap(({ from, to }) =>
    FILE_SUFFIXES.map((suffix): FileMove => ({ from: `${from}${suffix}`, to: `${to}${suffix}` })),
  );
  const completedMoves: FileMove[] = [];
  try {
    for (const move of fileMoves) {
      if ((await fileStorage.getFileSize(move.from)) === null) continue;
      await moveFile(fileStorage, move.from, move.to);
      completedMoves.push(move);
    }
  } catch (error) {
    for (const move of completedMoves.reverse()) await moveFile(fileStorage, move.to, move.from);
    throw error;
  }
}
