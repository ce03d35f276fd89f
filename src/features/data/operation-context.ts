import type { Database } from '@/database/database';
import type { Services } from '@/services/services';

/** The first parameter of every multi-step operation. Operations pick the members that they use. */
export interface OperationContext extends Services {
  database: Database;
}
