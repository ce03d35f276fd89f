import type { ReactNode } from 'react';

import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface FieldErrorProps {
  message: string | undefined;
  className?: string;
}

export function FieldError({ message, className }: FieldErrorProps): ReactNode {
  useAnnouncement(message);

  if (!message) return null;
  return (
    <Text role="alert" variant="secondary" color="danger-content" className={className}>
      {message}
    </Text>
  );
}
