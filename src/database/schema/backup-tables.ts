export interface BackupStateTable {
  id: number;
  /** Replaced by a trigger on every write to another table. */
  revision: string;
}

export interface BackupTables {
  backupState: BackupStateTable;
}
