import Big from 'big.js';

import { getCurrency } from './currencies';

export const MAX_BASE_AMOUNT_MINOR = 1e14;

const RATE_SIGNIFICANT_DIGITS = 15;

// A separate constructor, so that its division precision does not affect other users of big.js.
const PreciseDecimal = Big();
PreciseDecimal.DP = 60;

export interface Conversion {
  amountMinor: number;
  currency: string;
  /** Major units of baseCurrency for one major unit of currency, as a decimal string. */
  rateToBase: string;
  baseCurrency: string;
}

/**
 * Returns the amount in minor units of baseCurrency, rounded half away from zero. Callers that
 * store the result compare it with MAX_BASE_AMOUNT_MINOR.
 */
export function calculateBaseAmount(conversion: Conversion): number {
  const { amountMinor, currency, rateToBase, baseCurrency } = conversion;
  if (currency === baseCurrency) return amountMinor;
  const rate = new Big(rateToBase);
  if (rate.lte(0)) {
    throw new RangeError(`rateToBase must be greater than 0, received "${rateToBase}"`);
  }
  const exponent = getCurrency(baseCurrency).minorDigits - getCurrency(currency).minorDigits;
  return rate.times(`${amountMinor}e${exponent}`).round(0, Big.roundHalfUp).toNumber();
}

export function invertRate(rate: string): string {
  return roundRate(new PreciseDecimal(1).div(rate));
}

/** Returns the short rate that invertRate turned into rate: "150" for "0.00666666666666667". */
export function findInverseQuote(rate: string): string | null {
  // Inverting twice leaves a rounding error in the last two digits.
  const quote = new Big(invertRate(rate)).prec(RATE_SIGNIFICANT_DIGITS - 2).toFixed();
  const isComputedRate = rate.length >= RATE_SIGNIFICANT_DIGITS;
  const isShortQuote = quote.length < rate.length / 2;
  return isComputedRate && isShortQuote && invertRate(quote) === rate ? quote : null;
}

export function multiplyRates(firstRate: string, secondRate: string): string {
  return roundRate(new Big(firstRate).times(secondRate));
}

function roundRate(rate: Big): string {
  // toString() would use exponent notation for small rates.
  return rate.prec(RATE_SIGNIFICANT_DIGITS, Big.roundHalfUp).toFixed();
}
