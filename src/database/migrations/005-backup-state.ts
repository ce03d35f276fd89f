// createChangeTriggers adds the triggers that maintain revision.
export const backupStateMigration = [
  `CREATE TABLE backupState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    revision TEXT NOT NULL
  ) STRICT`,
  `INSERT INTO backupState (id, revision) VALUES (1, hex(randomblob(16)))`,
];
