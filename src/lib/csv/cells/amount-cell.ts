import Big from 'big.js';

import { getCurrency } from '@/lib/money/currencies';
import { convertToMinorUnits } from '@/lib/money/minor-units';
import type { TransactionType } from '@/lib/transactions/transaction-type';

import type { CsvConventions, NumberMark } from '../csv-types';
import { isCurrencyMarker } from './currency-cell';
import { normalizeCell } from './normalize-cell';

interface ParsedNumber {
  /** An unsigned decimal string. An ambiguous mark is read as the decimal mark. */
  decimal: string;
  /** The decimal mark that the spelling proves, as "4,50" and "1.234.567" prove ",". */
  decimalMark?: NumberMark;
  /** A single mark before exactly three digits, as in "2.000". */
  ambiguousMark?: NumberMark;
}

export interface AmountCell extends ParsedNumber {
  text: string;
  isNegative: boolean;
  hasPlusSign: boolean;
  /** From a "CR" or "DR" beside the number. */
  markedType?: TransactionType;
  /** Empty when no currency is written beside the number. */
  currencyMarker: string;
}

const MAX_CELL_LENGTH = 80;

const PLAIN_CELL_PATTERN = /^(-?)(\d[\d.,]*)$/;
// Prefix, digits, exponent and suffix. The point of "Rs.500" belongs to the prefix.
const CELL_PATTERN =
  /^(\D*?)(\d(?:[\d.,' ]*\d)?|(?<![a-z])[.,]\d+)(e[+-]?\d{1,2})?(?:[.,]-*)?(\D*)$/i;
const UNGROUPED_PATTERN = /^(\d*)(?:([.,])(\d*))?$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,' ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)([.,])(\d+))?$/;
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
// Credit and debit, and the German Haben and Soll.
const TYPE_MARK_PATTERN = /(?:^| )(?:(cr?|h)|dr?|db|s)\.?(?= |$)/i;
// A leading apostrophe and ="…" make a spreadsheet keep a number as text.
const PUNCTUATION_PATTERN = /[-+()'="]/g;

/** Parses a number with its sign, currency and credit or debit mark. Returns null for other text. */
export function parseAmountCell(text: string): AmountCell | null {
  if (text === '' || text.length > MAX_CELL_LENGTH) return null;
  const match = PLAIN_CELL_PATTERN.exec(text) ?? CELL_PATTERN.exec(normalizeCell(text));
  if (!match) return null;
  const [, prefix = '', digits = '', exponent, suffix = ''] = match;
  const number = parseNumber(digits);
  if (!number) return null;

  const affixes = `${prefix} ${suffix}`;
  const words = affixes.replace(PUNCTUATION_PATTERN, ' ');
  const typeMatch = TYPE_MARK_PATTERN.exec(words);
  const currencyMarker = words.replace(TYPE_MARK_PATTERN, '').trim();
  if (currencyMarker && !isCurrencyMarker(currencyMarker)) return null;

  const markedType = typeMatch?.[1] ? 'income' : 'expense';
  return {
    text,
    decimal: exponent ? new Big(number.decimal + exponent).toFixed() : number.decimal,
    decimalMark: number.decimalMark,
    ambiguousMark: exponent ? undefined : number.ambiguousMark,
    isNegative: affixes.includes('-') || (prefix.includes('(') && suffix.includes(')')),
    hasPlusSign: affixes.includes('+'),
    markedType: typeMatch ? markedType : undefined,
    currencyMarker,
  };
}

function parseNumber(digits: string): ParsedNumber | null {
  const ungrouped = UNGROUPED_PATTERN.exec(digits);
  if (ungrouped) {
    const decimal = joinDecimal(ungrouped[1], ungrouped[3]);
    const mark = ungrouped[2] as NumberMark | undefined;
    return AMBIGUOUS_PATTERN.test(digits)
      ? { decimal, ambiguousMark: mark }
      : { decimal, decimalMark: mark };
  }

  const grouped = GROUPED_PATTERN.exec(digits);
  if (!grouped) return null;
  const [, integerText = '', groupingMark = '', decimalMark, fractionDigits] = grouped;
  const impliedDecimalMark = { '.': ',', ',': '.' }[groupingMark];
  return {
    decimal: joinDecimal(integerText.replaceAll(groupingMark, ''), fractionDigits),
    decimalMark: (decimalMark ?? impliedDecimalMark) as NumberMark | undefined,
  };
}

function joinDecimal(integerDigits?: string, fractionDigits?: string): string {
  return (integerDigits || '0') + (fractionDigits ? `.${fractionDigits}` : '');
}

/** True for an empty cell and for the dash that accounting formats show in place of zero. */
export function isBlankAmount(text: string): boolean {
  return /^[^\p{L}\p{N}]*$/u.test(text);
}

/** Returns the cell's unsigned value as a decimal string. markRole applies to an ambiguous mark. */
export function resolveDecimal(cell: AmountCell, markRole: CsvConventions['markRole']): string {
  const isGrouped = cell.ambiguousMark !== undefined && markRole === 'grouping';
  return isGrouped ? cell.decimal.replace('.', '') : cell.decimal;
}

/** Converts decimal to minor units, rounding half away from zero when it has too many digits. */
export function roundToMinorUnits(
  decimal: string,
  currency: string,
): { amountMinor: number; isRounded: boolean } {
  const exactMinor = convertToMinorUnits(decimal, currency);
  if (exactMinor !== undefined) return { amountMinor: exactMinor, isRounded: false };
  const scaledAmount = new Big(`${decimal}e${getCurrency(currency).minorDigits}`);
  return { amountMinor: scaledAmount.round(0, Big.roundHalfUp).toNumber(), isRounded: true };
}
