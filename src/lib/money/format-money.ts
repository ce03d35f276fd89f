import type { Region } from '@/lib/region/region';

import { getCurrency } from './currencies';
import { convertToDecimal } from './minor-units';

export const MINUS_SIGN = '\u2212';

const NO_BREAK_SPACE = '\u00a0';
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;
const LAKH_BOUNDARY = /\B(?=(\d{2})*\d{3}$)/g;

export interface MoneyFormatOptions {
  /** Prefixes a positive amount with "+". A negative amount always has a minus sign. */
  showPlusSign?: boolean;
  /** Shows the ISO code ("USD 10.00") in place of the symbol, which currencies can share. */
  showCode?: boolean;
}

export interface CurrencyAffixes {
  prefix: string;
  suffix: string;
}

/** Formats an unsigned decimal string, keeping its fraction digits and any trailing separator. */
export function formatDecimal(decimal: string, region: Region): string {
  const [integerDigits = '', fractionDigits] = decimal.split('.');
  const groupBoundary = region.usesLakhGrouping ? LAKH_BOUNDARY : THOUSANDS_BOUNDARY;
  const groupedDigits = integerDigits.replace(groupBoundary, region.groupingSeparator);
  if (fractionDigits === undefined) return groupedDigits;
  return groupedDigits + region.decimalSeparator + fractionDigits;
}

/** Returns the text before and after the digits of an amount. */
export function getCurrencyAffixes(
  currency: string,
  region: Region,
  { showCode = false }: MoneyFormatOptions = {},
): CurrencyAffixes {
  const label = showCode ? currency : getCurrency(currency).symbol;
  if (!region.isSymbolFirst) return { prefix: '', suffix: NO_BREAK_SPACE + label };
  const needsSpace = region.hasSymbolSpace || /[\p{L}.]$/u.test(label);
  return { prefix: needsSpace ? label + NO_BREAK_SPACE : label, suffix: '' };
}

export function formatMoney(
  amountMinor: number,
  currency: string,
  region: Region,
  options: MoneyFormatOptions = {},
): string {
  const { prefix, suffix } = getCurrencyAffixes(currency, region, options);
  const digits = formatDecimal(convertToDecimal(Math.abs(amountMinor), currency), region);
  const unsignedText = prefix + digits + suffix;
  if (amountMinor < 0) return MINUS_SIGN + unsignedText;
  return options.showPlusSign && amountMinor > 0 ? `+${unsignedText}` : unsignedText;
}
