import type { Generated } from 'kysely';

import type { Timestamp } from './column-types';

export interface ImportsTable {
  id: Generated<string>;
  fileName: string;
  createdAt: Timestamp;
}

export interface ImportTables {
  imports: ImportsTable;
}
