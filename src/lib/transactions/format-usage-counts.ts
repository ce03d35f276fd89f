import type { Region } from '@/lib/region/region';
import { formatCount } from '@/lib/text/format-count';

/** The number of records that have a category or a tag. */
export interface UsageCounts {
  transactionCount: number;
  recurrenceRuleCount: number;
}

/** "3 entries", "1 repeating entry" or "3 entries and 1 repeating entry" */
export function formatUsageCounts(counts: UsageCounts, region: Region): string {
  const transactionText = formatCount(counts.transactionCount, 'entry', region);
  const ruleText = formatCount(counts.recurrenceRuleCount, 'repeating entry', region);
  if (counts.recurrenceRuleCount === 0) return transactionText;
  return counts.transactionCount === 0 ? ruleText : `${transactionText} and ${ruleText}`;
}
