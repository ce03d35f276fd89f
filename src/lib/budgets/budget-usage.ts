/** Amounts are in base-currency minor units. */
export interface BudgetUsage {
  spentMinor: number;
  limitMinor: number;
}

export type AlertLevel = 'threshold' | 'exceeded';

export type UsageStatus = 'withinLimit' | 'nearLimit' | 'exceeded';

const NEAR_LIMIT_PCT = 80;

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

/** Decides the colour of a meter or a bar. It does not depend on the budget's thresholdPct. */
export function getUsageStatus(usage: BudgetUsage): UsageStatus {
  const usagePct = calculateUsagePct(usage);
  if (usagePct >= 100) return 'exceeded';
  return usagePct >= NEAR_LIMIT_PCT ? 'nearLimit' : 'withinLimit';
}

/** A sort comparator on the exact ratio spent/limit, highest first. */
export function compareUsageDescending(left: BudgetUsage, right: BudgetUsage): number {
  return Number(
    BigInt(right.spentMinor) * BigInt(left.limitMinor) -
      BigInt(left.spentMinor) * BigInt(right.limitMinor),
  );
}

/** Returns the smallest spentMinor that reaches thresholdPct of limitMinor. */
export function calculateThresholdAmount(limitMinor: number, thresholdPct: number): number {
  return Number((BigInt(limitMinor) * BigInt(thresholdPct) + 99n) / 100n);
}
