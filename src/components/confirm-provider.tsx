import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useState,
} from 'react';

import { useRequiredContext } from '@/services/use-required-context';

import { ConfirmDialog, type ConfirmOptions } from './confirm-dialog';

/** Shows a dialog and resolves to true when the owner confirms. */
type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

interface PendingConfirmation {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<RequestConfirmation | null>(null);

export function ConfirmProvider({ children }: PropsWithChildren): ReactNode {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>(
    (options) => new Promise((resolve) => setPending({ options, resolve })),
    [],
  );

  function handleResult(isConfirmed: boolean): void {
    setPending(null);
    pending?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {pending && <ConfirmDialog {...pending.options} onResult={handleResult} />}
    </ConfirmContext>
  );
}

export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmContext, 'ConfirmProvider');
}
