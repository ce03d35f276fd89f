import { MAX_AMOUNT } from '@/lib/money/minor-units';

import type { Row } from '../layout/rows';
import type { ParsedReceipt } from '../receipt-types';
import { extractEntries } from './amount-entries';
import { detectAmountFormat, formatValue, VALUE_SCALE } from './amounts';
import { scoreTotals } from './score-totals';
import { removeTipSuggestions } from './tip-suggestions';

const MIN_TOTAL_SCORE = 1;
const MAX_ALTERNATIVE_COUNT = 2;
const MAX_VALUE = Number(MAX_AMOUNT) * VALUE_SCALE;

export function findTotals(
  rows: Row[],
  currency: string,
): Pick<ParsedReceipt, 'total' | 'alternativeTotals'> {
  const format = detectAmountFormat(
    rows.map(({ text }) => text),
    currency,
  );
  const entries = removeTipSuggestions(extractEntries(rows, format), rows);
  const [total, ...alternativeTotals] = scoreTotals(entries, rows)
    .filter(({ value, score }) => value > 0 && value <= MAX_VALUE && score >= MIN_TOTAL_SCORE)
    .sort((a, b) => b.score - a.score || b.value - a.value)
    .slice(0, 1 + MAX_ALTERNATIVE_COUNT)
    .map(({ value }) => formatValue(value, format));
  return { total, alternativeTotals };
}
