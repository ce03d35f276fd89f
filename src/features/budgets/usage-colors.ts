import type { TextColor } from '@/components/text';
import { type BudgetUsage, getUsageStatus, type UsageStatus } from '@/lib/budgets/budget-usage';
import type { ColorToken } from '@/theme/tokens';

interface UsageColors {
  fillColor: ColorToken;
  textColor: TextColor;
}

const STATUS_COLORS: Record<UsageStatus, UsageColors> = {
  withinLimit: { fillColor: 'success', textColor: 'success-content' },
  nearLimit: { fillColor: 'warning', textColor: 'warning-content' },
  exceeded: { fillColor: 'danger', textColor: 'danger-content' },
};

export function getUsageColors(usage: BudgetUsage): UsageColors {
  return STATUS_COLORS[getUsageStatus(usage)];
}
