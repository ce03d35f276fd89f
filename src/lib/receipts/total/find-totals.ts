import { findMaxBy } from '@/lib/math/statistics';
import { MAX_AMOUNT } from '@/lib/money/minor-units';

import { buildAlternativeRows, type Row } from '../layout/rows';
import type { ParsedReceipt } from '../receipt-types';
import { extractEntries } from './amount-entries';
import { type AmountFormat, detectAmountFormat, formatValue, VALUE_SCALE } from './amounts';
import { isPaymentRole, isSumRole } from './label-role';
import { scoreTotals } from './score-totals';
import { removeTipSuggestions } from './tip-suggestions';

/** The candidates that one grouping of rows gives. */
interface Ranking {
  /** From the most likely to the least. */
  values: number[];
  score: number;
}

const MIN_SCORE = 1.5;
// A total label and arithmetic that agrees with it.
const CONFIRMED_SCORE = 10;
// How much better another grouping of rows must score than the one that geometry prefers.
const REGROUPING_MARGIN = 2.5;
// What a total label gives any amount that it is paired with.
const MIN_REGROUPED_SCORE = 6.5;
// Subtracted for each sum, payment or change label without a well-formed amount on its row.
const UNMATCHED_LABEL_COST = 1;
const MAX_ALTERNATIVE_COUNT = 2;
const MAX_VALUE = Number(MAX_AMOUNT) * VALUE_SCALE;

/** Returns the most likely total and its alternatives. currency decides how amounts are read. */
export function findTotals(
  rows: Row[],
  currency: string,
): Pick<ParsedReceipt, 'total' | 'alternativeTotals'> {
  const texts = rows.map(({ text }) => text);
  const format = detectAmountFormat(texts, currency);
  const [total, ...alternativeTotals] = rankWithBestGrouping(rows, format)
    .slice(0, 1 + MAX_ALTERNATIVE_COUNT)
    .map((value) => formatValue(value, format));
  return { total, alternativeTotals };
}

/** On a creased receipt, geometry can be off by one row; the arithmetic then fits another slope. */
function rankWithBestGrouping(rows: Row[], format: AmountFormat): number[] {
  const ranking = rankValues(rows, format);
  if (ranking.score >= CONFIRMED_SCORE) return ranking.values;
  const otherRankings = buildAlternativeRows(rows).map((otherRows) =>
    rankValues(otherRows, format),
  );
  const bestOther = findMaxBy(otherRankings, ({ score }) => score);
  const requiredScore = Math.max(MIN_REGROUPED_SCORE, ranking.score + REGROUPING_MARGIN);
  if (!bestOther || bestOther.score <= requiredScore) return ranking.values;
  return [...new Set([...bestOther.values.slice(0, 1), ...ranking.values])];
}

function rankValues(rows: Row[], format: AmountFormat): Ranking {
  const entries = removeTipSuggestions(extractEntries(rows, format), rows);
  const candidates = scoreTotals(entries, rows)
    .filter(({ value, score }) => value > 0 && value <= MAX_VALUE && score >= MIN_SCORE)
    .sort((a, b) => b.score - a.score || b.value - a.value);
  const unmatchedLabelCount = entries
    .filter(({ role }) => isSumRole(role) || isPaymentRole(role) || role === 'change')
    .filter(({ values, isUncertain }) => values.length === 0 || isUncertain).length;
  return {
    values: candidates.map(({ value }) => value),
    score: (candidates[0]?.score ?? 0) - UNMATCHED_LABEL_COST * unmatchedLabelCount,
  };
}
