import { hasRequiredColumns, matchHeaders } from '../columns/match-headers';
import { getTermKey } from '../vocabulary/term-key';
import { TOTAL_PATTERN } from '../vocabulary/value-terms';

/**
 * Returns a string that is equal for tables that can be merged, and differs for a table of their
 * totals. Returns null unless headers name a date and an amount.
 */
export function getTableSignature(headers: readonly string[]): string | null {
  const mapping = matchHeaders(headers);
  if (!hasRequiredColumns(mapping)) return null;
  const getHeader = (index = -1): string => headers[index] ?? '';
  return JSON.stringify({
    dateKey: getTermKey(getHeader(mapping.date)),
    hasAmountColumn: mapping.amount !== undefined,
    isTotal: TOTAL_PATTERN.test(getHeader(mapping.amount)),
  });
}
