import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** The pressable, padded line that every kind of row is built on. */
export function Row({ role = 'button', className = '', ...props }: PressableProps): ReactNode {
  return (
    <Pressable
      role={role}
      className={`flex-row items-center gap-3 bg-surface px-4 py-2.5 active:bg-surface-muted ${className}`}
      {...props}
    />
  );
}
