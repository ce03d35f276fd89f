import { getCurrency, isCurrencyCode } from '@/lib/money/currencies';

import { splitTerms } from '../text/term-pattern';
import { SPACE_GROUPED_CURRENCIES, WHOLE_UNIT_CURRENCIES } from '../vocabulary/currency-terms';

/** Values are integers in thousandths of a major unit, which is exact for every currency. */
export const VALUE_SCALE = 1000;

/** How one receipt prints its amounts. */
export interface AmountFormat {
  fractionDigits: number;
  usesSpaceGrouping: boolean;
  /** Decides whether the "s" of "s4.00" is a misread "$" or a misread "5". */
  usesDollarSign: boolean;
}

export interface AmountToken {
  /** Unsigned. */
  value: number;
  isNegative: boolean;
  startIndex: number;
  endIndex: number;
}

const DIGITS_BY_MISREAD: Record<string, string> = {
  o: '0',
  d: '0',
  q: '0',
  i: '1',
  l: '1',
  z: '2',
  s: '5',
  b: '8',
};
const MISREAD_AMOUNT_PATTERN =
  /(?:(?<![a-z])[oil]|\d)[\dodqilzsb]{0,5}[.,](?:[\do]{3}|[\dodqilzsb]{2})(?![a-z]{2})/g;
const DATE_OR_TIME_PATTERN = /\d{1,4}([./-])\d\d?\1\d{2,4}|\d\d?:\d\d(?::\d\d|\s?[ap]m)/g;
// Crowns, rupees and dirhams are often printed without decimals.
const WHOLE_AMOUNT_PATTERN =
  /(?<![\d.,])\d+(?=\s?(?:kc|czk|kr|sek|nok|dkk|dhs?)\b)|(?<=(?:\b(?:rs|kr)\.?|₹)\s?)\d+(?![.,]?\d)/g;
