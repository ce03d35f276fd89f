import { createContext, type PropsWithChildren, type ReactNode, useMemo, useState } from 'react';

import { useRequiredContext } from '@/services/use-required-context';

import { Toast, type ToastOptions } from './toast';

interface ToastControls {
  /** Replaces the visible toast, if any. */
  showToast: (options: ToastOptions) => void;
  dismissToast: () => void;
  /** Leaves an error toast visible. */
  dismissSuccessToast: () => void;
}

const ToastContext = createContext<ToastControls | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<{ key: number; options: ToastOptions } | null>(null);

  const controls = useMemo<ToastControls>(
    () => ({
      showToast: (options) => setToast((previous) => ({ key: (previous?.key ?? 0) + 1, options })),
      dismissToast: () => setToast(null),
      dismissSuccessToast: () => setToast((current) => (current?.options.isError ? current : null)),
    }),
    [],
  );

  return (
    <ToastContext value={controls}>
      {children}
      {toast && <Toast key={toast.key} {...toast.options} onDismiss={controls.dismissToast} />}
    </ToastContext>
  );
}

export function useToast(): ToastControls {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
