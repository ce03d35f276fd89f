import type { Row } from '../layout/rows';
import { calculateMedian, calculateWeightedSum } from '../statistics';
import { isWithinOneEdit } from '../text/edit-distance';
import {
  type AmountEntry,
  isUnlabelled,
  selectValuedEntries,
  type ValuedEntry,
} from './amount-entries';
import {
  calculateAdjustedSubtotal,
  calculateItemSum,
  calculateNetPayments,
  calculateSplitPayment,
  calculateTaxTableSums,
  findAdjustments,
  findCashSequenceValues,
  findColumnSums,
} from './arithmetic';
import { isPaymentRole, isSumRole, isTotalRole, type LabelRole } from './label-role';

export interface TotalCandidate {
  value: number;
  score: number;
}

const ROLE_SCORES: Partial<Record<LabelRole, number>> = {
  amountDue: 6.5,
  total: 5.5,
  card: 3.5,
  genericAmount: 2.5,
  subtotal: 2,
  tender: 1.5,
  net: 1,
};

// Each factor multiplies the role's score.
const UNCERTAIN_FACTOR = 0.7;
const TABLE_ROW_FACTOR = 0.5;
const AFTER_PAYMENT_FACTOR = 0.7;

const WEIGHTS = {
  labelScore: 1,
  additionalRoleCount: 1,
  isRepeated: 0.75,
  isLargeText: 1,
  isLargestValue: 1,
  isNetPayment: 4,
  isSplitPayment: 1.5,
  startsCashSequence: 2,
  isAdjustmentResult: 2.5,
  isAdjustedSubtotal: 1.5,
  isColumnSum: 1.5,
  isTaxTableSum: 1.5,
  resemblesLabelledTotal: 1,
  isSuperseded: -5,
  isBelowItemPrices: -2.5,
  isOnlyAdjustment: -2,
  isUnprinted: -1,
};

const MIN_LARGE_TEXT_HEIGHT = 1.3;

/** Scores each printed or derived value by the evidence that it is the amount paid. */
export function scoreTotals(allEntries: AmountEntry[], rows: Row[]): TotalCandidate[] {
  const entries = selectValuedEntries(allEntries);
  const adjustments = findAdjustments(entries);
  const netPayments = calculateNetPayments(entries);
  const splitPayment = calculateSplitPayment(entries);
  const cashSequenceValues = findCashSequenceValues(entries);
  const adjustedSubtotal = calculateAdjustedSubtotal(entries);
  const columnSums = [...findColumnSums(entries), calculateItemSum(entries)];
  const taxTableSums = calculateTaxTableSums(entries);
  if (
    !hasSummary(allEntries) &&
    !entries.some((entry) => isUnlabelled(entry) && columnSums.includes(entry.value))
  )
    return [];

  const labelledTotals = entries.filter(({ role }) => isTotalRole(role));
  const paymentRowIndex = findPaymentRowIndex(entries);
  const medianPrice = calculateMedian(
    entries.filter(({ role }) => role === 'item').map(({ value }) => value),
  );
  const largestValue = Math.max(
    ...entries
      .filter(({ role }) => role !== 'tender' && role !== 'change')
      .map(({ value }) => value),
  );
  const values = new Set([
    ...entries.map(({ value }) => value),
    ...netPayments,
    adjustedSubtotal ?? 0,
  ]);

  return [...values].map((value) => {
    const occurrences = entries.filter((entry) => entry.value === value);
    const roles = new Set(
      occurrences.map(({ role }) => role).filter((role) => role in ROLE_SCORES),
    );
    const score = calculateWeightedSum(WEIGHTS, {
      labelScore: Math.max(0, ...occurrences.map((entry) => scoreLabel(entry, paymentRowIndex))),
      additionalRoleCount: Math.max(0, roles.size - 1),
      isRepeated: occurrences.length > 1,
      isLargeText: occurrences.some(
        ({ rowIndex }) => (rows[rowIndex]?.relativeHeight ?? 0) >= MIN_LARGE_TEXT_HEIGHT,
      ),
      isLargestValue: value === largestValue,
      isNetPayment: netPayments.includes(value),
      isSplitPayment: value === splitPayment,
      startsCashSequence: cashSequenceValues.includes(value),
      isAdjustmentResult: adjustments.some(({ result }) => result.value === value),
      isAdjustedSubtotal: value === adjustedSubtotal,
      isColumnSum: columnSums.includes(value),
      isTaxTableSum: taxTableSums.includes(value),
      resemblesLabelledTotal:
        !occurrences.some(({ role }) => isTotalRole(role)) &&
        labelledTotals.some((total) => isWithinOneEdit(String(total.value), String(value))),
      isSuperseded: adjustments.some(
        ({ base, result }) =>
          base.value === value &&
          (isTotalRole(result.role) ||
            netPayments.includes(result.value) ||
            !isTotalRole(base.role)),
      ),
      isBelowItemPrices: value < medianPrice,
      isOnlyAdjustment:
        occurrences.length > 0 &&
        roles.size === 0 &&
        occurrences.every(({ role }) => role !== 'item'),
      isUnprinted: occurrences.length === 0,
    });
    return { value, score };
  });
}

function hasSummary(entries: AmountEntry[]): boolean {
  return entries.some(({ role }) => isSumRole(role) || isPaymentRole(role) || role === 'change');
}

/** Returns the row of the first payment below a total, or Infinity when there is none. */
function findPaymentRowIndex(entries: ValuedEntry[]): number {
  const totalRowIndex = entries.find(({ role }) => isTotalRole(role))?.rowIndex ?? Infinity;
  const payment = entries.find(
    ({ role, rowIndex }) => rowIndex > totalRowIndex && (isPaymentRole(role) || role === 'change'),
  );
  return payment?.rowIndex ?? Infinity;
}

function scoreLabel(entry: ValuedEntry, paymentRowIndex: number): number {
  return (
    (ROLE_SCORES[entry.role] ?? 0) *
    (entry.isUncertain ? UNCERTAIN_FACTOR : 1) *
    (entry.values.length > 1 ? TABLE_ROW_FACTOR : 1) *
    (entry.rowIndex > paymentRowIndex ? AFTER_PAYMENT_FACTOR : 1)
  );
}
