import { compileTerms } from '../text/term-pattern';
import {
  ADDRESS_TERMS,
  CONTACT_TERMS,
  DOCUMENT_TERMS,
  MESSAGE_TERMS,
  WEAK_MESSAGE_TERMS,
} from '../vocabulary/header-terms';
import { BUSINESS_TERMS } from '../vocabulary/merchant-terms';

/** What a piece of header text is. A location has a street term but no number. */
export type TextKind =
  'name' | 'location' | 'address' | 'contact' | 'document' | 'message' | 'price' | 'noise';

const ADDRESS_PATTERN = compileTerms(ADDRESS_TERMS);
const BUSINESS_ENDING_PATTERN = new RegExp(`(?:${compileTerms(BUSINESS_TERMS).source})$`);
const CONTACT_PATTERN = compileTerms(CONTACT_TERMS);
const DOCUMENT_PATTERN = compileTerms(DOCUMENT_TERMS);
const MESSAGE_PATTERN = compileTerms(MESSAGE_TERMS);
const WEAK_MESSAGE_PATTERN = compileTerms(WEAK_MESSAGE_TERMS);
const MIN_PHRASE_WORD_COUNT = 4;

const DATE_OR_TIME_PATTERN = /\d[./-]\d\d?[./-]\d\d|\d:\d\d/;
const PRICE_PATTERN = /(?<![\d.,])\d{1,4}[.,](?:\d\d|\d00)(?![.,-]?\d)/;
const PHONE_OR_URL_PATTERN = /\d{3}[\s).-]{1,2}\d{3,4}|(?:\d\d[ .]){3}|\w@\w|\.com\b|\.co\./;
const POSTAL_PATTERNS = [
  // A house number or a postal code before a word.
  /^(?:no\W*\d|\d+[a-z.]+(?:st|rd|ave)\b|\d{3,5}[\s,-]*[a-z]{3}|\d{3,5} [nsew]\b|\d{2,4}-\d{3} ?[a-z])/,
  // A US state and ZIP code. Five digits after any other word are a branch number.
  /(?:\b[a-z]{2}[\s.,]+|,[a-z .]+|[a-z]{2}[.,]?)\d{5}\b|, ?[a-z]{2}\.?$/,
  // A UK or Canadian postal code.
  /\b[a-z]{1,2}\d[a-z\d]? ?\d[a-z][a-z\d]\b/,
];

/** Classifies normalized text. */
export function classifyText(text: string): TextKind {
  if (CONTACT_PATTERN.test(text) || PHONE_OR_URL_PATTERN.test(text)) return 'contact';
  if (DATE_OR_TIME_PATTERN.test(text)) return 'document';
  if (PRICE_PATTERN.test(text) && !isMessage(text)) return 'price';
  const hasAddressTerm = ADDRESS_PATTERN.test(text) && !isNamedAfterStreet(text);
  if (hasAddressTerm && /\d/.test(text)) return 'address';
  if (DOCUMENT_PATTERN.test(text) || /[a-z] ?: ?\w/.test(text)) return 'document';
  if (POSTAL_PATTERNS.some((pattern) => pattern.test(text))) return 'address';
  if (isMessage(text)) return 'message';
  if (isNoise(text)) return 'noise';
  return hasAddressTerm ? 'location' : 'name';
}

/** Detects "5th street cafe". */
function isNamedAfterStreet(text: string): boolean {
  return BUSINESS_ENDING_PATTERN.test(text) && !/\d{3}|,/.test(text);
}

function isMessage(text: string): boolean {
  const isPhrase = text.split(' ').length >= MIN_PHRASE_WORD_COUNT;
  return MESSAGE_PATTERN.test(text) || (isPhrase && WEAK_MESSAGE_PATTERN.test(text));
}

function isNoise(text: string): boolean {
  const letterCount = text.match(/\p{L}/gu)?.length ?? 0;
  return (
    letterCount < 2 ||
    letterCount < text.replace(/[\s.]/g, '').length / 2 ||
    /([a-z])\1{3}/.test(text)
  );
}