const LEADING_S_PATTERN = /\bs(?=\d*[.,]\d\d)/g;
const BROKEN_SEPARATOR_PATTERN = /(?<=\d)(?: [.,]\s?|[.,]\s|[.,]{2}|[;·])(?=\d{2,3}(?![.,]?\d))/g;
// "1, 234.56", and "$10 .80" in two boxes.
const INNER_SPACE_PATTERN = /(?<=\d,)\s(?=\d{3}\.\d\d)|\t(?<=[$£]\d+\t)(?=\.\d\d)/g;
const SPACE_GROUPED_PATTERN = /(?<![\d.,])\d{1,3}(?: \d{3})+(?!\d)/g;
const DASH_FRACTION_PATTERN = /(?<=\d)[.,:]-+(?!\d)/g;
const BARE_FRACTION_PATTERN = /(?<=^|[\s$£€])\.(?=\d\d(?![.,]?\d))/g;
const NUMBER_PATTERN = /\d+(?:[.,']\d+)*/g;
const TRAILING_NUMBER_PATTERN =
  /(?<![\d#*x/.,-])(?!0\d\d)(\d{1,6})(?:([\s.,:'-])(\d{1,3}))?\s?(?:[a-z]{1,3}|[^\w%)])?$/;
const MAX_MEDIAN_MULTIPLE = 30;
const UNIT_PATTERN = /^(?:\s?%| ?(?:kg|lbs?|oz|ml|cl|gal|ltr|uhr|[ap]m)(?![a-z]))/;

export function detectAmountFormat(texts: string[], currency: string): AmountFormat {
  const text = texts.join('\n').replace(DATE_OR_TIME_PATTERN, ' ');
  return {
    fractionDigits: detectFractionDigits(text, currency),
    usesSpaceGrouping: splitTerms(SPACE_GROUPED_CURRENCIES).includes(currency),
    usesDollarSign:
      text.includes('$') ||
      (isCurrencyCode(currency) && getCurrency(currency).symbol.includes('$')),
  };
}

/** Returns the usual digits of currency, unless the numbers in text contradict them. */
function detectFractionDigits(text: string, currency: string): number {
  const twoDigitCount = text.match(/\d[.,]\d\d(?![\d%])/g)?.length ?? 0;
  const threeDigitCount = text.match(/\d[.,]\d{3}(?![.,]?\d)/g)?.length ?? 0;
  const usualDigits = getUsualFractionDigits(currency);
  // A fuel receipt prints two numbers with three decimals: the volume and the unit price.
  if (usualDigits === 2) return threeDigitCount > 2 + 4 * twoDigitCount ? 0 : 2;
  const wholeCount = text.match(/\s\d{3,6}$/gm)?.length ?? 0;
  return twoDigitCount > 2 * (threeDigitCount + wholeCount) ? 2 : usualDigits;
}

function getUsualFractionDigits(currency: string): number {
  if (splitTerms(WHOLE_UNIT_CURRENCIES).includes(currency)) return 0;
  return isCurrencyCode(currency) ? getCurrency(currency).minorDigits : 2;
}

/** Removes dates and times, and rewrites "1o.5o", "12. 50", "12,-" and ".50" as plain amounts. */
export function normalizeAmounts(text: string, format: AmountFormat): string {
  return text
    .replace(DATE_OR_TIME_PATTERN, '#')
    .replace(LEADING_S_PATTERN, format.usesDollarSign ? '$' : '5')
    .replace(INNER_SPACE_PATTERN, '')
    .replace(BROKEN_SEPARATOR_PATTERN, '.')
    .replace(MISREAD_AMOUNT_PATTERN, replaceMisreadDigits)
    .replace(SPACE_GROUPED_PATTERN, (digits) =>
      format.usesSpaceGrouping ? digits.replaceAll(' ', '') : digits,
    )
    .replace(WHOLE_AMOUNT_PATTERN, '$&.00')
    .replace(DASH_FRACTION_PATTERN, '.00')
    .replace(BARE_FRACTION_PATTERN, '0.');
}

function replaceMisreadDigits(token: string): string {
  if (!/\d/.test(token)) return token;
  return token.replace(/[a-z]/g, (letter) => DIGITS_BY_MISREAD[letter] ?? letter);
}

/** Finds the well-formed amounts in text from normalizeAmounts. */
export function findAmounts(text: string, format: AmountFormat): AmountToken[] {
  return [...text.matchAll(NUMBER_PATTERN)].flatMap(({ 0: digits, index: startIndex }) => {
    const value = parseValue(digits, format);
    if (value === undefined) return [];
    const endIndex = startIndex + digits.length;
    const prefix = text.slice(0, startIndex);
    const suffix = text.slice(endIndex);
    if (UNIT_PATTERN.test(suffix)) return [];
    // Digits without a separator are a quantity or a code, except at the end of the row.
    if (/^\d+$/.test(digits) && /\d|[a-z]{4}/.test(suffix)) return [];
    const isNegative = /(?<!-)[-−](?:[$£€]|r[mp] ?)?$/.test(prefix) || /^-(?![-\d])/.test(suffix);
    return { value, isNegative, startIndex, endIndex };
  });
}

function parseValue(digits: string, { fractionDigits }: AmountFormat): number | undefined {
  const fractionPattern = fractionDigits === 3 ? /[.,](\d{2,3})$/ : /[.,](\d\d)$/;
  const fraction = fractionPattern.exec(digits)?.[1];
  if (fraction === undefined && fractionDigits > 0) return undefined;
  const integer = digits.replace(fractionPattern, '');
  const isWellFormed = /^(?:0\d?|[1-9]\d{0,6}|\d{1,4}(?:,\d\d)?(?:[.,']\d{3}){1,2})$/.test(integer);
  return isWellFormed ? createValue(integer.replace(/\D/g, ''), fraction) : undefined;
}

/**
 * Reads a malformed number at the end of a row whose label requires an amount. Digits without a
 * separator are whole units, unless that is far above medianValue, the receipt's median amount.
 */
export function recoverAmount(text: string, medianValue: number): number | undefined {
  const match = TRAILING_NUMBER_PATTERN.exec(text);
  if (!match) return undefined;
  const [, integer = '', separator = '', fraction = ''] = match;
  if (fraction.length === 2) return createValue(integer, fraction);
  if (/[^.,]/.test(separator)) return undefined;
  if (fraction.length === 1) return createValue(integer, fraction);

  const wholeValue = createValue(integer + fraction);
  const isPlausible = medianValue === 0 || wholeValue <= MAX_MEDIAN_MULTIPLE * medianValue;
  if (isPlausible || wholeValue < 100 * VALUE_SCALE) return wholeValue;
  // The third digit of "12.501" is a misread tax code; "1250" has lost its separator.
  return fraction ? createValue(integer, fraction.slice(0, 2)) : wholeValue / 100;
}

function createValue(integer: string, fraction = ''): number {
  return Number(integer + fraction.padEnd(3, '0'));
}

/** Formats value with the format's fraction digits, or more where value has them. */
export function formatValue(value: number, { fractionDigits }: AmountFormat): string {
  const integer = Math.floor(value / VALUE_SCALE);
  const fraction = String(value % VALUE_SCALE).padStart(3, '0');
  if (fractionDigits === 0 && fraction === '000') return String(integer);
  return `${integer}.${fraction.slice(0, Math.max(2, fractionDigits))}`;
}
