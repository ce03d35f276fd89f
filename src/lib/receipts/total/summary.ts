import { calculateSum } from '@/lib/math/statistics';

import {
  type AmountEntry,
  isUnlabelled,
  selectValuedEntries,
  type ValuedEntry,
} from './amount-entries';
import { calculateItemSum, findColumnSums } from './arithmetic';
import { hasWordBesideTotal, isPaymentRole, isSumRole, isTotalRole } from './label-role';

// Unlike VAT and GST, a sales tax is added to the subtotal.
const SALES_TAX_PATTERN = /^(?!.*inc).*tax/;

/** Whether allEntries are more than a list of items, whose last rows the photo may have cut off. */
export function hasSummary(allEntries: AmountEntry[]): boolean {
  const entries = selectValuedEntries(allEntries);
  const summaryEntries = entries.filter(
    ({ role }) => isSumRole(role) || isPaymentRole(role) || role === 'change' || role === 'tax',
  );
  return (
    summaryEntries.length > 1 ||
    summaryEntries.some((entry) => !isProduct(entry, entries)) ||
    hasUnlabelledSum(entries) ||
    (entries.length === 1 && hasSumLabelBelowAmount(allEntries))
  );
}

/** Detects "total care toothpaste": an unknown word, and a value below the sum of the items. */
function isProduct({ label, role, value }: ValuedEntry, entries: ValuedEntry[]): boolean {
  if (role !== 'total' || !hasWordBesideTotal(label)) return false;
  const prices = entries.filter((entry) => entry.role === 'item').map((entry) => entry.value);
  return value < calculateSum(prices) && value !== calculateItemSum(entries);
}

function hasUnlabelledSum(entries: ValuedEntry[]): boolean {
  const columnSums = findColumnSums(entries);
  return entries.some((entry, index) => {
    const isColumnSum = columnSums.includes(entry.value);
    if (isUnlabelled(entry)) return entries.length === 1 || isColumnSum;
    return isColumnSum && entries[index + 1]?.value === entry.value;
  });
}

/** A card slip's one amount says little about the slope, so it can be grouped one row too high. */
function hasSumLabelBelowAmount(entries: AmountEntry[]): boolean {
  const nextEntry = entries[entries.findIndex(({ values }) => values.length > 0) + 1];
  return nextEntry !== undefined && isSumRole(nextEntry.role);
}

/** Whether the total below the last subtotal is illegible, or is cut off below the sales tax. */
export function isTotalMissing(entries: AmountEntry[]): boolean {
  const subtotalIndex = entries.findLastIndex(({ role }) => role === 'subtotal');
  const followingEntries = entries.slice(subtotalIndex + 1);
  const totals = followingEntries.filter(({ role }) => isTotalRole(role));
  if (totals.length > 0) return totals.every(({ values }) => values.length === 0);
  return followingEntries.every(
    ({ label, values }) => values.length === 0 || SALES_TAX_PATTERN.test(label),
  );
}
