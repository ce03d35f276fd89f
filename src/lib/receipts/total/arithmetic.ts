import { calculateSum } from '@/lib/math/statistics';

import type { ValuedEntry } from './amount-entries';
import { VALUE_SCALE } from './amounts';
import { isPaymentRole, isSumRole, isTotalRole } from './label-role';

/** A sum that the taxes, charges, discounts or rounding printed below it turn into another. */
export interface Adjustment {
  base: ValuedEntry;
  result: ValuedEntry;
}

const MAX_ADJUSTMENT_COUNT = 7;
const ROUND_TENDER_MULTIPLE = 5 * VALUE_SCALE;

export function findAdjustments(entries: ValuedEntry[]): Adjustment[] {
  return entries.flatMap((base, baseIndex) => {
    if (!isSumRole(base.role) || base.value === 0) return [];
    const adjustments: Adjustment[] = [];
    // Each term is optional: a tax can be included in base, and a discount already deducted.
    let sums = [base.value];
    for (const entry of entries.slice(baseIndex + 1, baseIndex + 2 + MAX_ADJUSTMENT_COUNT)) {
      if (entry.role === 'change') break;
      if (entry.value !== base.value && sums.includes(entry.value)) {
        adjustments.push({ base, result: entry });
      }
      const terms = getSignedTerms(entry);
      sums = sums.concat(...terms.map((term) => sums.map((sum) => sum + term)));
    }
    return adjustments;
  });
}

/** Returns the amounts that entry can add to a sum, most likely first. */
function getSignedTerms({ role, value, isNegative }: ValuedEntry): number[] {
  if (role === 'rounding') return isNegative ? [-value] : [value, -value];
  if (role === 'discount') return [-value];
  if (role === 'tax' || role === 'surcharge' || role === 'item')
    return [isNegative ? -value : value];
  return [];
}

/** Returns the last subtotal plus the labelled adjustments that directly follow it, if any. */
export function calculateAdjustedSubtotal(entries: ValuedEntry[]): number | undefined {
  const subtotalIndex = entries.findLastIndex(({ role }) => role === 'subtotal');
  const subtotal = entries[subtotalIndex];
  if (!subtotal) return undefined;
  let sum = subtotal.value;
  for (const entry of entries.slice(subtotalIndex + 1)) {
    const [term] = getSignedTerms(entry);
    if (term === undefined || entry.role === 'item') break;
    sum += term;
  }
  return sum === subtotal.value ? undefined : sum;
}

/** Returns each payment minus the change that follows it. */
export function calculateNetPayments(entries: ValuedEntry[]): number[] {
  return entries.flatMap((change, index) => {
    if (change.role !== 'change') return [];
    const precedingEntries = entries
      .slice(Math.max(0, index - 3), index)
      .filter(({ value }) => value > change.value);
    const payment =
      precedingEntries.findLast(({ role }) => isPaymentRole(role)) ?? precedingEntries.at(-1);
    return payment && !isTotalRole(payment.role) ? payment.value - change.value : [];
  });
}

/** Finds each value that is followed by a round amount and the difference, whatever the labels. */
export function findCashSequences(entries: ValuedEntry[]): { total: number; tender: number }[] {
  return entries.flatMap(({ role, value }, index) => {
    const [tender, change] = entries.slice(index + 1, index + 3);
    if (!tender || !change || role === 'tax' || change.role === 'tax') return [];
    const isRound = tender.value % ROUND_TENDER_MULTIPLE === 0;
    const isSequence =
      isRound && value > 0 && change.value > 0 && tender.value - change.value === value;
    return isSequence ? { total: value, tender: tender.value } : [];
  });
}

/** Finds values that equal the sum of two or more entries directly above them. */
export function findColumnSums(entries: ValuedEntry[]): number[] {
  const columnSums: number[] = [];
  // A run of entries adds up to value when two prefix sums differ by value.
  const earlierPrefixSums = new Set<number>();
  let previousPrefixSum: number | undefined;
  let prefixSum = 0;
  for (const { role, value, isNegative } of entries) {
    if (value === 0) continue;
    if (earlierPrefixSums.has(prefixSum - value)) columnSums.push(value);
    if (previousPrefixSum !== undefined) earlierPrefixSums.add(previousPrefixSum);
    previousPrefixSum = prefixSum;
    prefixSum += isNegative || role === 'discount' ? -value : value;
  }
  return columnSums;
}

/** Returns the sum of the items and discounts above the first sum or payment. */
export function calculateItemSum(entries: ValuedEntry[]): number | undefined {
  const endIndex = entries.findIndex(
    ({ role }) => isTotalRole(role) || role === 'subtotal' || isPaymentRole(role),
  );
  if (endIndex < 1) return undefined;
  return calculateSum(entries.slice(0, endIndex).map((entry) => getSignedTerms(entry)[0] ?? 0));
}

/** Returns the gross amounts of a tax table: that of its last row, and that of all its rows. */
export function calculateTaxTableSums(entries: ValuedEntry[]): number[] {
  const startIndex = entries.findIndex(({ role }) => isTotalRole(role) || isPaymentRole(role));
  if (startIndex < 0) return [];
  const grossValues = entries
    .slice(startIndex + 1)
    .flatMap(({ values }) => calculateGrossValue(values) ?? []);
  return [...grossValues.slice(-1), calculateSum(grossValues)];
}

/** values are the columns of one tax table row: net and tax, with or without gross and rate. */
function calculateGrossValue(values: number[]): number | undefined {
  const [largest = 0, second = 0, ...others] = [...values].sort((a, b) => b - a);
  if (others.includes(largest - second)) return largest;
  return values.length === 2 && second < largest / 3 ? largest + second : undefined;
}

/** Finds values that give a printed total or card payment when a printed tax is added. */
export function findTaxExclusiveValues(entries: ValuedEntry[]): number[] {
  const taxes = entries.filter(({ role, value }) => role === 'tax' && value > 0);
  return entries
    .filter(({ role }) => isTotalRole(role) || role === 'card')
    .flatMap((gross) => taxes.map((tax) => gross.value - tax.value));
}

/** Finds totals that a surcharge or tax and a larger total follow, even if one of them is misread. */
export function findInterimTotals(entries: ValuedEntry[]): number[] {
  return entries
    .filter(({ role, value }, index) => {
      const [charge, total] = entries.slice(index + 1, index + 3);
      if (!isTotalRole(role) || !charge || !total || !isTotalRole(total.role)) return false;
      const isCharge = charge.role === 'surcharge' || charge.role === 'tax';
      return isCharge && total.value > value && total.value - value <= 2 * charge.value;
    })
    .map(({ value }) => value);
}
