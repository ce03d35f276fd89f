import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './text';

interface FieldErrorProps {
  message: string | undefined;
  className?: string;
}

export function FieldError({ message, className }: FieldErrorProps): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text role="alert" variant="secondary" color="danger-content" className={className}>
      {message}
    </Text>
  );
}
