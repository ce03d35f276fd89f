import { calculateMedian, calculateWeightedSum } from '@/lib/math/statistics';

import { type AmountEntry, selectValuedEntries, type ValuedEntry } from './amount-entries';
import {
  calculateAdjustedSubtotal,
  calculateItemSum,
  calculateNetPayments,
  calculateTaxTableSums,
  findAdjustments,
  findCashSequences,
  findColumnSums,
  findInterimTotals,
  findTaxExclusiveValues,
} from './arithmetic';
import { isPaymentRole, isSumRole, isTotalRole, type LabelRole } from './label-role';
import { hasSummary, isTotalMissing } from './summary';
import type { Row } from '../layout/rows';

export interface TotalCandidate {
  value: number;
  score: number;
}

/** occurrences are the entries that print value; a derived value has none. */
type Scorer = (value: number, occurrences: ValuedEntry[]) => number;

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

const PRINT_WEIGHTS = {
  labelScore: 1,
  additionalRoleCount: 1,
  isRepeated: 0.75,
  isLargeText: 1,
  isLargestValue: 1,
  isInTotalPosition: 2,
  isBelowItemPrices: -2.5,
  isOnlyAdjustment: -2,
  isUnprinted: -1,
};

const ARITHMETIC_WEIGHTS = {
  isNetPayment: 4,
  startsCashSequence: 2,
  isTenderInCashSequence: -2,
  isAdjustmentResult: 2.5,
  isAdjustedSubtotal: 2,
  replacesMissingTotal: 5,
  isColumnSum: 1.5,
  isTaxTableSum: 1.5,
  isDerivedTwice: 2,
  isSuperseded: -5,
  excludesTax: -2,
  startsWithMisreadSymbol: -5,
};

const MIN_LARGE_TEXT_HEIGHT = 1.3;
const ROLES_ABOVE_TOTAL: LabelRole[] = ['subtotal', 'tax', 'rounding'];
// Digits that a recognizer returns for "$", "£" and "€".
const SYMBOL_MISREADS = ['3', '5', '6', '8'];

/** Scores each printed or derived value by the evidence that it is the amount paid. */
export function scoreTotals(allEntries: AmountEntry[], rows: Row[]): TotalCandidate[] {
  if (!hasSummary(allEntries)) return [];
  const entries = selectValuedEntries(allEntries);
  const scorePrint = createPrintScorer(entries, rows);
  const scoreArithmetic = createArithmeticScorer(entries, isTotalMissing(allEntries));
  const values = new Set([
    ...entries.map(({ value }) => value),
    ...calculateNetPayments(entries),
    calculateAdjustedSubtotal(entries) ?? 0,
  ]);
  return [...values].map((value) => {
    const occurrences = entries.filter((entry) => entry.value === value);
    return { value, score: scorePrint(value, occurrences) + scoreArithmetic(value, occurrences) };
  });
}

/** Scores how a value is printed: its labels, size and position. */
function createPrintScorer(entries: ValuedEntry[], rows: Row[]): Scorer {
  const getValues = (hasRole: (role: LabelRole) => boolean): number[] =>
    entries.filter(({ role }) => hasRole(role)).map(({ value }) => value);
  const medianPrice = calculateMedian(getValues((role) => role === 'item'));
  const largestValue = Math.max(...getValues((role) => role !== 'tender' && role !== 'change'));
  const paymentRowIndex = findPaymentRowIndex(entries);
  const positionalTotal = findTotalByPosition(entries);

  return (value, occurrences) => {
    const roles = [...new Set(occurrences.map(({ role }) => role))];
    const scoredRoleCount = roles.filter((role) => role in ROLE_SCORES).length;
    return calculateWeightedSum(PRINT_WEIGHTS, {
      labelScore: Math.max(0, ...occurrences.map((entry) => scoreLabel(entry, paymentRowIndex))),
      additionalRoleCount: Math.max(0, scoredRoleCount - 1),
      isRepeated: occurrences.length > 1,
      isLargeText: occurrences.some(
        ({ rowIndex }) => (rows[rowIndex]?.relativeHeight ?? 0) >= MIN_LARGE_TEXT_HEIGHT,
      ),
      isLargestValue: value === largestValue,
      isInTotalPosition: value === positionalTotal?.value,
      isBelowItemPrices: value < medianPrice,
      isOnlyAdjustment: roles.length > 0 && scoredRoleCount === 0 && !roles.includes('item'),
      isUnprinted: occurrences.length === 0,
    });
  };
}

