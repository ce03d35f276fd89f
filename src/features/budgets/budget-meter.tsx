import type { ReactNode } from 'react';

import { Meter } from '@/components/meter';
import type { BudgetProgress } from '@/database/budget-queries';
import { calculateUsagePct } from '@/lib/budgets/budget-usage';
import { useTheme } from '@/theme/theme-provider';

import { getUsageColors } from './usage-colors';

interface BudgetMeterProps {
  progress: BudgetProgress;
  hasTodayMarker?: boolean;
}

export function BudgetMeter({ progress, hasTodayMarker = false }: BudgetMeterProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Meter
      label={progress.budget.name}
      valuePct={calculateUsagePct(progress)}
      colorHex={colors[getUsageColors(progress).fillColor]}
      markerPct={hasTodayMarker ? progress.elapsedPct : undefined}
    />
  );
}
