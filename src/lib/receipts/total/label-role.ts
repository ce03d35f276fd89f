import { isWithinOneEdit } from '../text/edit-distance';
import { compileTerms, splitTerms } from '../text/term-pattern';
import {
  DISCOUNT_TERMS,
  ROUNDING_TERMS,
  SURCHARGE_TERMS,
  TAX_TERMS,
} from '../vocabulary/adjustment-terms';
import { CARD_TERMS, CHANGE_TERMS, TENDER_TERMS } from '../vocabulary/payment-terms';
import {
  AMOUNT_DUE_TERMS,
  CORRECTABLE_WORDS,
  EXCLUSIVE_TERMS,
  GENERIC_AMOUNT_TERMS,
  INCLUSIVE_TERMS,
  NET_TERMS,
  SECTION_TERMS,
  SIMILAR_WORDS,
  SUBTOTAL_TERMS,
  TOTAL_TERMS,
  UNRELATED_TERMS,
} from '../vocabulary/total-terms';

/** What a label says about its amount. A label with no known term is an item. */
export type LabelRole =
  | 'amountDue'
  | 'total'
  | 'genericAmount'
  | 'subtotal'
  | 'net'
  | 'tax'
  | 'surcharge'
  | 'discount'
  | 'rounding'
  | 'tender'
  | 'card'
  | 'change'
  | 'unrelated'
  | 'item';

const PATTERNS = {
  amountDue: compileTerms(...Object.values(AMOUNT_DUE_TERMS)),
  total: compileTerms(...Object.values(TOTAL_TERMS)),
  genericAmount: compileTerms(...Object.values(GENERIC_AMOUNT_TERMS)),
  subtotal: compileTerms(...Object.values(SUBTOTAL_TERMS)),
  net: compileTerms(NET_TERMS),
  tax: compileTerms(TAX_TERMS),
  surcharge: compileTerms(SURCHARGE_TERMS),
  discount: compileTerms(DISCOUNT_TERMS),
  rounding: compileTerms(ROUNDING_TERMS),
  tender: compileTerms(TENDER_TERMS),
  card: compileTerms(CARD_TERMS),
  change: compileTerms(CHANGE_TERMS),
  unrelated: compileTerms(UNRELATED_TERMS),
};
const INCLUSIVE_PATTERN = compileTerms(INCLUSIVE_TERMS);
const EXCLUSIVE_PATTERN = compileTerms(EXCLUSIVE_TERMS);
const SECTION_PATTERN = compileTerms(SECTION_TERMS);

// The first match wins: "change due" is change, and "service charge" is not a card payment.
const ROLE_PRECEDENCE = [
  'unrelated',
  'change',
  'subtotal',
  'amountDue',
  'total',
  'rounding',
  'discount',
  'tax',
  'surcharge',
  'card',
  'tender',
  'net',
  'genericAmount',
] as const;

const LETTERS_BY_MISREAD: Record<string, string> = {
  0: 'o',
  1: 'l',
  4: 'a',
  5: 's',
  7: 't',
  8: 'b',
};
// Look-alike characters in any position of a whole word, or in one position of a longer word.
const MISREAD_TOTAL_PATTERN =
  /\b[tif17][oa0u][tilf17][aoer4][li1]\b|t[o0]ta[i1](?!s)|[if17]otal|to[ilf]al/g;
const correctableWords = splitTerms(CORRECTABLE_WORDS);
const similarWords = new Set(splitTerms(SIMILAR_WORDS));

/** Classifies the normalized text that precedes an amount. */
export function classifyLabel(label: string): LabelRole {
  if (!/[a-z]/.test(label)) return 'item';
  const text = correctSpelling(label);
  const role = ROLE_PRECEDENCE.find((name) => PATTERNS[name].test(text)) ?? 'item';
  if (isTotalRole(role)) return qualifyTotal(text, role);
  const isGrossAmount =
    role === 'tax' && PATTERNS.genericAmount.test(text) && INCLUSIVE_PATTERN.test(text);
  return isGrossAmount ? 'genericAmount' : role;
}

export function isTotalRole(role: LabelRole): boolean {
  return role === 'total' || role === 'amountDue';
}

export function isSumRole(role: LabelRole): boolean {
  return isTotalRole(role) || role === 'subtotal' || role === 'net' || role === 'genericAmount';
}

export function isPaymentRole(role: LabelRole): boolean {
  return role === 'tender' || role === 'card';
}

/** Whether label has a word that is longer than a currency code, apart from its total term. */
export function hasWordBesideTotal(label: string): boolean {
  return /[a-z]{4}/.test(correctSpelling(label).replace(PATTERNS.total, ' '));
}

/** Separates "total incl. tax" from "total tax", "total savings" and other sums of one part. */
function qualifyTotal(text: string, role: LabelRole): LabelRole {
  if (EXCLUSIVE_PATTERN.test(text)) return 'net';
  if (PATTERNS.rounding.test(text)) return 'amountDue';
  for (const partRole of ['discount', 'tax', 'surcharge'] as const) {
    const partIndex = text.search(PATTERNS[partRole]);
    if (partIndex < 0) continue;
    // In "tax included in total" the part comes first.
    const isInclusive = INCLUSIVE_PATTERN.test(text) && text.search(PATTERNS.total) < partIndex;
    return isInclusive ? role : partRole;
  }
  if (role === 'amountDue') return role;
  if (SECTION_PATTERN.test(text)) return 'subtotal';
  return (['net', 'card', 'tender'] as const).find((name) => PATTERNS[name].test(text)) ?? role;
}

/** Repairs letter spacing ("t o t a l"), split words, digits for letters and one wrong letter. */
function correctSpelling(label: string): string {
  return label
    .replace(/\b[a-z](?:[\s.][a-z]\b){2,}/g, (letters) => letters.replace(/[\s.]/g, ''))
    .replace(MISREAD_TOTAL_PATTERN, 'total')
    .replace(/(?<=[a-z])\d(?=[a-z])/g, (digit) => LETTERS_BY_MISREAD[digit] ?? digit)
    .replace(/\b([a-z]+)\s(?=([a-z]+))/g, (match, word: string, nextWord: string) =>
      correctableWords.includes(word + nextWord) ? word : match,
    )
    .replace(/[a-z]{4,}/g, correctWord);
}

function correctWord(word: string): string {
  if (similarWords.has(word) || correctableWords.includes(word)) return word;
  return correctableWords.find((candidate) => isWithinOneEdit(word, candidate)) ?? word;
}
