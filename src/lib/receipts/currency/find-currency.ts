import type { Row } from '../layout/rows';
import { splitTerms } from '../text/term-pattern';
import { CURRENCIES_BY_SYMBOL, PRINTED_CURRENCY_CODES } from '../vocabulary/currency-terms';

const currenciesByMarker = new Map([
  ...Object.entries(CURRENCIES_BY_SYMBOL),
  ...splitTerms(PRINTED_CURRENCY_CODES).map((code) => [code.toLowerCase(), code] as const),
]);

const MARKER_SOURCE = [...currenciesByMarker.keys()].join('|').replaceAll('$', '\\$');
const MARKER_PATTERN = new RegExp(`(?<![a-z])(?:${MARKER_SOURCE})(?![a-z])|[€£]`, 'g');
const ADJACENT_AMOUNT_BEFORE = /\d[.,](?:\d{2,3}|-)\s?$|\t\d[\d ]*\s?$/;
const ADJACENT_AMOUNT_AFTER = /^[\s.:)$]*\d[\d ']*[.,]\d\d|^[\s.:)]*\d+$/;

/** Returns the ISO 4217 code that rows state, or undefined when they state none or several. */
export function findCurrency(rows: Row[]): string | undefined {
  const markers = rows.flatMap(({ text }) => findMarkers(text));
  // A recognizer can misread one "$" as "£" or "€"; a code such as "cad" is not a misread.
  const dollarCount = rows.filter(({ text }) => /(?<![a-z])\$\s?\d/.test(text)).length;
  const reliableMarkers = markers.filter(
    (marker) => marker.length >= 3 || markers.length > dollarCount,
  );
  const codes = new Set(reliableMarkers.map((marker) => currenciesByMarker.get(marker)));
  return codes.size === 1 ? [...codes][0] : undefined;
}

/** Returns the markers that are next to an amount, or are a column header on their own row. */
function findMarkers(text: string): string[] {
  if (text.length === 3 && currenciesByMarker.has(text) && text === 'eur') return [text];
  return [...text.matchAll(MARKER_PATTERN)]
    .filter(
      ({ 0: marker, index }) =>
        ADJACENT_AMOUNT_BEFORE.test(text.slice(0, index)) ||
        ADJACENT_AMOUNT_AFTER.test(text.slice(index + marker.length)),
    )
    .map(([marker]) => marker);
}
