import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

import { useToast } from '@/components/toast-provider';
import { useServices } from '@/services/services-context';

import { useDatabase } from './database-context';
import type { OperationContext } from './operation-context';

interface OperationOptions<Input, Result> {
  operation: (context: OperationContext, input: Input) => Promise<Result>;
  /** Shown in a toast when operation rejects. It starts with "Couldn't" and says what to do. */
  errorMessage: string;
  onSuccess?: (result: Result, input: Input) => void;
  /** Ignores further calls unless the first one fails, so that a double tap submits a form once. */
  runsOnce?: boolean;
}

export interface Operation<Input> {
  run: (input: Input) => void;
  isPending: boolean;
}

/** Runs a write, reports its failure, and reloads every query on screen. */
export function useOperation<Input = void, Result = void>({
  operation,
  errorMessage,
  onSuccess,
  runsOnce = false,
}: OperationOptions<Input, Result>): Operation<Input> {
  const services = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { showToast } = useToast();
  const hasStartedRef = useRef(false);

  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => operation({ ...services, database }, input),
    onSuccess,
    onError: () => {
      hasStartedRef.current = false;
      showToast({ message: errorMessage, isError: true });
    },
    onSettled: () => queryClient.invalidateQueries(),
  });

  const run = useCallback(
    (input: Input) => {
      if (runsOnce && hasStartedRef.current) return;
      hasStartedRef.current = true;
      mutate(input);
    },
    [mutate, runsOnce],
  );

  return { run, isPending };
}
