import type { ReactNode } from 'react';

import { Meter } from '@/components/meter';
import { useTheme } from '@/theme/theme-provider';

export function ProgressBar({ label, valuePct }: { label: string; valuePct: number }): ReactNode {
  const { colors } = useTheme();
  return <Meter label={label} valuePct={valuePct} colorHex={colors.success} />;
}
