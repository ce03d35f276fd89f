import type { AmountEntry } from './amount-entries';
import { isSumRole, isTotalRole } from './label-role';
import type { Row } from '../layout/rows';
import { compileTerms } from '../text/term-pattern';
import { TIP_SUGGESTION_TERMS } from '../vocabulary/adjustment-terms';

const HEADER_PATTERN = compileTerms(TIP_SUGGESTION_TERMS);
const TIP_RATE_PATTERN = /(?<![\d.,])(1\d|2[0-5]|30)(?:\.0+)?\s?%/;
const MAX_ROW_DISTANCE = 2;

/** Removes the tips, and the totals including them, that a bill proposes below its own sum. */
export function removeTipSuggestions(entries: AmountEntry[], rows: Row[]): AmountEntry[] {
  const firstSum = entries.find(({ role, values }) => isSumRole(role) && values.length > 0);
  if (!firstSum) return entries;
  const chargedRowIndexes = new Set(
    entries
      .filter(({ role }) => role === 'tax' || role === 'discount')
      .map(({ rowIndex }) => rowIndex),
  );
  const rates = rows.map(({ text }, rowIndex) =>
    rowIndex > firstSum.rowIndex && !chargedRowIndexes.has(rowIndex)
      ? TIP_RATE_PATTERN.exec(text)?.[1]
      : undefined,
  );

  const suggestedRowIndexes = entries.flatMap((entry, index) => {
    const previous = entries[index - 1];
    return previous && isSuggestedTotal(entry, previous) ? [previous.rowIndex, entry.rowIndex] : [];
  });

  return entries.filter(({ rowIndex, role }) => {
    if (suggestedRowIndexes.includes(rowIndex)) return false;
    const rate = rates[rowIndex];
    if (rate === undefined)
      return isTotalRole(role) || !HEADER_PATTERN.test(rows[rowIndex]?.text ?? '');
    const startIndex = Math.max(0, rowIndex - MAX_ROW_DISTANCE);
    const hasHeader = rows
      .slice(startIndex, rowIndex + 1)
      .some(({ text }) => HEADER_PATTERN.test(text));
    const hasOtherRate = rates
      .slice(startIndex, rowIndex + MAX_ROW_DISTANCE + 1)
      .some((otherRate) => otherRate !== undefined && otherRate !== rate);
    return !hasHeader && !hasOtherRate;
  });
}

/** A real tip and the total that includes it are on separate rows, with one amount each. */
function isSuggestedTotal(entry: AmountEntry, previous: AmountEntry): boolean {
  if (!isTotalRole(entry.role) || !/tip|gratuity/.test(previous.label)) return false;
  const hasColumns = previous.values.length > 1 && entry.values.length > 1;
  return hasColumns || previous.rowIndex === entry.rowIndex;
}
