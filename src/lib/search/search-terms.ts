import type { Region } from '@/lib/region/region';
import { normalizeSearchText } from '@/lib/text/normalize-text';

import { type AmountPrefix, parseAmountPrefix } from './amount-prefix';

/** One word of a search. */
export interface SearchTerm {
  /** In the form that normalizeSearchText returns. */
  text: string;
  amountPrefix: AmountPrefix | null;
}

const WORD_PATTERN = /\S+/g;
// Keeps "1 234,50" in one term.
const SPACE_GROUPED_WORD_PATTERN = /(?:\d (?=\d{3}(?!\d))|\S)+/g;
// The detached symbol in "4,50 €" or "€ 4,50".
const DETACHED_SYMBOL_PATTERN = /^[-+\u2212]?\p{Sc}$/u;

/** Splits searchText into distinct terms. Blank text has none. */
export function parseSearchTerms(searchText: string, region: Region): SearchTerm[] {
  const pattern = /\s/.test(region.groupingSeparator) ? SPACE_GROUPED_WORD_PATTERN : WORD_PATTERN;
  const words = new Set(normalizeSearchText(searchText).match(pattern));
  const terms = [...words].map((text) => ({ text, amountPrefix: parseAmountPrefix(text, region) }));
  const hasAmount = terms.some(({ amountPrefix }) => amountPrefix !== null);
  return hasAmount ? terms.filter(({ text }) => !DETACHED_SYMBOL_PATTERN.test(text)) : terms;
}
