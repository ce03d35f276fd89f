import { normalizeSearchText } from '@/lib/text/normalize-text';

import currencyTable from './currency-table.json';

export interface Currency {
  code: string;
  name: string;
  symbol: string;
  /** Digits after the decimal separator, from ISO 4217. Intl differs for HUF, IDR and others. */
  minorDigits: number;
}

export const currencies: readonly Currency[] = currencyTable;

const currenciesByCode = new Map(currencies.map((currency) => [currency.code, currency]));

export function isCurrencyCode(code: string): boolean {
  return currenciesByCode.has(code);
}

export function getCurrency(code: string): Currency {
  const currency = currenciesByCode.get(code);
  if (!currency) throw new RangeError(`code must be an ISO 4217 code, received "${code}"`);
  return currency;
}

/** Returns the currencies whose code, name or symbol matches query; code matches come first. */
export function searchCurrencies(query: string): Currency[] {
  const term = normalizeSearchText(query);
  const codeMatches = currencies.filter(({ code }) => code.toLowerCase().startsWith(term));
  const labelMatches = currencies.filter(
    ({ name, symbol }) =>
      normalizeSearchText(name).includes(term) || normalizeSearchText(symbol) === term,
  );
  return [...new Set([...codeMatches, ...labelMatches])];
}
