/**
 * Symbols and abbreviations, as normalized text, that belong to one currency. "$", "kr", "¥" and
 * "Rs" are shared by several.
 */
export const CURRENCIES_BY_SYMBOL: Record<string, string> = {
  '€': 'EUR',
  euro: 'EUR',
  euros: 'EUR',
  '£': 'GBP',
  us$: 'USD',
  ca$: 'CAD',
  au$: 'AUD',
  nz$: 'NZD',
  hk$: 'HKD',
  nt$: 'TWD',
  r$: 'BRL',
  zl: 'PLN',
  kc: 'CZK',
  ft: 'HUF',
  lei: 'RON',
  rm: 'MYR',
  rp: 'IDR',
  '₹': 'INR',
  '₩': 'KRW',
  '₺': 'TRY',
  '₫': 'VND',
  '₱': 'PHP',
  '₪': 'ILS',
  '฿': 'THB',
};

/** ISO 4217 codes that are not also common words on a receipt, as ALL, CUP, PEN and TRY are. */
export const PRINTED_CURRENCY_CODES = `AED, ARS, AUD, BGN, BRL, CAD, CHF, CLP, CNY, COP, CZK, DKK,
  EGP, EUR, GBP, HKD, HUF, IDR, ILS, INR, ISK, JPY, KRW, KWD, MAD, MXN, MYR, NOK, NZD, PHP, PLN,
  QAR, RON, RSD, SAR, SEK, SGD, THB, TND, TWD, UAH, USD, VND, ZAR`;

/** Currencies that have minor digits in ISO 4217 but are usually printed without them. */
export const WHOLE_UNIT_CURRENCIES = 'COP, HUF, IDR, IRR, KHR, LAK, LBP, MMK, TWD, TZS, UZS';

/** Currencies in which "1 234,56" is one amount rather than a quantity and a price. */
export const SPACE_GROUPED_CURRENCIES = `BGN, CHF, CZK, DKK, EUR, HUF, ISK, MAD, NOK, PLN, RON,
  RUB, SEK, UAH, XAF, XOF, XPF, ZAR`;

/** Markers that are also names, units or tax codes. They count only on a total or a payment. */
export const AMBIGUOUS_MARKERS =
  'ft, rm, rp, kc, zl, lei, ars, aud, cad, cop, mad, nok, ron, sar, sek';
