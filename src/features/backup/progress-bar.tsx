import type { ReactNode } from 'react';

import { Meter } from '@/components/meter';
import { useTheme } from '@/theme/theme-provider';

// An empty track would not show that anything has started.
const MIN_VALUE_PCT = 3;

export function ProgressBar({ label, valuePct }: { label: string; valuePct: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Meter label={label} valuePct={Math.max(valuePct, MIN_VALUE_PCT)} colorHex={colors.success} />
  );
}
