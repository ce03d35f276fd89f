import type { Row } from '../layout/rows';
import { splitTerms } from '../text/term-pattern';
import { classifyLabel, isPaymentRole, isSumRole, isTotalRole } from '../total/label-role';
import {
  AMBIGUOUS_MARKERS,
  CURRENCIES_BY_SYMBOL,
  PRINTED_CURRENCY_CODES,
} from '../vocabulary/currency-terms';

const currenciesByMarker = new Map([
  ...Object.entries(CURRENCIES_BY_SYMBOL),
  ...splitTerms(PRINTED_CURRENCY_CODES).map((code) => [code.toLowerCase(), code] as const),
]);

const ambiguousMarkers = new Set(splitTerms(AMBIGUOUS_MARKERS));

// The converted total and the exchange rate.
const MAX_CONVERSION_ROW_COUNT = 2;

const MARKER_SOURCE = [...currenciesByMarker.keys()].join('|').replaceAll('$', '\\$');
const MARKER_PATTERN = new RegExp(`(?<![a-z])(?:${MARKER_SOURCE})(?![a-z])|[€£]`, 'g');
const ADJACENT_AMOUNT_BEFORE = /\d[.,](?:\d{2,3}|-)\s?$|\t\d[\d ]*\s?$/;
const ADJACENT_AMOUNT_AFTER = /^[\s.:)$]*\d[\d ']*[.,]\d\d|^[\s.:)]*\d+$/;

/** Returns the ISO 4217 code that rows state, or undefined when they state none or several. */
export function findCurrency(rows: Row[]): string | undefined {
  const markedRows = rows.filter(({ text }) => findMarkers(text).length > 0);
  const dollarRowCount = rows.filter(({ text }) => /(?<![a-z])\$\s?\d/.test(text)).length;
  // A recognizer can misread one "$" or letter as "£" or "€"; a longer marker is not a misread.
  const areSymbolsReliable =
    markedRows.length > dollarRowCount &&
    (markedRows.length > 1 || markedRows.some(({ text }) => isSummaryRow(text)));
  const codes = new Set(
    markedRows
      .flatMap(({ text }) => findMarkers(text))
      .filter((marker) => marker.length >= 3 || areSymbolsReliable)
      .map((marker) => currenciesByMarker.get(marker)),
  );
  return codes.size === 1 ? [...codes][0] : undefined;
}

/** Removes rows that restate the total in a second currency, for information. */
export function removeConversionRows(rows: Row[], defaultCurrency: string): Row[] {
  const totalIndex = rows.findIndex(
    ({ text }) => /\d\d/.test(text) && isTotalRole(classifyLabel(text)),
  );
  if (totalIndex < 0) return rows;
  const billRows = rows.slice(0, totalIndex + 1);
  const billCurrencies = [defaultCurrency, ...billRows.flatMap(({ text }) => findCodes(text))];
  const billAmounts = billRows.flatMap(({ text }) => findAmountDigits(text));
  const foreignRows = rows.filter(({ text }) =>
    findCodes(text).some((code) => !billCurrencies.includes(code)),
  );
  // A card slip that repeats an amount of the bill names the bill's own currency.
  const repeatsAmount = foreignRows.some(({ text }) =>
    findAmountDigits(text).some((digits) => billAmounts.includes(digits)),
  );
  const isConversion = foreignRows.length <= MAX_CONVERSION_ROW_COUNT && !repeatsAmount;
  return isConversion ? rows.filter((row) => !foreignRows.includes(row)) : rows;
}

function findAmountDigits(text: string): string[] {
  return (text.match(/\d+[.,]\d\d/g) ?? []).map((amount) => amount.replace(/\D/, ''));
}

function findCodes(text: string): string[] {
  return findMarkers(text).flatMap((marker) => currenciesByMarker.get(marker) ?? []);
}

/** Returns the markers that are next to an amount, or are a code that heads the amount column. */
function findMarkers(text: string): string[] {
  return [...text.matchAll(MARKER_PATTERN)]
    .filter(
      ({ 0: marker, index }) =>
        (marker === text && marker.length === 3) ||
        ADJACENT_AMOUNT_BEFORE.test(text.slice(0, index)) ||
        ADJACENT_AMOUNT_AFTER.test(text.slice(index + marker.length)),
    )
    .map(([marker]) => marker)
    .filter((marker) => !ambiguousMarkers.has(marker) || isSummaryRow(text));
}

function isSummaryRow(text: string): boolean {
  const role = classifyLabel(text);
  return isSumRole(role) || isPaymentRole(role);
}