/** Scores how a value fits the receipt's sums. */
function createArithmeticScorer(entries: ValuedEntry[], lacksTotal: boolean): Scorer {
  const adjustments = findAdjustments(entries);
  const netPayments = calculateNetPayments(entries);
  const cashSequences = findCashSequences(entries);
  const adjustedSubtotal = calculateAdjustedSubtotal(entries);
  const columnSums = [...findColumnSums(entries), calculateItemSum(entries)];
  const taxTableSums = calculateTaxTableSums(entries);
  const taxExclusiveValues = new Set(findTaxExclusiveValues(entries));
  const misreadTotal = entries.find(
    ({ role, value }) =>
      isTotalRole(role) &&
      SYMBOL_MISREADS.some((digit) => `${digit}${adjustedSubtotal}` === String(value)),
  );
  const billSums = [adjustedSubtotal, ...columnSums, ...taxTableSums];
  const supersededValues = adjustments
    .filter(
      ({ base, result }) =>
        !isTotalRole(base.role) ||
        isSumRole(result.role) ||
        isPaymentRole(result.role) ||
        netPayments.includes(result.value),
    )
    .map(({ base }) => base.value)
    .concat(findInterimTotals(entries));

  return (value, occurrences) =>
    calculateWeightedSum(ARITHMETIC_WEIGHTS, {
      isNetPayment: netPayments.includes(value),
      startsCashSequence: cashSequences.some(({ total }) => total === value),
      isTenderInCashSequence: cashSequences.some(({ tender }) => tender === value),
      isAdjustmentResult: adjustments.some(({ result }) => result.value === value),
      isAdjustedSubtotal: value === adjustedSubtotal,
      replacesMissingTotal:
        (lacksTotal || misreadTotal !== undefined) && value === adjustedSubtotal,
      isColumnSum: columnSums.includes(value),
      isTaxTableSum: taxTableSums.includes(value),
      isDerivedTwice: netPayments.includes(value) && billSums.includes(value),
      isSuperseded: supersededValues.includes(value),
      excludesTax: taxExclusiveValues.has(value),
      startsWithMisreadSymbol: value === misreadTotal?.value && occurrences.length === 1,
    });
}

/** Finds a total with an illegible label: the maximum so far, below a tax or above a payment. */
function findTotalByPosition(entries: ValuedEntry[]): ValuedEntry | undefined {
  if (entries.length === 1) return entries[0];
  return entries.find(({ role, value }, index) => {
    const previous = entries[index - 1];
    if (role !== 'item' || !previous) return false;
    const isAtBoundary =
      ROLES_ABOVE_TOTAL.includes(previous.role) ||
      isPaymentRole(entries[index + 1]?.role ?? 'item');
    return isAtBoundary && entries.slice(0, index).every((entry) => entry.value <= value);
  });
}

/** Returns the row of the first payment below a sum, or Infinity when there is none. */
function findPaymentRowIndex(entries: ValuedEntry[]): number {
  const sumRowIndex =
    entries.find(({ role }) => isTotalRole(role) || role === 'genericAmount')?.rowIndex ?? Infinity;
  const payment = entries.find(
    ({ role, rowIndex }) => rowIndex > sumRowIndex && (isPaymentRole(role) || role === 'change'),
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
