import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';

import { Button } from './button';
import { EmptyState } from './empty-state';

interface ErrorStateProps extends PropsWithChildren {
  title: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title,
  message = 'Nothing has been changed. Try again, or close and reopen Tallyslip.',
  onRetry,
  children,
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState icon={TriangleAlert} tone="danger" title={title} message={message}>
      <Button label="Try again" onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
