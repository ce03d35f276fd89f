import { formatDecimal } from '@/lib/money/format-money';
import type { Region } from '@/lib/region/region';

/** Formats a count with a regular English noun: "1 entry", "1,500 entries", "14 days". */
export function formatCount(count: number, singularNoun: string, region: Region): string {
  const pluralNoun = `${singularNoun.replace(/([^aeiou])y$/, '$1ie')}s`;
  return `${formatDecimal(String(count), region)} ${count === 1 ? singularNoun : pluralNoun}`;
}
