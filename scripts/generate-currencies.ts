// Regenerates src/lib/money/currency-table.json from ISO 4217 (dinero.js) and CLDR.
import { readFileSync, writeFileSync } from 'node:fs';

import cldr from 'cldr-numbers-full/main/en/currencies.json';
import * as isoCurrencies from 'dinero.js/currencies';

import type { Currency } from '@/lib/money/currencies';

interface CldrCurrency {
  displayName?: string;
  symbol?: string;
  'symbol-alt-narrow'?: string;
}

const OUTPUT_PATH = 'src/lib/money/currency-table.json';
// The som sign has no glyph in common phone fonts; the afghani sign reverses the text direction.
const UNUSABLE_SYMBOLS = ['\u20c0', '\u060b'];
const cldrCurrencies: Record<string, CldrCurrency> = cldr.main.en.numbers.currencies;

// Stored transactions can use a withdrawn code, so existing rows are never removed.
const existingCurrencies: Currency[] = JSON.parse(readFileSync(OUTPUT_PATH, 'utf8'));
const currenciesByCode = new Map(existingCurrencies.map((currency) => [currency.code, currency]));

for (const { code, base, exponent } of Object.values(isoCurrencies)) {
  const labels = cldrCurrencies[code];
  const symbol = labels?.['symbol-alt-narrow'] ?? labels?.symbol ?? code;
  // dinero.js models MGA and MRU in base 5; ISO 4217 gives both two decimal digits.
  const isoMinorDigits = base === 10 ? exponent : 2;
  currenciesByCode.set(code, {
    code,
    name: labels?.displayName ?? code,
    symbol: UNUSABLE_SYMBOLS.includes(symbol) ? code : symbol,
    // Changing minorDigits would rescale stored amounts, which requires a migration.
    minorDigits: currenciesByCode.get(code)?.minorDigits ?? isoMinorDigits,
  });
}

const rows = [...currenciesByCode.values()].map((currency) => JSON.stringify(currency)).sort();
writeFileSync(OUTPUT_PATH, `[\n  ${rows.join(',\n  ')}\n]\n`);
