import { calculateSum } from '../statistics';
import type { ValuedEntry } from './amount-entries';
import { VALUE_SCALE } from './amounts';
import { isPaymentRole, isSumRole, isTotalRole } from './label-role';

/** A sum that the taxes, charges, discounts or rounding printed below it turn into another. */
export interface Adjustment {
  base: ValuedEntry;
  result: ValuedEntry;
}

const MAX_ADJUSTMENT_COUNT = 7;
const BANKNOTE_MULTIPLE = 5 * VALUE_SCALE;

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

/** Returns the last subtotal plus the labelled adjustments that directly follow it. */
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
  return sum;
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

/** Returns the sum of the payments when the bill was split between several. */
export function calculateSplitPayment(entries: ValuedEntry[]): number | undefined {
  const payments = entries.filter(({ role, value }) => isPaymentRole(role) && value > 0);
  return payments.length > 1 ? calculateSum(payments.map(({ value }) => value)) : undefined;
}

/** Finds values that are followed by a round amount and the difference, whatever their labels. */
export function findCashSequenceValues(entries: ValuedEntry[]): number[] {
  return entries
    .filter(({ role, value }, index) => {
      const [tender, change] = entries.slice(index + 1, index + 3);
      if (!tender || !change || role === 'tax' || change.role === 'tax') return false;
      const isRound = tender.value % BANKNOTE_MULTIPLE === 0;
      return isRound && change.value > 0 && tender.value - change.value === value;
    })
    .map(({ value }) => value);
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
