import { useEffect, useState } from 'react';

import type { Database } from '@/database/database';
import { initializeDatabase } from '@/database/initialize-database';
import { useServices } from '@/services/services-context';

type StartupState =
  | { status: 'opening' }
  | { status: 'open'; database: Database }
  | { status: 'failed'; error: unknown };

/** Opens and migrates the database, and closes it on unmount. A failure never resets any data. */
export function useDatabaseStartup(): StartupState & { reopenDatabase: () => void } {
  const { openDatabase } = useServices();
  const [state, setState] = useState<StartupState>({ status: 'opening' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const outcome = openDatabase()
      .then(initializeDatabase)
      .then(
        (database): StartupState => ({ status: 'open', database }),
        (error: unknown): StartupState => ({ status: 'failed', error }),
      );
    void outcome.then(setState);
    return () => {
      void outcome.then((result) =>
        result.status === 'open' ? result.database.destroy() : undefined,
      );
    };
  }, [openDatabase, attemptCount]);

  function reopenDatabase(): void {
    setState({ status: 'opening' });
    setAttemptCount((count) => count + 1);
  }

  return { ...state, reopenDatabase };
}
