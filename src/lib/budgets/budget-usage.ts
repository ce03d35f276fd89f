/** Amounts are in base-currency minor units. */
export interface BudgetUsage {
  spentMinor: number;
  limitMinor: number;
}

export type AlertLevel = 'threshold' | 'exceeded';

/** Returns spent/limit as a percentage, rounded down. BigInt keeps it exact above 2^53 / 100. */
export function calculateUsagePct({ spentMinor, limitMinor }: BudgetUsage): number {
  return Number((BigInt(spentMinor) * 100n) / BigInt(limitMinor));
}

/** Returns the alert levels that usage has reached, lowest first. */
export function getReachedAlertLevels(usage: BudgetUsage, thresholdPct: number): AlertLevel[] {
  const usagePct = calculateUsagePct(usage);
  if (usagePct >= 100) return ['threshold', 'exceeded'];
  return usagePct >= thresholdPct ? ['threshold'] : [];
}
