import { getCurrency } from './currencies';

/** The largest transaction amount, in major units of any currency. */
export const MAX_AMOUNT = '999999999.99';

const DECIMAL_PATTERN = /^(\d+)(?:\.(\d*))?$/;

/**
 * Converts an unsigned decimal string ("4.5") to minor units (450). Returns undefined when decimal
 * is malformed or has a non-zero digit past the currency's minor digits.
 */
export function convertToMinorUnits(decimal: string, currency: string): number | undefined {
  const match = DECIMAL_PATTERN.exec(decimal);
  if (!match) return undefined;
  const [, integerDigits, fractionDigits = ''] = match;
  const { minorDigits } = getCurrency(currency);
  if (/[1-9]/.test(fractionDigits.slice(minorDigits))) return undefined;
  return Number(integerDigits + fractionDigits.slice(0, minorDigits).padEnd(minorDigits, '0'));
}

/** Converts non-negative minor units (450) to a decimal string with every minor digit ("4.50"). */
export function convertToDecimal(amountMinor: number, currency: string): string {
  const { minorDigits } = getCurrency(currency);
  if (minorDigits === 0) return String(amountMinor);
  const digits = String(amountMinor).padStart(minorDigits + 1, '0');
  return `${digits.slice(0, -minorDigits)}.${digits.slice(-minorDigits)}`;
}

/** Returns MAX_AMOUNT in minor units, rounded down for a currency with no minor digits. */
export function getMaxAmountMinor(currency: string): number {
  return convertToMinorUnits(MAX_AMOUNT, currency) ?? Number.parseInt(MAX_AMOUNT, 10);
}
