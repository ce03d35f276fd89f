import { splitTerms } from '@/lib/receipts/text/term-pattern';
import { normalizeSearchText } from '@/lib/text/normalize-text';

/** Returns a key that ignores letter case, accents, spaces and punctuation. */
export function getTermKey(text: string): string {
  return normalizeSearchText(text).replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

/** Returns the key of each term of a comma-separated list, in order. */
export function parseTermKeys(termList: string): string[] {
  return splitTerms(termList).map(getTermKey);
}
