import { currencies, isCurrencyCode } from '@/lib/money/currencies';
import { CURRENCIES_BY_SYMBOL } from '@/lib/receipts/vocabulary/currency-terms';
import { normalizeSearchText } from '@/lib/text/normalize-text';

// A marker that several currencies share is read as the first one that is listed for it.
const MARKERS: readonly (readonly [marker: string, code: string])[] = [
  ['$', 'USD'],
  ['¥', 'JPY'],
  ['kr', 'SEK'],
  ['Rs', 'INR'],
  ['A$', 'AUD'],
  ['C$', 'CAD'],
  ['S$', 'SGD'],
  ['MX$', 'MXN'],
  ['Fr', 'CHF'],
  ['TL', 'TRY'],
  ['RMB', 'CNY'],
  ['元', 'CNY'],
  ['円', 'JPY'],
  ['원', 'KRW'],
  ['руб', 'RUB'],
  ['грн', 'UAH'],
  ...Object.entries(CURRENCIES_BY_SYMBOL),
  ...currencies.flatMap(({ code, name, symbol }) =>
    [code, name, symbol].map((marker) => [marker, code] as const),
  ),
];

const codesByMarkerKey = new Map<string, string[]>();
for (const [marker, code] of MARKERS) {
  const key = getMarkerKey(marker);
  codesByMarkerKey.set(key, [...(codesByMarkerKey.get(key) ?? []), code]);
}

function getMarkerKey(marker: string): string {
  // A single letter keeps its case: "K" is the kyat and "P" the pula, but "5k" and "50p" are not.
  if (/^[A-Z]$/.test(marker)) return marker;
  return normalizeSearchText(marker).replace(/[ .]/g, '');
}

/** Returns the currencies that a code, a name or a symbol can stand for, the most likely first. */
export function findCurrencyCandidates(marker: string): readonly string[] {
  if (isCurrencyCode(marker)) return [marker];
  return codesByMarkerKey.get(marker) ?? codesByMarkerKey.get(getMarkerKey(marker)) ?? [];
}

export function isCurrencyMarker(text: string): boolean {
  return findCurrencyCandidates(text).length > 0;
}

/** A shared symbol, such as "$", is read as preferredCurrency when that currency uses it. */
export function parseCurrencyCell(text: string, preferredCurrency: string): string | undefined {
  const candidates = findCurrencyCandidates(text);
  return candidates.includes(preferredCurrency) ? preferredCurrency : candidates[0];
}
