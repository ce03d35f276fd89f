import type { LocalDate } from '@/lib/dates/local-date';

export interface BudgetRevision {
  limitMinor: number;
  effectiveFrom: LocalDate;
}

/**
 * Returns the limit of the latest revision on or before periodStart. The first revision also covers
 * earlier periods: after a flight west, today can precede the day that the budget was created.
 */
export function getLimitInForce(
  revisions: readonly BudgetRevision[],
  periodStart: LocalDate,
): number {
  const newestFirst = [...revisions].sort((left, right) =>
    left.effectiveFrom < right.effectiveFrom ? 1 : -1,
  );
  const revision =
    newestFirst.find(({ effectiveFrom }) => effectiveFrom <= periodStart) ?? newestFirst.at(-1);
  if (!revision) throw new RangeError('revisions must not be empty');
  return revision.limitMinor;
}
