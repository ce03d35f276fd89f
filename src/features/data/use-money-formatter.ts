import { formatMoney, type MoneyFormatOptions } from '@/lib/money/format-money';
import { useRegion } from '@/services/region-provider';

import { useSettings } from './settings-context';

export type MoneyFormatter = (amountMinor: number, options?: MoneyFormatOptions) => string;

/** Returns a formatter for amounts in the base currency. */
export function useMoneyFormatter(): MoneyFormatter {
  const region = useRegion();
  const { baseCurrency } = useSettings();
  return (amountMinor, options) => formatMoney(amountMinor, baseCurrency, region, options);
}
