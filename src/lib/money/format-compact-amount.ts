import Big from 'big.js';

import type { Region } from '@/lib/region/region';

import { formatDecimal } from './format-money';
import { convertToDecimal } from './minor-units';

const MAX_UNABBREVIATED_AMOUNT = 9999;
const SIGNIFICANT_DIGITS = 3;
const MAGNITUDE_SUFFIXES = ['', 'K', 'M', 'B', 'T'];

/** Formats a non-negative amount for a chart label, with no symbol: "1,710", "12.5K", "340M". */
export function formatCompactAmount(amountMinor: number, currency: string, region: Region): string {
  const amount = new Big(convertToDecimal(amountMinor, currency)).round();
  if (amount.eq(0) && amountMinor > 0) return '<1';
  if (amount.lte(MAX_UNABBREVIATED_AMOUNT)) return formatDecimal(amount.toFixed(), region);

  const roundedAmount = amount.prec(SIGNIFICANT_DIGITS);
  const magnitude = Math.min(Math.floor(roundedAmount.e / 3), MAGNITUDE_SUFFIXES.length - 1);
  const digits = roundedAmount.div(1000 ** magnitude).toFixed();
  return formatDecimal(digits, region) + MAGNITUDE_SUFFIXES[magnitude];
}
