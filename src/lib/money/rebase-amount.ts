import { calculateBaseAmount, type Conversion, multiplyRates } from './conversion';

export interface BaseCurrencyChange {
  previousCurrency: string;
  baseCurrency: string;
  /** Major units of baseCurrency for one major unit of previousCurrency, as a decimal string. */
  rate: string;
}

/** An amount in its own currency, with its rate to the previous base currency. */
export type SourceAmount = Omit<Conversion, 'baseCurrency'>;

export interface RebasedAmount {
  rateToBase: string;
  baseAmountMinor: number;
}

/** Recomputes from amountMinor, so rounding in the previous base amount is not carried over. */
export function rebaseAmount(source: SourceAmount, change: BaseCurrencyChange): RebasedAmount {
  const { amountMinor, currency } = source;
  const { baseCurrency } = change;
  const rateToBase =
    currency === baseCurrency ? '1' : multiplyRates(source.rateToBase, change.rate);
  return {
    rateToBase,
    baseAmountMinor: calculateBaseAmount({ amountMinor, currency, rateToBase, baseCurrency }),
  };
}

/** Converts a budget limit from previousCurrency. The result is at least 1 minor unit. */
export function rebaseLimit(limitMinor: number, change: BaseCurrencyChange): number {
  const source = { amountMinor: limitMinor, currency: change.previousCurrency, rateToBase: '1' };
  return Math.max(rebaseAmount(source, change).baseAmountMinor, 1);
}
